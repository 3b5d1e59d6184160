import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const inProject = (...parts: string[]) => path.join(root, ...parts);
export const builtProgram = inProject('dist', 'cli.js');

/** Something that the person at the terminal must put right. It is printed without a stack. */
export class SetupError extends Error {
  override name = 'SetupError';
}

/** Runs a program, the project's own tools included, and collects what it prints. */
export const capture = execa({ cwd: root, preferLocal: true, all: true, stdin: 'ignore' });

/** Runs a program on this terminal. */
export const show = execa({ cwd: root, preferLocal: true, stdio: 'inherit' });
