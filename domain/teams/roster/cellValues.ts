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

/** Separates the shirt number in "7 Ana Ruiz", "#7 Ana Ruiz", "Ana Ruiz #7" and "Ana Ruiz (7)". */
export function extractShirtNumber(text: string): { name: string; numberText: string } {
  const leading = /^(#?\d{1,2})[.):]?(?: [-–])? (\D+)$/.exec(text);
  if (leading) return { numberText: leading[1] ?? '', name: leading[2] ?? '' };
  const trailing = /^(\D+?)(?: [-–])? \(?(#?\d{1,2})\)?$/.exec(text);
  return { name: trailing?.[1] ?? text, numberText: trailing?.[2] ?? '' };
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
