import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EMAIL_INPUT_PROPS } from '../../components/account/emailInputProps';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { BackHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { showToast } from '../../components/ui/ToastOutlet';
import { MEMBER_INVITE_VALIDITY_DAYS } from '../../constants/account';
import { useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useRunAction';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { accountEmailSchema } from '../../schemas/account';
import { inviteMember } from '../../state/account/memberActions';
import { selectTeams } from '../../state/teams/teamSelectors';
import { AccessFields, type Access } from './components/AccessFields';

const INVITED_ROLES = ['coach', 'scorer'] as const;
const formSchema = z.object({ email: accountEmailSchema });

export function InviteMemberScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const { runAction, isRunning } = useAsyncAction();
  const { control, handleSubmit, formState } = useValidatedForm(formSchema, { email: '' });
  const [access, setAccess] = useState<Access<'coach' | 'scorer'>>(() => {
    const teamIds = selectTeams(store.getState()).map(({ id }) => id);
    return { role: 'coach', teamIds: teamIds.length === 1 ? teamIds : [] };
  });
  const { allowExit } = useUnsavedChangesGuard(formState.isDirty);

  const submit = handleSubmit(({ email }) =>
    runAction(async () => {
      await inviteMember(store, { email, ...access });
      showToast({ message: t('club.invite.sent', { email }) });
      allowExit();
      if (navigation.isFocused()) navigation.goBack();
    }),
  );

  return (
    <ScreenLayout
      header={<BackHeader title={t('club.invite.title')} />}
      footer={<Button label={t('club.invite.send')} isLoading={isRunning} onPress={submit} />}
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('auth.email')}
        hint={t('club.invite.emailHint', { dayCount: MEMBER_INVITE_VALIDITY_DAYS })}
      />
      <AccessFields roles={INVITED_ROLES} value={access} onChange={setAccess} />
    </ScreenLayout>
  );
}
