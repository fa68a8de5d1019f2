import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { ChipGroup } from '../ui/Chip';
import { SearchField } from '../ui/SearchField';
import type { TacticFilterState } from './useTacticFilter';

type TacticFilterBarProps = {
  readonly state: TacticFilterState;
  /** Buttons at the end of the bar's single row in a short window. */
  readonly actions?: ReactNode;
};

export function TacticFilterBar({ state, actions }: TacticFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const isSingleRow = useIsShortWindow();
  const options = [
    { value: null, label: t('library.search.allTypes') },
    ...state.allowedTypes.map((type) => ({
      value: type,
      label: t(`library.search.types.${type}`),
    })),
  ];
  return (
    <View style={[styles.bar, isSingleRow && styles.singleRow]}>
      <View style={isSingleRow && styles.searchCell}>
        <SearchField
          placeholder={t('library.search.placeholder')}
          value={state.query}
          onChangeText={state.setQuery}
        />
      </View>
      {state.allowedTypes.length > 1 && (
        <View style={[styles.chips, isSingleRow && styles.chipsCell]}>
          <ChipGroup
            options={options}
            value={state.selectedType}
            onChange={state.setSelectedType}
          />
        </View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
  singleRow: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.sm },
  searchCell: { flex: 1 },
  // The chips extend past the gutter, and Android delivers no touch outside a parent's bounds.
  chips: {
    marginHorizontal: -SPACING.gutter,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xs,
  },
  chipsCell: { flex: 1, marginHorizontal: 0, marginLeft: -SPACING.sm },
});
