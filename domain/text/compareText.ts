// Hermes builds a collator on every localeCompare call, so all sorts share this one.
const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

export function compareText(left: string, right: string): number {
  return collator.compare(left, right);
}
