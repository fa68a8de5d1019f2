import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { RADIUS } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';

function getInitials(name: string): string {
  const initials = name.split(/\s+/).map(([character = '']) => character);
  return `${initials[0]}${initials.length > 1 ? initials.at(-1) : ''}`.toUpperCase();
}

export function Avatar({
  name,
  isLarge = false,
}: {
  readonly name: string;
  readonly isLarge?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large]}>
      <AppText
        variant={isLarge ? 'number' : 'numberSmall'}
        color={isLarge ? 'onPrimary' : 'textPrimary'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  avatar: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  large: { width: 58, height: 58, backgroundColor: colors.primary },
}));
