import { seedFixtures } from '../../../dev/seed/seedFixtures';
import { MATCH_IDS, U10_TEAM_ID } from '../../../dev/seed/seedIds';
import { seedTeams } from '../../../dev/seed/seedTeams';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { listPlayerPositions } from '../../../domain/board/boardQueries';
import { updateRecord } from '../../records/writeRecords';
import { openSidelineSession } from '../sidelineSession';

it("arranges the players in the match's standard formation", async () => {
  const store = await createTestStore({ seed: seedTeams });
  await seedFixtures(store);
  updateRecord(store, 'matches', MATCH_IDS.u10Next, { formationTacticId: 'standard-3-1-2' });
  const session = openSidelineSession(store, {
    teamId: U10_TEAM_ID,
    matchId: MATCH_IDS.u10Next,
    playerIds: [1, 2, 3, 4, 5, 6, 7].map((number) => `u10-${number}`),
    goalkeeperId: 'u10-1',
  });
  const yValues = listPlayerPositions(session.getState().board).map(({ y }) => y);
  expect(yValues).toEqual([0.945, 0.75, 0.75, 0.75, 0.5, 0.25, 0.25]);
});
