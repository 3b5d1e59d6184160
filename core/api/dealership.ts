import { z } from 'zod';
import { dateOrder, dealership } from './accounts';
import { money, phoneOrNone, requiredText } from './fields';
import { controllers, route } from './route';
import { remindAfterMinutes, workingHours } from './working-hours';

const VAT_RANGE = 'Enter a rate from 0 to 100, such as 20';

export const dealershipFields = z.object({
  name: requiredText(80, 'Enter the dealership’s name'),
  phone: phoneOrNone,
  timeZone: requiredText(60, 'Choose a time zone'),
  currency: requiredText(3, 'Choose a currency').toUpperCase(),
  vatPercent: z.number(VAT_RANGE).min(0, VAT_RANGE).max(100, VAT_RANGE).multipleOf(0.01, VAT_RANGE),
  pricesIncludeVat: z.boolean(),
  labourRate: money.nullable().describe('For an hour, with or without VAT as the menu is kept'),
  requireReview: z.boolean(),
  dateOrder,
  vhcRequiredFor: z.array(requiredText(60).toLowerCase()).max(50),
  workingHours,
  remindAfterMinutes,
});

/** A VAT rate as people type it: `20`, `17.5`, `7,7` or `20%`. */
export const typedVatPercent = z
  .string()
  .trim()
  .regex(/^\d+([.,]\d+)?\s*%?$/, VAT_RANGE)
  .transform((typed) => parseFloat(typed.replace(',', '.')))
  .pipe(dealershipFields.shape.vatPercent);

export const dealershipRoutes = {
  changeDealership: route({
    method: 'PUT',
    path: '/dealership',
    summary: "Change the dealership's settings",
    access: controllers,
    body: dealershipFields.partial(),
    response: dealership,
  }),
  listRegions: route({
    method: 'GET',
    path: '/dealership/regions',
    summary: 'The time zones and currencies to choose from',
    access: controllers,
    response: z.object({
      timeZones: z.array(z.string()),
      currencies: z.array(z.object({ code: z.string(), name: z.string() })),
    }),
    follows: 'settings',
  }),
};
