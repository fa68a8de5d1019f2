import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { formatTacticName } from '../../domain/library/tacticNames';
import { getEditTime } from '../../domain/records/versions';
import { isStarterDrill } from '../../domain/starterDrills/starterDrillCatalog';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { Tactic } from '../../schemas/collections';
import type { TacticType } from '../../schemas/library';
import { BoardThumbnail } from '../board/BoardThumbnail';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const TYPE_ICONS: Readonly<Record<TacticType, IconName>> = {
  exercise: 'barbell-outline',
  setPiece: 'flag-outline',
  formation: 'grid-outline',
  lineup: 'shirt-outline',
  strategy: 'flash-outline',
  matchTactic: 'football-outline',
};

const THUMBNAIL_SIZE = { width: 92, height: 68 };
const COMPACT_THUMBNAIL_SIZE = { width: 60, height: 44 };

type TacticRowProps = {
  readonly tactic: Tactic;
  /** Replaces the type's name and the updated date. */
  readonly detail?: string;
  readonly onPress?: () => void;
  /** A control beside the pressable area. */
  readonly action?: ReactNode;
};

/** Returns the updated date, or a starter drill's ages. */
function useDefaultDetail(tactic: Tactic): string {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const now = useCurrentTime();
  if (isStarterDrill(tactic)) return tactic.guide.ages;

  const editTime = getEditTime(tactic);
  return (
    [t('common.today'), t('common.yesterday')][differenceInCalendarDays(now, editTime)] ??
    formatDate(editTime, isSameYear(now, editTime) ? 'dayMonth' : 'dayMonthYear')
  );
}

/** Goes inside a RowGroup or a CardSegment. */
export function TacticRow({ tactic, detail, onPress, action }: TacticRowProps): ReactElement {
  const { t } = useTranslation();
  const defaultDetail = useDefaultDetail(tactic);
  const thumbnailSize = useIsShortWindow() ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE;
  const name = formatTacticName(tactic, t);
  const subtitle = detail ?? `${t(`common.tacticTypes.${tactic.type}`)} · ${defaultDetail}`;
  const Container = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container
        accessible
        accessibilityLabel={name}
        accessibilityHint={subtitle}
        onPress={onPress}
        style={[styles.content, !!action && styles.contentBeforeAction]}
      >
        <BoardThumbnail tactic={tactic} {...thumbnailSize} />
        <View style={styles.text}>
          <AppText variant="row" numberOfLines={tactic.conflictOf === null ? 2 : undefined}>
            {name}
          </AppText>
          <View style={styles.subtitle}>
            <Icon name={TYPE_ICONS[tactic.type]} size={14} color="textSecondary" />
            <AppText variant="secondary" numberOfLines={2} style={styles.subtitleText}>
              {subtitle}
            </AppText>
          </View>
        </View>
      </Container>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
  },
  contentBeforeAction: { paddingRight: 0 },
  text: { flex: 1, gap: 2 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  subtitleText: { flex: 1 },
});
