const BLANK_PATTERN = /^(?:[-–—?.]*|#?n\/?a|none|null|nan|tb[acd]|unknown)$/i;
const NUMBER_PATTERN = /^(?:#|n[or°º]\.?)? ?(\d{1,2})(?:[.,]0*)?$/i;
const POSITION_PATTERN =
  /^(?:g|gk|d|df|def|m|mf|mid|f|fw|fwd|att|st|cf|w|[lrcfw]b|[lr]wb|[lrcda]m|c[ad]m|[lr]w|(?:(?:left|right|cent(?:re|er|ral)|full|wing|attacking|defensive)[ -]?)?(?:back|mid(?:field(?:er)?)?|wing(?:er)?|forward|defender)s?|(?:goal ?)?keepers?|goalies?|defen[cs]e|strikers?|attack(?:ers?)?)$/i;
const NAME_SUFFIX_PATTERN = /^(?:jr|sr|ii|iii|iv)\.?$/i;

/** True for an empty cell and for the placeholders that people and exports write in one. */
export function isBlankCell(text: string): boolean {
  return BLANK_PATTERN.test(text);
}

/** Reads "7", "#7", "No. 7" and "7.0". Returns null for other text and for numbers above 99. */
export function parseShirtNumber(text: string): number | null {
  const digits = NUMBER_PATTERN.exec(text)?.[1];
  return digits === undefined ? null : Number(digits);
}

export function isPositionText(text: string): boolean {
  return text.split(/ ?[/,] ?/).every((part) => POSITION_PATTERN.test(part));
}

export function isNameText(text: string): boolean {
  return !/[\d@:]/.test(text) && !isBlankCell(text) && !isPositionText(text);
}

type NameCell = { readonly name: string; readonly numberText: string; readonly position: string };

/** Without brackets, only an upper-case code is a position, because Wing and Back are surnames. */
function extractPosition(text: string): { readonly remainder: string; readonly position: string } {
  const [, remainder = '', bracketedText, code] =
    /^(.+) (?:\(([^()]+)\)|([A-Z]{2,3}))$/.exec(text) ?? [];
  const position = bracketedText ?? (/[a-z]/.test(remainder) ? code : undefined);
  return position && isPositionText(position)
    ? { remainder, position }
    : { remainder: text, position: '' };
}

/**
 * Separates the shirt number and position in "7 Ana Ruiz", "7.Ana Ruiz (GK)" and "Ana Ruiz #7 FW".
 * In "1. Ana Ruiz (7)", the leading number is a list index.
 */
export function splitNameCell(text: string): NameCell {
  const { remainder, position } = extractPosition(text);
  const [, leadingNumber = '', unnumberedText = remainder] =
    /^(#?\d{1,2})(?:[.):] ?| )(?:[-–] )?(\D.*)$/.exec(remainder) ?? [];
  const [, name = unnumberedText, numberText = leadingNumber] =
    /^(\D+?)(?: [-–])? \(?(#?\d{1,2})\)?$/.exec(unnumberedText) ?? [];
  // A name with other digits, such as "12 May 2012", is returned whole.
  return /\d/.test(name)
    ? { name: text, numberText: '', position: '' }
    : { name, numberText, position };
}

/** True for 1, 2, 3…, which may count the rows. The count may restart below a group heading. */
export function isCountingSequence(numbers: readonly (number | null)[]): boolean {
  return (
    numbers.length > 0 &&
    numbers.every((number, index) => number === 1 || number === (numbers[index - 1] ?? 0) + 1)
  );
}

/** Reads "Last, First" and "First Last". Words after the first belong to the last name. */
export function splitFullName(fullName: string): { firstName: string; lastName: string } {
  const parts = fullName.split(/ ?, ?/).filter((part) => part !== '');
  const suffixes = parts.filter((part) => NAME_SUFFIX_PATTERN.test(part));
  const [leadingPart = '', ...givenNames] = parts.filter((part) => !suffixes.includes(part));
  if (givenNames.length > 0)
    return { firstName: givenNames.join(' '), lastName: [leadingPart, ...suffixes].join(' ') };
  const [firstName = '', ...lastNames] = leadingPart.split(' ');
  return { firstName, lastName: [...lastNames, ...suffixes].join(' ') };
}
