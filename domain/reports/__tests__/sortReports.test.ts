import { sortReports } from '../sortReports';

const REPORTS = [
  ['a', 'Zoe', 'training', '2026-09-01', 5, 'Priya'],
  ['b', 'Émile', 'season', '2026-12-01', 2, 'Sam'],
  ['c', 'ana', 'match', '2026-10-01', 4, 'Sam'],
  ['d', 'Zoe', 'general', '2026-11-01', 4, 'Alex'],
].map(([id, playerName, type, date, evaluation, authorName]) => ({
  playerName,
  report: { id, type, date, evaluation, authorName, creationVersion: { time: 0 } },
}));

it.each([
  ['date', 'bdca'],
  ['name', 'cbda'],
  ['type', 'dcba'],
  ['evaluation', 'adcb'],
  ['author', 'dabc'],
])('sorts by %s, and orders ties newest first', (sortKey, expectedIds) => {
  expect(
    sortReports(REPORTS, sortKey)
      .map(({ report }) => report.id)
      .join(''),
  ).toBe(expectedIds);
});
