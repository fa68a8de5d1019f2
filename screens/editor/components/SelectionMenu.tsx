import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { RADIUS, SPACING } from '../../../constants/theme';
import type { Drag } from '../../../domain/board/gestures/drags';
import type { PitchLayout } from '../../../domain/board/pitchLayout';
import { useHapticFeedback } from '../../../hooks/useHapticFeedback';
import { createStylesHook } from '../../../hooks/useTheme';
import { useSelectionActions } from '../hooks/useSelectionActions';
import type { OpenSheet } from '../sheets/EditorSheet';

export const SELECTION_MENU_HEIGHT = 56;

type SelectionMenuProps = {
  readonly top: number;
  readonly layout: PitchLayout;
  /** The menu hides during a drag, so that it never covers what is dragged. */
  readonly drag: SharedValue<Drag | null>;
  readonly openSheet: OpenSheet;
};

export function SelectionMenu({ top, layout, drag, openSheet }: SelectionMenuProps): ReactElement {
  const styles = useStyles();
  const playHaptic = useHapticFeedback();
  const actions = useSelectionActions(layout, openSheet);
  const dragStyle = useAnimatedStyle(() => ({ opacity: drag.get() ? 0 : 1 }));
  return (
    <Animated.View testID="selection-menu" style={[styles.menu, { top }, dragStyle]}>
      {actions.map(({ label, accessibilityLabel = label, icon, isActive, onPress }) => (
        <Touchable
          key={label}
          accessibilityLabel={accessibilityLabel}
          style={[styles.action, isActive && styles.activeAction]}
          onPress={() => {
            playHaptic('selection');
            onPress();
          }}
        >
          <Icon name={icon} size={20} color="onScoreboard" />
          <AppText variant="caption" color="onScoreboard" maxFontSizeMultiplier={1.15}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  menu: {
    position: 'absolute',
    height: SELECTION_MENU_HEIGHT,
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.scoreboard,
  },
  action: {
    minWidth: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 6,
    borderRadius: RADIUS.button,
  },
  activeAction: { backgroundColor: colors.scoreboardControl },
}));
