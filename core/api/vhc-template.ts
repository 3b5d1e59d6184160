import { z } from 'zod';
import { requiredText } from './fields';

export const fuels = ['petrol', 'diesel', 'hybrid', 'electric'] as const;
export type Fuel = (typeof fuels)[number];
export const fuelList = z.array(z.enum(fuels)).max(fuels.length);

export const MAX_NOTE = 500;
export const MAX_VHC_ITEMS = 200;

const limit = z.number('Enter a number').min(0, 'Enter 0 or more').max(100_000, 'Enter 100,000 or less');

export const templateGauge = z
  .object({
    unit: requiredText(8, 'Enter a unit, such as mm'),
    urgentBelow: limit,
    recommendedBelow: limit,
    max: limit,
    threeReadings: z.boolean(),
    required: z.boolean().optional(),
  })
  .refine((gauge) => gauge.recommendedBelow >= gauge.urgentBelow, {
    path: ['recommendedBelow'],
    error: 'Must be at least the urgent limit',
  })
  .refine((gauge) => gauge.max > gauge.recommendedBelow, {
    path: ['max'],
    error: 'Must be above the recommended limit',
  });

export const templateItem = z.object({
  key: requiredText(100),
  group: requiredText(60, 'Enter a group, such as Brakes'),
  label: requiredText(100, 'Say what is checked'),
  gauge: templateGauge.nullable(),
  /** Empty for an item that fits every vehicle. */
  fuels: fuelList,
  readyNotes: z.array(requiredText(MAX_NOTE)).max(10, 'Use at most 10 notes'),
  workKeywords: z.array(requiredText(60)).max(10, 'Use at most 10 phrases'),
});
export type TemplateItem = z.infer<typeof templateItem>;

export const vhcTemplate = z.object({
  items: z
    .array(templateItem)
    .min(1, 'Keep at least one item')
    .max(MAX_VHC_ITEMS, `Use at most ${MAX_VHC_ITEMS} items`)
    .refine((items) => new Set(items.map(({ key }) => key)).size === items.length, 'Two items share a key'),
});
export type VhcTemplate = z.infer<typeof vhcTemplate>;
