import type { CustomerMessage } from '@workshop/core/api/customer-messages';
import { dotted } from '@workshop/core/jobs/words';
import { callOutcomeWords, weekdayMoment } from '@workshop/core/report/words';
import { Stack, Text } from '../../components';
import { useProfile } from '../../contexts/serverData';

const REPLY_MAIL = {
  queued: 'On their page. The e-mail has not left yet.',
  held: 'On their page. The e-mail cannot leave until the mail settings are mended.',
  sent: 'On their page, and e-mailed.',
  failed: 'On their page. The e-mail could not be sent, so ring or text them.',
  none: 'On their page only, so ring or text them.',
};

function headingOf({ kind, label, phone, outcome, staffName }: CustomerMessage): string {
  return {
    question: label ? `Asked about ${label}` : 'Asked',
    reply: `${staffName} replied`,
    call_request: phone ? `Asked for a call on ${phone}` : 'Asked for a call',
    call: dotted(`${staffName} rang`, outcome && callOutcomeWords[outcome]),
  }[kind];
}

export function MessageList({ messages }: { messages: CustomerMessage[] }) {
  const { timeZone } = useProfile().dealership;
  return messages.map((message) => (
    <Stack key={message.id} gap="none">
      <Text variant="small" tone={message.unanswered ? 'recommended' : 'quiet'}>
        {dotted(
          weekdayMoment(message.at, timeZone),
          headingOf(message),
          message.withdrawn && 'On a withdrawn link',
        )}
      </Text>
      {message.text ? <Text selectable>{message.text}</Text> : null}
      {message.kind === 'reply' && !message.withdrawn && (
        <Text variant="small" tone={message.email === 'sent' ? 'quiet' : 'recommended'}>
          {REPLY_MAIL[message.email ?? 'none']}
        </Text>
      )}
    </Stack>
  ));
}
