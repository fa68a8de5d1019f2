import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { SheetAction } from '../../components/ui/ActionSheet';
import { AppText } from '../../components/ui/AppText';
import { useConfirm } from '../../components/ui/ConfirmDialog';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { showToast } from '../../components/ui/ToastOutlet';
import { SPACING } from '../../constants/theme';
import { parseBoard } from '../../domain/board/boardCodec';
import { useAppStore } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
import { useTactic } from '../../hooks/useTactic';
import type { Tactic } from '../../schemas/collections';
import { receiveFields, selectHasEdits } from '../../state/editor/editorSession';
import { openTacticSession } from '../../state/editor/tacticSession';
import { BoardEditor } from './components/BoardEditor';
import { UnreadableBoardScreen } from './components/UnreadableBoardScreen';
import { EditorSessionContext } from './hooks/useEditor';

type TacticEditorProps = { readonly tactic: Tactic; readonly onCopy: (copyId: string) => void };

function TacticEditor({ tactic, onCopy }: TacticEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [session] = useState(() =>
    openTacticSession(store, tactic, (copy) => {
      onCopy(copy.id);
      showToast({ message: t('editor.copySaved') });
    }),
  );
  useLayoutEffect(() => receiveFields(session, tactic), [session, tactic]);
  const hasEdits = useStore(session, selectHasEdits);
  const tacticId = tactic.id;

  const discardChanges = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('editor.discard.title'),
      message: t('editor.discard.message'),
      confirmLabel: t('editor.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(session.discardChanges))) navigation.goBack();
  };
  const openPresenter = (): void => navigation.navigate('TacticPresenter', { tacticId });
  const menuActions: SheetAction[] = [
    { title: t('editor.menu.present'), icon: 'expand-outline', onPress: openPresenter },
    {
      title: t('common.actions.share'),
      icon: 'share-outline',
      onPress: () => navigation.navigate('Share', { subject: { kind: 'tactic', tacticId } }),
    },
    {
      title: t('editor.menu.discard'),
      icon: 'arrow-undo-outline',
      isDestructive: true,
      disabled: !hasEdits,
      onPress: discardChanges,
    },
  ];
  return (
    <EditorSessionContext value={session}>
      <BoardEditor
        notice={
          tacticId === session.readOnlyTacticId && (
            <AppText variant="secondaryStrong" color="accentText" isCentered style={styles.notice}>
              {t('editor.copyNotice')}
            </AppText>
          )
        }
        menuActions={menuActions}
        onSave={() => navigation.goBack()}
        onPresent={openPresenter}
      />
    </EditorSessionContext>
  );
}

/** Follows the tactic to the user's own copy once the first edit has made one. */
function TacticLoader({ tacticId }: { readonly tacticId: string }): ReactElement {
  const [editedId, setEditedId] = useState(tacticId);
  const tactic = useTactic(editedId);
  if (!tactic) return <MissingRecordScreen />;
  if (!parseBoard(tactic.board)) return <UnreadableBoardScreen name={tactic.name} />;
  return <TacticEditor tactic={tactic} onCopy={setEditedId} />;
}

export function TacticEditorScreen({ route }: ScreenProps<'TacticEditor'>): ReactElement {
  const { tacticId } = route.params;
  return <TacticLoader key={tacticId} tacticId={tacticId} />;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
