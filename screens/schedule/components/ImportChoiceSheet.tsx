import { pick } from 'es-toolkit/object';
import type { ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/ui/Card';
import { Field } from '../../../components/ui/Field';
import { FormSheet } from '../../../components/ui/FormSheet';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import type { PlannedRow } from '../../../domain/schedule/calendar/planImport';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { importChoiceSchema, type ImportChoice } from '../../../schemas/eventForm';
import { EVENT_KINDS } from '../../../schemas/schedule';
import { OpponentFields } from './OpponentFields';

type ImportChoiceSheetProps = {
  readonly row: PlannedRow;
  readonly onSubmit: (choice: ImportChoice) => void;
  readonly onClose: () => void;
};

export function ImportChoiceSheet({ row, ...sheetProps }: ImportChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useValidatedForm(
    importChoiceSchema,
    pick(row, ['isIncluded', 'kind', 'opponent', 'homeAway']),
  );
  const { field: inclusionField } = useController({ control: form.control, name: 'isIncluded' });
  const { field: kindField } = useController({ control: form.control, name: 'kind' });
  return (
    <FormSheet
      title={row.occurrence.summary || t(`schedule.kinds.${row.kind}`)}
      form={form}
      {...sheetProps}
    >
      <RowGroup>
        <SwitchRow
          title={t('calendarImport.include')}
          value={inclusionField.value}
          onChange={inclusionField.onChange}
        />
      </RowGroup>
      {inclusionField.value && !row.existing && (
        <Field label={t('calendarImport.kind')}>
          <SegmentedControl
            options={EVENT_KINDS.map((value) => ({ value, label: t(`schedule.kinds.${value}`) }))}
            value={kindField.value}
            onChange={kindField.onChange}
          />
        </Field>
      )}
      {inclusionField.value && kindField.value === 'match' && (
        <FormProvider {...form}>
          <OpponentFields />
        </FormProvider>
      )}
    </FormSheet>
  );
}
