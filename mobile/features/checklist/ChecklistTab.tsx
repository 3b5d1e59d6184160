import type { Job } from '@workshop/core/api/jobs';

export function ChecklistTab(_: { job: Job }) {
  return null;
}
