import { z } from 'zod';
import { route } from './route';

export const MAX_RECORDING_BYTES = 2 * 2 ** 20;
export const MAX_RECORDING_SECONDS = 15;

export const transcribeQuery = z.object({
  expect: z.enum(['command', 'reply']).default('command').describe('A `reply` is "yes" or "no"'),
});
export type TranscribeQuery = z.infer<typeof transcribeQuery>;

export const transcript = z.object({
  /** The command or reply that was heard, or empty if there was none. */
  text: z.string(),
  /** Only a sure command may be acted on without asking. */
  sure: z.boolean(),
});
export type Transcript = z.infer<typeof transcript>;

export const voiceRoutes = {
  getVoiceStatus: route({
    method: 'GET',
    path: '/voice',
    summary: 'Whether this server has a speech recogniser',
    access: ['technician'],
    response: z.object({ available: z.boolean() }),
    follows: 'settings',
  }),
};
