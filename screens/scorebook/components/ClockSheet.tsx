import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { FieldRow } from '../../../components/ui/Field';
import { FormNumberField } from '../../../components/ui/FormTextField';
import {
  getPeriodStartMinute,
  type MatchTime,
  type PeriodFormat,
} from '../../../domain/matches/matchTime';
import { useRunAction } from '../../../hooks/useRunAction';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { MAX_ELAPSED_SECONDS } from '../../../schemas/stats';

type ClockSheetProps = {
  readonly title: string;
  readonly time: MatchTime;
  readonly format: PeriodFormat;
  /** Receives the new reading within time.period. */
  readonly onSave: (elapsedSeconds: number) => void;
  readonly onClose: () => void;
};

function ClockForm({ time, format, onSave, onClose }: ClockSheetProps): ReactElement {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const startMinute = getPeriodStartMinute(time.period, format);
  const lastMinute = startMinute + MAX_ELAPSED_SECONDS / 60 - 1;
  const { control, handleSubmit } = useValidatedForm(
    z.object({
      minutes: z.int().min(startMinute).max(lastMinute),
      seconds: z.int().min(0).max(59).nullable(),
    }),
    {
      minutes: startMinute + Math.floor(time.elapsedSeconds / 60),
      seconds: time.elapsedSeconds % 60,
    },
  );
  const save = handleSubmit(async ({ minutes, seconds }) => {
    if (await runAction(() => onSave((minutes - startMinute) * 60 + (seconds ?? 0)))) onClose();
  });
  return (
    <>
      <FieldRow>
        <FormNumberField
          control={control}
          name="minutes"
          label={t('scorebook.clock.minutes')}
          selectTextOnFocus
        />
        <FormNumberField
          control={control}
          name="seconds"
          label={t('scorebook.clock.seconds')}
          selectTextOnFocus
        />
      </FieldRow>
      <Button label={t('common.actions.save')} onPress={() => save()} />
    </>
  );
}

/** Edits a reading as the scoreboard shows it. */
export function ClockSheet(props: ClockSheetProps): ReactElement {
  return (
    <BottomSheet title={props.title} onClose={props.onClose}>
      <ClockForm {...props} />
    </BottomSheet>
  );
}
