import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/ToastOutlet';
import { useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import type { ShareLink } from '../../../schemas/functions/sharing';
import { sendShareLink } from '../../../state/sharing/linkActions';

type LinkAction = (link: ShareLink) => void;

export function useLinkActions(): { readonly sendLink: LinkAction; readonly copyLink: LinkAction } {
  const { t } = useTranslation();
  const store = useAppStore();
  const runAction = useRunAction();
  return {
    sendLink: (link) => void runAction(() => sendShareLink(store, link)),
    copyLink: (link) =>
      void runAction(async () => {
        await setStringAsync(link.url);
        showToast({ message: t('sharing.link.copied') });
      }),
  };
}
