import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { showToast } from '../../components/ui/ToastOutlet';
import { useAppStore } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { selectHasEdits } from '../../state/editor/editorSession';
import { openSidelineSession } from '../../state/editor/sidelineSession';
import { createTactic } from '../../state/library/tacticActions';
import { BoardEditor } from './components/BoardEditor';
import { EditorSessionContext } from './hooks/useEditor';

/** A temporary board of the players on the pitch. It reaches the library only when saved as new. */
export function SidelineBoardScreen({ route }: ScreenProps<'SidelineBoard'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const runAction = useRunAction();
  const [session] = useState(() => openSidelineSession(store, route.params));
  const { allowExit } = useUnsavedChangesGuard(useStore(session, selectHasEdits));
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const saveAsNew = (): Promise<boolean> =>
    runAction(() => {
      // A second tap can arrive while the screen closes, and would save a duplicate.
      if (!navigation.isFocused()) return;
      createTactic(store, session.getState().fields);
      showToast({ message: t('editor.sideline.saved') });
      allowExit();
      navigation.goBack();
    });
  return (
    <EditorSessionContext value={session}>
      <BoardEditor
        status={t('editor.sideline.status')}
        saveLabel={t('editor.sideline.save')}
        onSave={saveAsNew}
      />
    </EditorSessionContext>
  );
}
