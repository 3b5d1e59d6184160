import { invalidField } from '../../platform/refusals';

/** Money is held in hundredths, so a currency divided in any other way cannot be priced. */
const hasHundredths = (currency: string) =>
  new Intl.NumberFormat('en-GB', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits ===
  2;

/**
 * A phone knows only the zones of its own system, and cannot tell the day in any other. These names date from 2020
 * or later, so each is stored as an older one that keeps the same time.
 */
const OLDER_NAMES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};
const widelyKnown = (zone: string) => OLDER_NAMES[zone] ?? zone;

/** Listed by the server because phones' JavaScript engines cannot. */
export function listRegions() {
  const names = new Intl.DisplayNames('en-GB', { type: 'currency' });
  return {
    timeZones: [...new Set(Intl.supportedValuesOf('timeZone').map(widelyKnown))].sort(),
    currencies: Intl.supportedValuesOf('currency')
      .filter(hasHundredths)
      .map((code) => ({ code, name: names.of(code) ?? code })),
  };
}

function canonicalZone(timeZone: string): string {
  try {
    // An abbreviation misleads: BST would be taken as Bangladesh.
    if (/^(UTC$|\w+\/)/i.test(timeZone)) {
      return widelyKnown(new Intl.DateTimeFormat('en-GB', { timeZone }).resolvedOptions().timeZone);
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
