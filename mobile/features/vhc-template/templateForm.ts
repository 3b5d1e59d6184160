import { templateGauge, templateItem, type TemplateItem } from '@workshop/core/api/vhc-template';
import { z } from 'zod';
import { typedList, typedNumber } from '../quote/typedFields';

const typedGauge = z
  .object({
    unit: z.string(),
    urgentBelow: typedNumber,
    recommendedBelow: typedNumber,
    max: typedNumber,
    threeReadings: z.boolean(),
    required: z.boolean().optional(),
  })
  .pipe(templateGauge);

/** The gauge's fields are checked only while the item is measured. */
export const templateForm = templateItem
  .extend({
    readyNotes: typedList(/\n/, templateItem.shape.readyNotes),
    workKeywords: typedList(/[,;]/, templateItem.shape.workKeywords),
    measured: z.boolean(),
    gauge: z.custom<z.input<typeof typedGauge>>(),
  })
  .transform(({ measured, gauge, ...item }, context): TemplateItem => {
    const parsed = measured ? typedGauge.safeParse(gauge) : undefined;
    for (const { path, message } of parsed?.error?.issues ?? []) {
      context.addIssue({ code: 'custom', path: ['gauge', ...path], message });
    }
    return { ...item, gauge: parsed?.data ?? null };
  });

export const toForm = ({
  gauge,
  readyNotes,
  workKeywords,
  ...item
}: TemplateItem): z.input<typeof templateForm> => ({
  ...item,
  readyNotes: readyNotes.join('\n'),
  workKeywords: workKeywords.join(', '),
  measured: gauge !== null,
  gauge: {
    unit: gauge?.unit ?? 'mm',
    urgentBelow: String(gauge?.urgentBelow ?? ''),
    recommendedBelow: String(gauge?.recommendedBelow ?? ''),
    max: String(gauge?.max ?? ''),
    threeReadings: gauge?.threeReadings ?? false,
    required: gauge?.required ?? false,
  },
});
