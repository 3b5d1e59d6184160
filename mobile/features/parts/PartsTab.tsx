import type { Job } from '@workshop/core/api/jobs';

export function PartsTab(_: { job: Job }) {
  return null;
}
