import { deburr } from 'es-toolkit/string';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/** Removes case and accents, so that "Łódź" and "lodz" compare equal. */
export function normalizeText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  return NON_ASCII_PATTERN.test(lowerCaseText) ? deburr(lowerCaseText) : lowerCaseText;
}
