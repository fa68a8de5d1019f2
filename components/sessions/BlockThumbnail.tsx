import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import type { Size } from '../../domain/board/pitchLayout';
import { createStylesHook } from '../../hooks/useTheme';
import type { Tactic } from '../../schemas/collections';
import { BoardThumbnail } from '../board/BoardThumbnail';
import { Icon, type IconName } from '../ui/Icon';

type BlockThumbnailProps = Size & {
  readonly tactic: Tactic | undefined;
  /** Shown when there is no tactic. */
  readonly icon: IconName;
};

export function BlockThumbnail({ tactic, icon, ...size }: BlockThumbnailProps): ReactElement {
  const styles = useStyles();
  if (tactic) return <BoardThumbnail tactic={tactic} {...size} />;
  return (
    <View style={[styles.tile, size]}>
      <Icon name={icon} size={26} color="textSecondary" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
}));
