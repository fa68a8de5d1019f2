import { chunk, groupBy } from 'es-toolkit/array';
import type { TFunction } from 'i18next';
import { weakMapMemoize } from 'reselect';

import { parseBoard } from '../../domain/board/boardCodec';
import { formatTacticName } from '../../domain/library/tacticNames';
import {
  createSearchEntry,
  filterSearchEntries,
  type TacticFilter,
} from '../../domain/library/tacticSearch';
import type { Tactic } from '../../schemas/collections';
import type { TacticType } from '../../schemas/library';
import type { AppState } from '../AppState';
import { createSelector } from '../createSelector';
import { selectColleagueLibraries, selectOwnTactics } from './librarySelectors';

const ENTRIES_PER_STEP = 50;

export type TacticSection = { readonly title: string; readonly tactics: readonly Tactic[] };

const getTypeLabel = weakMapMemoize((t: TFunction, type: TacticType) =>
  t(`common.tacticTypes.${type}`),
);

// Cached by identity, so an edit normalises the text of one tactic and a keystroke that of none.
const getSearchEntry = weakMapMemoize((t: TFunction, tactic: Tactic) =>
  createSearchEntry(tactic, formatTacticName(tactic, t), getTypeLabel(t, tactic.type)),
);
const getSearchEntries = weakMapMemoize((t: TFunction, tactics: readonly Tactic[]) =>
  tactics.map((tactic) => getSearchEntry(t, tactic)),
);

/** Every tactic that the user can open, by source. */
export const selectTacticSections = createSelector(
  [
    selectOwnTactics,
    selectColleagueLibraries,
    (state) => state.getStarterDrills(),
    (_state, t: TFunction) => t,
  ],
  (ownTactics, colleagueLibraries, starterDrills, t): readonly TacticSection[] => [
    { title: t('library.search.ownSection'), tactics: ownTactics },
    ...colleagueLibraries.map(({ ownerName, tactics }) => ({
      title: ownerName ?? t('library.colleague.formerMember'),
      tactics,
    })),
    { title: t('library.starter.title'), tactics: [...starterDrills.values()] },
  ],
);

export const selectStarterDrillSections = createSelector(
  [(state) => state.getStarterDrills()],
  (starterDrills): readonly TacticSection[] =>
    Object.entries(groupBy([...starterDrills.values()], ({ guide }) => guide.theme)).map(
      ([title, tactics]) => ({ title, tactics }),
    ),
);

/** Returns the sections that have a match, each reduced to its matches. */
export function searchTactics(
  sections: readonly TacticSection[],
  filter: TacticFilter,
  t: TFunction,
): TacticSection[] {
  return sections
    .map(({ title, tactics }) => ({
      title,
      tactics: filterSearchEntries(getSearchEntries(t, tactics), filter),
    }))
    .filter(({ tactics }) => tactics.length > 0);
}

/**
 * Fills the caches that the first search and the first list of starter drills read. Each step,
 * from one `yield` to the next, takes a fraction of a frame.
 */
export function* prepareSearch(state: AppState, t: TFunction): Generator<void, void> {
  const sections = selectTacticSections(state, t);
  for (const { tactics } of sections) {
    for (const batch of chunk(tactics, ENTRIES_PER_STEP)) {
      yield;
      for (const tactic of batch) getSearchEntry(t, tactic);
    }
    getSearchEntries(t, tactics);
  }
  for (const drill of state.getStarterDrills().values()) {
    yield;
    parseBoard(drill.board);
  }
}
