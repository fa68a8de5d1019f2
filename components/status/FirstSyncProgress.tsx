import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import type { PullProgress } from '../../sync/pullRecords';
import { AppText } from '../ui/AppText';

export function FirstSyncProgress({ fraction, documentCount }: PullProgress): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('sync.firstSync.title')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.labels}>
        <AppText variant="secondaryStrong" color="textPrimary">
          {t('sync.firstSync.title')}
        </AppText>
        <AppText variant="secondary">
          {t('sync.firstSync.itemCount', { count: documentCount })}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { alignSelf: 'stretch', gap: SPACING.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  bar: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
