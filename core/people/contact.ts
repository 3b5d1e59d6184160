import { email } from '../api/fields';

/** Every e-mail address and phone number in a planner's contact field. */
export function contactsIn(contact: string): { emails: string[]; phones: string[] } {
  const words = contact.split(/[\s,;/<>()]+|:/).filter((word) => word.includes('@'));
  const numbers = contact.replace(/\S+@[^\s,;/]+|\(0\)/g, ' ').match(/\+?\d[\d ().-]{5,}\d/g) ?? [];
  return {
    emails: words.flatMap((word) => email.safeParse(word).data ?? []),
    phones: numbers.map((number) => number.replace(/[^\d+]/g, '')),
  };
}

/** The e-mail address and phone number to use. The field may hold either, both or neither. */
export function readContact(contact: string): { email: string | null; phone: string | null } {
  const { emails, phones } = contactsIn(contact);
  // A text message needs the mobile, wherever it stands in the field.
  const phone = phones.find((number) => /^(07|\+447)/.test(number)) ?? phones[0];
  return { email: emails[0] ?? null, phone: phone ?? null };
}
