import type {
  CustomerDecision,
  QuoteLine,
  VhcItem,
  VhcReport,
  VhcStatus,
} from '@workshop/core/api/vhc-records';
import type { TemplateItem } from '@workshop/core/api/vhc-template';
import type { Minor } from '@workshop/core/quote/money';
import type { FieldTaps } from '@workshop/core/time/taps';
import type { Generated, Selectable } from 'kysely';
import type { Flag, Json } from '../database/columns';

export interface VhcTables {
  /** Saving adds a version, so a health check keeps the limits that it was made with. */
  vhcTemplates: { id: string; dealershipId: string; version: number; items: Json<TemplateItem[]> };
  vhcItems: {
    id: string;
    jobId: string;
    /** Null, like the key, for a one-off finding. */
    templateId: string | null;
    key: string | null;
    position: number;
    group: string;
    label: string;
    status: Generated<VhcStatus>;
    note: string | null;
    keptNote: string | null;
    value: number | null;
    unit: string | null;
    readings: Json<(number | null)[]> | null;
    changedAfter: VhcItem['changedAfter'];
    customerDecision: Generated<CustomerDecision>;
    /** The technician who checked it, and who keeps the credit for a finding. */
    checkedBy: string | null;
    taps: Json<FieldTaps> | null;
  };
  /** Items that left an untouched health check, which a phone with no signal may still be showing. */
  droppedVhcItems: Pick<
    VhcTables['vhcItems'],
    'id' | 'jobId' | 'templateId' | 'key' | 'position' | 'group' | 'label' | 'unit'
  >;
  quoteLines: {
    id: string;
    jobId: string;
    vhcItemId: string;
    menuItemId: string | null;
    position: number;
    name: string;
    priceTotal: Minor;
    vat: Minor;
    priceShown: Minor | null;
    labourMinutes: number;
    needsParts: Flag;
    qty: number;
    offeredAs: QuoteLine['offeredAs'];
    priceBefore: Minor | null;
    vatBefore: Minor | null;
    vatPercent: number;
    discountPercent: number | null;
    discountReason: string | null;
    workKey: string | null;
    includes: Json<string[]>;
    oncePerJob: Flag;
    availability: QuoteLine['availability'];
    tyre: Json<QuoteLine['tyre']> | null;
    decision: Generated<CustomerDecision>;
  };
  vhcReports: {
    id: string;
    jobId: string;
    dealershipId: string;
    sequence: number;
    state: Generated<Exclude<VhcReport['state'], 'expired'>>;
    sendBackNote: string | null;
    /** When it joined the review queue. */
    readyAt: number | null;
    /** What was previewed, and by whom, while a send waits for the video. */
    heldRevision: number | null;
    heldBy: string | null;
    setback: string | null;
    createdAt: number;
  };
}

export type VhcItemRow = Selectable<VhcTables['vhcItems']>;
export type QuoteLineRow = Selectable<VhcTables['quoteLines']>;
export type VhcReportRow = Selectable<VhcTables['vhcReports']>;
