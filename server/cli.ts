#!/usr/bin/env node
import { program } from 'commander';
import { demoCommand } from './commands/demo';

program.name('workshop-technician').description('The Workshop Technician server');
program.addCommand(demoCommand);

try {
  await program.parseAsync();
} catch (error) {
  program.error(error instanceof Error ? error.message : String(error));
}
