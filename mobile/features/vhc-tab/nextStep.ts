import type { Role } from '@workshop/core/api/route';
import type { Vhc } from '@workshop/core/api/vhc-records';
import { hasUnsentChanges, stateForReview } from '@workshop/core/report/progress';
import { allSet, needsReview } from '@workshop/core/vhc/review';

export type NextStep = 'setItems' | 'handOver' | 'awaitReview' | 'review' | 'send' | 'nothing';

/** What this person does next to get the health check to the customer. */
export function nextStep(vhc: Vhc, role: Role, requireReview: boolean): NextStep {
  if (!allSet(vhc.items)) return 'setItems';
  if (!hasUnsentChanges(vhc)) return 'nothing';
  const state = stateForReview(vhc);
  if (!needsReview({ state, role, requireReview })) return 'send';
  if (role === 'controller') return 'review';
  return state === 'ready' ? 'awaitReview' : 'handOver';
}
