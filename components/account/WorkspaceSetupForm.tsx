import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useRunAction';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { displayNameSchema, inviteCodeSchema, workspaceSchema } from '../../schemas/account';
import { selectMembership } from '../../state/account/accountSelectors';
import { createWorkspace, joinWorkspace } from '../../state/account/workspaceActions';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { ScreenLayout } from '../ui/ScreenLayout';
import { RadioRow } from './RadioRow';

const CHOICE_ICONS = {
  personal: 'clipboard-outline',
  club: 'shield-outline',
  join: 'key-outline',
} as const;
type Choice = keyof typeof CHOICE_ICONS;

const commonSchema = z.object({
  displayName: displayNameSchema,
  name: z.string(),
  code: z.string(),
});
const formSchema = z.discriminatedUnion('choice', [
  commonSchema.extend({ choice: z.literal('personal') }),
  commonSchema.extend({ choice: z.literal('club'), name: workspaceSchema.shape.name }),
  commonSchema.extend({ choice: z.literal('join'), code: inviteCodeSchema }),
]);

type WorkspaceSetupFormProps = {
  readonly header: ReactNode;
  /** Shown above the form. */
  readonly children?: ReactNode;
};

/** A screen that creates or joins a workspace, and then opens it. */
export function WorkspaceSetupForm({ header, children }: WorkspaceSetupFormProps): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const { runAction, isRunning } = useAsyncAction();
  const knownName = useAppState(({ account }) => account?.memberships[0]?.member.displayName);
  const [needsName] = useState(knownName === undefined);
  // Constant across retries, so that a lost reply cannot create a second workspace.
  const [workspaceId] = useState(() => store.services.generateId());
  const { control, handleSubmit, setValue, formState } = useValidatedForm(formSchema, {
    choice: needsName ? 'personal' : 'join',
    displayName: knownName ?? '',
    name: '',
    code: '',
  });
  const choice = useWatch({ control, name: 'choice' }) as Choice;
  const { dirtyFields } = formState;
  const { allowExit } = useUnsavedChangesGuard(Boolean(dirtyFields.name || dirtyFields.code));

  const submit = handleSubmit(({ choice: kind, displayName, name, code }) =>
    runAction(async () => {
      const { openWorkspace } = store.getState();
      const wasRevoked = selectMembership(store.getState())?.isRevoked;
      if (kind === 'join') await joinWorkspace(store, { code, displayName });
      else
        await createWorkspace(store, {
          workspaceId,
          kind,
          displayName,
          name: kind === 'club' ? name : displayName,
        });
      allowExit();
      // Any other outcome replaces the whole stack.
      if (!wasRevoked && openWorkspace && store.getState().openWorkspace === openWorkspace)
        navigation.goBack();
    }),
  );

  return (
    <ScreenLayout
      header={header}
      footer={
        <Button label={t(`club.setup.${choice}.action`)} isLoading={isRunning} onPress={submit} />
      }
    >
      {children}
      <RowGroup>
        {(Object.keys(CHOICE_ICONS) as Choice[]).map((value) => (
          <RadioRow
            key={value}
            title={t(`club.setup.${value}.title`)}
            subtitle={t(`club.setup.${value}.description`)}
            icon={CHOICE_ICONS[value]}
            isSelected={value === choice}
            onPress={() => setValue('choice', value)}
          />
        ))}
      </RowGroup>
      {choice === 'club' && (
        <FormTextField
          control={control}
          name="name"
          label={t('club.setup.clubName')}
          autoCapitalize="words"
        />
      )}
      {choice === 'join' && (
        <FormTextField
          control={control}
          name="code"
          label={t('club.setup.code')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {needsName && (
        <FormTextField
          control={control}
          name="displayName"
          label={t('club.setup.displayName')}
          hint={t('club.setup.displayNameHint')}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      )}
    </ScreenLayout>
  );
}
