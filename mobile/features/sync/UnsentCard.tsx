import { briefMoment } from '@workshop/core/report/words';
import { Badge, Button, Card, confirm, Plate, Row, Text, toast, type IconName } from '../../components';
import { useProfile, useServerData } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { needsAction, tappedAt, type Action, type Readiness } from '../../services/outbox/action';
import type { Outbox } from '../../services/outbox/outbox';
import type { Tone } from '../../styles';
import { changesText, type UnsentAction } from './useUnsentWork';

const LOOKS: Record<Readiness, { label: string; tone: Tone; icon: IconName; reason?: string }> = {
  ready: { label: 'Waiting', tone: 'quiet', icon: 'time-outline' },
  waiting: { label: 'Waiting', tone: 'quiet', icon: 'time-outline', reason: 'Goes after an earlier change.' },
  held: {
    label: 'Held',
    tone: 'recommended',
    icon: 'hand-left',
    reason: 'It depends on a change that was not accepted. Deal with that one first.',
  },
  rejected: { label: 'Not accepted', tone: 'urgent', icon: 'warning' },
};

async function discard(outbox: Outbox, action: Action) {
  const dependants = outbox.actions.filter((each) => each.state === 'waiting' && needsAction(each, action));
  const message = [
    action.summary,
    outbox.mayHaveArrived(action)
      ? 'It may have reached the server already, and discarding does not undo that. Check the job once you are back online.'
      : 'It will not be sent, and cannot be brought back.',
    dependants.length > 0 && `This also stops ${changesText(dependants.length)} waiting for it.`,
  ];
  const agreed = await confirm({
    title: 'Discard this change?',
    message: message.filter(Boolean).join('\n\n'),
    confirmLabel: 'Discard',
    cancelLabel: 'Keep it',
    danger: true,
  });
  if (agreed && !(await outbox.discard(action.id))) {
    toast('Too late to stop: it has already left this phone.', { tone: 'recommended' });
  }
}

/** Today's list is at hand offline. A job that has left it is asked for. */
function JobLabel({ jobId }: { jobId: string }) {
  const listed = useServerData('listJobs', {}).data?.find(({ id }) => id === jobId);
  const fetched = useServerData('getJob', { params: { id: jobId } }, { enabled: !listed }).data;
  const job = listed ?? fetched;
  return (
    <Row wrap grow>
      {job && <Plate vehicle={job.vehicle} />}
      <Text variant="small" tone="quiet">
        {job ? `Job ${job.plannerRef}` : 'A job no longer on your list'}
      </Text>
    </Row>
  );
}

export function UnsentCard({ action, readiness, trouble }: UnsentAction) {
  const { outbox } = useSession();
  const { timeZone } = useProfile().dealership;
  const { reason, ...badge } = LOOKS[readiness];
  const why =
    action.rejection?.message ?? (trouble && `This phone keeps trying. Last time: “${trouble}”`) ?? reason;
  const rejected = readiness === 'rejected';

  return (
    <Card stripe={badge.tone} aria-label={action.summary}>
      <Row spread>
        {action.jobId ? (
          <JobLabel jobId={action.jobId} />
        ) : (
          <Text variant="small" tone="quiet">
            Your day
          </Text>
        )}
        <Badge {...badge} />
      </Row>
      <Text variant="strong" selectable>
        {action.summary}
      </Text>
      {why ? (
        <Text variant="small" tone={rejected ? 'urgent' : 'text'}>
          {why}
        </Text>
      ) : null}
      <Row wrap>
        <Text variant="small" tone="quiet" grow>
          {briefMoment(tappedAt(action), timeZone)}
        </Text>
        <Button compact variant="plain" label="Discard" onPress={() => discard(outbox, action)} />
        {rejected && (
          <Button compact icon="refresh" label="Try again" onPress={() => outbox.retry(action.id)} />
        )}
      </Row>
    </Card>
  );
}
