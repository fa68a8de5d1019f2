import { escape } from 'es-toolkit/string';

/** HTML or SVG text that is inserted as it is. Construct it only from text that holds no user input. */
export class Markup {
  constructor(readonly text: string) {}
}

type TemplateValue = Markup | string | number | false | null | undefined | readonly TemplateValue[];

function serializeValue(value: TemplateValue): string {
  if (typeof value === 'string') return escape(value);
  if (typeof value === 'number') return String(value);
  if (value instanceof Markup) return value.text;
  return value ? value.map(serializeValue).join('') : '';
}

/** Template tag that escapes every interpolated string. It omits false, null and undefined. */
export function html(literals: TemplateStringsArray, ...values: TemplateValue[]): Markup {
  return new Markup(
    literals.reduce((text, literal, index) => text + serializeValue(values[index - 1]) + literal),
  );
}
