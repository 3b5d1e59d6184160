import { hash } from 'node:crypto';
import type { Dealership } from '@workshop/core/api/accounts';
import type { Question, Timing } from '@workshop/core/api/customer-link';
import type {
  Decisions,
  FindingChange,
  NamedFinding,
  Offer,
  OfferedFinding,
} from '@workshop/core/api/offer-records';
import type { ReportFinding, VhcReport } from '@workshop/core/api/vhc-records';
import type { Link } from '../../reports/read-link';
import type { TypedMessage } from '../forms';

export type Letterhead = Pick<Dealership, 'name' | 'phone' | 'currency' | 'timeZone' | 'logoId'>;

/** A finding as it was shown, with its decision as it stands. */
export type Recorded = OfferedFinding & ReportFinding;

export type Signature = Pick<VhcReport, 'confirmedName' | 'confirmedAt' | 'confirmedMethod' | 'orderNumber'>;

/** All that the templates need, so that rendering reads nothing. An open page follows any change to it. */
export interface PageView {
  /** The link's path, under which its forms and media live. */
  base: string;
  expiresAt: string;
  dealership: Letterhead;
  job: Link['job'];
  /** Whether `offer` awaits an answer. Otherwise its findings are `recorded`. */
  deciding: boolean;
  offer: Offer;
  revision: number;
  version: number;
  videoId: string | null;
  choices: Decisions;
  changes: FindingChange[];
  updating: NamedFinding[];
  /** The visit's findings that are not up for decision, oldest report first. */
  recorded: Recorded[];
  /** Those of them that are approved. */
  agreedEarlier: ReportFinding[];
  /** One for each confirmed report, oldest first. */
  signatures: Signature[];
  callRequested: boolean;
  /** The number that the customer last gave for a call. */
  callNumber: string | null;
  questions: Question[];
  timing: Timing;
  /** A refused question or request, to be shown again in its form. */
  typed?: TypedMessage;
  /** Why an answer sent with no script was refused, for the card on which the browser lands. */
  refused?: { itemIds: string[]; problem: string };
}

/** Changes when an open page is out of date. Choices are left out, because each page keeps its own. */
export const tagOf = (view: PageView): string =>
  hash('sha1', JSON.stringify({ ...view, choices: null }), 'base64url');

/** A form that is shown again with what was typed, and the reason if it was refused. */
export interface Retry {
  problem?: string;
  name: string;
  orderNumber: string;
  /** The browser lands on the form that confirms, and not at the top. */
  fromConfirm?: boolean;
}
