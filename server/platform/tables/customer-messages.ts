import type { CustomerMessage } from '@workshop/core/api/customer-messages';
import type { Flag } from '../database/columns';

export interface CustomerMessageTables {
  /** All that is said to and by a job's customer, whichever of its links they use. */
  customerMessages: Omit<CustomerMessage, 'at' | 'staffName' | 'unanswered' | 'withdrawn'> & {
    jobId: string;
    position: number;
    dealershipId: string;
    /** The report that was on show. */
    reportId: string;
    at: number;
    /** The question that a reply is to. */
    questionId: string | null;
    userId: string | null;
    unanswered: Flag;
    withdrawn: Flag;
  };
}

export type MessageRow = CustomerMessageTables['customerMessages'];
