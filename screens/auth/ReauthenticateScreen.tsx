import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/ui/AppText';
import { BackHeader, PageTitle } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { showToast } from '../../components/ui/ToastOutlet';
import { useAppState } from '../../hooks/useAppStore';
import { CredentialsForm } from './components/CredentialsForm';

export function ReauthenticateScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fixedEmail = useAppState((state) => state.account?.user.email);
  const handleSignedIn = (): void => {
    showToast({ message: t('auth.reauthenticate.done') });
    if (navigation.isFocused()) navigation.goBack();
  };
  return (
    <ScreenLayout header={<BackHeader />}>
      <PageTitle title={t('auth.reauthenticate.title')} />
      <AppText color="textSecondary">{t('auth.reauthenticate.message')}</AppText>
      <CredentialsForm
        mode="signIn"
        fixedEmail={fixedEmail}
        onSignedIn={handleSignedIn}
        onCodeSent={(email) => navigation.dispatch(StackActions.replace('SignInCode', { email }))}
      />
    </ScreenLayout>
  );
}
