import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Playback } from '../../../components/board/usePlayback';
import { AppText } from '../../../components/ui/AppText';
import { IconButton } from '../../../components/ui/IconButton';
import { showToast } from '../../../components/ui/ToastOutlet';
import { Touchable } from '../../../components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { isAnimated } from '../../../domain/board/timeline';
import { createStylesHook } from '../../../hooks/useTheme';
import { useEditorSession } from '../hooks/useEditor';
import type { OpenSheet } from '../sheets/EditorSheet';
import { FrameStrip } from './FrameStrip';

const NEXT_SPEEDS = { 0.5: 1, 1: 1.5, 1.5: 2, 2: 0.5 } as const;
export type PlaybackSpeed = keyof typeof NEXT_SPEEDS;

type FrameBarProps = {
  readonly playback: Playback;
  readonly speed: PlaybackSpeed;
  readonly onChangeSpeed: (speed: PlaybackSpeed) => void;
  readonly openSheet: OpenSheet;
  readonly onPresent?: () => void;
};

export function FrameBar({
  playback,
  speed,
  onChangeSpeed,
  openSheet,
  onPresent,
}: FrameBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const session = useEditorSession();
  const isPlaying = playback.status === 'playing';
  const togglePlayback = (): void => {
    if (isAnimated(session.getState().board)) playback.toggle();
    else showToast({ tone: 'info', message: t('editor.hints.nothingToPlay') });
  };
  return (
    <View style={styles.bar}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'board.playback.pause' : 'board.playback.play')}
        variant="primary"
        style={styles.playButton}
        onPress={togglePlayback}
      />
      <Touchable
        accessibilityLabel={t('editor.playback.speedLabel', { speed })}
        style={styles.speedButton}
        onPress={() => onChangeSpeed(NEXT_SPEEDS[speed])}
      >
        <AppText variant="row" maxFontSizeMultiplier={1.1}>
          {t('editor.playback.speed', { speed })}
        </AppText>
      </Touchable>
      <FrameStrip playback={playback} openSheet={openSheet} />
      {onPresent && (
        <IconButton icon="expand-outline" label={t('editor.menu.present')} onPress={onPresent} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    height: 74,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  playButton: { width: 52, height: 52 },
  speedButton: {
    width: 48,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
