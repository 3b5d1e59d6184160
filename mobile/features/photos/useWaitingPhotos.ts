import { useMemo } from 'react';
import { mergeAttachments } from '../attachments/attachment';
import { useMediaActions } from '../attachments/useAttachments';

/** A job's photos that have yet to reach the server, and so are in no item's `photoIds`. */
export function useWaitingPhotos(jobId: string) {
  const actions = useMediaActions(jobId);
  return useMemo(
    () => mergeAttachments([], actions).filter(({ kind, stage }) => kind === 'photo' && stage === 'waiting'),
    [actions],
  );
}
