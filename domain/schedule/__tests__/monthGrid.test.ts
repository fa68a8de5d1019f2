import { buildAllDayTimes, countMinutesBetween, toTimestamp } from '../eventTimes';
import { buildMonthGrid, shiftMonth } from '../monthGrid';

const createEntry = (event) => ({ event: { kind: 'match', ...event } });
const listMatchDates = (entries) =>
  buildMonthGrid(entries, '2027-01-11', 1)
    .flat()
    .filter((day) => day.eventCounts.match > 0)
    .map((day) => day.date);

it.each([
  [0, '2026-12-27'],
  [1, '2026-12-28'],
  [6, '2026-12-26'],
])('starts the grid on firstWeekday %i', (firstWeekday, expectedDate) => {
  expect(buildMonthGrid([], '2027-01-11', firstWeekday)[0][0].date).toBe(expectedDate);
});

it('marks every day of an all-day event', () => {
  const entry = createEntry(buildAllDayTimes('2027-01-16', 2));
  expect(listMatchDates([entry])).toEqual(['2027-01-16', '2027-01-17']);
});

it('marks only the first day of an event that ends after midnight', () => {
  const times = { start: toTimestamp('2027-01-16', 23 * 60), end: toTimestamp('2027-01-17', 45) };
  expect(listMatchDates([createEntry(times)])).toEqual(['2027-01-16']);
});

it('does not mark a cancelled event', () => {
  const entry = createEntry({ ...buildAllDayTimes('2027-01-16', 1), isCancelled: true });
  expect(listMatchDates([entry])).toEqual([]);
});

it('selects today when shiftMonth returns to its month', () => {
  expect(shiftMonth('2027-02-01', -1, '2027-01-11')).toBe('2027-01-11');
});

it('reads an end shortly after midnight as the next day', () => {
  expect(countMinutesBetween(23 * 60, 30)).toBe(90);
});
