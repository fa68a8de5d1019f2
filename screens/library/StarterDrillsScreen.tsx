import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TacticFilterBar } from '../../components/library/TacticFilterBar';
import { TacticRow } from '../../components/library/TacticRow';
import { TacticSearchResults } from '../../components/library/TacticSearchResults';
import { useTacticFilter } from '../../components/library/useTacticFilter';
import { BackHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { useAppState } from '../../hooks/useAppStore';
import { TACTIC_TYPES } from '../../schemas/library';
import { selectStarterDrillSections } from '../../state/library/searchTactics';

export function StarterDrillsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sections = useAppState(selectStarterDrillSections);
  const drills = sections.flatMap(({ tactics }) => tactics);
  const filterState = useTacticFilter(
    TACTIC_TYPES.filter((type) => drills.some((drill) => drill.type === type)),
  );
  return (
    <ScreenLayout header={<BackHeader title={t('library.starter.title')} />} isScrollable={false}>
      <TacticFilterBar state={filterState} />
      <TacticSearchResults
        sections={sections}
        filter={filterState.filter}
        renderTactic={(tactic) => (
          <TacticRow
            tactic={tactic}
            onPress={() => navigation.navigate('TacticPreview', { tacticId: tactic.id })}
          />
        )}
        onClearFilter={filterState.clearFilter}
      />
    </ScreenLayout>
  );
}
