import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/ui/EmptyState';
import { BackHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { useAppState } from '../../hooks/useAppStore';
import { accountEmailSchema } from '../../schemas/account';
import { SignInCodeForm } from './components/SignInCodeForm';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentEmail = useAppState((state) => state.account?.user.email ?? '');
  const email = accountEmailSchema.safeParse(route.params?.email).data;

  // After a link launches the app, this is the only screen on the stack.
  const close = (): void => {
    const [firstRouteName = ''] = navigation.getState()?.routeNames ?? [];
    navigation.dispatch(
      navigation.canGoBack() ? StackActions.pop() : StackActions.replace(firstRouteName),
    );
  };

  if (email && (!currentEmail || currentEmail === email))
    return (
      <SignInCodeForm key={email} email={email} linkCode={route.params?.code} onClose={close} />
    );

  return (
    <ScreenLayout header={<BackHeader onBack={close} />}>
      {email ? (
        <EmptyState
          title={t('auth.code.otherAccountTitle')}
          message={t('auth.code.otherAccountMessage', { current: currentEmail, email })}
        />
      ) : (
        <EmptyState
          title={t('mail.signInPage.incompleteHeading')}
          message={t('mail.signInPage.incompleteInstructions')}
        />
      )}
    </ScreenLayout>
  );
}
