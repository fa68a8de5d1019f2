import { intersection, xor } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { SPACING } from '../../../constants/theme';
import { describeSubstitution } from '../../../domain/matches/describeTimelineEntry';
import { getSecondsPlayed } from '../../../domain/matches/liveMatch';
import { toMinutesPlayed } from '../../../domain/matches/matchTime';
import { pairSubstitutions } from '../../../domain/matches/substitutions';
import { useAppState } from '../../../hooks/useAppStore';
import type { Match } from '../../../schemas/collections';
import { useEventRecorder } from '../hooks/useEventRecorder';
import { useClockValue, useLiveMatch } from '../hooks/useLiveMatch';
import type { Rotation } from '../hooks/useRotation';
import { PlayerTile, TILE_GAP } from './PlayerTile';
import { RotationRow } from './RotationSheet';

type CandidateTileProps = {
  readonly match: Match;
  readonly playerId: string;
  readonly isSelected: boolean;
  readonly onPress: () => void;
};

function CandidateTile({ match, ...tileProps }: CandidateTileProps): ReactElement {
  const { t } = useTranslation();
  const { playerId } = tileProps;
  const count = useClockValue(match, (elapsedSeconds, liveMatch) =>
    toMinutesPlayed(getSecondsPlayed(liveMatch, playerId, elapsedSeconds)),
  );
  const isGoalkeeper = useLiveMatch(
    match,
    ({ statistics }) => statistics.pitch.goalkeeperId === playerId,
  );
  const minutes = t('common.minutes', { count });
  const note = isGoalkeeper ? `${minutes} · ${t('scorebook.goalkeeperShort')}` : minutes;
  return <PlayerTile note={note} {...tileProps} />;
}

type SubstitutionSheetProps = {
  readonly match: Match;
  readonly initialPlayerId?: string;
  readonly rotation: Rotation;
  readonly onOpenRotation: () => void;
  readonly onClose: () => void;
};

/** Makes any number of substitutions at once. Players are paired in the order of their taps. */
export function SubstitutionSheet({
  match,
  initialPlayerId,
  rotation,
  onOpenRotation,
  onClose,
}: SubstitutionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { substitute } = useEventRecorder(match.id);
  const players = useAppState((state) => state.records.players);
  const { onPitchIds, benchIds, absentIds } = useLiveMatch(match, (liveMatch) => liveMatch);
  const [selectedIds, setSelectedIds] = useState(initialPlayerId ? [initialPlayerId] : []);
  const outgoingIds = intersection(selectedIds, onPitchIds);
  const incomingIds = intersection(selectedIds, [...benchIds, ...absentIds]);
  const substitutions = pairSubstitutions(outgoingIds, incomingIds);
  const playerCount = onPitchIds.length - outgoingIds.length + incomingIds.length;

  const renderTile = (playerId: string): ReactElement => (
    <CandidateTile
      key={playerId}
      match={match}
      playerId={playerId}
      isSelected={selectedIds.includes(playerId)}
      onPress={() => setSelectedIds(xor(selectedIds, [playerId]))}
    />
  );

  const summary = substitutions
    .map((pair) => describeSubstitution(pair, { t, players }))
    .join(' · ');
  const footer = (
    <>
      <AppText variant="secondary" aria-live="polite" numberOfLines={3} style={styles.summary}>
        {summary || t('scorebook.substitution.hint')}
        {playerCount !== onPitchIds.length && (
          <AppText variant="secondaryStrong" color="warningText">
            {` · ${t('scorebook.substitution.playerCount', { count: playerCount })}`}
          </AppText>
        )}
      </AppText>
      <Button
        label={t('scorebook.substitution.confirm', { count: Math.max(1, substitutions.length) })}
        disabled={substitutions.length === 0}
        onPress={() => {
          onClose();
          substitute(substitutions);
        }}
      />
    </>
  );

  return (
    <BottomSheet title={t('scorebook.substitution.title')} footer={footer} onClose={onClose}>
      <View style={styles.columns}>
        <View style={styles.column}>
          <AppText variant="label">{t('scorebook.substitution.outgoing')}</AppText>
          {onPitchIds.map(renderTile)}
        </View>
        <View style={styles.column}>
          <AppText variant="label">{t('scorebook.substitution.incoming')}</AppText>
          {benchIds.map(renderTile)}
          {benchIds.length === 0 && (
            <AppText variant="secondary">{t('scorebook.substitution.emptyBench')}</AppText>
          )}
          {absentIds.length > 0 && (
            <AppText variant="label" style={styles.laterHeading}>
              {t('scorebook.substitution.lateArrivals')}
            </AppText>
          )}
          {absentIds.map(renderTile)}
        </View>
      </View>
      <RowGroup>
        <RotationRow rotation={rotation} onPress={onOpenRotation} />
      </RowGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1, gap: TILE_GAP },
  laterHeading: { marginTop: SPACING.md },
  // Two lines are reserved, so that the tiles stay still while players are selected.
  summary: { minHeight: 44, paddingTop: SPACING.sm },
});
