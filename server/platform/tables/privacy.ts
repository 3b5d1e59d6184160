import type { Json } from '../database/columns';
import type { CarName } from '../redactor';

/** The last stored answer that has been gone through. */
export interface AnswerCursor {
  userId: string;
  id: string;
}

export interface CustomerErasure {
  of: 'customer';
  /** Their names and contacts. Clearing a job can bring more to light. */
  details: string[];
  cars: CarName[];
  jobIds: string[];
  /** Other jobs of the same cars, which lose only their mentions of this customer. */
  nearbyJobIds: string[];
  toClear: string[];
  toRedact: string[];
  answersAfter?: AnswerCursor;
}

export interface AccountErasure {
  of: 'account';
  names: string[];
  emails: string[];
  /** The id of the last job that has been gone through, or null once all have. */
  jobsAfter: string | null;
  answersAfter?: AnswerCursor;
}

export type Erasure = CustomerErasure | AccountErasure;

export interface PrivacyTables {
  /** What a job's customer is found by. `at` is when the job was made. */
  customerKeys: { key: string; at: number; jobId: string };
  /** Those that are under way. A row holds the last copy of the person's details. */
  erasures: { id: string; dealershipId: string; state: Json<Erasure> };
}
