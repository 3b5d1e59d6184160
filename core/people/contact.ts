import { email } from '../api/fields';

/** The e-mail address and phone number in a planner's contact field, which may hold either, both or neither. */
export function readContact(contact: string): { email: string | null; phone: string | null } {
  const words = contact.split(/[\s,;/<>()]+|:/);
  const address = words.map((word) => email.safeParse(word).data).find(Boolean);
  const numbers = (contact.replace(/\S+@[^\s,;/]+|\(0\)/g, ' ').match(/\+?\d[\d ().-]{5,}\d/g) ?? []).map(
    (number) => number.replace(/[^\d+]/g, ''),
  );
  // A text message needs the mobile, wherever it stands in the field.
  const phone = numbers.find((number) => /^(07|\+447)/.test(number)) ?? numbers[0];
  return { email: address ?? null, phone: phone ?? null };
}
