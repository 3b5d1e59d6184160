import type { Role } from '@workshop/core/api/route';
import type { Vhc } from '@workshop/core/api/vhc-records';
import { buildOffer, revisionOf } from '@workshop/core/report/offer';
import { hasUnsentChanges, stateForReview } from '@workshop/core/report/progress';
import { allSet, needsReview } from '@workshop/core/vhc/review';

export type NextStep = 'setItems' | 'handOver' | 'awaitReview' | 'review' | 'send' | 'nothing';

/** What this person does next to get the health check to the customer. */
export function nextStep(vhc: Vhc, role: Role, requireReview: boolean): NextStep {
  const { items, report, reports } = vhc;
  if (!allSet(items)) return 'setItems';
  if (!hasUnsentChanges(vhc)) return 'nothing';
  // Work found after a confirmation starts a further draft, which a phone with no signal has not been given yet.
  const state =
    report.state === 'confirmed' ? 'draft' : stateForReview(report, revisionOf(buildOffer(items, reports)));
  if (!needsReview({ state, role, requireReview })) return 'send';
  if (role === 'controller') return 'review';
  return state === 'ready' ? 'awaitReview' : 'handOver';
}
