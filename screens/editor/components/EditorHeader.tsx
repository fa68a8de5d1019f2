import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Playback } from '../../../components/board/usePlayback';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Touchable } from '../../../components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { useRunAction } from '../../../hooks/useRunAction';
import { redoEdit, undoEdit } from '../../../state/editor/editorSession';
import { useEditorSession, useEditorState } from '../hooks/useEditor';
import type { OpenSheet } from '../sheets/EditorSheet';

/** Narrower windows have room for one part of the subtitle only. */
const MIN_FULL_SUBTITLE_WIDTH = 390;

type EditorHeaderProps = {
  /** Puts the title on its own row, for the side panel. */
  readonly isStacked: boolean;
  /** Replaces the tactic's type in the subtitle. */
  readonly status?: string;
  readonly saveLabel?: string;
  readonly playback: Playback;
  readonly openSheet: OpenSheet;
  readonly onSave: () => void;
};

export function EditorHeader({
  isStacked,
  status,
  saveLabel,
  playback,
  openSheet,
  onSave,
}: EditorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useEditorSession();
  const runAction = useRunAction();
  const { fields, board, undoStack, redoStack } = useEditorState((state) => state);
  const frameCount = board.frames.length;
  const frameNumber = Math.min(playback.frameIndex + 1, frameCount);
  const frameText = t('editor.frames.position', { frameNumber, frameCount });
  const subtitle =
    useWindowDimensions().width < MIN_FULL_SUBTITLE_WIDTH
      ? (status ?? frameText)
      : `${status ?? t(`common.tacticTypes.${fields.type}`)} · ${frameText}`;
  const replayEdit = (replay: typeof undoEdit): void => {
    playback.stop();
    void runAction(() => replay(session));
  };
  const title = (
    <Touchable
      accessibilityLabel={t('editor.editDetails', { name: fields.name })}
      style={[styles.title, isStacked ? styles.stackedTitle : styles.filler]}
      onPress={() => openSheet({ name: 'details' })}
    >
      <AppText variant="row" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {fields.name}
      </AppText>
      <AppText
        variant="secondary"
        numberOfLines={1}
        ellipsizeMode="head"
        maxFontSizeMultiplier={1.2}
      >
        {subtitle}
      </AppText>
    </Touchable>
  );
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('common.actions.back')}
          style={styles.backButton}
          onPress={() => navigation.goBack()}
        />
        {isStacked ? <View style={styles.filler} /> : title}
        <IconButton
          icon="arrow-undo-outline"
          label={t('common.actions.undo')}
          disabled={undoStack.length === 0}
          onPress={() => replayEdit(undoEdit)}
        />
        <IconButton
          icon="arrow-redo-outline"
          label={t('editor.redo')}
          disabled={redoStack.length === 0}
          onPress={() => replayEdit(redoEdit)}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.actions.more')}
          onPress={() => openSheet({ name: 'menu' })}
        />
        <Button
          label={t('common.actions.save')}
          accessibilityLabel={saveLabel ?? t('common.actions.save')}
          variant="inverse"
          isCompact
          hitSlop={3}
          style={styles.saveButton}
          onPress={onSave}
        />
      </View>
      {isStacked && title}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  backButton: { marginRight: -6 },
  filler: { flex: 1 },
  title: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  stackedTitle: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  saveButton: { minHeight: 38, paddingHorizontal: 13 },
});
