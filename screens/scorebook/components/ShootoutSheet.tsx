import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { SPACING } from '../../../constants/theme';
import { compareRecordingOrder } from '../../../domain/matches/orderStats';
import { useAppState } from '../../../hooks/useAppStore';
import type { Match } from '../../../schemas/collections';
import { UNTIMED } from '../../../state/scorebook/writeStats';
import { useEventRecorder } from '../hooks/useEventRecorder';
import { useLiveMatch } from '../hooks/useLiveMatch';

const REGULAR_KICK_COUNT = 5;

type SideCardProps = {
  readonly match: Match;
  readonly type: 'shootoutKick' | 'shootoutKickAgainst';
  readonly name: string;
};

function SideCard({ match, type, name }: SideCardProps): ReactElement {
  const { t } = useTranslation();
  const { record } = useEventRecorder(match.id);
  const kicks = useLiveMatch(match, ({ stats }) =>
    stats.filter((stat) => stat.type === type).sort(compareRecordingOrder),
  );
  const markers = Array.from({ length: Math.max(REGULAR_KICK_COUNT, kicks.length) }, (_, index) => {
    const kick = kicks[index];
    if (!kick) return { name: 'ellipse-outline', color: 'outline' } as const;
    if (kick.isScored) return { name: 'checkmark-circle', color: 'chartStrong' } as const;
    return { name: 'close-circle', color: 'dangerText' } as const;
  });
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="row" numberOfLines={1}>
            {name}
          </AppText>
          <View style={styles.markers}>
            {markers.map((marker, index) => (
              <Icon key={index} size={26} {...marker} />
            ))}
          </View>
        </View>
        <AppText variant="numberLarge">{kicks.filter((kick) => kick.isScored).length}</AppText>
      </View>
      <View style={styles.row}>
        {(['scored', 'missed'] as const).map((outcome) => (
          <Button
            key={outcome}
            variant="outlined"
            icon={outcome === 'scored' ? 'checkmark' : 'close'}
            label={t(`scorebook.shootout.${outcome}`)}
            accessibilityLabel={t(`scorebook.kicks.${type}.${outcome}`)}
            style={styles.filled}
            onPress={() => record({ type, isScored: outcome === 'scored', ...UNTIMED })}
          />
        ))}
      </View>
    </Card>
  );
}

type ShootoutSheetProps = {
  readonly match: Match;
  readonly onEndMatch: () => void;
  readonly onClose: () => void;
};

export function ShootoutSheet({ match, onEndMatch, onClose }: ShootoutSheetProps): ReactElement {
  const { t } = useTranslation();
  const { undo } = useEventRecorder(match.id);
  const teamName = useAppState((state) => state.records.teams.get(match.teamId)?.name ?? '');
  const canUndoKick = useLiveMatch(match, ({ undoableStats }) =>
    undoableStats.some(({ type }) => type === 'shootoutKick' || type === 'shootoutKickAgainst'),
  );
  const footer = (
    <View style={styles.row}>
      <Button
        variant="outlined"
        icon="arrow-undo-outline"
        label={t('scorebook.shootout.undo')}
        disabled={!canUndoKick}
        style={styles.filled}
        onPress={undo}
      />
      <Button
        label={t('scorebook.endMatch.action')}
        style={styles.filled}
        onPress={() => {
          onClose();
          onEndMatch();
        }}
      />
    </View>
  );
  return (
    <BottomSheet title={t('scorebook.shootout.title')} footer={footer} onClose={onClose}>
      <SideCard match={match} type="shootoutKick" name={teamName} />
      <SideCard match={match} type="shootoutKickAgainst" name={match.opponent} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, gap: SPACING.xs },
  markers: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  filled: { flex: 1 },
});
