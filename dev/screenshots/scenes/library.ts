import { millisecondsInDay } from 'date-fns/constants';
import type { Page } from 'playwright-core';

import { createFolder } from '../../../state/library/folderActions';
import { copyTactic, deleteTactic } from '../../../state/library/tacticActions';
import { selectTactic } from '../../../state/library/tacticSelectors';
import { updateRecord } from '../../../state/records/writeRecords';
import { buildBlock } from '../../../state/sessions/blockActions';
import { seedClub } from '../../seed/seedClub';
import { SESSION_ID, TACTIC_IDS } from '../../seed/seedIds';
import { seedLibrary } from '../../seed/seedLibrary';
import type { TestStore } from '../../testing/createTestStore';
import type { Scene } from '../Scene';

const LONG_NAME =
  'Winning the second ball after a long goal kick against a narrow midfield diamond';
const store = { seed: seedLibrary };

function pressButtons(...names: string[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name, exact: true }).last().click();
  };
}

function searchFor(query: string): (page: Page) => Promise<void> {
  return (page) => page.getByLabel('Search name, tag or notes').fill(query);
}

function seedLongNames(testStore: TestStore): void {
  const source = selectTactic(testStore.getState(), 'starter-mid-block');
  if (!source) throw new Error('starter-mid-block does not exist');
  let folderId: string | null = null;
  for (const name of [
    LONG_NAME.slice(0, 60),
    'Against a back three',
    'Away matches on small pitches',
  ]) {
    folderId = createFolder(testStore, name, folderId).id;
  }
  copyTactic(testStore, source, { name: LONG_NAME, folderId, type: 'matchTactic' });
  copyTactic(testStore, source, { conflictOf: 'original' });
}

function fillTrash(testStore: TestStore): void {
  deleteTactic(testStore, TACTIC_IDS.corner);
  testStore.services.clock.advance(12 * millisecondsInDay);
  deleteTactic(testStore, TACTIC_IDS.formation7v7);
}

async function startFolderDrag(page: Page): Promise<void> {
  const bounds = await page.getByLabel('Reorder Set pieces').boundingBox();
  if (!bounds) throw new Error('The drag handle has no bounding box');
  const [x, y] = [bounds.x + bounds.width / 2, bounds.y + bounds.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + 95, { steps: 20 });
}

async function seedLongSession(testStore: TestStore): Promise<void> {
  await seedClub(testStore);
  const drills = [...testStore.getState().getStarterDrills().values()].slice(0, 12);
  const blocks = drills.map((drill) => buildBlock(testStore, drill));
  updateRecord(testStore, 'sessions', SESSION_ID, { blocks });
}

/** Holds the first block at the bottom of the window until the screen has scrolled to the last. */
async function holdBlockAtBottom(page: Page): Promise<void> {
  await page.getByLabel('Reorder Dribbling gates').hover();
  await page.mouse.down();
  await page.mouse.move(300, (page.viewportSize()?.height ?? 0) - 90, { steps: 20 });
  await page.waitForTimeout(4000);
}

const longSession = {
  store: { seed: seedLongSession },
  routes: [{ name: 'SessionPlanner', params: { sessionId: SESSION_ID } }],
} as const;

export const libraryScenes: readonly Scene[] = [
  { name: 'reorder-scrolled', ...longSession, interact: holdBlockAtBottom },
  {
    name: 'reorder-dropped',
    ...longSession,
    async interact(page) {
      await holdBlockAtBottom(page);
      await page.mouse.up();
    },
  },
  { name: 'library-empty' },
  { name: 'library-tree', store },
  {
    name: 'library-offline',
    store: { ...store, isOnline: false },
    prepare: fillTrash,
    interact: pressButtons('Pressing', 'Building from the back'),
  },
  { name: 'library-long-names', store: { seed: seedLongNames } },
  { name: 'library-drag', store, interact: startFolderDrag },
  {
    name: 'library-dropped',
    store,
    async interact(page) {
      await startFolderDrag(page);
      await page.mouse.up();
    },
  },
  {
    name: 'library-folder-created',
    store,
    async interact(page) {
      await pressButtons('New folder')(page);
      await page.getByLabel('Folder name').fill('Goalkeeping');
      await pressButtons('Create')(page);
    },
  },
  { name: 'library-search', store, interact: searchFor('corner') },
  { name: 'library-no-results', store, interact: searchFor('catenaccio') },
  { name: 'library-new-tactic', store, interact: pressButtons('New tactic') },
  { name: 'library-new-folder-error', store, interact: pressButtons('New folder', 'Create') },
  { name: 'library-tactic-menu', store, interact: pressButtons('Options for Rondo 4v2') },
  {
    name: 'library-tactic-rename',
    store,
    interact: pressButtons('Options for Rondo 4v2', 'Rename'),
  },
  { name: 'library-folder-menu', store, interact: pressButtons('Options for Pressing') },
  { name: 'library-rename', store, interact: pressButtons('Options for Pressing', 'Rename') },
  { name: 'library-move-folder', store, interact: pressButtons('Options for Pressing', 'Move') },
  {
    name: 'library-delete-folder',
    store,
    interact: pressButtons('Options for Pressing', 'Delete'),
  },
  {
    name: 'library-colleague',
    store: { ...store, role: 'coach' },
    prepare: (testStore) => createFolder(testStore, 'Warm-ups', null),
    interact: pressButtons('Warm-ups', 'Sam Whitaker', 'Pressing'),
  },
  {
    name: 'library-colleague-tactic',
    store: { ...store, role: 'coach' },
    routes: [{ name: 'TacticPreview', params: { tacticId: TACTIC_IDS.highPress } }],
  },
  { name: 'library-trash', store, prepare: fillTrash, routes: [{ name: 'Trash' }] },
  { name: 'library-trash-empty', routes: [{ name: 'Trash' }] },
  { name: 'library-starter-drills', routes: [{ name: 'StarterDrills' }] },
  {
    name: 'library-starter-drill',
    routes: [{ name: 'TacticPreview', params: { tacticId: 'starter-rondo' } }],
  },
];
