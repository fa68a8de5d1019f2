/** Returns "ABCD-EFGH" for "ABCDEFGH". */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}
