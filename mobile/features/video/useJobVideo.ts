import { SECOND } from '@workshop/core/time/calendar';
import { useEffect } from 'react';
import { useServerData } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import type { Attachment } from '../attachments/attachment';
import { useAttachments } from '../attachments/useAttachments';

type JobVideo = Attachment | { stage: 'none'; media?: undefined; action?: undefined };

/** Asks after a clip while it is processing, for networks that let no live update through. */
export function usePollWhileProcessing({ stage, media }: JobVideo) {
  const { refresh } = useSession();
  const enabled = stage === 'processing';
  const { data } = useServerData(
    'getMedia',
    { params: { id: media?.id ?? '' } },
    { enabled, pollEvery: 2 * SECOND },
  );
  const finished = enabled && data?.processing !== 'processing' ? data : undefined;
  useEffect(() => {
    if (finished)
      refresh([finished.jobId ? { topic: 'job', jobId: finished.jobId } : { topic: 'settings' }]).catch(
        console.warn,
      );
  }, [finished, refresh]);
}

/** The job's newest video, wherever it has got to, and the `earlier` one that stays until it is ready. */
export function useJobVideo(jobId: string): JobVideo & { earlier?: Attachment } {
  const videos = useAttachments(jobId).attachments.filter(({ kind }) => kind === 'video');
  const video = videos.at(-1) ?? { stage: 'none' as const };
  usePollWhileProcessing(video);
  return {
    ...video,
    earlier: video.stage === 'ready' ? undefined : videos.find(({ stage }) => stage === 'ready'),
  };
}
