import type { Job } from '@workshop/core/api/jobs';

export function DocumentsTab(_: { job: Job }) {
  return null;
}
