/** Ends a text above maxLength with an ellipsis, so that the cut is visible. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A cut between the halves of a surrogate pair would leave invalid UTF-16.
  return `${text
    .slice(0, maxLength - 1)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd()}…`;
}
