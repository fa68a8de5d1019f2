import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/ui/ConfirmDialog';
import { showToast } from '../../../components/ui/ToastOutlet';
import { useRunAction } from '../../../hooks/useRunAction';

/** Returns the function that asks, calls deleteSubject and closes the screen. */
export function useConfirmedDeletion(
  textKey: 'teams.deleteTeam' | 'teams.deletePlayer',
  name: string,
  deleteSubject: () => void,
): () => Promise<void> {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const { t } = useTranslation();
  return async () => {
    const isConfirmed = await confirm({
      title: t(`${textKey}.title`, { name }),
      message: t(`${textKey}.message`),
      confirmLabel: t(`${textKey}.action`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(() => {
      deleteSubject();
      navigation.goBack();
      showToast({ message: t(`${textKey}.done`) });
    });
  };
}
