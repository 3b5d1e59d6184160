#!/usr/bin/env node
import { program } from 'commander';
import manifest from '../package.json' with { type: 'json' };
import { admitCommand } from './commands/admit';
import { backupCommand, restoreCommand } from './commands/backup';
import { demoCommand } from './commands/demo';
import { importCommand } from './commands/import';
import { serveCommand } from './commands/serve';
import { doctorCommand } from './commands/doctor';
import { initCommand } from './commands/init';
import { resetPasswordCommand } from './commands/reset-password';

program.name(manifest.name).version(manifest.version).description('The Workshop Technician server');
program.addCommand(demoCommand);
program.addCommand(serveCommand);
program.addCommand(backupCommand);
program.addCommand(restoreCommand);
program.addCommand(admitCommand);
program.addCommand(initCommand);
program.addCommand(importCommand);
program.addCommand(resetPasswordCommand);
program.addCommand(doctorCommand);

try {
  await program.parseAsync();
} catch (error) {
  program.error(error instanceof Error ? error.message : String(error));
}
