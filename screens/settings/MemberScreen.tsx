import { useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { useConfirm } from '../../components/ui/ConfirmDialog';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { BackHeader, PageTitle } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { showToast } from '../../components/ui/ToastOutlet';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useRunAction';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { ROLES, type Member } from '../../schemas/account';
import { removeMember, updateMember } from '../../state/account/memberActions';
import { selectMembers } from '../../state/account/memberSelectors';
import { AccessFields, type Access } from './components/AccessFields';

function MemberEditor({ member }: { readonly member: Member }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saving = useAsyncAction();
  const removal = useAsyncAction();
  const isSelf = useAppState((state) => state.account?.user.id === member.userId);
  const [initialMember] = useState(member);
  const [access, setAccess] = useState<Access>(member);
  const hasChanges =
    access.role !== initialMember.role || xor(access.teamIds, initialMember.teamIds).length > 0;
  const { allowExit } = useUnsavedChangesGuard(hasChanges);
  const name = member.displayName;

  const close = (message: string): void => {
    showToast({ message });
    allowExit();
    if (navigation.isFocused()) navigation.goBack();
  };

  const save = async (): Promise<void> => {
    await updateMember(store, initialMember, access);
    close(t('club.member.saved', { name }));
  };

  const confirmRemoval = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('club.member.removeTitle', { name }),
      message: t('club.member.removeMessage'),
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed && (await removal.runAction(() => removeMember(store, member))))
      close(t('club.member.removed', { name }));
  };

  return (
    <ScreenLayout
      header={<BackHeader />}
      footer={
        <Button
          label={t('common.actions.save')}
          disabled={!hasChanges}
          isLoading={saving.isRunning}
          onPress={() => saving.runAction(save)}
        />
      }
    >
      <View>
        <PageTitle title={name} />
        <AppText color="textSecondary">{member.email}</AppText>
      </View>
      <AccessFields roles={ROLES} value={access} onChange={setAccess} />
      {!isSelf && (
        <Button
          label={t('club.member.remove')}
          variant="danger"
          isLoading={removal.isRunning}
          onPress={() => void confirmRemoval()}
        />
      )}
    </ScreenLayout>
  );
}

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  const member = useAppState((state) =>
    selectMembers(state).find(({ userId }) => userId === route.params.userId),
  );
  return member ? <MemberEditor member={member} /> : <MissingRecordScreen />;
}
