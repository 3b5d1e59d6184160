import type { Job } from '@workshop/core/api/jobs';
import { countdownAt } from '@workshop/core/clock/countdown';
import type { Command, Understanding } from '@workshop/core/voice/phrase';
import { PAUSE_WORDS } from '@workshop/core/clock/words';
import { vehicleName } from '@workshop/core/jobs/words';
import type { Obstacle } from './listener';

/** Digit by digit, as it is printed on the job card, where a speech engine would say "one thousand and…". */
export const aloud = (text: string) => text.replace(/\d{3,}/g, (digits) => [...digits].join(' '));

const because = (command: Command<Job>) =>
  command.type === 'pause' && command.reason ? `: ${PAUSE_WORDS[command.reason].toLowerCase()}` : '';

export function commandWords(command: Command<Job>) {
  const { plannerRef } = command.job;
  const job = `job ${plannerRef}${because(command)}`;
  return {
    on: { doing: `Clocking on to ${job}`, ask: `Did you mean ${plannerRef}?`, verb: 'clock on' },
    pause: { doing: `Pausing ${job}`, ask: `Did you mean pause ${job}?`, verb: 'pause' },
    off: { doing: `Clocking off ${job}`, ask: `Did you mean clock off ${plannerRef}?`, verb: 'clock off' },
  }[command.type];
}

export function spokenConfirmation(command: Command<Job>, now: number): string {
  const vehicle = command.type === 'on' && vehicleName(command.job);
  const sentences = [aloud(commandWords(command).doing), vehicle, countdownAt(command.job, now).spoken];
  return `${sentences.filter(Boolean).join('. ')}.`;
}

export const EXAMPLE = 'Say “clock on next job”, “pause awaiting parts” or “clock off”.';

export function setbackWords(meaning: Exclude<Understanding<Job>, { kind: 'command' }>) {
  switch (meaning.kind) {
    case 'not_understood':
      return { title: "Didn't catch that", advice: `Hold the phone closer. ${EXAMPLE}` };
    case 'not_listed':
      return {
        title: `${meaning.number} is not on today's list`,
        advice: 'Nothing was clocked. If the job should be yours, ask your controller.',
      };
    case 'several':
      return { title: 'Which job?', advice: 'More than one of your jobs has that number.' };
    case 'already_on':
      return {
        title: `You are already on job ${meaning.job.plannerRef}`,
        advice: 'Its clock is still running.',
      };
    case 'already_complete':
      return {
        title: `Job ${meaning.job.plannerRef} is complete`,
        advice: 'Ask your controller if it needs more work.',
      };
    case 'no_next_job':
      return {
        title: 'No job is waiting to be started',
        advice: 'To go back to a paused job, say its number.',
      };
    case 'nothing_running':
      return { title: 'You are not clocked on', advice: 'There is nothing to pause or clock off.' };
  }
}

export const OBSTACLE_WORDS: Record<Obstacle, { title: string; sentence: string }> = {
  denied: {
    title: 'The microphone is switched off',
    sentence: 'Voice needs permission to use the microphone.',
  },
  microphone: { title: 'The microphone did not start', sentence: 'A call or another app may be using it.' },
  offline: { title: 'Voice needs a connection', sentence: 'Tapping works offline, and will sync later.' },
  no_recogniser: {
    title: 'Voice is not set up',
    sentence: 'Your dealership’s server has no speech recogniser. Whoever runs it can install one.',
  },
  server: { title: 'The server could not listen just now', sentence: 'Try again in a moment.' },
};
