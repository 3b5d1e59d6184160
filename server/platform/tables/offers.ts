import type {
  Decisions,
  DeclineReason,
  FindingChange,
  NamedFinding,
  Offer,
  OfferedFinding,
  OfferedLine,
} from '@workshop/core/api/offer-records';
import type {
  AmendmentKind,
  ConfirmationMethod,
  CustomerDecision,
  HandOver,
  VhcReport,
} from '@workshop/core/api/vhc-records';
import type { Flag, Json } from '../database/columns';

export type ReportEventKind =
  | 'sent'
  | 'updated'
  | 'file_removed'
  | 'emailed'
  | 'email_failed'
  | 'handed_over'
  | 'opened'
  | 'call_requested'
  | 'called'
  | 'asked'
  | 'replied'
  | 'withdrawn'
  | 'confirmed'
  | 'amended'
  | 'booking_requested';

export interface OfferTables {
  /** A report's latest frozen version, and its link. A confirmation fixes the version for good. */
  offers: {
    reportId: string;
    dealershipId: string;
    jobId: string;
    /** Who did the check, whoever has the job now. */
    techId: string | null;
    content: Json<Offer>;
    revision: number;
    videoId: string | null;
    version: number;
    /** The version that the link first showed. */
    linkVersion: number;
    /** The last version that the customer opened, or 0. */
    openedVersion: number;
    changes: Json<FindingChange[]>;
    /** Findings in `content` that are off offer until the next version. They have no `offeredFindings` row. */
    updating: Json<NamedFinding[]>;
    /** Ids of photos and videos that staff have removed since sending. Only the authority record keeps them. */
    removedFiles: Json<string[]>;
    /** Null once the link is withdrawn, and for a report that was decided without being sent. */
    token: string | null;
    /** What the customer has chosen so far, and then what they confirmed. Amendments never touch it. */
    choices: Json<Decisions>;
    firstSentAt: number;
    sentAt: number;
    expiresAt: number;
    email: VhcReport['email'];
    emailedAt: number | null;
    reminder: VhcReport['reminder'];
    handedOver: HandOver | null;
    remindedAt: number | null;
    openedAt: number | null;
    callRequestedAt: number | null;
    confirmedName: string | null;
    confirmedAt: number | null;
    confirmedMethod: ConfirmationMethod | null;
    orderNumber: string | null;
    amendedAt: number | null;
  };
  /** The versions before the latest, for the authority record. */
  replacedOffers: {
    reportId: string;
    version: number;
    jobId: string;
    content: Json<Offer>;
    videoId: string | null;
    replacedAt: number;
  };
  /** Kept so that an old link can say that it was withdrawn. */
  withdrawnLinks: { token: string; dealershipId: string; expiresAt: number };
  /** One row for each finding of a report that has been sent or confirmed. Sum the rows where `supersededBy` is null. */
  offeredFindings: {
    reportId: string;
    itemId: string;
    dealershipId: string;
    jobId: string;
    /** Who found it, whoever has the job now. */
    techId: string | null;
    position: number;
    label: string;
    status: OfferedFinding['status'];
    lines: Json<OfferedLine[]>;
    /** 0 for advice, which is never decided. */
    priced: Flag;
    /** Its share of the least that approving the whole report cost. No decision changes it. */
    quoted: number;
    /** Once approved, what it is charged beside the job's other work. Otherwise the least that it would cost alone. */
    price: number;
    vat: number;
    minutes: number;
    /** Given away on the lines that are charged, with VAT. */
    discount: number;
    /** The price of what was approved for another visit. */
    later: number;
    /** 1 where it is not approved but approved work does it anyway, so that it is no lost sale. */
    covered: Flag;
    takenLineIds: Json<string[]>;
    offeredAt: number;
    /** As amended. Cancelled and deferred work is `declined`. */
    decision: CustomerDecision;
    decidedAt: number | null;
    amendment: AmendmentKind | null;
    deferredUntil: string | null;
    /** The later report that offered this finding again. */
    supersededBy: string | null;
    bookingRequestedAt: number | null;
    declineReason: DeclineReason | null;
    /** The day on which the customer asked to be reminded, and when the mail server took that reminder. */
    remindOn: string | null;
    remindedAt: number | null;
  };
  /** The authority record's history. Rows are only ever added. */
  reportEvents: {
    reportId: string;
    position: number;
    at: number;
    kind: ReportEventKind;
    userId: string | null;
    /** The customer's name or address, kept apart so that it can be erased. */
    person: string | null;
    detail: string;
  };
}

export type OfferRow = OfferTables['offers'];
export type OfferedFindingRow = OfferTables['offeredFindings'];
