import { z } from 'zod';
import { user } from './accounts';
import { done, email, requiredText, text } from './fields';
import { controllers, roles, route } from './route';

export const newPassword = z
  .string()
  .min(10, 'Use at least 10 characters')
  .max(200, 'Use at most 200 characters');

const member = user.extend({ plannerCode: z.string().nullable() });
export type Member = z.infer<typeof member>;

export const staffFields = z.object({
  displayName: requiredText(80, 'Enter a name'),
  email,
  role: z.enum(roles),
  /** The DMS's number or initials for this person. Blank or null for none. */
  plannerCode: text(20).nullable().optional(),
});
export const newStaff = staffFields.extend({ password: newPassword });
export const passwordReset = z.object({ password: newPassword });
export const passwordChange = z.object({
  currentPassword: z.string().min(1, 'Enter your current password').max(200),
  password: newPassword,
});

export const staffRoutes = {
  listStaff: route({
    method: 'GET',
    path: '/staff',
    summary: "The dealership's staff by name, deactivated ones included",
    access: controllers,
    response: z.array(member),
    follows: 'settings',
  }),
  addStaff: route({
    method: 'POST',
    path: '/staff',
    summary: 'Add a member of staff',
    access: controllers,
    body: newStaff,
    response: member,
  }),
  changeStaff: route({
    method: 'PUT',
    path: '/staff/:id',
    summary: "Change a person's details or role, or deactivate them",
    access: controllers,
    body: staffFields.extend({ active: z.boolean() }).partial(),
    response: member,
  }),
  resetStaffPassword: route({
    method: 'POST',
    path: '/staff/:id/password',
    summary: "Set a colleague's password and sign them out everywhere",
    access: controllers,
    body: passwordReset,
    response: done,
  }),
  changePassword: route({
    method: 'POST',
    path: '/me/password',
    summary: 'Change your password and sign out your other devices',
    access: roles,
    body: passwordChange,
    response: done,
  }),
};
