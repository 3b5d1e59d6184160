import { money } from '@workshop/core/api/fields';
import { labourMinutes } from '@workshop/core/api/menu';
import { z } from 'zod';

/** An amount as people type it: `£1,118.50`, `.50`, or `12,50` from a keypad that has only a comma. */
export const typedMoney = z
  .string()
  .transform((text) => {
    const bare = text.trim().replace(/^[£€$]\s*/, '');
    const grouped = /^\d{1,3}(,\d{3})+(\.\d*)?$/.test(bare);
    const decimal = grouped ? bare.replaceAll(',', '') : bare.replace(',', '.');
    return decimal.replace(/^\.(?=\d)/, '0.').replace(/^(\d+)\.$/, '$1');
  })
  .pipe(money);

export const typedMoneyOrNull = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(typedMoney.nullable());

export const typedNumber = z.string().transform((text) => {
  const decimal = text.trim().replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(decimal) && !/,\d{3}/.test(text) ? Number(decimal) : NaN;
});

export const typedMinutes = typedNumber.pipe(labourMinutes);

/** A list typed with a separator between its entries. An error in an entry is shown beside the whole field. */
export const typedList = (separator: RegExp, list: z.ZodType<string[], string[]>) =>
  z.string().transform((text, context) => {
    const parsed = list.safeParse(
      [...new Set(text.split(separator).map((entry) => entry.trim()))].filter(Boolean),
    );
    if (parsed.success) return parsed.data;
    context.addIssue({ code: 'custom', message: parsed.error.issues[0]?.message });
    return z.NEVER;
  });
