import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useAppState } from '../../hooks/useAppStore';
import { createStylesHook } from '../../hooks/useTheme';
import { selectSyncPhase } from '../../state/sync/syncSelectors';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { FirstSyncProgress } from './FirstSyncProgress';

/** Sits above the tab bar during a first sync, and while sync needs the user to act. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const phase = useAppState(selectSyncPhase);
  const progress = useAppState((state) => state.sync.firstSyncProgress);
  if (progress?.documentCount && phase !== 'offline') {
    return (
      <View style={styles.progress}>
        <FirstSyncProgress {...progress} />
      </View>
    );
  }
  if (phase !== 'signInRequired' && phase !== 'refused') return null;
  return (
    <Touchable
      aria-live="polite"
      style={styles.warning}
      onPress={() => navigation.navigate(phase === 'refused' ? 'SyncStatus' : 'Reauthenticate')}
    >
      <Icon name="alert-circle-outline" size={18} color="warningText" />
      <AppText
        variant="secondaryStrong"
        color="warningText"
        maxFontSizeMultiplier={1.3}
        style={styles.message}
      >
        {t(`sync.phases.${phase}.title`)}
      </AppText>
      <Icon name="chevron-forward" size={16} color="warningText" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  progress: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.warningContainer,
  },
  message: { flexShrink: 1 },
}));
