import type { Page } from 'playwright-core';

import { fitViewport, toViewPoint, type PitchSettings } from '../../../domain/board/pitchLayout';
import { createTactic } from '../../../state/library/tacticActions';
import { MATCH_IDS, TACTIC_IDS, U16_TEAM_ID } from '../../seed/seedIds';
import { seedLibrary } from '../../seed/seedLibrary';
import { seedTeams } from '../../seed/seedTeams';
import type { Scene } from '../Scene';

type Percent = readonly [x: number, y: number];

const FULL_PITCH: PitchSettings = { pitch: 'full', markings: '11v11' };
const HALF_PITCH: PitchSettings = { pitch: 'half', markings: '11v11' };
const GRASS: PitchSettings = { pitch: 'half', markings: 'plain' };

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Moves a real pointer through points given in percent of the pitch. One point is a tap. */
async function touchPitch(
  page: Page,
  settings: PitchSettings,
  ...points: Percent[]
): Promise<void> {
  const box = await page.getByTestId('board-stage').last().boundingBox();
  if (!box) throw new Error('board-stage is not visible');
  for (const [index, [x, y]] of points.entries()) {
    const point = toViewPoint(fitViewport(settings, box), { x: x / 100, y: y / 100 });
    await page.mouse.move(box.x + point.x, box.y + point.y, { steps: index === 0 ? 1 : 8 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
  await page.waitForTimeout(120);
}

/** Moves two fingers, side by side, from startGap to endGap points apart, and by shiftY. */
async function pinchPitch(
  page: Page,
  startGap: number,
  endGap: number,
  shiftY: number,
): Promise<void> {
  const box = await page.getByTestId('board-stage').last().boundingBox();
  if (!box) throw new Error('board-stage is not visible');
  const client = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step += 1) {
    const gap = startGap + ((endGap - startGap) * step) / stepCount;
    const touchPoints = [-0.5, 0.5].map((side, id) => ({
      id,
      x: box.x + box.width / 2 + side * gap,
      y: box.y + box.height / 2 + (shiftY * step) / stepCount,
    }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await client.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function applyTool(
  page: Page,
  settings: PitchSettings,
  tool: string,
  strokes: Percent[][],
): Promise<void> {
  await pressButton(page, tool);
  for (const stroke of strokes) await touchPitch(page, settings, ...stroke);
}

async function drawRondo(page: Page): Promise<void> {
  await applyTool(page, GRASS, 'Cone', [[[20, 12]], [[80, 12]], [[20, 88]], [[80, 88]]]);
  await applyTool(page, GRASS, 'Home', [[[50, 12]], [[80, 50]], [[50, 88]], [[20, 50]]]);
  await applyTool(page, GRASS, 'Away', [[[44, 46]], [[58, 58]]]);
  await applyTool(page, GRASS, 'Run', [
    [
      [44, 46],
      [66, 40],
    ],
  ]);
  await applyTool(page, GRASS, 'Pass', [
    [
      [50, 12],
      [80, 50],
    ],
    [
      [80, 50],
      [50, 88],
    ],
    [
      [50, 88],
      [20, 50],
    ],
  ]);
}

async function drawCorner(page: Page): Promise<void> {
  await applyTool(page, HALF_PITCH, 'Home', [[[99, 2]], [[52, 32]], [[38, 30]], [[50, 48]]]);
  await applyTool(page, HALF_PITCH, 'Away', [[[58, 22]], [[42, 17]]]);
  await applyTool(page, HALF_PITCH, 'Away GK', [[[48, 4]]]);
  await applyTool(page, HALF_PITCH, 'Run', [
    [
      [52, 32],
      [66, 26],
      [66, 11],
    ],
    [
      [38, 30],
      [33, 10],
    ],
  ]);
  await applyTool(page, HALF_PITCH, 'Pass', [
    [
      [99, 2],
      [84, 13],
      [66, 11],
    ],
  ]);
}

async function drawPress(page: Page): Promise<void> {
  await pressButton(page, 'Start with a formation');
  await pressButton(page, '4-4-2');
  await applyTool(page, FULL_PITCH, 'Run', [
    [
      [66, 56],
      [60, 40],
      [68, 24],
    ],
    [
      [34, 56],
      [50, 38],
    ],
    [
      [87, 70],
      [90, 40],
    ],
    [
      [62, 70],
      [72, 50],
    ],
    [
      [38, 70],
      [50, 60],
    ],
  ]);
  await applyTool(page, FULL_PITCH, 'Pass', [
    [
      [62, 17],
      [87, 17],
    ],
  ]);
}

async function pausePlayback(page: Page, delayMs: number): Promise<void> {
  await pressButton(page, 'Play');
  await page.waitForTimeout(delayMs);
  await pressButton(page, 'Pause');
}

function createNewTacticScene(
  name: string,
  fields: Parameters<typeof createTactic>[1],
  interact?: Scene['interact'],
): Scene {
  return {
    name: `editor-${name}`,
    store: { seed: seedTeams },
    prepare: (store) => createTactic(store, fields, 'new'),
    routes: [{ name: 'TacticEditor', params: { tacticId: 'new' } }],
    interact,
  };
}

function createLibraryScene(
  name: string,
  interact?: Scene['interact'],
  route: 'TacticEditor' | 'TacticPresenter' = 'TacticEditor',
): Scene {
  return {
    name: `editor-${name}`,
    store: { seed: seedLibrary },
    routes: [{ name: route, params: { tacticId: TACTIC_IDS.highPress } }],
    interact,
  };
}

function pressButtons(...names: (string | RegExp)[]): NonNullable<Scene['interact']> {
  return async (page) => {
    for (const name of names) await pressButton(page, name);
  };
}

const RONDO = { name: 'Rondo 4v2', ...GRASS };
const CORNER = { name: 'Near-post corner', type: 'setPiece', ...HALF_PITCH } as const;
const PRESS = { name: 'High press 4-4-2', type: 'strategy' } as const;

export const editorScenes: readonly Scene[] = [
  createNewTacticScene('empty', {}),
  createNewTacticScene('formations', {}, pressButtons('Start with a formation')),
  createNewTacticScene(
    'names',
    {
      name: 'Cup final line-up against Northbridge Athletic, with the changes for extra time',
      type: 'lineup',
    },
    pressButtons('Start with a formation', 'Riverside U16', '4-2-3-1'),
  ),
  createNewTacticScene('rondo', RONDO, drawRondo),
  createNewTacticScene('rondo-playing', RONDO, (page) =>
    drawRondo(page).then(() => pausePlayback(page, 1700)),
  ),
  createNewTacticScene('corner', CORNER, (page) =>
    drawCorner(page).then(() => touchPitch(page, HALF_PITCH, [82, 11])),
  ),
  createNewTacticScene('corner-playing', CORNER, (page) =>
    drawCorner(page).then(() => pausePlayback(page, 700)),
  ),
  createNewTacticScene('press', PRESS, (page) =>
    drawPress(page).then(() => touchPitch(page, FULL_PITCH, [62, 83])),
  ),
  createNewTacticScene('press-playing', PRESS, (page) =>
    drawPress(page).then(() => pausePlayback(page, 700)),
  ),
  createNewTacticScene('multiple-selection', PRESS, async (page) => {
    await drawPress(page);
    await pressButton(page, 'Add frame');
    await applyTool(page, FULL_PITCH, 'Move', [
      [
        [3, 78],
        [97, 88],
      ],
      [
        [38, 83],
        [44, 74],
      ],
    ]);
  }),
  createNewTacticScene(
    'equipment',
    { name: 'Finishing circuit', markings: '7v7' },
    async (page) => {
      const settings = { pitch: 'full', markings: '7v7' } as const;
      await applyTool(page, settings, 'Mini goal', [[[20, 70]], [[80, 70]]]);
      await applyTool(page, settings, 'Neutral', [[[10, 40]], [[90, 40]]]);
      await applyTool(page, settings, 'Dribble', [
        [
          [10, 40],
          [36, 24],
        ],
      ]);
      await applyTool(page, settings, 'Shot', [
        [
          [70, 24],
          [54, 2],
        ],
      ]);
      await applyTool(page, settings, 'Text', [[[50, 62]]]);
      await page.getByRole('textbox', { name: 'Text' }).fill('Two touches');
      await pressButton(page, 'Done');
      await applyTool(page, settings, 'Zone', [
        [
          [25, 30],
          [75, 55],
        ],
      ]);
    },
  ),
  createLibraryScene('second-frame', pressButtons('Frame 2')),
  createLibraryScene('zoomed', async (page) => {
    await pinchPitch(page, 80, 240, 0);
    await pinchPitch(page, 80, 80, 200);
  }),
  createLibraryScene('menu', pressButtons('More options')),
  createLibraryScene('details', pressButtons(/Edit name and details/)),
  createLibraryScene('pitch', pressButtons('More options', /Pitch and team colours/)),
  createLibraryScene(
    'color',
    pressButtons('More options', /Pitch and team colours/, /Away colour/),
  ),
  createLibraryScene(
    'custom-color',
    pressButtons('More options', /Pitch and team colours/, /Away colour/, 'Custom colour'),
  ),
  createLibraryScene('frame', pressButtons('Frame 1')),
  createLibraryScene(
    'present',
    async (page) => {
      await pressButton(page, 'Next frame');
      await page.waitForTimeout(2000);
      await touchPitch(page, FULL_PITCH, [60, 15], [95, 15], [95, 45], [60, 45], [60, 18]);
    },
    'TacticPresenter',
  ),
  {
    name: 'editor-starter-drill-offline',
    store: { isOnline: false },
    routes: [{ name: 'TacticEditor', params: { tacticId: 'starter-rondo' } }],
  },
  createNewTacticScene('unreadable', { name: 'Throw-in routine', board: '{"frames":' }),
  {
    name: 'editor-sideline',
    store: { seed: seedTeams },
    routes: [
      {
        name: 'SidelineBoard',
        params: {
          teamId: U16_TEAM_ID,
          matchId: MATCH_IDS.u16Next,
          playerIds: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 14].map((number) => `u16-${number}`),
          goalkeeperId: 'u16-1',
        },
      },
    ],
  },
];
