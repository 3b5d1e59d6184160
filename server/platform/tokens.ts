import { hash, randomBytes, randomInt } from 'node:crypto';

/** 32 random characters that are safe in a URL: 192 bits. */
export const newToken = () => randomBytes(24).toString('base64url');

export const hashToken = (token: string) => hash('sha256', token, 'base64url');

const LETTERS = 'abcdefghjkmnpqrstuvwxyz23456789';
const group = () => Array.from({ length: 4 }, () => LETTERS[randomInt(LETTERS.length)]).join('');

/** Easy to read out and to type on a phone: no capitals, and nothing that looks like something else. */
export const readablePassword = () => Array.from({ length: 4 }, group).join('-');
