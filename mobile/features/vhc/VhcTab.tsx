import type { Job } from '@workshop/core/api/jobs';

export function VhcTab(_: { job: Job }) {
  return null;
}
