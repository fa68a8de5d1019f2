import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { BackHeader, PageTitle } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { showToast } from '../../components/ui/ToastOutlet';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useRunAction';
import { displayNameSchema } from '../../schemas/account';
import { updateDisplayName } from '../../state/account/accountActions';
import { sendPasswordReset } from '../../state/account/signIn';
import { NameSheet } from './components/NameSheet';
import { SignOutRow } from './components/SignOutRow';

export function AccountScreen(): ReactElement | null {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const { runAction, isRunning } = useAsyncAction();
  const account = useAppState((state) => state.account);
  const [isRenaming, setIsRenaming] = useState(false);
  if (!account) return null;
  const { email, displayName } = account.user;

  const requestReset = async (): Promise<void> => {
    await sendPasswordReset(store, email);
    showToast({ message: t('settings.account.passwordSent', { email }) });
  };

  return (
    <ScreenLayout header={<BackHeader />}>
      <PageTitle title={t('settings.account.title')} />
      <RowGroup>
        <ListRow icon="mail-outline" title={t('auth.email')} subtitle={email} />
        {account.memberships.length > 0 && (
          <ListRow
            icon="person-outline"
            title={t('club.setup.displayName')}
            subtitle={displayName}
            onPress={() => setIsRenaming(true)}
          />
        )}
        <ListRow
          icon="key-outline"
          title={t('settings.account.password')}
          subtitle={t('settings.account.passwordSubtitle')}
          trailing={null}
          disabled={isRunning}
          onPress={() => runAction(requestReset)}
        />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          title={t('settings.deletion.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      {isRenaming && (
        <NameSheet
          title={t('club.setup.displayName')}
          schema={displayNameSchema}
          initialName={displayName}
          onSave={(name) => updateDisplayName(store, name)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </ScreenLayout>
  );
}
