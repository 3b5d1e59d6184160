import { z } from 'zod';
import { day, done, id, text } from './fields';
import { controllers, roles, route } from './route';

const customer = z.object({
  firstName: z.string(),
  contact: z.string(),
  /** These jobs have been erased. Erasing them again can take out another name. */
  erased: z.boolean().default(false),
  jobs: z.array(
    z.object({
      id,
      plannerRef: z.string(),
      registration: z.string(),
      vin: z.string().nullable().default(null),
      plannedDate: day,
      /** A past job from the DMS, which names no customer. */
      imported: z.boolean().default(false),
    }),
  ),
});
export type Customer = z.infer<typeof customer>;

export const MOST_JOBS_ERASED = 500;

export const customerSearch = z.object({ search: text(254).min(2, 'Enter at least 2 characters') });

export const privacyRoutes = {
  deleteAccount: route({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete your account and personal details. Clock events stay, anonymised',
    access: roles,
    response: done,
  }),
  deleteStaff: route({
    method: 'DELETE',
    path: '/staff/:id',
    summary: 'Delete the account of someone who has been deactivated, as they could have themselves',
    access: controllers,
    response: done,
  }),
  // A POST, so that a customer's contact never appears in an address or a proxy's log.
  findCustomers: route({
    method: 'POST',
    path: '/customers/search',
    summary: 'Find customers by first name, phone, e-mail, registration, VIN or job number',
    access: controllers,
    body: customerSearch.extend({ withErased: z.boolean().default(false) }),
    response: z.array(customer),
    lengthy: true,
  }),
  eraseCustomer: route({
    method: 'POST',
    path: '/customers/erase',
    summary: "Erase the customer's personal data from these jobs, for good",
    access: controllers,
    body: z.object({
      jobIds: z
        .array(id)
        .min(1)
        .max(MOST_JOBS_ERASED)
        .describe('With at most 100 different names and contacts'),
      otherNames: z
        .array(text(100))
        .max(20)
        .default([])
        .describe('Names that only the wording holds, such as a surname'),
    }),
    response: done,
  }),
};
