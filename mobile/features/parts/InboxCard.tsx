import type { InboxEntry } from '@workshop/core/api/parts';
import { holdsUpTechnician, needsAnswer } from '@workshop/core/parts/inbox';
import { counted } from '@workshop/core/text/plural';
import { weekdayMoment } from '@workshop/core/report/words';
import { Badge, Card, Plate, Row, Text } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { dotted, vehicleName } from '@workshop/core/jobs/words';

export function InboxCard({ entry, onPress }: { entry: InboxEntry; onPress: () => void }) {
  const { job, technicianName, unreadNotes, waitingNotes, openRequests, openReturns, lastMessage, lastAt } =
    entry;
  const { timeZone } = useProfile().dealership;
  const holdsUp = holdsUpTechnician(entry);
  return (
    <Card grow stripe={holdsUp ? 'urgent' : needsAnswer(entry) ? 'action' : 'quiet'} onPress={onPress}>
      <Row spread wrap>
        <Row wrap>
          <Plate vehicle={job.vehicle} />
          <Text variant="small" tone="quiet">{`Job ${job.plannerRef}`}</Text>
        </Row>
        {lastAt && (
          <Text variant="small" tone="quiet" tabular>
            {weekdayMoment(lastAt, timeZone)}
          </Text>
        )}
      </Row>
      <Text variant="strong">{dotted(vehicleName(job), technicianName ?? 'Not allocated')}</Text>
      <Text variant="small" tone={lastMessage ? 'text' : 'quiet'} numberOfLines={2}>
        {lastMessage || job.description}
      </Text>
      {needsAnswer(entry) && (
        <Row wrap>
          {holdsUp && <Badge label="Technician waiting" tone="urgent" icon="pause" />}
          {unreadNotes > 0 && <Badge label={`${unreadNotes} unread`} tone="action" icon="chatbubble" />}
          {waitingNotes > unreadNotes && (
            <Badge
              label={`${waitingNotes - unreadNotes} to answer`}
              tone="action"
              icon="chatbubble-outline"
            />
          )}
          {openReturns > 0 && (
            <Badge label={counted(openReturns, 'return')} tone="recommended" icon="arrow-undo" />
          )}
          {openRequests > 0 && (
            <Badge label={`${openRequests} to prepare`} tone="recommended" icon="hourglass" />
          )}
        </Row>
      )}
    </Card>
  );
}
