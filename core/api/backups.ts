import { z } from 'zod';
import { instant } from './fields';
import { controllers, route } from './route';

const backupStatus = z.object({
  kept: z.number().describe('How many nightly backups are kept. With 0, none is taken.'),
  last: z.object({ takenAt: instant, folder: z.string(), onDataDisk: z.boolean() }).nullable(),
  trouble: z.string().nullable().describe('Why the last night’s backup is missing or incomplete, if it is'),
});
export type BackupStatus = z.infer<typeof backupStatus>;

export const backupRoutes = {
  getBackupStatus: route({
    method: 'GET',
    path: '/backups',
    summary: 'When the last nightly backup was taken, and where it is',
    access: controllers,
    response: backupStatus,
    follows: 'settings',
  }),
};
