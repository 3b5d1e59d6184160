import type { CustomerMessage } from '@workshop/core/api/customer-messages';
import type { Job } from '@workshop/core/api/jobs';
import type { VhcReport } from '@workshop/core/api/vhc-records';
import { useState } from 'react';
import { Button, Card, Row, Text } from '../../components';
import { useMayCall, useServerData } from '../../contexts/serverData';
import { CallSheet } from './CallSheet';
import { customerOf } from './customer';
import { MessageList } from './MessageList';
import { ReplySheet } from './ReplySheet';

/** The job's questions, replies and calls. Nothing until there is one. */
export function Conversation({ job, report }: { job: Job; report: VhcReport }) {
  const messages = useServerData('listCustomerMessages', { params: { id: job.id } }).data ?? [];
  const mayReply = useMayCall('replyToQuestion');
  const [replyingTo, setReplyingTo] = useState<CustomerMessage>();
  const [calling, setCalling] = useState(false);
  if (messages.length === 0) return null;
  const customer = customerOf(job, report);
  const questions = messages.filter(({ kind, withdrawn }) => kind === 'question' && !withdrawn);
  const question = questions.find(({ unanswered }) => unanswered) ?? questions.at(-1);
  return (
    <Card aria-label="Questions and calls" stripe={question?.unanswered ? 'recommended' : undefined}>
      <Text variant="strong">Questions and calls</Text>
      <MessageList messages={messages} />
      <Row wrap align="stretch">
        {question && mayReply && (
          <Button
            compact
            grow
            variant={question.unanswered ? 'filled' : 'plain'}
            label={question.unanswered ? 'Reply' : 'Add a reply'}
            onPress={() => setReplyingTo(question)}
          />
        )}
        <Button compact grow variant="plain" label="Log a call" onPress={() => setCalling(true)} />
      </Row>
      {replyingTo && (
        <ReplySheet customer={customer} question={replyingTo} onClose={() => setReplyingTo(undefined)} />
      )}
      {calling && <CallSheet customer={customer} onClose={() => setCalling(false)} />}
    </Card>
  );
}
