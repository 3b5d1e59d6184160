import { invalidField } from '../../platform/refusals';

/** Money is held in hundredths, so a currency divided in any other way cannot be priced. */
const hasHundredths = (currency: string) =>
  new Intl.NumberFormat('en-GB', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits ===
  2;

/** Listed by the server because phones' JavaScript engines cannot. */
export function listRegions() {
  const names = new Intl.DisplayNames('en-GB', { type: 'currency' });
  return {
    timeZones: Intl.supportedValuesOf('timeZone'),
    currencies: Intl.supportedValuesOf('currency')
      .filter(hasHundredths)
      .map((code) => ({ code, name: names.of(code) ?? code })),
  };
}

function canonicalZone(timeZone: string): string {
  try {
    // An abbreviation misleads: BST would be taken as Bangladesh.
    if (/^(UTC$|\w+\/)/i.test(timeZone)) {
      return new Intl.DateTimeFormat('en-GB', { timeZone }).resolvedOptions().timeZone;
    }
  } catch {
    // Refused below.
  }
  throw invalidField('timeZone', `${timeZone} is not a time zone. Use a name such as Europe/London.`);
}

/** Refuses an unknown time zone or currency, and gives the zone its usual spelling. */
export function checkRegion<Fields extends { timeZone?: string; currency?: string }>(fields: Fields): Fields {
  const { timeZone, currency } = fields;
  if (currency && !(Intl.supportedValuesOf('currency').includes(currency) && hasHundredths(currency))) {
    throw invalidField(
      'currency',
      `${currency} is not a currency with two decimal places, such as GBP or EUR.`,
    );
  }
  return timeZone ? { ...fields, timeZone: canonicalZone(timeZone) } : fields;
}
