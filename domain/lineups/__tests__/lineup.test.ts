import { range } from 'es-toolkit/math';
import fc from 'fast-check';

import {
  assignSlot,
  buildLineup,
  listStarters,
  setPlayerSelected,
  toLineupFields,
} from '../lineup';
import { resolveFormation } from '../lineupFormation';

const squad = range(13).map((index) => ({ id: `player-${index}`, archivedAt: null }));
const formation = resolveFormation({ formationTacticId: null, playersPerSide: 9 }, undefined);
const EMPTY_FIELDS = { lineup: [], positionIdByPlayerId: {}, goalkeeperId: null, bench: [] };
const fullLineup = buildLineup(
  { ...EMPTY_FIELDS, lineup: squad.map((player) => player.id), goalkeeperId: 'player-0' },
  formation,
  squad,
);

it('starts 9 of 13 stored starters in a 9v9 and benches 4', () => {
  expect([listStarters(fullLineup).length, fullLineup.bench.length]).toEqual([9, 4]);
});

it('swaps two starters when one is assigned to the slot of the other', () => {
  const { slots } = assignSlot(fullLineup, 0, squad[3]);

  expect([slots[0].player, slots[3].player]).toEqual([squad[3], squad[0]]);
});

it('falls back to a standard formation when the linked tactic is unavailable', () => {
  expect(
    resolveFormation({ formationTacticId: 'deleted', playersPerSide: 7 }, undefined),
  ).toMatchObject({ name: '2-3-1', isFallback: true });
});

it('stores any sequence of edits so that it reads back with the same slots and squad', () => {
  const editArbitrary = fc.tuple(fc.nat(8), fc.option(fc.constantFrom(...squad)), fc.boolean());
  fc.assert(
    fc.property(fc.array(editArbitrary, { maxLength: 20 }), (edits) => {
      const lineup = edits.reduce(
        (current, [slotIndex, player, isDeselection]) =>
          isDeselection && current.bench.includes(player)
            ? setPlayerSelected(current, player, false)
            : assignSlot(current, slotIndex, player),
        fullLineup,
      );

      const storedLineup = buildLineup(toLineupFields(lineup), formation, squad);

      expect(storedLineup.slots).toEqual(lineup.slots);
      expect(new Set(storedLineup.bench)).toEqual(new Set(lineup.bench));
    }),
    { seed: 20270111 },
  );
});
