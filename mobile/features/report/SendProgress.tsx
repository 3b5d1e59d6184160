import { useNavigation } from '@react-navigation/native';
import type { VhcReport } from '@workshop/core/api/vhc-records';
import { Button, Notice, Row, toast } from '../../components';
import { useCommand } from '../../contexts/serverData';
import { useIsOnline, useSession } from '../../contexts/session';
import type { QueuedSend } from './useSend';

function QueuedNotice({ action, readiness }: QueuedSend) {
  const { outbox } = useSession();
  const navigation = useNavigation();
  const online = useIsOnline();
  const discard = async () => {
    if (!(await outbox.discard(action.id))) toast('It is too late to cancel: it is on its way.');
  };
  const cancel = <Button compact variant="plain" label="Cancel sending" onPress={discard} />;

  if (readiness === 'rejected') {
    return (
      <Notice
        tone="urgent"
        title={
          action.rejection?.code === 'outdated' && action.unanswered
            ? 'The earlier version may have gone'
            : 'Not sent'
        }
        message={action.rejection?.message ?? ''}
      >
        <Button compact variant="plain" label="Dismiss" onPress={discard} />
      </Notice>
    );
  }
  if (readiness === 'held') {
    return (
      <Notice
        tone="urgent"
        title="Not sent"
        message="The server refused an edit or a photo on this health check."
      >
        <Row wrap>
          <Button
            compact
            variant="plain"
            label="See what was refused"
            onPress={() => navigation.navigate('Outbox')}
          />
          {cancel}
        </Row>
      </Notice>
    );
  }
  if (online && readiness === 'ready') return <Notice icon="send" message="Sending…" />;
  if (action.unanswered) {
    const message =
      'It may have reached the customer already. This phone checks when it has a connection, and will not send it twice.';
    return (
      <Notice tone="recommended" icon="time" title="Not confirmed yet" message={message}>
        {cancel}
      </Notice>
    );
  }
  const message = online
    ? 'It goes as soon as its photos, video and edits have uploaded.'
    : 'It goes as soon as this phone has a connection.';
  return (
    <Notice tone="recommended" icon="time" title="Waiting to send" message={message}>
      {cancel}
    </Notice>
  );
}

/** Why a report is not with the customer, between the tap on Send and its link. */
export function SendProgress({ report, queued }: { report: VhcReport; queued: QueuedSend | undefined }) {
  const cancel = useCommand((call) => call('cancelHeldSend', { params: { id: report.id } }));
  if (queued) return <QueuedNotice {...queued} />;
  if (report.waitingForVideo) {
    return (
      <Notice
        tone="recommended"
        icon="time"
        title="Waiting for the video"
        message="It goes as soon as the video is ready, even if you close the app."
      >
        <Button
          compact
          variant="plain"
          label="Cancel sending"
          busy={cancel.isPending}
          onPress={() => cancel.mutate()}
        />
      </Notice>
    );
  }
  return report.setback ? (
    <Notice tone="recommended" title="Not with the customer" message={report.setback} />
  ) : null;
}
