import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { BackHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { useAppStore } from '../../hooks/useAppStore';
import { useRecordForm } from '../../hooks/useRecordForm';
import type { Match } from '../../schemas/collections';
import { notesSchema } from '../../schemas/primitives';
import { savePlanNotes, type PlanPhase } from '../../state/matches/matchPlanActions';
import { useMatchContext } from './hooks/useMatchContext';

const notesFormSchema = z.object({ notes: notesSchema });

function NotesForm({
  match,
  phase,
}: {
  readonly match: Match;
  readonly phase: PlanPhase;
}): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const { form, createSubmitHandler, allowExit } = useRecordForm(notesFormSchema, {
    notes: match[`${phase}Notes`],
  });
  const saveNotes = createSubmitHandler((_values, { notes }) => {
    if (notes !== undefined) savePlanNotes(store, match, phase, notes.trim());
    allowExit();
    navigation.goBack();
  });
  return (
    <ScreenLayout
      header={<BackHeader title={t(`match.plan.${phase}.title`)} subtitle={match.opponent} />}
      footer={<Button label={t('common.actions.save')} onPress={saveNotes} />}
    >
      <FormTextField
        control={form.control}
        name="notes"
        label={t('match.plan.notes')}
        placeholder={t(`match.plan.${phase}.prompt`)}
        hint={t(`match.plan.${phase}.sharingHint`)}
        multiline
        autoFocus
      />
    </ScreenLayout>
  );
}

export function MatchNotesScreen({ route }: ScreenProps<'MatchNotes'>): ReactElement {
  const context = useMatchContext(route.params.matchId);
  return context ? (
    <NotesForm match={context.match} phase={route.params.phase} />
  ) : (
    <MissingRecordScreen />
  );
}
