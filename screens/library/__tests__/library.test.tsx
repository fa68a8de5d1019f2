import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit/math';
import { State } from 'react-native-gesture-handler';

import type { TestStore } from '../../../dev/testing/createTestStore';
import { dragRow } from '../../../dev/testing/dragRow';
import { renderApp } from '../../../dev/testing/renderApp';
import { answerDialog, enterText, pressButton, pressText } from '../../../dev/testing/userActions';
import { createFolder } from '../../../state/library/folderActions';
import { createTactic, deleteTactic } from '../../../state/library/tacticActions';
import { createRecord } from '../../../state/records/writeRecords';

const SEARCH_LABEL = 'Search name, tag or notes';

function seedThreeFolders(store: TestStore) {
  ['A', 'B', 'C'].forEach((name, sortIndex) =>
    createRecord(store, 'folders', { name, sortIndex, parentId: null }, name.toLowerCase()),
  );
}

function seedFiledTactic(store: TestStore) {
  const folderId = createFolder(store, 'Pressing', null).id;
  createTactic(store, { name: 'High press', type: 'strategy', folderId });
}

/** Lists the names of the own folders and the tactics, in the order of their rows. */
function listRowNames() {
  return screen
    .queryAllByRole('button', { name: /^Options for / })
    .map((button) => ({
      name: button.props.accessibilityLabel.replace('Options for ', ''),
      top: findCellTop(button),
    }))
    .sort((left, right) => left.top - right.top)
    .map(({ name }) => name);
}

/** FlashList recycles cells, so their order in the tree is not their order on screen. */
function findCellTop(element: ReturnType<typeof screen.getByText> | null): number {
  if (!element) throw new Error('element is not inside a list cell');
  return element.props.layout?.y ?? findCellTop(element.parent);
}

async function chooseOption(rowName: string, option: string) {
  await pressButton(`Options for ${rowName}`);
  await pressText(option);
}

