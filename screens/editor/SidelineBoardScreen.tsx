import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui/ToastOutlet';
import { useAppStore } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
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
  useKeepAwake();
  const saveAsNew = (): Promise<boolean> =>
    runAction(() => {
      createTactic(store, session.getState().fields);
      showToast({ message: t('editor.sideline.saved') });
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
