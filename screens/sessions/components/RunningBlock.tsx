import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BoardPlayer } from '../../../components/board/BoardPlayer';
import { BoardThumbnail } from '../../../components/board/BoardThumbnail';
import { AppText } from '../../../components/ui/AppText';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { LIST_CONTENT_STYLE } from '../../../components/ui/ScreenLayout';
import { SPACING, TYPOGRAPHY } from '../../../constants/theme';
import { getBlockTitle } from '../../../domain/sessions/sessionText';
import { useTactic } from '../../../hooks/useTactic';
import type { Tactic } from '../../../schemas/collections';
import type { SessionBlock } from '../../../schemas/sessions';

/** The share of the visible height that the board takes, so that the title and notes show too. */
const BOARD_HEIGHT_RATIO = 0.72;

type RunningBlockProps = {
  readonly block: SessionBlock;
  /** Shown during a block without a tactic, when the coach has time to set it up. */
  readonly nextTactic: Tactic | undefined;
};

/** The block's animation, title and notes. It fills its parent. */
export function RunningBlock({ block, nextTactic }: RunningBlockProps): ReactElement {
  const { t } = useTranslation();
  const tactic = useTactic(block.tacticId);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const boardSize = {
    width: viewport.width - 2 * SPACING.gutter,
    height: Math.round(viewport.height * BOARD_HEIGHT_RATIO),
  };
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent: { layout } }) => setViewport(layout)}
    >
      <View style={styles.text}>
        <AppText variant="title" style={styles.title}>
          {getBlockTitle(block, tactic)}
        </AppText>
        {block.notes !== '' && <AppText style={styles.notes}>{block.notes}</AppText>}
      </View>
      {block.tacticId !== null && !tactic && (
        <Notice tone="warning" message={t('sessions.planner.missingTactic')} />
      )}
      {tactic && boardSize.width > 0 && <BoardPlayer tactic={tactic} {...boardSize} />}
      {!tactic && nextTactic && boardSize.width > 0 && (
        <View style={styles.preview}>
          <AppText variant="label">
            {t('sessions.run.setUpNext', { name: nextTactic.name })}
          </AppText>
          <BoardThumbnail tactic={nextTactic} isCropped={false} {...boardSize} />
        </View>
      )}
      {!tactic && !nextTactic && (
        <EmptyState title={t('common.minutes', { count: block.minutes })} />
      )}
      {!!tactic?.notes && (
        <View style={styles.text}>
          <AppText variant="label">{t('sessions.run.tacticNotes')}</AppText>
          <AppText>{tactic.notes}</AppText>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...LIST_CONTENT_STYLE, flexGrow: 1, gap: SPACING.md },
  preview: { gap: SPACING.sm, paddingTop: SPACING.md },
  text: { gap: SPACING.xs },
  title: { fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  notes: { fontSize: TYPOGRAPHY.row.fontSize, lineHeight: 23 },
});
