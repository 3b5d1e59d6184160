import { Command } from 'commander';
import { examine } from '../features/doctor/checks';
import { readSettings } from '../platform/settings';

export const doctorCommand = new Command('doctor')
  .description('check the settings and this machine, and say how to get what is missing')
  .action(async () => {
    const findings = await examine(readSettings(process.env));
    for (const { state, subject, says, fix } of findings) {
      console.log(`${state.padEnd(9)}${subject.padEnd(13)}${says}`);
      if (fix) console.log(`${' '.repeat(22)}${fix}`);
    }
    if (findings.some(({ state }) => state === 'broken')) process.exitCode = 1;
  });
