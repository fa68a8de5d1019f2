import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PITCH_COLORS, type ColorName } from '../../constants/theme';
import type { TimelineKind } from '../../domain/matches/buildTimeline';
import { Icon, type IconName } from '../ui/Icon';

const CARD_COLORS = {
  yellowCard: PITCH_COLORS.yellowCard,
  redCard: PITCH_COLORS.redCard,
  secondYellow: PITCH_COLORS.redCard,
} as const;
type CardKind = keyof typeof CARD_COLORS;

const ICON_NAMES: Readonly<Record<Exclude<TimelineKind, CardKind>, IconName>> = {
  goal: 'football',
  goalAgainst: 'football-outline',
  shot: 'close-circle-outline',
  shotOnTarget: 'locate-outline',
  save: 'hand-left-outline',
  tackle: 'shield-outline',
  foul: 'flag-outline',
  substitution: 'swap-vertical',
  goalkeeperChange: 'hand-left',
  shootoutKick: 'football',
  shootoutKickAgainst: 'football-outline',
  periodStart: 'stopwatch-outline',
  periodEnd: 'stopwatch-outline',
};

function isCardKind(kind: TimelineKind): kind is CardKind {
  return kind in CARD_COLORS;
}

type EventIconProps = {
  readonly kind: TimelineKind;
  readonly size?: number;
  readonly color?: ColorName;
};

/** Decorative: the enclosing element names the event. */
export function EventIcon({ kind, size = 20, color }: EventIconProps): ReactElement {
  if (!isCardKind(kind)) return <Icon name={ICON_NAMES[kind]} size={size} color={color} />;
  const card = { width: size * 0.64, height: size * 0.86, backgroundColor: CARD_COLORS[kind] };
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <View style={[styles.card, card]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  card: { borderRadius: 2 },
});
