import type { FollowUp } from '@workshop/core/api/follow-ups';
import { reasonWords } from '@workshop/core/report/declining';
import { briefDay } from '@workshop/core/report/words';
import { statusWords } from '@workshop/core/vhc/findings';
import { Badge, Card, Plate, Row, Stack, Text, TONE_ICONS, useAddressBreaks } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { useToday } from '../../contexts/useTick';
import { dotted } from '@workshop/core/jobs/words';
import { useMoney } from '../../contexts/useMoney';
import { describeAnswer, describeReminder } from './words';

export function FollowUpCard({ followUp, onPress }: { followUp: FollowUp; onPress: () => void }) {
  const { label, status, work, price, dueDate, customerFirstName, customerContact, note } = followUp;
  const { timeZone } = useProfile().dealership;
  const money = useMoney();
  const withBreaks = useAddressBreaks();
  const today = useToday();
  const reminder = describeReminder(followUp, today, timeZone);
  return (
    <Card grow stripe={status} onPress={onPress}>
      <Row spread>
        <Plate vehicle={followUp} />
        <Text variant="figure">{money(price)}</Text>
      </Row>
      <Stack gap="none">
        <Text variant="strong">{label}</Text>
        <Text variant="small">{work.join(' and ')}</Text>
        <Text variant="small" tone="quiet">
          {describeAnswer(followUp, timeZone)}
        </Text>
        <Text variant="small" tone="quiet">
          {dotted(customerFirstName, withBreaks(customerContact))}
        </Text>
        {followUp.declineReason && (
          <Text variant="small">{`Reason: ${reasonWords[followUp.declineReason]}`}</Text>
        )}
        {reminder && <Text variant="small">{reminder}</Text>}
      </Stack>
      {note ? <Text variant="small">{`“${note}”`}</Text> : null}
      <Row wrap>
        {followUp.bookingRequestedAt && <Badge label="Wants a booking" tone="ok" icon="calendar" />}
        <Badge label={statusWords[status]} tone={status} icon={TONE_ICONS[status]} />
        <Badge
          label={dueDate === today ? 'Due today' : `Due ${briefDay(dueDate)}`}
          tone={dueDate <= today ? 'action' : 'quiet'}
          icon="time-outline"
        />
      </Row>
    </Card>
  );
}
