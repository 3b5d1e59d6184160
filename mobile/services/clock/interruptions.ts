import type { Interruption } from '@workshop/core/api/clock';
import { IMPOSED_WORDS } from '@workshop/core/clock/words';
import type { Intent } from '../outbox/action';
import type { Overlay } from '../snapshots/snapshot';

export const interruptionsOverlay: Overlay<'listInterruptions'> = {
  // A tap on its way may itself say that work went on, so nothing is asked until the server has counted it.
  recordClockEvent: () => [],
  acknowledgeInterruption: (all, { input }) => all.filter(({ id }) => id !== input.params.id),
};

export const headlineOf = ({ plannerRef, cause }: Interruption) =>
  `Job ${plannerRef} ${IMPOSED_WORDS[cause]}`;

export const acknowledge = (interruption: Interruption): Intent<'acknowledgeInterruption'> => ({
  route: 'acknowledgeInterruption',
  jobId: interruption.jobId,
  summary: `Seen: ${headlineOf(interruption)}`,
  input: { params: { id: interruption.id } },
});

/** The last moment to which work can have gone on, if the technician has clocked on again since. */
export const latestFinish = ({ nextStartedAt }: Interruption) =>
  nextStartedAt === null ? undefined : Date.parse(nextStartedAt) - 1;
