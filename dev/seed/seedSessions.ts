import { getLinkedValues } from '../../domain/sessions/sessionEvents';
import type { AppStore } from '../../state/AppState';
import { selectTactic } from '../../state/library/tacticSelectors';
import { createRecord } from '../../state/records/writeRecords';
import { SESSION_ID, TACTIC_IDS, U10_TEAM_ID, U16_TEAM_ID } from './seedIds';
import { listTrainings } from './seedTraining';

type SessionSeed = {
  readonly id: string;
  readonly teamId: string;
  /** 0 is the team's next training, and −1 its last. */
  readonly trainingOffset: number;
  readonly title: string;
  readonly notes?: string;
  /** `source` is a tactic's id, or else the title of a block without a tactic. */
  readonly blocks: readonly (readonly [source: string, minutes: number, notes?: string])[];
};

const { rondo, highPress, corner, formation11v11, formation7v7 } = TACTIC_IDS;

const SESSIONS: readonly SessionSeed[] = [
  {
    id: SESSION_ID,
    teamId: U16_TEAM_ID,
    trainingOffset: 0,
    title: 'Winning it high',
    blocks: [
      [rondo, 15, 'Two touches. Swap on a win.'],
      [highPress, 25, 'Go on the pass to the full-back.'],
      [corner, 20, 'Both sides, five each.'],
    ],
  },
  {
    id: 'match-preparation',
    teamId: U16_TEAM_ID,
    trainingOffset: 1,
    title: 'Ready for Saturday',
    notes: 'Keep the load light. Everyone leaves knowing their job at set pieces.',
    blocks: [
      ['Warm-up', 10, 'Jog, stretch, then short sprints.'],
      [formation11v11, 25, 'Walk through our shape with and without the ball.'],
      ['Water break', 5],
      [corner, 15, 'Starters attack, the rest defend.'],
      ['Free game', 20],
    ],
  },
  {
    id: 'finding-space',
    teamId: U10_TEAM_ID,
    trainingOffset: 0,
    title: 'Finding space',
    blocks: [
      ['Tag with a ball', 10, 'Everyone dribbles. Two taggers.'],
      [rondo, 15, 'Make the square bigger if it breaks down.'],
      [formation7v7, 30, 'Freeze the game to show who is free.'],
    ],
  },
  {
    id: 'pressing-triggers',
    teamId: U16_TEAM_ID,
    trainingOffset: -1,
    title: 'Pressing triggers',
    blocks: [
      [rondo, 20],
      [highPress, 30, 'A poor touch or a back pass starts the press.'],
      ['Free game', 25],
    ],
  },
  {
    id: 'keeping-the-ball',
    teamId: U16_TEAM_ID,
    trainingOffset: -2,
    title: 'Keeping the ball',
    blocks: [
      ['Warm-up', 10],
      [rondo, 35, 'Ten passes score a point.'],
      ['Free game', 30],
    ],
  },
];

/** Runs after seedLibrary and seedTraining. */
export function seedSessions(store: AppStore): void {
  const now = store.services.clock.getTime();
  for (const { id, teamId, trainingOffset, title, notes = '', blocks } of SESSIONS) {
    const trainings = listTrainings(store, teamId);
    const event = trainings[trainings.findIndex(({ start }) => start > now) + trainingOffset];
    if (!event) throw new Error(`teamId ${teamId} has no training at offset ${trainingOffset}`);
    const sessionBlocks = blocks.map(([source, minutes, blockNotes = ''], index) => {
      const tactic = selectTactic(store.getState(), source);
      return {
        id: `${id}-${index + 1}`,
        tacticId: tactic?.id ?? null,
        title: tactic?.name ?? source,
        minutes,
        notes: blockNotes,
      };
    });
    createRecord(
      store,
      'sessions',
      { ...getLinkedValues(event), title, notes, blocks: sessionBlocks, conflictOf: null },
      id,
    );
  }
}
