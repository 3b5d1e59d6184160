import { TITLES } from '@workshop/core/people/names';
import { erasureMark } from '../../../platform/customer-keys';
import { fromJson } from '../../../platform/database/columns';
import { customerRedactor, ERASED, escapePattern, type CarName } from '../../../platform/redactor';
import type { JobRow } from '../../../platform/tables/jobs';

const TITLE = new RegExp(`^(${TITLES}|&|and)\\.?$`, 'i');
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

/** What now stands where an erasure left `[erased]` in the earlier text. */
function detailsInPlace(earlier: string, text: string): string[] {
  const pieces = earlier.split(ERASED);
  return pieces.slice(0, -1).flatMap((piece, at) => {
    const lead = at === 0 && piece === '' ? '^' : escapePattern(piece.slice(-CONTEXT_LENGTH));
    // Any sentence starts with a capital, so there the words that follow must agree too.
    const rest = /(^|[.!?;] )$/.test(piece)
      ? escapePattern(pieces[at + 1]?.slice(0, CONTEXT_LENGTH) ?? '')
      : '';
    return [...text.matchAll(new RegExp(`${lead}(${DETAIL})${rest}`, 'gu'))].flatMap(
      ([, detail]) => detail ?? [],
    );
  });
}

/** The words of a text that an erasure took out of one of these jobs. */
export function erasedNamesIn(text: string, jobs: Pick<JobRow, 'dealershipId' | 'erasureMarks'>[]): string[] {
  return jobs.flatMap(({ dealershipId, erasureMarks }) => {
    if (!erasureMarks) return [];
    const marks = fromJson(erasureMarks);
    const words = text.match(/\p{Lu}[\p{L}\p{M}]+/gu) ?? [];
    return words.filter((word) => !TITLE.test(word) && marks.includes(erasureMark(dealershipId, word)));
  });
}

/**
 * Takes an erased customer out of the planner's new words for their job: the details that are `known`, whatever stands
 * where they stood in the earlier words, and any phone number or e-mail address.
 */
export function withoutCustomer(text: string, known: string[], earlier: string[], cars: CarName[]): string {
  const details = [...known, ...earlier.flatMap((each) => detailsInPlace(each, text))];
  const words = details.flatMap((detail) => (detail.includes('@') ? [] : detail.split(/[\s,]+/)));
  const names = words.filter((word) => !TITLE.test(word));
  return customerRedactor([...details, ...names], { anyContact: true, cars }).text(text);
}
