import { builtProgram, show } from './project.ts';

/** Runs the built program until it ends, and gives it the time to stop cleanly when we are told to stop. */
export function runBuiltProgram(args: string[], env: Record<string, string> = {}) {
  const program = show(process.execPath, [builtProgram, ...args], {
    env,
    reject: false,
    forceKillAfterDelay: false,
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => program.kill(signal));
  return program;
}
