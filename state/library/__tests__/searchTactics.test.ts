import { createTestStore, type TestStore } from '../../../dev/testing/createTestStore';
import { TACTIC_TYPES, type TacticType } from '../../../schemas/library';
import { updateRecord } from '../../records/writeRecords';
import { prepareSearch, searchTactics, selectTacticSections } from '../searchTactics';
import { createTactic, deleteTactic } from '../tacticActions';

let store: TestStore;

beforeEach(async () => {
  store = await createTestStore();
});

function searchSection(title: string, query: string, types: readonly TacticType[] = TACTIC_TYPES) {
  const { t } = store.i18n;
  const sections = searchTactics(selectTacticSections(store.getState(), t), { query, types }, t);
  return sections.find((section) => section.title === title)?.tactics.map(({ name }) => name) ?? [];
}

function searchOwnNames(query: string, types?: readonly TacticType[]) {
  return searchSection('Your library', query, types);
}

it.each([
  ['lodz', 'Łódź corner'],
  ['ŁÓDŹ', 'Lodz corner'],
  ['odegaard', 'Ødegaard role'],
  ['strasse', 'Straße 4v4'],
  ['istanbul', 'İstanbul press'],
  ['cafe', 'Cafe\u0301 rondo'],
  ['keeper’s', "Keeper's ball"],
  ['4-4-2', 'Block 4–4–2'],
  ['  press   high ', 'High press'],
  ['(a+b', 'Drill (a+b)'],
  ['прессинг', 'Высокий Прессинг'],
])('finds the query "%s" in the name "%s"', (query, name) => {
  createTactic(store, { name });
  createTactic(store, { name: 'Other' });
  expect(searchOwnNames(query)).toEqual([name]);
});

it.each([
  ['tags', '#warm-up', { tags: ['Warm-up'] }],
  ['notes', 'touches', { notes: 'Two touches only.' }],
  ['the type label', 'set piece', { type: 'setPiece' as const }],
])('matches %s', (_field, query, fields) => {
  createTactic(store, { name: 'Expected', ...fields });
  createTactic(store, { name: 'Other' });
  expect(searchOwnNames(query)).toEqual(['Expected']);
});

it('requires every term', () => {
  createTactic(store, { name: 'High press' });
  expect(searchOwnNames('high block')).toEqual([]);
});

it('lists name matches before more recent matches in notes', () => {
  createTactic(store, { name: 'High press' });
  store.services.clock.advance(1000);
  createTactic(store, { name: 'Rondo', notes: 'Press in pairs.' });
  expect(searchOwnNames('press')).toEqual(['High press', 'Rondo']);
});

it('keeps only the given types', () => {
  createTactic(store, { name: 'Corner', type: 'setPiece' });
  createTactic(store, { name: 'Rondo', type: 'exercise' });
  expect(searchOwnNames('', ['setPiece'])).toEqual(['Corner']);
});

it('reflects an edit made after an earlier search', () => {
  const { id } = createTactic(store, { name: 'Rondo' });
  searchOwnNames('rondo');
  updateRecord(store, 'tactics', id, { name: 'Corner' });
  expect(searchOwnNames('corner')).toEqual(['Corner']);
});

it('leaves no name to format for the first search after prepareSearch', () => {
  createTactic(store, { name: 'Rondo', conflictOf: 'original' });
  const t = jest.fn(store.i18n.t);
  Array.from(prepareSearch(store.getState(), t));
  t.mockClear();

  searchTactics(selectTacticSections(store.getState(), t), { query: 'r', types: TACTIC_TYPES }, t);

  expect(t).not.toHaveBeenCalled();
});

it('omits the trash', () => {
  deleteTactic(store, createTactic(store, { name: 'Rondo' }).id);
  expect(searchOwnNames('rondo')).toEqual([]);
});

it('finds conflict copies by their label', () => {
  createTactic(store, { name: 'Rondo', conflictOf: 'original' });
  expect(searchOwnNames('conflict')).toEqual(['Rondo']);
});

it('finds starter drills', () => {
  expect(searchSection('Starter drills', 'short corner')).toContain('Short corner 2v1');
});
