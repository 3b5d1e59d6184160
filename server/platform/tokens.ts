import { hash, randomBytes } from 'node:crypto';

/** 32 random characters that are safe in a URL: 192 bits. */
export const newToken = () => randomBytes(24).toString('base64url');

export const hashToken = (token: string) => hash('sha256', token, 'base64url');
