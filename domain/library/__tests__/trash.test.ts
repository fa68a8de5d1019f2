import { millisecondsInDay } from 'date-fns/constants';

import type { Tactic } from '../../../schemas/collections';
import { listTrashItems } from '../trash';

const NOW = Date.UTC(2027, 0, 10);

function listRemainingDayCounts(ageMs: number) {
  const tactic = { deletedAt: NOW - ageMs } as Tactic;
  return listTrashItems([tactic], NOW).map(({ remainingDayCount }) => remainingDayCount);
}

it('gives a tactic deleted now 30 days', () => {
  expect(listRemainingDayCounts(0)).toEqual([30]);
});

it('keeps a tactic until the last millisecond of day 30', () => {
  expect(listRemainingDayCounts(30 * millisecondsInDay - 1)).toEqual([1]);
});

it('omits a tactic deleted 30 days ago', () => {
  expect(listRemainingDayCounts(30 * millisecondsInDay)).toEqual([]);
});

it('gives at most 30 days when deletedAt is in the future', () => {
  expect(listRemainingDayCounts(-5 * millisecondsInDay)).toEqual([30]);
});
