import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import { SPACING } from '../../../constants/theme';
import { EMPTY_SELECTION } from '../../../domain/board/gestures/hitTargets';
import { useHapticFeedback } from '../../../hooks/useHapticFeedback';
import { createStylesHook } from '../../../hooks/useTheme';
import { useEditorSession, useEditorState } from '../hooks/useEditor';
import type { OpenSheet } from '../sheets/EditorSheet';
import { ToolIcon } from './ToolIcon';

const TOOLBAR_HEIGHT = 66;
const MIN_TOOL_WIDTH = 47;

/** In order of use, so that the first screenful covers most drills. */
const TOOLS = [
  'move',
  'home',
  'away',
  'ball',
  'cone',
  'pass',
  'run',
  'dribble',
  'shot',
  'zone',
  'formation',
  'homeKeeper',
  'awayKeeper',
  'neutral',
  'goal',
  'miniGoal',
  'text',
] as const;

type ToolbarProps = { readonly isGrid: boolean; readonly openSheet: OpenSheet };

export const Toolbar = memo(function Toolbar({ isGrid, openSheet }: ToolbarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const session = useEditorSession();
  const playHaptic = useHapticFeedback();
  const activeTool = useEditorState((state) => state.tool);
  const homeColor = useEditorState((state) => state.fields.homeColor);
  const awayColor = useEditorState((state) => state.fields.awayColor);
  // The last tool in view is cut in half, which shows that the row scrolls.
  const rowWidth = useWindowDimensions().width - SPACING.sm;
  const rowTool = { minWidth: rowWidth / (Math.floor(rowWidth / MIN_TOOL_WIDTH - 0.5) + 0.5) };
  const chooseTool = (tool: (typeof TOOLS)[number]): void => {
    playHaptic('selection');
    if (tool === 'formation') openSheet({ name: 'formation' });
    else
      session.setState({ tool: tool === activeTool ? 'move' : tool, selection: EMPTY_SELECTION });
  };
  return (
    <ScrollView
      horizontal={!isGrid}
      showsHorizontalScrollIndicator={false}
      style={isGrid ? styles.gridScroller : styles.rowScroller}
      contentContainerStyle={isGrid ? styles.grid : styles.row}
    >
      {TOOLS.map((tool) => {
        const isActive = tool === activeTool;
        return (
          <Touchable
            key={tool}
            accessibilityLabel={t(`editor.tools.${tool}`)}
            aria-selected={isActive}
            style={[styles.tool, isGrid ? styles.gridTool : rowTool, isActive && styles.activeTool]}
            onPress={() => chooseTool(tool)}
          >
            <View style={styles.icon}>
              <ToolIcon
                tool={tool}
                color={isActive ? 'accentText' : 'textPrimary'}
                homeColor={homeColor}
                awayColor={awayColor}
              />
            </View>
            <AppText
              variant="caption"
              color={isActive ? 'accentText' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`editor.tools.${tool}`)}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
});

const useStyles = createStylesHook((colors) => ({
  rowScroller: { flexGrow: 0, height: TOOLBAR_HEIGHT },
  row: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  gridScroller: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs },
  tool: {
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 3,
    borderRadius: 14,
  },
  gridTool: { width: '25%' },
  activeTool: { backgroundColor: colors.primaryContainer },
  icon: { height: 26, justifyContent: 'center', pointerEvents: 'none' },
}));
