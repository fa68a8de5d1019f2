/** Wraps each list of content lines in a VEVENT, after the calendar's own headerLines. */
export function buildCalendarText(
  events: readonly (readonly string[])[],
  headerLines: readonly string[] = [],
): string {
  const eventLines = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...headerLines, ...eventLines, 'END:VCALENDAR'].join(
    '\r\n',
  );
}
