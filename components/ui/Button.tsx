import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING, type ColorName } from '../../constants/theme';
import { createStylesHook, useThemeColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  inverse: 'onInverseSurface',
  outlined: 'textPrimary',
  dashed: 'accentText',
  text: 'accentText',
  danger: 'dangerText',
} as const satisfies Record<string, ColorName>;

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  readonly label: string;
  readonly variant?: keyof typeof CONTENT_COLORS;
  readonly icon?: IconName;
  readonly isCompact?: boolean;
  readonly isLoading?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  style,
  onPress,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <AppText
        variant="row"
        color={color}
        isCentered
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: 6, borderRadius: 14 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 15 },
  primary: { backgroundColor: colors.primary },
  inverse: { backgroundColor: colors.inverseSurface, borderRadius: RADIUS.pill },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  dashed: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  text: { paddingHorizontal: SPACING.sm },
  danger: { backgroundColor: colors.dangerContainer },
}));
