import { z } from 'zod';
import { clockTime } from './fields';

const openDay = z
  .object({ opens: clockTime, closes: clockTime })
  .refine(({ opens, closes }) => opens < closes, {
    path: ['closes'],
    message: 'Enter a time after opening, on the 24-hour clock',
  });

export const workingHours = z
  .array(openDay.nullable())
  .length(7)
  .describe('Monday to Sunday. Null for a day on which the workshop is closed');
export type WorkingHours = z.infer<typeof workingHours>;

export const USUAL_HOURS: WorkingHours = [
  ...Array.from({ length: 5 }, () => ({ opens: '08:00', closes: '18:00' })),
  { opens: '08:00', closes: '13:00' },
  null,
];

const REMINDER_RANGE = 'Enter the minutes, from 5 to 1440';

export const remindAfterMinutes = z
  .int(REMINDER_RANGE)
  .min(5, REMINDER_RANGE)
  .max(1440, REMINDER_RANGE)
  .nullable()
  .describe('When a customer who has not answered gets the one automatic reminder. Null for never');

export const USUAL_REMINDER_MINUTES = 20;
