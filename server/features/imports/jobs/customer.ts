import { readContact } from '@workshop/core/people/contact';
import { ERASED, escapePattern, redactorFor } from '../../../platform/redactor';

const TITLE = /^(mr|mrs|ms|miss|mx|dr|prof|rev|sir|dame|lord|lady|master|&|and)\.?$/i;
const INITIALS = /^(\p{L}\.?|(\p{L}\.){2,})$/u;
const BUSINESS =
  /\d|\b(ltd|limited|plc|llp|inc|co|company|motors|services|group|council|leasing|finance|fleet|sales|internal|cash|stock)\b/i;

function capitalised(name: string) {
  if (name !== name.toUpperCase() && name !== name.toLowerCase()) return name;
  return name.toLowerCase().replace(/(?<!\p{L})\p{L}/gu, (letter) => letter.toUpperCase());
}

/** What to call a customer: "Jo" for "Mrs Jo Example" or "Example, Jo", but "Mrs Example" where no first name is given. */
export function firstNameOf(fullName: string): string | null {
  if (BUSINESS.test(fullName)) return null;
  const [before = [], after] = fullName.split(',').map((part) => part.split(/\s+/).filter(Boolean));
  const words = after ? [...after, ...before] : before;
  const titles = words.filter((word) => TITLE.test(word));
  const names = words.filter((word) => !TITLE.test(word));
  const [first] = names;
  if (!first || !/\p{L}/u.test(first)) return null;
  const hasFirstName = after ? after.includes(first) : names.length > 1 || titles.length === 0;
  if (hasFirstName && !INITIALS.test(first)) return capitalised(first);
  const surname = (after ? before : names).filter((word) => !INITIALS.test(word) && !TITLE.test(word));
  return titles.length > 0 && surname.length > 0 ? capitalised([...titles, ...surname].join(' ')) : null;
}

/** A spreadsheet drops the 0 or + from the front of a mobile number, and may group its digits in thousands. */
export function restoreMobiles(contact: string, { timeZone }: { timeZone: string }): string {
  if (timeZone !== 'Europe/London') return contact;
  return contact.replace(/(?<=^|, )(?:44 ?)?(7(?:[,. ]?\d){9})(?:[.,]0+)?(?=$|, )/g, (_, number: string) =>
    number.replace(/\D/g, '').replace(/^\d{4}/, '0$& '),
  );
}

const CONTEXT_LENGTH = 12;
/** An address, a phone number, or a run of capitalised words. */
const DETAIL = String.raw`\S+@[^\s,;]+|\+?\d[\d ]{5,}\d|\p{Lu}[\p{L}'’-]*(?: \p{Lu}\p{Ll}[\p{L}'’-]*)*`;

/** What now stands where an erasure left its mark in the earlier text. */
function detailsAtMarks(earlier: string, text: string): string[] {
  const pieces = earlier.split(ERASED).slice(0, -1);
  return pieces.flatMap((piece, at) => {
    const lead = at === 0 && piece === '' ? '^' : escapePattern(piece.slice(-CONTEXT_LENGTH));
    return [...text.matchAll(new RegExp(`${lead}(${DETAIL})`, 'gu'))].flatMap(([, detail]) => detail ?? []);
  });
}

/**
 * Takes an erased customer out of the planner's new words for their job. Nothing is kept of who they were, so they are
 * known by what the row says of them, and by where they stood in the earlier words.
 */
export function withoutCustomer(text: string, stated: string[], earlier: string[]): string {
  const details = [...stated, ...earlier.flatMap((each) => detailsAtMarks(each, text))];
  const contacts = details.map(readContact);
  const words = details.flatMap((detail) => (detail.includes('@') ? [] : detail.split(/[\s,]+/)));
  const redactor = redactorFor(
    {
      names: [...details, ...words.filter((word) => !TITLE.test(word))],
      emails: contacts.flatMap(({ email }) => email ?? []),
      phones: contacts.flatMap(({ phone }) => phone ?? []),
    },
    ERASED,
  );
  return redactor.text(text);
}
