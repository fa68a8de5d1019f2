import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TacticSearchResults } from '../../../components/library/TacticSearchResults';
import type { TacticFilterState } from '../../../components/library/useTacticFilter';
import { useAppState } from '../../../hooks/useAppStore';
import type { Tactic } from '../../../schemas/collections';
import { selectTacticSections } from '../../../state/library/searchTactics';
import { LibraryTacticRow } from './LibraryTacticRow';

function renderTactic(tactic: Tactic): ReactElement {
  return <LibraryTacticRow tactic={tactic} />;
}

export function LibrarySearchResults({
  filterState,
}: {
  readonly filterState: TacticFilterState;
}): ReactElement {
  const { t } = useTranslation();
  const sections = useAppState((state) => selectTacticSections(state, t));
  return (
    <TacticSearchResults
      sections={sections}
      filter={filterState.filter}
      renderTactic={renderTactic}
      onClearFilter={filterState.clearFilter}
    />
  );
}
