import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { RADIUS, SPACING } from '../../../constants/theme';
import { isAnimated } from '../../../domain/board/timeline';
import { isArrowTool } from '../../../domain/board/tools';
import { createStylesHook } from '../../../hooks/useTheme';
import type { EditorState } from '../../../state/editor/editorSession';
import { useEditorState } from '../hooks/useEditor';
import type { OpenSheet } from '../sheets/EditorSheet';

type HintName = 'startAlternative' | 'addObject' | 'drawArrow' | 'drawZone';

/** Each hint shows until the board holds what it explains. */
function selectHint({ board, tool }: EditorState): HintName | null {
  const hasKind = (kind: string): boolean => board.objects.some((object) => object.kind === kind);
  if (isArrowTool(tool)) return isAnimated(board) || hasKind('arrow') ? null : 'drawArrow';
  if (tool === 'zone') return hasKind('zone') ? null : 'drawZone';
  if (board.objects.length > 0) return null;
  return tool === 'move' ? 'startAlternative' : 'addObject';
}

export function StageHint({ openSheet }: { readonly openSheet: OpenSheet }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const hint = useEditorState(selectHint);
  if (!hint) return null;
  const isStart = hint === 'startAlternative';
  return (
    <View style={[styles.container, isStart && styles.startContainer]}>
      {isStart && (
        <Button
          label={t('editor.hints.start')}
          icon="people"
          style={styles.button}
          onPress={() => openSheet({ name: 'formation' })}
        />
      )}
      <View style={styles.pill}>
        <AppText
          variant="secondaryStrong"
          color="onScoreboard"
          isCentered
          maxFontSizeMultiplier={1.3}
        >
          {t(`editor.hints.${hint}`)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    bottom: SPACING.xs,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  startContainer: { bottom: '20%' },
  button: { paddingHorizontal: SPACING.xl },
  pill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scoreboard,
    pointerEvents: 'none',
  },
}));
