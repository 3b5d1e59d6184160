import type { Job, TimeRequest } from '../api/jobs';
import { isOpen } from '../clock/overlay';
import { sum } from '../quote/money';

export const grantedIn = (requests: TimeRequest[]) => sum(requests.map(({ answer }) => answer?.minutes ?? 0));

export const waitingTimeRequests = (job: Job) =>
  isOpen(job) ? job.timeRequests.filter(({ answer }) => !answer) : [];

/** A technician has one request waiting on a job: their latest, in whatever order they arrive. */
export function withTimeRequest(requests: TimeRequest[], asked: TimeRequest): TimeRequest[] {
  const waiting = requests.find(({ techId, answer }) => techId === asked.techId && !answer);
  if (requests.some(({ id }) => id === asked.id) || (waiting && waiting.askedAt > asked.askedAt))
    return requests;
  return [...requests.filter((request) => request !== waiting), asked];
}
