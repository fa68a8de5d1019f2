/** Returns the completed years between two YYYY-MM-DD dates, without a time zone. */
export function computeAge(birthDate: string, today: string): number {
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}
