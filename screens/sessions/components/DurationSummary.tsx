import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { RADIUS, SPACING } from '../../../constants/theme';
import { describeEquipment } from '../../../domain/sessions/sessionEquipment';
import { computeTotalMinutes } from '../../../domain/sessions/sessionTimeline';
import { useAppState } from '../../../hooks/useAppStore';
import { createStylesHook } from '../../../hooks/useTheme';
import type { Session } from '../../../schemas/collections';
import { selectTactic } from '../../../state/library/tacticSelectors';

const SEGMENT_OPACITIES = [0.55, 1, 0.78];

function getBalanceKey(remainingMinutes: number): 'minutesLeft' | 'minutesOver' | 'minutesFilled' {
  if (remainingMinutes === 0) return 'minutesFilled';
  return remainingMinutes > 0 ? 'minutesLeft' : 'minutesOver';
}

/** Shows the blocks' total against the planned duration, and the equipment that they need. */
export function DurationSummary({ session }: { readonly session: Session }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { blocks, plannedMinutes } = session;
  const totalMinutes = computeTotalMinutes(blocks);
  const remainingMinutes = plannedMinutes - totalMinutes;
  const equipmentText = useAppState((state) =>
    describeEquipment(t, compact(blocks.map(({ tacticId }) => selectTactic(state, tacticId)))),
  );
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <AppText variant="number" style={styles.total}>
          {totalMinutes}
        </AppText>
        <AppText variant="secondary" style={styles.unit}>
          {t('sessions.planner.minutesPlanned')}
        </AppText>
        <AppText
          variant={remainingMinutes < 0 ? 'secondaryStrong' : 'secondary'}
          color={remainingMinutes < 0 ? 'dangerText' : 'textSecondary'}
        >
          {t(`sessions.planner.${getBalanceKey(remainingMinutes)}`, {
            count: Math.abs(remainingMinutes),
            total: plannedMinutes,
          })}
        </AppText>
      </View>
      <View style={styles.bar} aria-hidden>
        {blocks.map(({ id, minutes }, index) => (
          <View
            key={id}
            style={[
              styles.segment,
              { flex: minutes, opacity: SEGMENT_OPACITIES[index % SEGMENT_OPACITIES.length] },
            ]}
          />
        ))}
        {remainingMinutes > 0 && (
          <View style={[styles.segment, styles.remainder, { flex: remainingMinutes }]} />
        )}
      </View>
      {equipmentText !== '' && (
        <View style={styles.equipment}>
          <Icon name="bag-handle-outline" size={17} color="textSecondary" />
          <AppText variant="secondary" style={styles.equipmentText}>
            {equipmentText}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.sm, paddingTop: SPACING.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  total: { fontSize: 38, lineHeight: 44 },
  unit: { flexGrow: 1 },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.chartStrong },
  remainder: { backgroundColor: colors.divider },
  equipment: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: 2 },
  equipmentText: { flex: 1 },
}));
