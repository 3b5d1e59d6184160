import type { LineEdit } from '../api/job-lines';
import type { JobLine, WriteUp } from '../api/jobs';

export const writeUpParts = ['complaint', 'cause', 'correction'] as const;

export const writeUpPartNames: WriteUp = { complaint: 'Complaint', cause: 'Cause', correction: 'Correction' };

export const UNWRITTEN: WriteUp = { complaint: '', cause: '', correction: '' };

/** A write-up with nothing in it is none. */
export const writeUpOf = ({
  complaint = '',
  cause = '',
  correction = '',
}: Partial<WriteUp>): WriteUp | null =>
  complaint || cause || correction ? { complaint, cause, correction } : null;

/** A manufacturer pays no claim without all three parts. */
export const needsWriteUp = ({ payType, writeUp }: Pick<JobLine, 'payType' | 'writeUp'>) =>
  payType === 'warranty' && !writeUpParts.every((part) => writeUp?.[part]);

export const withLineEdit = (line: JobLine, { done = line.done, ...written }: LineEdit): JobLine => ({
  ...line,
  done,
  writeUp: writeUpOf({ ...line.writeUp, ...written }),
});

export const writeUpFirst = ({ code }: Pick<JobLine, 'code'>) =>
  `Line ${code} is warranty work. Write up its complaint, cause and correction first.`;
