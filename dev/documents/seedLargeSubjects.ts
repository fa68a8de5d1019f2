import { range } from 'es-toolkit/math';

import { MAX_FRAME_COUNT } from '../../constants/limits';
import { parseBoardOrEmpty, serializeBoard } from '../../domain/board/boardCodec';
import { getFrame } from '../../domain/board/boardQueries';
import type { AppStore } from '../../state/AppState';
import { updateRecord, writeRecords } from '../../state/records/writeRecords';
import { writeStats } from '../../state/scorebook/writeStats';
import { selectPlayerReports } from '../../state/teams/reportSelectors';
import { seedClub } from '../seed/seedClub';
import { MATCH_IDS, SESSION_ID, TACTIC_IDS, U16_TEAM_ID } from '../seed/seedIds';
import { SAMPLE_PLAYER_ID } from './sampleSubjects';

const PLAYER_COUNT = 30;
const BLOCK_COUNT = 12;
const LONG_NAME =
  'Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh Athletic Reserves and Juniors'.slice(
    0,
    80,
  );
const PARAGRAPH =
  'Press as the ball travels to the full-back, and curve the run to shut off the centre-back. The nearest midfielder jumps, the rest shuffle across, and the far winger tucks in.';

function repeatParagraph(count: number): string {
  return range(count)
    .map(() => PARAGRAPH)
    .join('\n\n');
}

function enlargeSquad(store: AppStore): void {
  writeRecords(store, (transaction) => {
    for (const number of range(17, PLAYER_COUNT + 1)) {
      const lastName = number === 20 ? LONG_NAME : `Szczęsny-${number}`;
      const fields = {
        teamId: U16_TEAM_ID,
        firstName: 'Łukasz',
        lastName,
        number,
        position: 'CM',
        archivedAt: null,
      };
      transaction.create('players', fields, `u16-${number}`);
    }
  });
  // Every substitute comes on for the one before.
  writeStats(store, MATCH_IDS.u16Last, ({ addStat }) => {
    for (const number of range(12, PLAYER_COUNT + 1)) {
      const playerId = number === 12 ? 'u16-2' : `u16-${number - 1}`;
      addStat({
        type: 'substitution',
        period: 1,
        elapsedSeconds: number * 80,
        playerId,
        incomingPlayerId: `u16-${number}`,
      });
    }
  });
}

function enlargeLibrary(store: AppStore): void {
  const { tactics } = store.getState().records;
  const board = parseBoardOrEmpty(tactics.get(TACTIC_IDS.highPress)?.board ?? '');
  const frames = range(MAX_FRAME_COUNT).map((index) =>
    getFrame(board, index % board.frames.length),
  );
  updateRecord(store, 'tactics', TACTIC_IDS.highPress, {
    name: LONG_NAME,
    board: serializeBoard({ ...board, frames }),
    notes: repeatParagraph(3),
  });

  const tacticIds = [TACTIC_IDS.rondo, TACTIC_IDS.highPress, TACTIC_IDS.corner, null];
  const blocks = range(BLOCK_COUNT).map((index) => ({
    id: `block-${index}`,
    tacticId: tacticIds[index % tacticIds.length] ?? null,
    title: 'Water break',
    minutes: 5 + (index % 3) * 5,
    notes: repeatParagraph(index % 3),
  }));
  updateRecord(store, 'sessions', SESSION_ID, { blocks, notes: PARAGRAPH });
}

/** Seeds the sample club, and enlarges its sample subjects: 30 players, 12 blocks, 30 frames, long text. */
export async function seedLargeSubjects(store: AppStore): Promise<void> {
  await seedClub(store);
  enlargeSquad(store);
  enlargeLibrary(store);
  const tacticIds = [TACTIC_IDS.highPress, TACTIC_IDS.corner];
  const bench = range(12, PLAYER_COUNT + 1).map((number) => `u16-${number}`);
  updateRecord(store, 'matches', MATCH_IDS.u16Next, {
    opponent: LONG_NAME,
    bench,
    planNotes: repeatParagraph(2),
    planTacticIds: tacticIds,
  });
  updateRecord(store, 'matches', MATCH_IDS.u16Last, {
    opponent: LONG_NAME,
    reviewNotes: repeatParagraph(2),
    reviewTacticIds: tacticIds,
  });
  updateRecord(store, 'events', MATCH_IDS.u10Next, { isCancelled: true });
  for (const report of selectPlayerReports(store.getState(), SAMPLE_PLAYER_ID).slice(0, 1)) {
    updateRecord(store, 'reports', report.id, { text: repeatParagraph(28) });
  }
}
