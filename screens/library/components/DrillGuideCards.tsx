import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { SPACING } from '../../../constants/theme';
import type { DrillGuide } from '../../../domain/starterDrills/starterDrillCatalog';

type GuideCardProps = { readonly title: string; readonly children: ReactNode };

export function GuideCard({ title, children }: GuideCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="section">{title}</AppText>
      {children}
    </Card>
  );
}

export function DrillGuideCards({ guide }: { readonly guide: DrillGuide }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.badges}>
        <Badge label={guide.ages} />
        <Badge label={t('starterDrills.playerCount', { count: guide.playerCount })} />
        <Badge label={t('common.minutes', { count: guide.minutes })} />
      </View>
      <GuideCard title={t('starterDrills.headings.setup')}>
        <AppText>{guide.setup}</AppText>
      </GuideCard>
      <GuideCard title={t('starterDrills.headings.coachingPoints')}>
        {guide.coachingPoints.map((point) => (
          <View key={point} style={styles.point}>
            <Icon name="checkmark-circle" size={19} color="chartStrong" />
            <AppText style={styles.pointText}>{point}</AppText>
          </View>
        ))}
      </GuideCard>
      <GuideCard title={t('starterDrills.headings.progression')}>
        <AppText>{guide.progression}</AppText>
      </GuideCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  point: { flexDirection: 'row', gap: SPACING.sm },
  pointText: { flex: 1 },
});
