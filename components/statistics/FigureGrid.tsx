import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Figure } from '../../domain/statistics/figures';
import { AppText } from '../ui/AppText';

const MAX_COLUMN_COUNT = 4;

export function FigureGrid({ figures }: { readonly figures: readonly Figure[] }): ReactElement {
  const rowCount = Math.ceil(figures.length / MAX_COLUMN_COUNT);
  const width = `${100 / Math.ceil(figures.length / rowCount)}%` as const;
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible accessibilityLabel={`${label}: ${value}`} style={{ width }}>
          <AppText variant="number" isCentered>
            {value}
          </AppText>
          <AppText variant="secondary" isCentered maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.sm,
  },
});
