import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { FieldRow } from '../../../components/ui/Field';
import { FormNumberField } from '../../../components/ui/FormTextField';
import { SelectField } from '../../../components/ui/SelectField';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { showToast } from '../../../components/ui/ToastOutlet';
import {
  createEventFormSchema,
  getEventFieldFlags,
  getEventFormValues,
} from '../../../domain/matches/eventForm';
import { getPeriodDurations } from '../../../domain/matches/liveMatch';
import { useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { Match, MatchStat } from '../../../schemas/collections';
import {
  addMissedEvent,
  correctEvent,
  removeEvent,
  restoreEvent,
} from '../../../state/scorebook/correctionActions';
import { useClockValue, useLiveMatch } from '../hooks/useLiveMatch';
import { PlayerSelectField } from './PlayerSelectField';

const UNTIMED_EVENT_TYPES = ['goal', 'goalAgainst', 'yellowCard', 'redCard'] as const;
const EVENT_TYPES = [
  ...UNTIMED_EVENT_TYPES,
  'substitution',
  'shot',
  'shotOnTarget',
  'save',
  'tackle',
  'foul',
  'goalkeeperChange',
] as const;

type EventSheetProps = {
  readonly match: Match;
  readonly title: string;
  /** Null adds a missed event. */
  readonly stat: MatchStat | null;
  readonly onClose: () => void;
};

function EventForm({ match, stat, onClose }: EventSheetProps): ReactElement {
  const store = useAppStore();
  const runAction = useRunAction();
  const { t } = useTranslation();
  const minuteStartSeconds = useClockValue(match, (seconds) => seconds - (seconds % 60));
  const periodDurations = useLiveMatch(match, (live) =>
    getPeriodDurations(live, minuteStartSeconds),
  );
  const context = { format: match, periodDurations, stat };
  const { control, handleSubmit } = useValidatedForm(
    createEventFormSchema(context),
    getEventFormValues(context),
  );
  const [type, isOwnGoal] = useWatch({ control, name: ['type', 'isOwnGoal'] });
  const flags = getEventFieldFlags({ type, isOwnGoal }, context);
  const isSubstitution = type === 'substitution';
  const types = periodDurations.length > 0 ? EVENT_TYPES : UNTIMED_EVENT_TYPES;

  const save = handleSubmit(async (fields) => {
    const isSaved = await runAction(() =>
      stat ? correctEvent(store, stat, fields) : addMissedEvent(store, match.id, fields),
    );
    if (isSaved) onClose();
  });

  async function remove(removedStat: MatchStat): Promise<void> {
    if (!(await runAction(() => removeEvent(store, removedStat)))) return;
    onClose();
    showToast({
      message: t('scorebook.eventForm.removed'),
      action: {
        label: t('common.actions.undo'),
        onPress: () => runAction(() => restoreEvent(store, removedStat)),
      },
    });
  }

  const renderPlayerField = (
    name: 'playerId' | 'assistPlayerId' | 'incomingPlayerId',
    label: string,
  ): ReactElement => (
    <PlayerSelectField control={control} name={name} label={label} teamId={match.teamId} />
  );
  const renderSwitch = (name: 'isOwnGoal' | 'isScored', title: string): ReactElement => (
    <RowGroup>
      <Controller
        control={control}
        name={name}
        render={({ field }) => (
          <SwitchRow title={title} value={field.value} onChange={field.onChange} />
        )}
      />
    </RowGroup>
  );

  return (
    <>
      {!stat && (
        <Controller
          control={control}
          name="type"
          render={({ field }) => (
            <SelectField
              label={t('scorebook.eventForm.type')}
              options={types.map((value) => ({ value, label: t(`scorebook.events.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {flags.hasMinute && (
        <FieldRow>
          <FormNumberField
            control={control}
            name="minute"
            label={t('scorebook.eventForm.minute')}
          />
          <FormNumberField
            control={control}
            name="addedMinutes"
            label={t('scorebook.eventForm.addedMinutes')}
            placeholder={t('scorebook.eventForm.addedMinutesExample')}
          />
        </FieldRow>
      )}
      {flags.isGoal && renderSwitch('isOwnGoal', t('scorebook.details.ownGoal'))}
      {flags.isKick && renderSwitch('isScored', t('scorebook.shootout.scored'))}
      {flags.hasPlayer &&
        renderPlayerField(
          'playerId',
          t(isSubstitution ? 'scorebook.substitution.outgoing' : 'scorebook.eventForm.player'),
        )}
      {flags.hasAssist && renderPlayerField('assistPlayerId', t('scorebook.eventForm.assist'))}
      {isSubstitution &&
        renderPlayerField('incomingPlayerId', t('scorebook.substitution.incoming'))}
      <FieldRow>
        {stat && (
          <Button
            variant="danger"
            label={t('common.actions.remove')}
            onPress={() => remove(stat)}
          />
        )}
        <Button label={t('common.actions.save')} onPress={() => save()} />
      </FieldRow>
    </>
  );
}

/** Corrects or removes an event, or adds a missed one. */
export function EventSheet(props: EventSheetProps): ReactElement {
  return (
    <BottomSheet title={props.title} onClose={props.onClose}>
      <EventForm {...props} />
    </BottomSheet>
  );
}
