import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAppState } from '../../hooks/useAppStore';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** Sits above the tab bar while the device has no connection. */
export function ConnectivityBanner(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOnline = useAppState((state) => state.isOnline);
  if (isOnline) return null;
  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="onInverseSurface" />
      <AppText
        variant="secondaryStrong"
        color="onInverseSurface"
        maxFontSizeMultiplier={1.3}
        style={styles.message}
      >
        {t('common.banner.offline')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    backgroundColor: colors.inverseSurface,
  },
  message: { flexShrink: 1 },
}));
