import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState } from '../../hooks/useAppStore';
import type { Tactic } from '../../schemas/collections';
import type { TacticType } from '../../schemas/library';
import { selectTacticSections } from '../../state/library/searchTactics';
import { BottomSheet } from '../ui/BottomSheet';
import { TacticFilterBar } from './TacticFilterBar';
import { TacticRow } from './TacticRow';
import { TacticSearchResults } from './TacticSearchResults';
import { useTacticFilter } from './useTacticFilter';

type TacticListProps = {
  /** Offers only these types. Defaults to all. */
  readonly types?: readonly TacticType[];
  readonly onSelect: (tactic: Tactic) => void;
};

type TacticPickerSheetProps = TacticListProps & {
  readonly title: string;
  readonly footer?: ReactNode;
  readonly onClose: () => void;
};

function SearchableTacticList({ types, onSelect }: TacticListProps): ReactElement {
  const { t } = useTranslation();
  const sections = useAppState((state) => selectTacticSections(state, t));
  const filterState = useTacticFilter(types);
  return (
    <>
      <TacticFilterBar state={filterState} />
      <TacticSearchResults
        sections={sections}
        filter={filterState.filter}
        renderTactic={(tactic) => <TacticRow tactic={tactic} onPress={() => onSelect(tactic)} />}
        onClearFilter={filterState.clearFilter}
      />
    </>
  );
}

/** Picks an own tactic, a colleague's or a starter drill. It closes before it calls onSelect. */
export function TacticPickerSheet({
  title,
  types,
  footer,
  onSelect,
  onClose,
}: TacticPickerSheetProps): ReactElement {
  return (
    <BottomSheet title={title} isScrollable={false} footer={footer} onClose={onClose}>
      <SearchableTacticList
        types={types}
        onSelect={(tactic) => {
          onClose();
          onSelect(tactic);
        }}
      />
    </BottomSheet>
  );
}
