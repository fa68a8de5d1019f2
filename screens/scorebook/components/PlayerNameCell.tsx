import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EventIcon } from '../../../components/scorebook/EventIcon';
import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import { SPACING } from '../../../constants/theme';
import { getSecondsPlayed } from '../../../domain/matches/liveMatch';
import { toMinutesPlayed } from '../../../domain/matches/matchTime';
import type { Match } from '../../../schemas/collections';
import { useClockValue, useLiveMatch } from '../hooks/useLiveMatch';
import { usePlayerLookup } from '../hooks/usePlayerLookup';
import { MAX_FONT_SCALE } from '../hooks/useScorebookLayout';

type PlayerProps = { readonly match: Match; readonly playerId: string };

function MinutesText({ match, playerId }: PlayerProps): ReactElement {
  const minutes = useClockValue(match, (elapsedSeconds, liveMatch) =>
    toMinutesPlayed(getSecondsPlayed(liveMatch, playerId, elapsedSeconds)),
  );
  return (
    <AppText variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.minutes}>
      {`${minutes}′`}
    </AppText>
  );
}

type PlayerNameCellProps = PlayerProps & {
  readonly height: number;
  readonly onPress: (playerId: string) => void;
};

export function PlayerNameCell({
  match,
  playerId,
  height,
  onPress,
}: PlayerNameCellProps): ReactElement {
  const { t } = useTranslation();
  const { getName, getNumber, getLabel } = usePlayerLookup();
  const { yellowCardCount, isSentOff, isGoalkeeper, isFinal } = useLiveMatch(
    match,
    ({ statistics: { statisticsByPlayerId, pitch }, status }) => ({
      yellowCardCount: statisticsByPlayerId[playerId]?.yellowCardCount ?? 0,
      isSentOff: pitch.sentOffIds.has(playerId),
      isGoalkeeper: pitch.goalkeeperId === playerId,
      isFinal: status === 'final',
    }),
  );
  const label = getLabel(playerId);
  return (
    <Touchable
      accessibilityLabel={isSentOff ? t('scorebook.grid.sentOff', { name: label }) : label}
      disabled={isSentOff}
      onPress={isFinal ? undefined : () => onPress(playerId)}
      style={[styles.cell, { height }]}
    >
      <AppText variant="numberSmall" maxFontSizeMultiplier={1} style={styles.number}>
        {getNumber(playerId)}
      </AppText>
      <View style={styles.text}>
        <AppText
          variant="row"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.name}
        >
          {getName(playerId)}
        </AppText>
        <View style={styles.details}>
          <MinutesText match={match} playerId={playerId} />
          {isGoalkeeper && (
            <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t('scorebook.goalkeeperShort')}
            </AppText>
          )}
          {range(yellowCardCount).map((index) => (
            <EventIcon key={index} kind="yellowCard" size={12} />
          ))}
          {isSentOff && <EventIcon kind="redCard" size={12} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
  number: { width: 24 },
  text: { flex: 1 },
  name: { fontSize: 14, lineHeight: 17 },
  details: { flexDirection: 'row', alignItems: 'center' },
  minutes: { marginRight: SPACING.xs, fontSize: 12, lineHeight: 15 },
});
