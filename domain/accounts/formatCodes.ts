/** Returns "ABCD-EFGH" for "ABCDEFGH". */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

/** Returns "1234 5678" for "12345678". */
export function formatSignInCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
