import type { ParseKeys, TFunction } from 'i18next';

/** Translates a key that is known only at run time, whose values the compiler cannot check. */
export function translateKey(
  t: TFunction,
  key: ParseKeys,
  values: Readonly<Record<string, string | number>> = {},
): string {
  return t(key as string, { ...values, defaultValue: key });
}