describe('creating', () => {
  it('files a new tactic in the folder that was just created', async () => {
    const { store } = await renderApp();
    await pressButton('New folder');
    await enterText('Folder name', 'Pressing');
    await pressButton('Create');

    await pressButton('New tactic');
    await pressButton('Create');

    const { folders, tactics } = store.getState().records;
    expect([...tactics.values()].map(({ folderId }) => folderId)).toEqual([...folders.keys()]);
  });

  it.each([
    ['New tactic', 'Name', 'tactics'],
    ['New folder', 'Folder name', 'folders'],
  ] as const)('creates one record for a double tap in %s', async (title, label, collection) => {
    const { store } = await renderApp({ seed: seedThreeFolders });
    const recordCount = store.getState().records[collection].size;
    await pressButton(title);
    await enterText(label, 'Pressing');
    const button = screen.getByRole('button', { name: 'Create' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(store.getState().records[collection].size).toBe(recordCount + 1);
  });

  it('acceptance check 1: a tactic created in a new folder appears in it and is found by search', async () => {
    const app = await renderApp();
    await pressButton('New folder');
    await enterText('Folder name', 'Pressing');
    await pressButton('Create');
    await pressButton('New tactic here');
    await enterText('Name', 'High press 4-4-2');
    await pressButton('Create');
    await pressButton('Save');

    expect(app.getRouteName()).toBe('Library');
    expect(listRowNames()).toEqual(['Pressing', 'High press 4-4-2']);
    await pressButton('Pressing');
    expect(listRowNames()).toEqual(['Pressing']);
    await enterText(SEARCH_LABEL, 'press');
    expect(listRowNames()[0]).toBe('High press 4-4-2');
  });

  it('opens the editor from the empty state', async () => {
    const app = await renderApp();
    expect(screen.getByText('No tactics yet')).toBeOnTheScreen();
    await pressButton('Create');
    await pressButton('Create');
    expect(app.getRouteName()).toBe('TacticEditor');
  });

  it('opens the editor in 2 taps', async () => {
    const app = await renderApp({ seed: seedFiledTactic });
    await pressButton('New tactic');
    await pressButton('Create');
    expect(app.getRouteName()).toBe('TacticEditor');
  });

  it('saves the chosen type and folder', async () => {
    const { store } = await renderApp({ seed: seedThreeFolders });
    await pressButton('New tactic');
    await pressButton('Set piece');
    await pressButton('Folder');
    await pressText('B');
    await pressButton('Create');
    expect([...store.getState().records.tactics.values()]).toMatchObject([
      { type: 'setPiece', folderId: 'b' },
    ]);
  });

  it('opens the subscription screen before asking for a name at the free limit', async () => {
    const app = await renderApp({
      isSubscribed: false,
      seed: (store) => range(10).forEach(() => createTactic(store)),
    });
    await pressButton('New tactic');
    expect(app.getRouteName()).toBe('Subscription');
  });

  it('shows an error beside a blank folder name', async () => {
    await renderApp();
    await pressButton('New folder');
    await pressButton('Create');
    expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  });

  it('keeps a typed name when discarding it is declined', async () => {
    await renderApp();
    await pressButton('New tactic');
    await enterText('Name', 'Rondo');
    await pressButton('Close');
    await answerDialog('Keep editing');
    expect(screen.getByDisplayValue('Rondo')).toBeOnTheScreen();
  });
});

describe('folders', () => {
  it('acceptance check 5: dragging C to the top gives C, A, B, also after a relaunch', async () => {
    const app = await renderApp({ seed: seedThreeFolders });
    await dragRow('c', -100);
    expect(listRowNames()).toEqual(['C', 'A', 'B']);
    await app.relaunch();
    expect(listRowNames()).toEqual(['C', 'A', 'B']);
  });

  it('keeps the order when a drag is cancelled', async () => {
    await renderApp({ seed: seedThreeFolders });
    await dragRow('c', -100, State.CANCELLED);
    expect(listRowNames()).toEqual(['A', 'B', 'C']);
  });

  it('reorders with a screen-reader action', async () => {
    await renderApp({ seed: seedThreeFolders });
    await act(async () =>
      fireEvent(screen.getByLabelText('Reorder A'), 'accessibilityAction', {
        nativeEvent: { actionName: 'moveDown' },
      }),
    );
    expect(listRowNames()).toEqual(['B', 'A', 'C']);
  });

  it('renames in place', async () => {
    await renderApp({ seed: seedThreeFolders });
    await chooseOption('B', 'Rename');
    await enterText('Folder name', 'Build-up');
    await pressButton('Save');
    expect(listRowNames()).toEqual(['A', 'Build-up', 'C']);
  });

  it('keeps the name when it is renamed to blank text', async () => {
    await renderApp({ seed: seedThreeFolders });
    await chooseOption('B', 'Rename');
    await enterText('Folder name', ' ');
    await act(async () => fireEvent(screen.getByLabelText('Folder name'), 'blur'));
    expect(listRowNames()).toEqual(['A', 'B', 'C']);
  });

  it('saves a typed name when a filter hides the field', async () => {
    const { store } = await renderApp({ seed: seedThreeFolders });
    await chooseOption('B', 'Rename');
    await enterText('Folder name', 'Build-up');
    await pressButton('Line-ups');
    expect(store.getState().records.folders.get('b')?.name).toBe('Build-up');
  });

  it('moves into another folder', async () => {
    const { store } = await renderApp({ seed: seedThreeFolders });
    await chooseOption('A', 'Move');
    await pressText('C');
    expect(store.getState().records.folders.get('a')?.parentId).toBe('c');
  });

  it('keeps a folder with contents when its deletion is not confirmed', async () => {
    await renderApp({ seed: seedFiledTactic });
    await chooseOption('Pressing', 'Delete');
    await answerDialog('Cancel');
    expect(listRowNames()).toEqual(['Pressing', 'High press']);
  });

  it('deletes a folder with contents after confirmation', async () => {
    await renderApp({ seed: seedFiledTactic });
    await chooseOption('Pressing', 'Delete');
    await answerDialog('Delete folder');
    expect(listRowNames()).toEqual([]);
  });

  it('undoes the deletion of an empty folder', async () => {
    await renderApp({ seed: seedThreeFolders });
    await chooseOption('B', 'Delete');
    expect(listRowNames()).toEqual(['A', 'C']);
    await pressButton('Undo');
    expect(listRowNames()).toEqual(['A', 'B', 'C']);
  });
});

describe('tactics', () => {
  it.each([
    [0, 'Strategy · Today'],
    [1, 'Strategy · Yesterday'],
    [400, /^Strategy · .*20\d\d$/],
  ])('shows the type and the date of an edit made %i days ago', async (dayCount, expectedText) => {
    await renderApp({
      seed(store) {
        seedFiledTactic(store);
        store.services.clock.advance(dayCount * millisecondsInDay);
      },
    });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('renames', async () => {
    await renderApp({ seed: seedFiledTactic });
    await chooseOption('High press', 'Rename');
    await enterText('Name', 'Low block');
    await pressButton('Done');
    expect(listRowNames()).toContain('Low block');
  });

  it('duplicates', async () => {
    await renderApp({ seed: seedFiledTactic });
    await chooseOption('High press', 'Duplicate');
    expect(listRowNames()).toContain('High press (copy)');
  });

  it('moves out of its folder', async () => {
    await renderApp({ seed: seedFiledTactic });
    await chooseOption('High press', 'Move');
    await pressText('No folder');
    expect(screen.getByText('Not in a folder')).toBeOnTheScreen();
  });

  it.each([
    ['Present', 'TacticPresenter'],
    ['Share', 'Share'],
  ])('opens %s from the row menu', async (option, expectedRouteName) => {
    const app = await renderApp({ seed: seedFiledTactic });
    await chooseOption('High press', option);
    expect(app.getRouteName()).toBe(expectedRouteName);
  });

  it('labels a conflict copy until it is kept', async () => {
    await renderApp({
      seed: (store) => createTactic(store, { name: 'Rondo', conflictOf: 'original' }),
    });
    await chooseOption('Rondo (conflict copy)', 'Keep this copy');
    expect(listRowNames()).toEqual(['Rondo']);
  });
});

describe('search', () => {
  it('filters by type', async () => {
    await renderApp({
      seed(store) {
        seedFiledTactic(store);
        createTactic(store, { name: 'Cup final', type: 'lineup' });
      },
    });
    await pressButton('Line-ups');
    expect(listRowNames()).toEqual(['Cup final']);
  });

  it('returns to the tree from the no-results state', async () => {
    await renderApp({ seed: seedFiledTactic });
    await enterText(SEARCH_LABEL, 'zzz');
    await pressButton('Clear search');
    expect(listRowNames()).toEqual(['Pressing', 'High press']);
  });
});

describe('trash', () => {
  it('restores a deleted tactic to its folder', async () => {
    await renderApp({ seed: seedFiledTactic });
    await chooseOption('High press', 'Delete');
    await pressText('Trash');
    await pressButton('Restore High press');
    await pressButton('Back');
    expect(listRowNames()).toEqual(['Pressing', 'High press']);
  });

  it('omits a tactic deleted 30 days ago', async () => {
    const app = await renderApp({
      seed(store) {
        deleteTactic(store, createTactic(store).id);
        store.services.clock.advance(30 * millisecondsInDay);
      },
    });
    await app.navigate('Trash');
    expect(screen.getByText('The trash is empty')).toBeOnTheScreen();
  });
});

describe("a colleague's library", () => {
  beforeEach(async () => {
    await renderApp({ role: 'coach', seed: seedFiledTactic });
    await pressButton('Sam Whitaker');
    await pressButton('Pressing');
  });

  it('has no folder controls', () => {
    expect(screen.queryByLabelText(/^(Reorder|Options for) Pressing$/)).toBeNull();
  });

  it('has no Delete option', async () => {
    await pressButton('Options for High press');
    expect(screen.queryByText('Delete')).toBeNull();
  });

  it('is copied into the own library', async () => {
    await chooseOption('High press', 'Copy to my library');
    expect(listRowNames()).toEqual(['High press', 'High press']);
  });
});

describe('starter drills', () => {
  async function openRondo() {
    await pressText('Starter drills');
    await enterText(SEARCH_LABEL, 'rondo');
    await pressButton('Rondo 4v2: find the split');
  }

  it('shows the set-up, coaching points and progression', async () => {
    await renderApp();
    await openRondo();
    const headings = screen.getAllByRole('header', {
      name: /^(Set-up|Coaching points|Progression)$/,
    });
    expect(headings).toHaveLength(3);
  });

  it('opens at the free limit', async () => {
    const app = await renderApp({
      isSubscribed: false,
      seed: (store) => range(10).forEach(() => createTactic(store)),
    });
    await openRondo();
    expect(app.getRouteName()).toBe('TacticPreview');
  });

  it('opens in the editor without a copy being saved yet', async () => {
    const app = await renderApp();
    await openRondo();
    await pressButton('Edit my own copy');
    expect(app.getRouteName()).toBe('TacticEditor');
    expect(app.store.getState().records.tactics.size).toBe(0);
  });

  it('is not read by the folder tree', async () => {
    const app = await renderApp({ seed: seedFiledTactic });
    const getStarterDrills = jest.fn(app.store.getState().getStarterDrills);
    await act(async () => app.store.setState({ getStarterDrills }));
    expect(getStarterDrills).not.toHaveBeenCalled();
  });
});
