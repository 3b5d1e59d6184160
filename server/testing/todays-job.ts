import type { Call } from '@workshop/core/api';

/** One of the caller's jobs for today, by its number. */
export async function todaysJob(call: Call, plannerRef: string) {
  const found = (await call('listJobs')).find((each) => each.plannerRef === plannerRef);
  if (!found) throw new Error(`There is no job ${plannerRef} on this list today`);
  return found;
}
