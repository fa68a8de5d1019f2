import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { DateField } from '../../components/ui/DateField';
import { FieldRow } from '../../components/ui/Field';
import { FormNumberField, FormTextField } from '../../components/ui/FormTextField';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { Notice } from '../../components/ui/Notice';
import { BackHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { showToast } from '../../components/ui/ToastOutlet';
import { getFullName } from '../../domain/teams/playerNames';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToday } from '../../hooks/useToday';
import type { Team } from '../../schemas/collections';
import { createPlayerFormSchema, type PlayerValues } from '../../schemas/teamForms';
import { createPlayer, updatePlayer } from '../../state/teams/playerActions';
import { selectManagedTeam, selectPlayerProfiles } from '../../state/teams/playerSelectors';
import { selectRoster } from '../../state/teams/teamSelectors';
import { SuggestionChips } from './components/SuggestionChips';

const NEW_PLAYER: PlayerValues = {
  firstName: '',
  lastName: '',
  number: null,
  position: '',
  birthDate: null,
};
const POSITIONS = ['goalkeeper', 'defender', 'midfielder', 'forward'] as const;
/** The date picker starts at a teammate's birth date or, without one, at this age. */
const INITIAL_AGE = 12;

type PlayerFormProps = { readonly team: Team; readonly playerId: string | undefined };

function PlayerForm({ team, playerId }: PlayerFormProps): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const today = useToday();
  const { t } = useTranslation();
  const roster = useAppState((state) => selectRoster(state, team.id));
  const profiles = useAppState((state) => selectPlayerProfiles(state, team.id));
  const { firstName, lastName, number, position, birthDate } =
    profiles.find(({ id }) => id === playerId) ?? NEW_PLAYER;
  const { form, createSubmitHandler, allowExit } = useRecordForm(createPlayerFormSchema(today), {
    firstName,
    lastName,
    number,
    position,
    birthDate,
  });
  const { control } = form;
  const enteredNumber = useWatch({ control, name: 'number' });
  const numberOwner = roster.find(
    (player) => player.number !== null && player.number === enteredNumber && player.id !== playerId,
  );
  const initialBirthDate =
    profiles.find((profile) => profile.birthDate !== null)?.birthDate ??
    `${Number(today.slice(0, 4)) - INITIAL_AGE}-01-01`;

  const saveAndClose = createSubmitHandler((values, changes) => {
    if (playerId === undefined) createPlayer(store, team.id, values);
    else updatePlayer(store, playerId, changes);
    allowExit();
    navigation.goBack();
  });
  const saveAndContinue = createSubmitHandler((values) => {
    createPlayer(store, team.id, values);
    showToast({ message: t('teams.playerForm.added', { name: getFullName(values) }) });
    form.setFocus('firstName');
    form.reset(NEW_PLAYER);
  });
  return (
    <ScreenLayout
      header={
        <BackHeader
          title={t(playerId ? 'teams.playerForm.editTitle' : 'teams.playerForm.newTitle')}
          subtitle={team.name}
        />
      }
      footer={<Button label={t('common.actions.save')} onPress={saveAndClose} />}
    >
      <FormTextField
        control={control}
        name="firstName"
        label={t('teams.playerForm.firstName')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('lastName')}
      />
      <FormTextField
        control={control}
        name="lastName"
        label={t('teams.playerForm.lastName')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('number')}
      />
      <FieldRow>
        <FormNumberField control={control} name="number" label={t('teams.playerForm.number')} />
        <FormTextField
          control={control}
          name="position"
          label={t('teams.playerForm.position')}
          autoCorrect={false}
        />
      </FieldRow>
      <SuggestionChips
        control={control}
        name="position"
        suggestions={POSITIONS.map((key) => t(`teams.positions.${key}`))}
      />
      {numberOwner && (
        <Notice
          tone="warning"
          icon="shirt-outline"
          message={t('teams.playerForm.duplicateNumber', {
            name: getFullName(numberOwner),
            number: String(enteredNumber),
          })}
        />
      )}
      <Controller
        control={control}
        name="birthDate"
        render={({ field: { value, onChange }, fieldState }) => (
          <DateField
            label={t('teams.playerForm.birthDate')}
            hint={t('teams.playerForm.birthDateHint')}
            error={fieldState.error?.message}
            value={value}
            initialValue={initialBirthDate}
            onChange={onChange}
            onClear={() => onChange(null)}
          />
        )}
      />
      {playerId === undefined && (
        <Button
          variant="dashed"
          icon="add"
          label={t('teams.playerForm.saveAndContinue')}
          onPress={saveAndContinue}
        />
      )}
    </ScreenLayout>
  );
}

export function PlayerFormScreen({ route }: ScreenProps<'PlayerForm'>): ReactElement {
  const { teamId, playerId } = route.params;
  const team = useAppState((state) => selectManagedTeam(state, teamId));
  const isPlayerMissing = useAppState(
    (state) => playerId !== undefined && !state.records.players.has(playerId),
  );
  return !team || isPlayerMissing ? (
    <MissingRecordScreen />
  ) : (
    <PlayerForm team={team} playerId={playerId} />
  );
}
