import { z } from 'zod';
import { readContact } from '../people/contact';
import { callForm, customerMessage } from './customer-messages';
import { clientId, day, id, instant, amount, requiredText, text } from './fields';
import { decisionList, lineIds } from './offer-records';
import { controllers, route, workshop } from './route';
import { amendmentKind, handOver, vhcReport } from './vhc-records';

export const contactForm = z.object({
  contact: requiredText(200, 'Enter an e-mail address or a phone number').refine(
    (typed) => Object.values(readContact(typed)).some(Boolean),
    'Enter an e-mail address or a phone number',
  ),
});

export const spokenDecisionForm = z.object({
  name: requiredText(100, 'Enter the name of the person who decided'),
  method: z.enum(['phone', 'in_person']),
});

export const spokenDecision = spokenDecisionForm.extend({
  decisions: decisionList,
  revision: z.number().int().optional(),
  /** When it was said, if not just now. */
  at: instant.optional(),
});

export const amendmentForm = z
  .object({
    kind: amendmentKind,
    reason: requiredText(500, 'Say why, for the record'),
    /** Who asked for it, where the change is the customer's. */
    name: text(100).optional(),
    until: day.optional(),
    lineIds: lineIds.optional(),
  })
  .refine(({ kind, name }) => kind !== 'approve' || name, {
    path: ['name'],
    message: 'Enter the name of the person who approved it',
  });

const jobHeading = z.object({
  reportId: id,
  jobId: id,
  registration: z.string(),
  vin: z.string().nullable().default(null),
  firstName: z.string(),
});

const waitingReport = jobHeading.extend({
  /** When it first went out. Sending it again does not restart the wait. */
  waitingSince: instant,
  total: amount,
  /** `total` is the least that approving all costs, and the customer has dearer choices. */
  from: z.boolean().default(false),
  /** What the customer has ticked without confirming, if anything. */
  ticked: amount.nullable().default(null),
  /** Since when the job has been paused for this answer. */
  stoppedSince: instant.nullable().default(null),
  /** The job's unanswered ones, on its latest report. */
  questions: z.array(customerMessage).default([]),
  callRequest: customerMessage.nullable().default(null),
  lastCall: customerMessage.nullable().default(null),
  contact: z.string().default(''),
  /** The link, in the words of a text message. */
  invitation: z.string().nullable().default(null),
  ...vhcReport.pick({
    state: true,
    linkToken: true,
    sentAt: true,
    email: true,
    emailedAt: true,
    reminder: true,
    handedOver: true,
    openedAt: true,
    callRequestedAt: true,
    updating: true,
  }).shape,
});
export type WaitingReport = z.infer<typeof waitingReport>;

const answer = jobHeading.extend({
  plannerRef: z.string(),
  confirmedAt: instant,
  amended: z.boolean().default(false),
  approvedCount: z.number(),
  /** The names of the lines to do today. */
  taken: z.array(z.string()).default([]),
  /** The names of the lines approved for another visit. */
  later: z.array(z.string()).default([]),
  approved: amount,
  /** What all the job's reports have approved. Null only in a phone's older snapshot. */
  jobApproved: amount.nullable().default(null),
  /** What they have approved for another visit. */
  jobLater: amount.default('0.00'),
  /** Added to the job, beyond the earlier work that it includes. */
  minutes: z.number(),
  pausedForAuthority: z.boolean(),
});
export type CustomerAnswer = z.infer<typeof answer>;

const overview = z.object({
  /** Offered today, approved today, and with customers now. A finding counts once, at its latest offer. */
  totals: z.object({ quoted: amount, approved: amount, waiting: amount }),
  /** Longest wait first. */
  waiting: z.array(waitingReport),
  /** On open jobs, or confirmed or amended today or yesterday. Newest first. */
  answers: z.array(answer),
});
export type ReportOverview = z.infer<typeof overview>;

export const reportRoutes = {
  sendReport: route({
    method: 'POST',
    path: '/vhc-reports/:id/send',
    summary:
      "Freeze a version of the offer behind the report's link. `resend` ends the visit's links and makes a new one",
    access: workshop,
    body: z.object({
      revision: z.number().int().optional(),
      resend: z.boolean().optional(),
      waitForVideo: z.boolean().optional(),
    }),
    response: vhcReport,
    lane: 'edits',
  }),
  cancelHeldSend: route({
    method: 'DELETE',
    path: '/vhc-reports/:id/send',
    summary: 'Cancel a send that is waiting for its video',
    access: workshop,
    response: vhcReport,
  }),
  correctContact: route({
    method: 'PUT',
    path: '/vhc-reports/:id/contact',
    summary: "Correct the customer's contact. The visit's links end, and a new one goes out",
    access: workshop,
    body: contactForm,
    response: vhcReport,
  }),
  remindCustomer: route({
    method: 'POST',
    path: '/vhc-reports/:id/remind',
    summary: 'E-mail the open link again',
    access: workshop,
    response: vhcReport,
  }),
  noteHandOver: route({
    method: 'POST',
    path: '/vhc-reports/:id/passed-on',
    summary: 'Note that staff passed the link on themselves',
    access: workshop,
    body: z.object({ way: handOver }),
    response: vhcReport,
  }),
  noteCallMade: route({
    method: 'POST',
    path: '/vhc-reports/:id/called',
    summary: 'Log a call to the customer. Having spoken, which is the default, clears their request for one',
    access: workshop,
    body: callForm.extend({ id: clientId }).partial(),
    response: vhcReport,
  }),
  recordDecision: route({
    method: 'POST',
    path: '/vhc-reports/:id/decision',
    summary: 'Confirm a report on a decision given by phone or in person',
    access: controllers,
    body: spokenDecision,
    response: vhcReport,
  }),
  amendDecision: route({
    method: 'POST',
    path: '/vhc-reports/:id/items/:itemId/amend',
    summary: 'Approve, cancel or defer one item of a confirmed report',
    access: controllers,
    body: amendmentForm,
    response: vhcReport,
  }),
  getAuthorityRecord: route({
    method: 'GET',
    path: '/vhc-reports/:id/record',
    summary: 'What was shown, decided and amended, as a self-contained page to print',
    access: workshop,
    response: z.object({ title: z.string(), html: z.string() }),
  }),
  getReportOverview: route({
    method: 'GET',
    path: '/vhc-reports/overview',
    summary:
      "Today's totals, who is being waited for, and who has answered: a technician's own, or everyone's",
    access: workshop,
    response: overview,
    stored: true,
    aspect: 'vhc',
  }),
};
