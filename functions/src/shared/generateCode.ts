import { randomInt } from 'node:crypto';

/** Returns `length` characters drawn uniformly from `alphabet` by a secure generator. */
export function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}
