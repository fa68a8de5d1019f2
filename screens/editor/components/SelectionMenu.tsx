import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { RADIUS, SPACING } from '../../../constants/theme';
import type { PitchLayout } from '../../../domain/board/pitchLayout';
import { useHapticFeedback } from '../../../hooks/useHapticFeedback';
import { createStylesHook } from '../../../hooks/useTheme';
import { useSelectionActions } from '../hooks/useSelectionActions';
import type { OpenSheet } from '../sheets/EditorSheet';

export const SELECTION_MENU_HEIGHT = 56;

type SelectionMenuProps = {
  readonly top: number;
  readonly layout: PitchLayout;
  readonly openSheet: OpenSheet;
};

export function SelectionMenu({ top, layout, openSheet }: SelectionMenuProps): ReactElement {
  const styles = useStyles();
  const playHaptic = useHapticFeedback();
  const actions = useSelectionActions(layout, openSheet);
  return (
    <View testID="selection-menu" style={[styles.menu, { top }]}>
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
    </View>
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
