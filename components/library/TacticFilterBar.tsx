import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { ChipGroup } from '../ui/Chip';
import { SearchField } from '../ui/SearchField';
import type { TacticFilterState } from './useTacticFilter';

export function TacticFilterBar({ state }: { readonly state: TacticFilterState }): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: null, label: t('library.search.allTypes') },
    ...state.allowedTypes.map((type) => ({
      value: type,
      label: t(`library.search.types.${type}`),
    })),
  ];
  return (
    <View style={styles.bar}>
      <SearchField
        placeholder={t('library.search.placeholder')}
        value={state.query}
        onChangeText={state.setQuery}
      />
      {state.allowedTypes.length > 1 && (
        <ChipGroup options={options} value={state.selectedType} onChange={state.setSelectedType} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: 6,
  },
});
