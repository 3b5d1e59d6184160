import type { InboxEntry } from '../api/parts';

export const holdsUpTechnician = ({ job }: InboxEntry) =>
  job.status === 'paused' && job.pauseReason === 'awaiting_parts';

export const needsAnswer = (entry: InboxEntry) =>
  holdsUpTechnician(entry) || entry.waitingNotes + entry.openRequests + entry.openReturns > 0;
