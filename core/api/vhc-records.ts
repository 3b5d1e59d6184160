import { z } from 'zod';
import { day, id, instant, amount } from './fields';
import { namedFinding, offeredFinding, offeredLine } from './offer-records';
import { priceRequest } from './price-requests';

export const vhcStatus = z.enum(['unset', 'ok', 'recommended', 'urgent', 'not_checked']);
export type VhcStatus = z.infer<typeof vhcStatus>;

export const customerDecision = z.enum(['pending', 'approved', 'declined']);
export type CustomerDecision = z.infer<typeof customerDecision>;

/** How an item is measured. Lower is always worse, as with tread and pad thickness. */
const gauge = z.object({
  unit: z.string(),
  urgentBelow: z.number(),
  recommendedBelow: z.number(),
  /** The highest believable reading. Anything above it is refused as a slip of the thumb. */
  max: z.number(),
  /** Read at the inner edge, middle and outer edge, with the lowest as the value. */
  threeReadings: z.boolean(),
  /** The item is not set until it has a reading, unless it was not checked. */
  required: z.boolean().optional(),
});
export type Gauge = z.infer<typeof gauge>;

/** Work offered for a finding. Everything is copied at the time of quoting, so menu changes never reach it. */
export const quoteLine = offeredLine.extend({
  vhcItemId: id,
  /** Null for work that is not from the menu. */
  menuItemId: id.nullable(),
  /** The price that the technician's stored menu showed, when the server's turned out different. */
  priceShown: amount.nullable(),
  /** The rate that it was quoted at. */
  vatPercent: z.number().default(0),
  vatBefore: amount.nullable().default(null),
  /** Null where the discount is an amount. */
  discountPercent: z.number().nullable().default(null),
  /** For staff only. */
  discountReason: z.string().nullable().default(null),
  /** An approved line is locked. */
  decision: customerDecision,
});
export type QuoteLine = z.infer<typeof quoteLine>;

export const vhcItem = z.object({
  id,
  jobId: id,
  /** The template entry that it came from, which is the same from visit to visit. Null for a one-off finding. */
  key: z.string().nullable(),
  group: z.string(),
  label: z.string(),
  status: vhcStatus,
  /** Shown to the customer. For an item that was not checked, the reason. */
  note: z.string().nullable(),
  /** While the item is not checked, the note that the reason took the place of. */
  keptNote: z.string().nullable().default(null),
  value: z.number().nullable(),
  unit: z.string().nullable(),
  gauge: gauge.nullable(),
  /** Inner, middle and outer, where the gauge takes three readings. */
  readings: z.array(z.number().nullable()).nullable(),
  lastVisit: z.object({ value: z.number(), date: day }).nullable(),
  readyNotes: z.array(z.string()),
  /** Phrases that pick out the menu's fitting work, best first. */
  workKeywords: z.array(z.string()),
  /** The notes of the requests that wait for a price, joined. */
  priceRequest: z.string().nullable(),
  priceRequests: z.array(priceRequest).default([]),
  /** A technician changed it when the job had already gone to someone else, or been closed. */
  changedAfter: z.enum(['moved', 'cancelled', 'complete']).nullable(),
  photoIds: z.array(id),
  quoteLineIds: z.array(id),
  /** Kept when the item is turned back to OK, so that a slip loses nothing. `offeredLines` gives those on offer. */
  quoteLines: z.array(quoteLine),
  customerDecision,
});
export type VhcItem = z.infer<typeof vhcItem>;

export const amendmentKind = z.enum(['approve', 'cancel', 'defer']);
export type AmendmentKind = z.infer<typeof amendmentKind>;

const confirmationMethod = z.enum(['link', 'phone', 'in_person']);
export type ConfirmationMethod = z.infer<typeof confirmationMethod>;

/** The ways in which staff pass a link on themselves. The server cannot know that one arrived. */
export const handOver = z.enum(['text', 'mail', 'share', 'copy', 'qr', 'device']);
export type HandOver = z.infer<typeof handOver>;

/** A finding as it was sent, with the decision as it now stands. */
const reportFinding = offeredFinding.pick({ itemId: true, label: true, status: true, lines: true }).extend({
  decision: customerDecision,
  /** The choice and the extras that an approval took. */
  takenLineIds: z.array(id).default([]),
  amendment: amendmentKind.nullable(),
  deferredUntil: day.nullable(),
  /** The day on which the customer asked to be reminded of it. */
  remindOn: day.nullish(),
  bookingRequestedAt: instant.nullable(),
  /** A later report offers it again. */
  superseded: z.boolean(),
});
export type ReportFinding = z.infer<typeof reportFinding>;

/** `sent` means that the mail server accepted it. */
export const mailState = z
  .enum(['queued', 'held', 'sent', 'failed'])
  .nullable()
  .describe('`held` until the mail settings are mended');

export const vhcReport = z.object({
  id,
  jobId: id,
  state: z.enum(['draft', 'ready', 'reviewed', 'sent', 'confirmed', 'expired']),
  /** Why the controller sent it back, until it is next handed over. */
  sendBackNote: z.string().nullable(),
  /** The video that went out with it. */
  videoId: id.nullable(),
  linkToken: z.string().nullable(),
  link: z.string().nullable(),
  /** Identifies the offer that was frozen. */
  revision: z.number().nullable(),
  /** Counts the versions that have been frozen. */
  version: z.number().default(0),
  /** The link has a newer version than any that the customer has opened. */
  updateUnseen: z.boolean().default(false),
  /** Changed since they were sent. The page says that they are being updated, and they cannot be approved. */
  updating: z.array(namedFinding).default([]),
  /** How many of the photos and video that were sent have since been taken off the page. */
  filesRemoved: z.number().default(0),
  sentAt: instant.nullable(),
  expiresAt: instant.nullable(),
  /** Send was tapped, and the report goes as soon as its video is ready. */
  waitingForVideo: z.boolean(),
  /** Why a report that staff sent is not with the customer. */
  setback: z.string().nullable(),
  /** Of the latest version's e-mail. */
  email: mailState,
  emailedAt: instant.nullable().default(null).describe('When any e-mail with this link last went'),
  reminder: mailState.default(null),
  handedOver: handOver.nullable(),
  remindedAt: instant.nullable(),
  openedAt: instant.nullable(),
  callRequestedAt: instant.nullable(),
  confirmedName: z.string().nullable(),
  orderNumber: z.string().nullish(),
  confirmedAt: instant.nullable(),
  confirmedMethod: confirmationMethod.nullable(),
  findings: z.array(reportFinding),
});
export type VhcReport = z.infer<typeof vhcReport>;

const tyreSizes = z.object({
  front: z.string(),
  /** Null while it is the same as the front. */
  rear: z.string().nullable(),
  fromEarlierVisit: z.boolean(),
});
export type TyreSizes = z.infer<typeof tyreSizes>;

export const vhc = z.object({
  /** The latest report. */
  report: vhcReport,
  /** Every report, oldest first. */
  reports: z.array(vhcReport),
  items: z.array(vhcItem),
  /** The vehicle's, once someone has entered them. */
  tyreSizes: tyreSizes.nullable().default(null),
  /** The job's video, unless it failed. */
  video: z.object({ id, ready: z.boolean() }).nullable().default(null),
});
export type Vhc = z.infer<typeof vhc>;
