import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MatchFormatFields } from '../../components/teams/MatchFormatFields';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { ColorPickerSheet } from '../../components/ui/ColorPickerSheet';
import { Field, FieldRow } from '../../components/ui/Field';
import { FormTextField } from '../../components/ui/FormTextField';
import { ListRow } from '../../components/ui/ListRow';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { BackHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { PITCH_COLORS } from '../../constants/theme';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useRecordForm } from '../../hooks/useRecordForm';
import type { Team } from '../../schemas/collections';
import { teamFormSchema, type TeamValues } from '../../schemas/teamForms';
import { updateRecord } from '../../state/records/writeRecords';
import { selectManagedTeam } from '../../state/teams/playerSelectors';
import { createTeam } from '../../state/teams/teamActions';
import { KitShirt } from './components/KitShirt';

const NEW_TEAM: TeamValues = {
  name: '',
  ageGroup: '',
  level: '',
  kitColor: PITCH_COLORS.home,
  playersPerSide: 11,
  periodCount: 2,
  periodMinutes: 45,
};

type TeamFormProps = {
  readonly team: Team | undefined;
  readonly copySourceTeamId: string | undefined;
};

function TeamForm({ team, copySourceTeamId }: TeamFormProps): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [isPickingColor, setIsPickingColor] = useState(false);
  const sourceTeam = useAppState((state) => selectManagedTeam(state, copySourceTeamId));
  const newTeam = sourceTeam
    ? { ...teamFormSchema.parse(sourceTeam), name: '', ageGroup: '' }
    : NEW_TEAM;
  const { form, createSubmitHandler, allowExit } = useRecordForm(
    teamFormSchema,
    team ? teamFormSchema.parse(team) : newTeam,
  );
  const { control } = form;
  const [kitColor, playersPerSide, periodCount, periodMinutes] = useWatch({
    control,
    name: ['kitColor', 'playersPerSide', 'periodCount', 'periodMinutes'],
  });
  const saveTeam = createSubmitHandler((values, changes) => {
    const { id } = team
      ? updateRecord(store, 'teams', team.id, changes)
      : createTeam(store, values);
    allowExit();
    if (team) navigation.goBack();
    else if (copySourceTeamId)
      navigation.dispatch(
        StackActions.popTo('PlayerSelection', {
          teamId: copySourceTeamId,
          purpose: 'copy',
          targetTeamId: id,
        }),
      );
    else navigation.dispatch(StackActions.replace('TeamDetail', { teamId: id }));
  });
  return (
    <ScreenLayout
      header={<BackHeader title={t(team ? 'teams.teamForm.editTitle' : 'teams.newTeam')} />}
      footer={
        <Button
          label={t(team ? 'common.actions.save' : 'teams.teamForm.create')}
          onPress={saveTeam}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('teams.teamForm.name')}
        autoCapitalize="words"
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="ageGroup"
          label={t('teams.teamForm.ageGroup')}
          placeholder={t('teams.teamForm.ageGroupExample')}
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="level"
          label={t('teams.teamForm.level')}
          placeholder={t('teams.teamForm.levelExample')}
        />
      </FieldRow>
      <RowGroup>
        <ListRow
          title={t('teams.teamForm.kitColor')}
          leading={<KitShirt kitColor={kitColor} size={48} />}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickingColor(true);
          }}
        />
      </RowGroup>
      <Field label={t('teams.teamForm.matchFormat')} hint={t('teams.teamForm.matchFormatHint')}>
        <MatchFormatFields
          value={{ playersPerSide, periodCount, periodMinutes }}
          onChange={(format) => form.setValues(format, { shouldDirty: true })}
        />
      </Field>
      {isPickingColor && (
        <ColorPickerSheet
          title={t('teams.teamForm.kitColor')}
          value={kitColor}
          onChange={(color) => form.setValue('kitColor', color, { shouldDirty: true })}
          onClose={() => setIsPickingColor(false)}
        />
      )}
    </ScreenLayout>
  );
}

export function TeamFormScreen({ route }: ScreenProps<'TeamForm'>): ReactElement {
  const { teamId, copySourceTeamId } = route.params ?? {};
  const team = useAppState((state) => selectManagedTeam(state, teamId));
  return teamId !== undefined && !team ? (
    <MissingRecordScreen />
  ) : (
    <TeamForm team={team} copySourceTeamId={copySourceTeamId} />
  );
}
