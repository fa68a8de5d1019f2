import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { FREE_PLAN_LIMITS } from '../../../constants/limits';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useAppState } from '../../../hooks/useAppStore';
import { createStylesHook } from '../../../hooks/useTheme';
import { selectPlanUsage } from '../../../state/subscription/subscriptionSelectors';

export function UsageMeters(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const usage = useAppState(selectPlanUsage);
  return (
    <Card style={styles.card}>
      {(['tactics', 'teams'] as const).map((collection) => {
        const used = usage[collection];
        const limit = FREE_PLAN_LIMITS[collection];
        return (
          <View key={collection} accessible style={styles.meter}>
            <AppText variant="row">{t(`subscription.usage.${collection}`)}</AppText>
            <View style={styles.track}>
              <View
                style={[
                  styles.fill,
                  used >= limit && styles.full,
                  { width: `${Math.min(1, used / limit) * 100}%` },
                ]}
              />
            </View>
            <AppText variant="secondary">{t('subscription.usage.count', { used, limit })}</AppText>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', gap: SPACING.gutter },
  meter: { flex: 1, gap: 6 },
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: '100%', backgroundColor: colors.chartStrong },
  full: { backgroundColor: colors.primary },
}));
