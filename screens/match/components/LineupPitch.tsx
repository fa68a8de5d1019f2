import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PitchView } from '../../../components/board/PitchView';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { ShirtNumber } from '../../../components/ui/ShirtNumber';
import { Touchable } from '../../../components/ui/Touchable';
import { PITCH_COLORS, RADIUS, SPACING } from '../../../constants/theme';
import {
  createPitchLayout,
  fitViewport,
  toViewPoint,
  type PitchSettings,
} from '../../../domain/board/pitchLayout';
import { arrangeSlots, SLOT_SIZE } from '../../../domain/lineups/arrangeSlots';
import { getSlotName } from '../../../domain/lineups/getSlotName';
import type { LineupSlot } from '../../../domain/lineups/lineup';
import { getFullName, getShortName } from '../../../domain/teams/playerNames';

const TOKEN_SIZE = 34;
const MAX_HEIGHT = 560;
/** Keeps the whole pitch in view on a phone in landscape. */
const MAX_WINDOW_HEIGHT_SHARE = 0.8;

type LineupPitchProps = {
  readonly formation: PitchSettings;
  readonly slots: readonly LineupSlot[];
  readonly kitColor: string;
  readonly onPressSlot: (slotIndex: number) => void;
};

export function LineupPitch({
  formation,
  slots,
  kitColor,
  onPressSlot,
}: LineupPitchProps): ReactElement {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const [width, setWidth] = useState(windowSize.width - 2 * SPACING.gutter);
  const maxHeight = Math.min(MAX_HEIGHT, windowSize.height * MAX_WINDOW_HEIGHT_SHARE);
  const viewport = useMemo(() => {
    const layout = createPitchLayout(formation);
    return fitViewport(formation, {
      width,
      height: Math.min(maxHeight, (width * layout.height) / layout.width),
    });
  }, [formation, width, maxHeight]);
  const boxes = arrangeSlots(
    slots.map(({ position }) => {
      const { x, y } = toViewPoint(viewport, position);
      return { x, y: y + (SLOT_SIZE - TOKEN_SIZE) / 2 };
    }),
    viewport.size,
  );
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <PitchView viewport={viewport}>
        {boxes.map((box, index) => {
          const player = slots[index]?.player;
          return (
            <Touchable
              key={index}
              accessibilityLabel={t('match.lineup.slot', {
                position: getSlotName(slots, index, t),
                name: player ? getFullName(player) : t('match.lineup.empty'),
              })}
              onPress={() => onPressSlot(index)}
              style={[
                styles.slot,
                { left: box.x - box.width / 2, top: box.y - SLOT_SIZE / 2, width: box.width },
              ]}
            >
              {player ? (
                <>
                  <ShirtNumber
                    number={player.number}
                    kitColor={index === 0 ? PITCH_COLORS.goalkeeper : kitColor}
                    size={TOKEN_SIZE}
                  />
                  <AppText
                    variant="caption"
                    color="onScoreboard"
                    numberOfLines={1}
                    allowFontScaling={false}
                    style={styles.name}
                  >
                    {getShortName(player)}
                  </AppText>
                </>
              ) : (
                <View style={styles.emptyToken}>
                  {index === 0 ? (
                    <AppText variant="caption" color="onScoreboard" allowFontScaling={false}>
                      {t('match.lineup.goalkeeperInitials')}
                    </AppText>
                  ) : (
                    <Icon name="add" size={20} color="onScoreboard" />
                  )}
                </View>
              )}
            </Touchable>
          );
        })}
      </PitchView>
    </View>
  );
}

const SHADE_COLOR = '#12291EB3';

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADIUS.card },
  slot: { position: 'absolute', height: SLOT_SIZE, alignItems: 'center', gap: 2 },
  name: {
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: 3,
    paddingVertical: 1,
    borderRadius: 6,
    backgroundColor: SHADE_COLOR,
  },
  emptyToken: {
    width: TOKEN_SIZE,
    height: TOKEN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOKEN_SIZE / 2,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: PITCH_COLORS.line,
    backgroundColor: SHADE_COLOR,
  },
});
