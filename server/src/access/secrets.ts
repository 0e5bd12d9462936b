import { hash, randomBytes, randomInt } from 'node:crypto';

/** Crockford's base 32, which leaves out the letters that look like digits. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 40 bits. */
export const CODE_LENGTH = 8;

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function newLinkCode(): string {
  const pick = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: CODE_LENGTH }, pick).join('');
}

/** The code as it was issued, from the way someone typed or pasted it. */
export function normaliseLinkCode(typed: string): string {
  return typed
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/U/g, 'V');
}

/** Secrets are random, so they need neither salt nor a slow hash. */
export function hashOf(secret: string): string {
  return hash('sha256', secret);
}
