import { z } from 'zod';

const EXAMPLE = 'Enter the server’s address, such as workshop.example.com';

/** An address as typed, or as copied from a browser showing the app, reduced to its origin. */
export const serverAddress = (allowPlainHttp: boolean) =>
  z
    .string()
    .trim()
    .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`))
    .pipe(z.url({ protocol: /^https?$/, error: EXAMPLE }))
    .transform((address) => new URL(address).origin)
    .refine(
      (origin) => allowPlainHttp || origin.startsWith('https:'),
      'Use an https:// address, so that your password and work are encrypted on the way',
    );
