import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { RADIUS, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';

const BENEFITS = ['tactics', 'teams', 'data'] as const;

export function PlanSummary({
  headline,
  description,
}: {
  readonly headline: string;
  readonly description?: string;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      <AppText variant="label" color="onScoreboardSecondary">
        {t('subscription.planName')}
      </AppText>
      <AppText variant="title" color="onScoreboard" style={styles.headline}>
        {headline}
      </AppText>
      {!!description && <AppText color="onScoreboardSecondary">{description}</AppText>}
      <View style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="checkmark-circle" size={20} color="onScoreboardSecondary" />
            <AppText variant="bodyStrong" color="onScoreboard" style={styles.benefitText}>
              {t(`subscription.benefits.${benefit}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.xs,
    padding: SPACING.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: colors.scoreboard,
  },
  headline: { fontSize: 26, lineHeight: 32 },
  benefits: { gap: SPACING.sm, marginTop: SPACING.md },
  benefit: { flexDirection: 'row', gap: SPACING.sm },
  benefitText: { flex: 1 },
}));
