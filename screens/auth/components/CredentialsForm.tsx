import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { z } from 'zod';

import { EMAIL_INPUT_PROPS } from '../../../components/account/emailInputProps';
import { Button } from '../../../components/ui/Button';
import { FormTextField } from '../../../components/ui/FormTextField';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { hideToast, showToast } from '../../../components/ui/ToastOutlet';
import { MIN_PASSWORD_LENGTH } from '../../../constants/account';
import { SPACING } from '../../../constants/theme';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useAsyncAction, type RunAction } from '../../../hooks/useRunAction';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { accountEmailSchema, newPasswordSchema } from '../../../schemas/account';
import {
  requestSignInCode,
  sendPasswordReset,
  signInWithPassword,
  signUp,
} from '../../../state/account/signIn';

export type CredentialsMode = 'signIn' | 'signUp';

const SCHEMAS = {
  signIn: z.object({ email: accountEmailSchema, password: z.string().min(1) }),
  signUp: z.object({ email: accountEmailSchema, password: newPasswordSchema }),
};

type CredentialsFormProps = {
  readonly mode: CredentialsMode;
  /** When set, the form signs in this address only. */
  readonly fixedEmail?: string;
  readonly onSignedIn?: () => void;
  readonly onCodeSent: (email: string) => void;
};

export function CredentialsForm({
  mode,
  fixedEmail,
  onSignedIn,
  onCodeSent,
}: CredentialsFormProps): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const isOnline = useAppState((state) => state.isOnline);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const submission = useAsyncAction();
  const codeRequest = useAsyncAction();
  const resetRequest = useAsyncAction();
  const form = useValidatedForm(SCHEMAS[mode], { email: fixedEmail ?? '', password: '' });
  const isSignUp = mode === 'signUp';

  const submit = form.handleSubmit((credentials) =>
    submission.runAction(async () => {
      hideToast();
      await (isSignUp ? signUp : signInWithPassword)(store, credentials);
      onSignedIn?.();
    }),
  );

  const runWithEmail = (
    runAction: RunAction,
    action: (email: string) => Promise<void>,
  ): Promise<boolean> =>
    runAction(async () => {
      form.clearErrors('password');
      if (await form.trigger('email', { shouldFocus: true }))
        await action(accountEmailSchema.parse(form.getValues('email')));
    });

  const requestCode = async (email: string): Promise<void> => {
    await requestSignInCode(store, email);
    onCodeSent(email);
  };

  const requestReset = async (email: string): Promise<void> => {
    await sendPasswordReset(store, email);
    showToast({ message: t('auth.passwordResetSent', { email }) });
  };

  return (
    <View style={styles.form}>
      {!isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('auth.offline')} />
      )}
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('auth.email')}
        editable={fixedEmail === undefined}
        autoComplete="email"
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={isSignUp ? t('auth.passwordHint', { length: MIN_PASSWORD_LENGTH }) : undefined}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={submit}
        right={
          <TextInput.Icon
            icon={() => (
              <Icon
                name={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
                color="textSecondary"
              />
            )}
            accessibilityLabel={t(isPasswordVisible ? 'auth.hidePassword' : 'auth.showPassword')}
            forceTextInputFocus={false}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <View style={styles.actions}>
        <Button label={t(`auth.modes.${mode}`)} isLoading={submission.isRunning} onPress={submit} />
        <Button
          label={t('auth.sendLink')}
          variant="outlined"
          icon="mail-outline"
          isLoading={codeRequest.isRunning}
          onPress={() => runWithEmail(codeRequest.runAction, requestCode)}
        />
        {!isSignUp && (
          <Button
            label={t('auth.forgotPassword')}
            variant="text"
            isCompact
            isLoading={resetRequest.isRunning}
            onPress={() => runWithEmail(resetRequest.runAction, requestReset)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  actions: { gap: SPACING.sm, marginTop: SPACING.xs },
});
