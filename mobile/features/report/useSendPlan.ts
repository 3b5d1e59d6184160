import type { Vhc } from '@workshop/core/api/vhc-records';
import { hasUnsentChanges, stateForReview, videoToSend } from '@workshop/core/report/progress';
import { sendBlocker } from '@workshop/core/vhc/review';
import { useProfile } from '../../contexts/serverData';
import { useJobVideo } from '../video/useJobVideo';
import { useOffer } from './useOffer';
import { isUnderWay, useQueuedSend, useSend } from './useSend';

/** Everything that decides what the Send screen offers. */
export function useSendPlan(loaded: Vhc) {
  const { user, dealership } = useProfile();
  const { vhc, offer, agreed, revision } = useOffer(loaded);
  const { report, items } = vhc;
  const queued = useQueuedSend(report);
  const send = useSend(report, revision);

  const { stage } = useJobVideo(report.jobId);
  const videoOnItsWay = stage === 'waiting' || stage === 'processing';
  const changed = hasUnsentChanges(vhc);
  const underWay = isUnderWay(report, queued);
  const state = stateForReview(vhc);

  return {
    offer,
    agreed,
    queued,
    send,
    changed,
    underWay,
    canSend: changed && !underWay,
    blocker: sendBlocker({ items, state, role: user.role, requireReview: dealership.requireReview }),
    withVideo: videoToSend(vhc) !== null || (changed && videoOnItsWay),
    videoOnItsWay,
    videoFailed: stage === 'failed' || stage === 'rejected',
  };
}
