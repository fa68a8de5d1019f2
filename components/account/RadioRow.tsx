import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow, type ListRowProps } from '../ui/ListRow';

type RadioRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'onPress'> & {
  readonly icon: IconName;
  readonly isSelected: boolean;
};

export function RadioRow({ icon, isSelected, ...rowProps }: RadioRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      accessibilityRole="radio"
      aria-checked={isSelected}
      leading={
        <View style={[styles.tile, isSelected && styles.selectedTile]}>
          <Icon name={icon} color={isSelected ? 'accentText' : 'textSecondary'} />
        </View>
      }
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accentText' : 'outline'}
        />
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginVertical: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
  selectedTile: { backgroundColor: colors.primaryContainer },
}));
