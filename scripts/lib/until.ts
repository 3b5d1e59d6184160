import { setTimeout as sleep } from 'node:timers/promises';

/** Asks again until `probe` gives something truthy. A probe that throws has not succeeded yet. */
export async function until<T>(what: string, probe: () => T | Promise<T>, seconds = 60) {
  const deadline = Date.now() + seconds * 1000;
  let cause: unknown;
  while (Date.now() < deadline) {
    try {
      const result = await probe();
      if (result) return result;
    } catch (error) {
      cause = error;
    }
    await sleep(50);
  }
  throw new Error(`Waited ${seconds} s for ${what}.`, { cause });
}
