import { hash as digest, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Without 0, 1, I and O, which are misread on paper.
const CODE_LETTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export const newToken = () => randomBytes(32).toString('base64url');

/** For random tokens and codes, which need no slow hash. */
export const hashSecret = (secret) => digest('sha256', secret, 'base64url');

/** A code for people to type: `groups` of four letters, 20 bits each, joined by dashes. */
export function newCode(groups) {
  const letter = () => CODE_LETTERS[randomInt(CODE_LETTERS.length)];
  return Array.from({ length: groups }, () => Array.from({ length: 4 }, letter).join('')).join('-');
}

export const newRecoveryCode = () => newCode(5);

/** The same hash however the code was typed: any case, with or without spaces and dashes. */
export const hashCode = (code) =>
  hashSecret(
    code
      .normalize('NFKC')
      .replace(/[\s\p{Pd}]/gu, '')
      .toUpperCase(),
  );

// Keyboards differ in how they compose accented letters.
export const hashPassword = (password) => hash(password.normalize('NFKC'));

/** Without a stored hash it takes as long and says no, so timing does not tell whether an account exists. */
export async function passwordMatches(storedHash, password) {
  if (storedHash) return verify(storedHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
