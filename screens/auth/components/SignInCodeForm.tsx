import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { FormTextField } from '../../../components/ui/FormTextField';
import { BackHeader, PageTitle } from '../../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../../components/ui/ScreenLayout';
import { hideToast, showToast } from '../../../components/ui/ToastOutlet';
import { SIGN_IN_CODE_VALIDITY_MINUTES } from '../../../constants/account';
import { FONT_FAMILIES } from '../../../constants/theme';
import { useAppStore } from '../../../hooks/useAppStore';
import { useAsyncAction } from '../../../hooks/useRunAction';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { signInCodeSchema } from '../../../schemas/account';
import { requestSignInCode, signInWithCode } from '../../../state/account/signIn';

const formSchema = z.object({ code: signInCodeSchema });

type SignInCodeFormProps = {
  readonly email: string;
  /** The code of a link that opened the app. */
  readonly linkCode?: string;
  readonly onClose: () => void;
};

/**
 * Submits a code once it is complete. A link that this device did not request only fills the code in,
 * so that nobody is signed in to a stranger's account by opening one.
 */
export function SignInCodeForm({ email, linkCode, onClose }: SignInCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const submission = useAsyncAction();
  const codeRequest = useAsyncAction();
  const [initialCode] = useState(linkCode);
  const { control, handleSubmit, setValue } = useValidatedForm(formSchema, {
    code: initialCode ?? '',
  });
  const completeCode = signInCodeSchema.safeParse(useWatch({ control, name: 'code' })).data;

  const submit = handleSubmit(({ code }) =>
    submission.runAction(async () => {
      hideToast();
      const isReauthentication = store.getState().account !== null;
      const { wasPasswordRemoved } = await signInWithCode(store, { email, code });
      if (wasPasswordRemoved) showToast({ tone: 'info', message: t('auth.code.passwordRemoved') });
      else if (isReauthentication) showToast({ message: t('auth.reauthenticate.done') });
      if (isReauthentication) onClose();
    }),
  );
  const submitAutomatically = useEffectEvent(() => void submit());

  useEffect(() => {
    if (linkCode) setValue('code', linkCode);
  }, [linkCode, setValue]);

  useEffect(() => {
    if (completeCode && !initialCode) submitAutomatically();
  }, [completeCode, initialCode]);

  const resendCode = async (): Promise<void> => {
    await requestSignInCode(store, email);
    setValue('code', '');
    showToast({ message: t('auth.code.resent') });
  };

  return (
    <ScreenLayout
      header={<BackHeader onBack={onClose} />}
      footer={
        <Button label={t('auth.modes.signIn')} isLoading={submission.isRunning} onPress={submit} />
      }
    >
      <PageTitle title={t(initialCode ? 'auth.code.linkTitle' : 'auth.code.title')} />
      <AppText color="textSecondary">
        {t(initialCode ? 'auth.code.linkMessage' : 'auth.code.message', { email })}
      </AppText>
      <FormTextField
        control={control}
        name="code"
        label={t('auth.code.label')}
        hint={t('auth.code.hint', { minuteCount: SIGN_IN_CODE_VALIDITY_MINUTES })}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus={!initialCode}
        contentStyle={styles.code}
      />
      <Button
        label={t('auth.code.resend')}
        variant="text"
        isCompact
        isLoading={codeRequest.isRunning}
        onPress={() => codeRequest.runAction(resendCode)}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONT_FAMILIES.numeric, fontSize: 28, letterSpacing: 6, textAlign: 'center' },
});
