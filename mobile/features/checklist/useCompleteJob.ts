import type { ChecklistItem } from '@workshop/core/api/checklist';
import type { Job, JobLine } from '@workshop/core/api/jobs';
import { completionBlock } from '@workshop/core/jobs/checklist';
import { othersClockedOn, othersUnfinished, stillClockedOn } from '@workshop/core/clock/own-clock';
import { isOnJob } from '@workshop/core/jobs/lines';
import { needsWriteUp } from '@workshop/core/jobs/write-up';
import { lacksRequiredVhc } from '@workshop/core/vhc/required';
import { unissuedWarning } from '@workshop/core/parts/issuing';
import { useNavigation } from '@react-navigation/native';
import { confirm, toast } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { useEnqueueAndTell } from '../../contexts/useEnqueueAndTell';
import { laneOf } from '../../services/outbox/action';
import { applyOverlay } from '../../services/snapshots/snapshot';
import { useClocking } from '../clock/useClocking';
import { useParts } from '../parts/useParts';
import { useVhc } from '../vhc/useVhc';
import { askWhyNoVhc } from './askWhyNoVhc';
import { checklistOverlay } from './useChecklist';

/** What to show when mandatory items, or a line's write-up, stand in the way. */
export interface Obstacles {
  onMissing: () => void;
  onUnwritten: (line: JobLine) => void;
}

/** Returns the handler for "Complete job". */
export function useCompleteJob(job: Job, items: ChecklistItem[], { onMissing, onUnwritten }: Obstacles) {
  const enqueueAndTell = useEnqueueAndTell();
  const clock = useClocking();
  const navigation = useNavigation();
  const { outbox } = useSession();
  const { user, dealership } = useProfile();
  const vhc = useVhc(job.id).data;
  const unanswered = vhc?.reports.some(({ state }) => state === 'sent');
  const parts = useParts(job.id).data ?? [];

  return async () => {
    // A tick is drawn only once it is saved, and on a slow phone this tap can come first.
    const justTapped = (await outbox.stillSaving()).filter(({ jobId }) => jobId === job.id);
    const block = completionBlock(job, applyOverlay(checklistOverlay, items, justTapped));
    const running = block?.code === 'still_clocked_on';
    if (block?.code === 'checklist_incomplete') return onMissing();
    if (block && !running) return toast(block.message, { tone: 'urgent' });
    const others = othersClockedOn(job, user.id);
    if (others.length > 0) return toast(stillClockedOn(others), { tone: 'urgent' });
    const unwritten = job.lines.find(needsWriteUp);
    if (unwritten) return onUnwritten(unwritten);

    const skipsVhc = vhc && lacksRequiredVhc(dealership, job, vhc.items);
    const noVhcReason = skipsVhc ? await askWhyNoVhc() : undefined;
    if (skipsVhc && !noVhcReason) return;

    const warnings = [
      running && 'You are still clocked on, and must clock off first.',
      ...othersUnfinished(job, user.id),
      unanswered &&
        'The customer has not answered the health check. Once the job is complete, they can only ask for a booking.',
      unissuedWarning(parts),
      'Only a controller can reopen it.',
    ];
    const agreed = await confirm({
      title: `Complete job ${job.plannerRef}?`,
      message: warnings.filter(Boolean).join('\n\n'),
      confirmLabel: running ? 'Clock off and complete' : 'Complete',
    });
    if (!agreed) return;
    if (running && !(await clock(job, { type: 'off' }))) return;
    const needs = outbox.unsentIds(job.id, (action) => laneOf(action) !== 'files');
    const summary = `Complete job ${job.plannerRef}`;
    const queued = await enqueueAndTell(
      {
        route: 'completeJob',
        input: { params: { id: job.id }, body: { noVhcReason } },
        jobId: job.id,
        summary,
        needs,
      },
      {
        done: `Job ${job.plannerRef} is complete`,
        waiting: `Job ${job.plannerRef} is waiting to be completed. It goes when the server answers.`,
      },
    );
    if (queued && isOnJob(job, user.id) && navigation.canGoBack()) navigation.goBack();
  };
}
