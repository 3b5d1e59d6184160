import { z } from 'zod';
import { restore, user } from './accounts';
import { done, id, instant, LONGEST_LIST } from './fields';
import { controllers, route } from './route';

const backupStatus = z.object({
  kept: z.number().describe('How many nightly backups are kept. With 0, none is taken.'),
  last: z.object({ takenAt: instant, folder: z.string(), onDataDisk: z.boolean() }).nullable(),
  trouble: z.string().nullable().describe('Why the last night’s backup is missing or incomplete, if it is'),
});
export type BackupStatus = z.infer<typeof backupStatus>;

const restoreReview = z.object({
  restores: z.array(restore).describe('Those that no controller has finished looking over'),
  held: z.object({
    people: z.array(user.pick({ id: true, displayName: true, role: true })),
    keys: z.array(z.object({ id, name: z.string(), ending: z.string() })),
    links: z.array(
      z.object({
        id: id.describe('The job’s'),
        plannerRef: z.string(),
        registration: z.string(),
        customerFirstName: z.string(),
        customerContact: z.string(),
      }),
    ),
  }),
});
export type RestoreReview = z.infer<typeof restoreReview>;

export const backupRoutes = {
  getBackupStatus: route({
    method: 'GET',
    path: '/backups',
    summary: 'When the last nightly backup was taken, and where it is',
    access: controllers,
    response: backupStatus,
    follows: 'settings',
  }),
  getRestoreReview: route({
    method: 'GET',
    path: '/restore',
    summary: 'The period that a restore lost, and the people, keys and links that it holds',
    access: controllers,
    response: restoreReview,
    follows: 'settings',
  }),
  allowHeld: route({
    method: 'POST',
    path: '/restore/allow',
    summary: 'Let held people, keys and links work again',
    access: controllers,
    body: z.object({ ids: z.array(id).min(1).max(LONGEST_LIST) }),
    response: done,
  }),
  stopHeld: route({
    method: 'DELETE',
    path: '/restore/held/:id',
    summary: 'Deactivate a held person, revoke a held key or withdraw a held link',
    access: controllers,
    response: done,
  }),
  closeRestoreReview: route({
    method: 'POST',
    path: '/restore/close',
    summary: 'Take the notice of a restore off the board, once nothing is held',
    access: controllers,
    response: done,
  }),
};
