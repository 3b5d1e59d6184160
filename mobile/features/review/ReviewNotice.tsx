import type { VhcReport } from '@workshop/core/api/vhc-records';
import { Notice } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { useHandingOver } from './useHandingOver';

/** Where a health check stands with the controller. */
export function ReviewNotice({ report: { jobId, state, sendBackNote } }: { report: VhcReport }) {
  const controller = useProfile().user.role === 'controller';
  const handingOver = useHandingOver(jobId);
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
  if (handingOver) {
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
