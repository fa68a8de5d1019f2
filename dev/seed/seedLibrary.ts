import { millisecondsInDay } from 'date-fns/constants';

import { serializeBoard } from '../../domain/board/boardCodec';
import { listPlayerPositions } from '../../domain/board/boardQueries';
import { createFormationBoard, getDefaultFormation } from '../../domain/board/formations';
import { labelObjects } from '../../domain/board/objectEdits';
import type { FieldsOf } from '../../schemas/collections';
import type { AppStore } from '../../state/AppState';
import { createFolder } from '../../state/library/folderActions';
import { createTactic } from '../../state/library/tacticActions';
import { selectTactic } from '../../state/library/tacticSelectors';
import { TACTIC_IDS } from './seedIds';

type TacticFields = Partial<FieldsOf<'tactics'>>;
type SeedTactic = TacticFields & { readonly id?: string; readonly ageInDays: number };

function getDrillDrawing(store: AppStore, drillKey: string): TacticFields {
  const drill = selectTactic(store.getState(), `starter-${drillKey}`);
  if (!drill) throw new Error(`drillKey "${drillKey}" names no starter drill`);
  const { type, pitch, markings, board } = drill;
  return { type, pitch, markings, board };
}

/** Numbers the players from 1 to playerCount, as the sample squads are. */
function createFormationDrawing(playerCount: 7 | 11): TacticFields {
  const board = createFormationBoard(getDefaultFormation(playerCount));
  const labels = listPlayerPositions(board)
    .sort((left, right) => (left.number ?? 0) - (right.number ?? 0))
    .map(({ id }, index) => [id, { label: '', number: index + 1 }]);
  return {
    type: 'formation',
    markings: `${playerCount}v${playerCount}` as '7v7' | '11v11',
    board: serializeBoard(labelObjects(board, Object.fromEntries(labels))),
  };
}

/** Returns `store` with a clock that is dayCount days behind. */
function backdateStore(store: AppStore, dayCount: number): AppStore {
  const time = store.services.clock.getTime() - dayCount * millisecondsInDay;
  const clock = { ...store.services.clock, getTime: () => time };
  return { ...store, services: { ...store.services, clock } };
}

export async function seedLibrary(store: AppStore): Promise<void> {
  const adaptDrill = (
    drillKey: string,
    name: string,
    ageInDays: number,
    tag: string,
    notes: string,
  ): SeedTactic => ({
    ...getDrillDrawing(store, drillKey),
    name,
    ageInDays,
    tags: [tag],
    notes,
  });
  function seedFolder(name: string, parentId: string | null, tactics: SeedTactic[]): string {
    const folderId = createFolder(store, name, parentId).id;
    for (const { id, ageInDays, ...fields } of tactics) {
      createTactic(backdateStore(store, ageInDays), { ...fields, folderId }, id);
    }
    return folderId;
  }

  seedFolder('Pressing', null, [
    {
      ...adaptDrill(
        'pressing-trap',
        'High press 4-4-2',
        0,
        'U16',
        'Go on the pass to the full-back. 9 curves the run, 10 stays on their 6.',
      ),
      id: TACTIC_IDS.highPress,
    },
    {
      ...adaptDrill(
        'rondo',
        'Rondo 4v2',
        3,
        'Warm-up',
        'Two touches. The defenders work as a pair and swap on a win.',
      ),
      id: TACTIC_IDS.rondo,
    },
  ]);
  seedFolder('Set pieces', null, [
    {
      ...adaptDrill(
        'near-post-corner',
        'Near-post corner',
        7,
        'U16',
        'One arm up is the signal. 4 waits at the back post for the flick.',
      ),
      id: TACTIC_IDS.corner,
    },
  ]);
  const buildUpId = seedFolder('Building from the back', null, [
    adaptDrill('build-up', 'Left-back steps in', 19, 'U16', 'For teams that press with two.'),
    adaptDrill('third-player', 'Third-player runs', 33, 'Passing', 'Left side first, then right.'),
    adaptDrill(
      'positional-game',
      'End to end 4v4+3',
      47,
      'Passing',
      'Four rounds of three minutes.',
    ),
  ]);
  seedFolder('Under 10s', buildUpId, [
    adaptDrill(
      'playing-out',
      'Goal kicks in a 2-3-1',
      26,
      'U10',
      'Praise the brave pass, even when it fails.',
    ),
    adaptDrill('passing-diamond', 'Diamond warm-up', 61, 'U10', 'Both directions, both feet.'),
  ]);
  seedFolder('Finishing', null, [
    adaptDrill('overlap', 'Cut-backs from the right', 24, 'U16', 'Keep the ball on the ground.'),
    adaptDrill('crossing', 'Fill the box', 38, 'U16', 'Near post, far post, penalty spot.'),
    adaptDrill('counter-attack', 'Ten-second counter', 54, 'Transition', 'Count down out loud.'),
    adaptDrill('two-against-one', 'Pass or shoot', 68, 'U10', 'Let them decide, and ask why.'),
  ]);
  seedFolder('Match day', null, [
    {
      ...createFormationDrawing(11),
      id: TACTIC_IDS.formation11v11,
      name: '4-3-3',
      ageInDays: 12,
      tags: ['U16'],
      notes: 'Our usual shape. Wingers stay wide until the ball is in the last third.',
    },
    {
      ...createFormationDrawing(7),
      id: TACTIC_IDS.formation7v7,
      name: '2-3-1',
      ageInDays: 14,
      tags: ['U10'],
      notes: 'Everyone plays at least two positions.',
    },
    {
      ...adaptDrill(
        'mid-block',
        'Protecting a lead',
        29,
        'U16',
        'The last ten minutes. Nothing through the middle.',
      ),
      type: 'matchTactic',
    },
  ]);
}
