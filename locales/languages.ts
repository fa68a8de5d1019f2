import { en } from './en';

/** Has the keys of the English text. A missing key falls back to English. */
type Translation<Text = typeof en> = {
  readonly [Key in keyof Text]?: Text[Key] extends string ? string : Translation<Text[Key]>;
};

/** To add a language, write one file in the shape of `en` and list it under its language code. */
export const LANGUAGES: Readonly<Record<string, Translation>> = { en };
