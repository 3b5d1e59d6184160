import { type CustomerMessage, replyText } from '@workshop/core/api/customer-messages';
import { useState } from 'react';
import { z } from 'zod';
import { TextSheet, toast } from '../../components';
import { useCommand, useServerData } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { captionOf, type Customer } from './customer';
import { MessageList } from './MessageList';

const nothingTyped = z.string().trim().max(0, 'Send this reply, or clear it first');

interface Props {
  customer: Customer;
  question: CustomerMessage;
  onClose: () => void;
}

/** Shows all that was said on the question's subject, and answers as far as the last question shown. */
export function ReplySheet({ customer, question, onClose }: Props) {
  const [id] = useState(useSession().device.newId);
  const messages = useServerData('listCustomerMessages', { params: { id: customer.jobId } }).data;
  const thread = (messages?.some((each) => each.id === question.id) ? messages : [question]).filter(
    ({ kind, itemId, withdrawn }) =>
      (kind === 'question' || kind === 'reply') && itemId === question.itemId && !withdrawn,
  );
  const latest = thread.filter(({ kind }) => kind === 'question').at(-1) ?? question;
  const params = { id: customer.jobId, questionId: latest.id };

  const close = useCommand((call) => call('closeQuestion', { params }));
  const reply = useCommand((call, text: string) => call('replyToQuestion', { params, body: { id, text } }), {
    onSuccess(saved) {
      if (saved.find((each) => each.id === id)?.email)
        toast('The reply is on their page, and its e-mail is queued');
      else
        toast('The reply is on their page. It cannot be e-mailed, so ring or text them.', {
          tone: 'recommended',
        });
    },
  });

  return (
    <TextSheet
      title="Reply to the customer"
      caption={captionOf(customer)}
      intro={<MessageList messages={thread} />}
      label="Your reply"
      schema={replyText}
      multiline
      saveLabel="Send reply"
      onSave={(text) => reply.mutateAsync(text).catch(() => false)}
      other={{
        label: 'No reply needed',
        schema: nothingTyped,
        onSave: () => close.mutateAsync().catch(() => false),
      }}
      onClose={onClose}
    />
  );
}
