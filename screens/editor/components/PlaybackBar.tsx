import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Playback } from '../../../components/board/usePlayback';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { SPACING } from '../../../constants/theme';
import type { Timeline } from '../../../domain/board/timeline';
import { createStylesHook } from '../../../hooks/useTheme';
import { Scrubber } from './Scrubber';

type PlaybackBarProps = {
  readonly timeline: Timeline;
  readonly playback: Playback;
  readonly isLooping: boolean;
  readonly onToggleLoop: () => void;
};

/** Covers the toolbar during playback. */
export function PlaybackBar({
  timeline,
  playback,
  isLooping,
  onToggleLoop,
}: PlaybackBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="repeat"
        label={t('editor.playback.loop')}
        aria-selected={isLooping}
        color={isLooping ? 'accentText' : 'textSecondary'}
        style={isLooping && styles.activeLoop}
        onPress={onToggleLoop}
      />
      <Scrubber timeline={timeline} playback={playback} />
      <Button label={t('editor.playback.edit')} variant="text" isCompact onPress={playback.stop} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surface,
  },
  activeLoop: { backgroundColor: colors.primaryContainer },
}));
