import type { VhcReport } from '@workshop/core/api/vhc-records';
import { Notice } from '../../components';
import { useActions, useProfile } from '../../contexts/serverData';

/** Where a health check stands with the controller. */
export function ReviewNotice({ report: { jobId, state, sendBackNote } }: { report: VhcReport }) {
  const controller = useProfile().user.role === 'controller';
  const handOvers = useActions(
    (action) => action.route === 'handOverVhc' && action.jobId === jobId && action.state === 'waiting',
  );
  if (state === 'draft' && sendBackNote) {
    return (
      <Notice
        tone="recommended"
        icon="arrow-undo"
        title="Sent back by the controller"
        message={sendBackNote}
      />
    );
  }
  if (state === 'reviewed') {
    return (
      <Notice
        tone="ok"
        icon="shield-checkmark"
        title="Reviewed"
        message="It is ready to send. A change now needs a new review."
      />
    );
  }
  if (state !== 'ready') return null;
  if (handOvers.length > 0) {
    const message =
      'The controller does not have it yet. It goes once this phone has sent its edits and photos.';
    return <Notice tone="recommended" icon="time" title="Waiting to hand over" message={message} />;
  }
  return (
    <Notice
      icon="hourglass"
      title="Waiting for review"
      message={
        controller
          ? 'Tap a note to reword it, then mark the check reviewed.'
          : 'It is in the controller’s queue.'
      }
    />
  );
}
