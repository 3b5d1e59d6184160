import type { Vhc } from '@workshop/core/api/vhc-records';
import { hasUnsentChanges, isOut, stateForReview, videoToSend } from '@workshop/core/report/progress';
import { sendBlocker } from '@workshop/core/vhc/review';
import { useProfile } from '../../contexts/serverData';
import { useJobVideo } from '../video/useJobVideo';
import { useOffer } from './useOffer';
import { isUnderWay, useQueuedSend, useSend } from './useSend';

/** Everything that decides what the Send screen offers. */
export function useSendPlan(loaded: Vhc) {
  const { user, dealership } = useProfile();
  const { vhc, offer, agreed, revision } = useOffer(loaded);
  const { report, reports, items } = vhc;
  const queued = useQueuedSend(report);
  const send = useSend(report, revision);

  const { stage, media, earlier } = useJobVideo(report.jobId);
  const videoOnItsWay = stage === 'waiting' || stage === 'processing';
  const standing = stage === 'ready' ? media : earlier?.media;
  const readyVideo = standing && !videoOnItsWay ? videoToSend([standing], reports) : undefined;
  const changed =
    hasUnsentChanges(vhc) || (isOut(report) && (readyVideo?.id ?? null) !== report.videoId && !videoOnItsWay);
  const underWay = isUnderWay(report, queued);
  const state = stateForReview(report, revision);

  return {
    offer,
    agreed,
    queued,
    send,
    changed,
    underWay,
    canSend: changed && !underWay,
    blocker: sendBlocker({ items, state, role: user.role, requireReview: dealership.requireReview }),
    withVideo: readyVideo !== undefined || (changed && videoOnItsWay),
    videoOnItsWay,
    videoFailed: stage === 'failed' || stage === 'rejected',
  };
}
