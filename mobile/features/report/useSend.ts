import type { VhcReport } from '@workshop/core/api/vhc-records';
import { useRef } from 'react';
import { useStore } from 'zustand';
import { useActions, useEnqueue } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { withReadiness, type Action } from '../../services/outbox/action';
import { vhcOverlay } from '../vhc/overlay';
import { isPhotoChange } from './useOffer';

/** The job's Send, from the tap until the screen shows what the server made of it. */
export function useQueuedSend(report: VhcReport) {
  const { outbox } = useSession();
  const action = useActions((each) => each.route === 'sendReport' && each.jobId === report.jobId).at(-1);
  const readiness = useStore(outbox.state, ({ actions }) =>
    action ? [...withReadiness(actions)].find(([each]) => each.id === action.id)?.[1] : undefined,
  );
  const answer = action?.route === 'sendReport' ? action.answer : undefined;
  const shown = answer?.link && answer.link === report.link && answer.version <= report.version;
  return action && !shown ? { action, readiness: readiness ?? 'ready' } : undefined;
}

export type QueuedSend = NonNullable<ReturnType<typeof useQueuedSend>>;

export const isUnderWay = (report: VhcReport, queued: QueuedSend | undefined): boolean =>
  report.waitingForVideo || (queued !== undefined && queued.readiness !== 'rejected');

const isVideoUpload = (action: Action) =>
  action.route === 'uploadMedia' && action.input.body.kind === 'video';

/** Queues the previewed offer behind the job's edits and photos. */
export function useSend(report: VhcReport, revision: number) {
  const { outbox } = useSession();
  const enqueue = useEnqueue();
  const queuing = useRef(false);
  const { jobId } = report;

  return async ({ waitForVideo = false, resend = false } = {}) => {
    if (queuing.current) return;
    queuing.current = true;
    for (const id of outbox.unsentIds(jobId, ({ route }) => route === 'sendReport')) await outbox.discard(id);
    const comesFirst = (action: Action) =>
      action.route in vhcOverlay || isPhotoChange(action) || (waitForVideo && isVideoUpload(action));
    await enqueue({
      route: 'sendReport',
      jobId,
      input: { params: { id: report.id }, body: { revision, waitForVideo, resend } },
      summary: 'Send the health check to the customer',
      needs: outbox.unsentIds(jobId, comesFirst),
    });
    queuing.current = false;
  };
}
