import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export type Option<Value> = { readonly value: Value; readonly label: string };

export type SelectionProps<Value> = {
  readonly options: readonly Option<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
};

type ChipProps = {
  readonly label: string;
  readonly isSelected?: boolean;
  readonly onPress: () => void;
};

const CHIP_HEIGHT = 38;
const HIT_SLOP = (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2;

export function Chip({ label, isSelected = false, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'onInverseSurface' : 'textPrimary'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** One choice among chips. They scroll sideways across the gutter, or wrap with isWrapped. */
export function ChipGroup<Value>({
  options,
  value,
  onChange,
  isWrapped = false,
}: SelectionProps<Value> & { readonly isWrapped?: boolean }): ReactElement {
  const styles = useStyles();
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  if (isWrapped) return <View style={styles.wrappedRow}>{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollingRow}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 260,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.inverseSurface, borderColor: colors.inverseSurface },
  label: { fontSize: 14, maxWidth: '100%' },
  wrappedRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.gutter,
    marginVertical: -HIT_SLOP,
  },
  scrollingRow: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: HIT_SLOP },
}));
