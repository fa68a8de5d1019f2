import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/ToastOutlet';
import { useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import { deleteRecord, restoreRecord } from '../../../state/records/writeRecords';

/** Returns the function that deletes the screen's record, closes the screen and offers Undo. */
export function useDeleteWithUndo(
  collection: 'contacts' | 'reports',
  message: string,
  allowExit: () => void,
): (id: string) => void {
  const store = useAppStore();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { t } = useTranslation();
  return (id) =>
    void runAction(() => {
      deleteRecord(store, collection, id);
      allowExit();
      navigation.goBack();
      showToast({
        message,
        action: {
          label: t('common.actions.undo'),
          onPress: () => void runAction(() => restoreRecord(store, collection, id)),
        },
      });
    });
}
