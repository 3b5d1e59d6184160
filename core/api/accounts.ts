import { z } from 'zod';
import { done, email, id, instant } from './fields';
import { roles, route } from './route';
import { remindAfterMinutes, USUAL_HOURS, USUAL_REMINDER_MINUTES, workingHours } from './working-hours';

export const user = z.object({
  id,
  dealershipId: id,
  role: z.enum(roles),
  displayName: z.string(),
  email: z.string(),
  active: z.boolean(),
});
export type User = z.infer<typeof user>;

/** How the DMS writes a date such as 1/6/2027. */
export const dateOrder = z.enum(['unset', 'day_first', 'month_first']);
export type DateOrder = z.infer<typeof dateOrder>;

export const dealership = z.object({
  id,
  name: z.string(),
  phone: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  vatPercent: z.number(),
  pricesIncludeVat: z.boolean(),
  labourRate: z.string().nullable().default(null),
  requireReview: z.boolean(),
  dateOrder: dateOrder.default('unset'),
  vhcRequiredFor: z.array(z.string()).default([]).describe('Job types, in lower case'),
  workingHours: workingHours.default(USUAL_HOURS),
  remindAfterMinutes: remindAfterMinutes.default(USUAL_REMINDER_MINUTES),
  logoId: id.nullable(),
  introClipId: id.nullable(),
  outroClipId: id.nullable(),
});
export type Dealership = z.infer<typeof dealership>;

export const credentials = z.object({
  email,
  password: z.string().min(1, 'Enter your password').max(200),
});

const profile = z.object({ user, dealership });
export type Profile = z.infer<typeof profile>;

/** The server lost whatever it was told between these two times. */
export const restore = z.object({ backupTakenAt: instant, restoredAt: instant });
export type Restore = z.infer<typeof restore>;

const grant = profile.extend({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** A restore ends every sign-in, so this is where a phone learns of it. */
  restores: z.array(restore).default([]),
});
export type Grant = z.infer<typeof grant>;

export const accountRoutes = {
  checkHealth: route({
    method: 'GET',
    path: '/health',
    summary: 'Say whether the server can reach its database',
    access: 'public',
    response: done,
  }),
  signIn: route({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: credentials,
    response: grant,
  }),
  refreshToken: route({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Get a new access token',
    access: 'public',
    body: z.object({ refreshToken: z.string().max(200) }),
    response: grant,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/logout',
    summary: "End this device's tokens",
    access: roles,
    response: done,
  }),
  getProfile: route({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user and their dealership',
    access: roles,
    response: profile,
    stored: true,
    follows: 'settings',
  }),
};
