import type { Job } from '@workshop/core/api/jobs';

export function HistoryTab(_: { job: Job }) {
  return null;
}
