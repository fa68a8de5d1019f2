import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE, RADIUS, type ColorName } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  readonly icon: IconName;
  /** Read by screen readers. */
  readonly label: string;
  readonly variant?: 'plain' | 'outlined' | 'primary';
  readonly color?: ColorName;
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      style={[styles.plain, styles[variant], style]}
      {...touchableProps}
    >
      <Icon
        name={icon}
        size={23}
        color={color ?? (variant === 'primary' ? 'onPrimary' : 'textPrimary')}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  plain: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider },
  primary: { backgroundColor: colors.primary },
}));
