import path from 'node:path';
import { Command } from 'commander';
import { backUp, lostFilesInWords } from '../features/backup/back-up';
import type { Manifest } from '../features/backup/manifest';
import { restore } from '../features/recovery/restore';
import { openLog } from '../platform/log';
import { readSettings } from '../platform/settings';
import { heldControllersInWords } from './admit';

const contents = ({ takenAt, media }: Manifest) =>
  `the database as at ${takenAt} and ${Object.keys(media).length} media file(s)`;

export const backupCommand = new Command('backup')
  .description('copy the database and media into a new folder; the server may be running')
  .argument('<folder>', 'where the backup goes')
  .action(async (folder: string) => {
    const { manifest, lost } = await backUp(readSettings(process.env), openLog('warn'), path.resolve(folder));
    console.log(`Saved ${contents(manifest)} in ${folder}.`);
    if (lost.length > 0) {
      throw new Error(`${lostFilesInWords(lost)} Check that DATA_DIR and the S3 settings are the server's.`);
    }
  });

export const restoreCommand = new Command('restore')
  .description('bring a backup into an empty DATA_DIR or DATABASE_URL')
  .argument('<folder>', 'a folder made by backup')
  .option('--planned-move', 'every server was stopped before the backup, so keep sign-ins, keys and links')
  .action(async (folder: string, options: { plannedMove?: boolean }) => {
    const manifest = await restore(readSettings(process.env), openLog('warn'), path.resolve(folder), options);
    console.log(`Restored ${contents(manifest)}.`);
    for (const subject of manifest.notErased)
      console.log(`Erased after this backup, but now back: ${subject}. Erase them again in the app.`);
    if (options.plannedMove) return;
    console.log(
      [
        'Everyone is signed out. People, keys and open links are on hold until a controller has looked them over.',
        'For each dealership, let in a controller who still works there: workshop-technician admit EMAIL',
        await heldControllersInWords(),
      ].join('\n'),
    );
  });
