import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { DateField } from '../../../components/ui/DateField';
import { Field, FieldRow } from '../../../components/ui/Field';
import { FormTextField } from '../../../components/ui/FormTextField';
import { IconButton } from '../../../components/ui/IconButton';
import { Notice } from '../../../components/ui/Notice';
import { BackHeader } from '../../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../../components/ui/ScreenLayout';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { getFullName } from '../../../domain/teams/playerNames';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useToday } from '../../../hooks/useToday';
import type { Player, PlayerReport } from '../../../schemas/collections';
import { reportFormSchema, type ReportValues } from '../../../schemas/teamForms';
import { REPORT_TYPES } from '../../../schemas/teams';
import { updateRecord } from '../../../state/records/writeRecords';
import { createReport } from '../../../state/teams/reportActions';
import { useDeleteWithUndo } from '../hooks/useDeleteWithUndo';
import { EvaluationField } from './EvaluationField';

type ReportEditorProps = { readonly player: Player; readonly report: PlayerReport | undefined };

export function ReportEditor({ player, report }: ReportEditorProps): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const today = useToday();
  const { t } = useTranslation();
  const userName = useAppState((state) => state.account?.user.displayName ?? '');
  // Exporting saves a new report and leaves the editor open on it.
  const [reportId, setReportId] = useState(report?.id);
  const { form, createSubmitHandler, allowExit } = useRecordForm<ReportValues>(
    reportFormSchema,
    report
      ? reportFormSchema.parse(report)
      : { type: 'training', date: today, evaluation: 3, text: '' },
  );
  const { control } = form;
  const deleteReport = useDeleteWithUndo('reports', t('teams.report.deleted'), allowExit);

  const saveReport = (values: ReportValues, changes: Partial<ReportValues>): PlayerReport =>
    reportId === undefined
      ? createReport(store, player, values)
      : updateRecord(store, 'reports', reportId, changes);
  const saveAndClose = createSubmitHandler((values, changes) => {
    saveReport(values, changes);
    allowExit();
    navigation.goBack();
  });
  const saveAndExport = createSubmitHandler((values, changes) => {
    const { id } = saveReport(values, changes);
    setReportId(id);
    form.reset(values);
    navigation.navigate('Share', { subject: { kind: 'playerReport', reportId: id } });
  });
  return (
    <ScreenLayout
      header={
        <BackHeader
          title={t(reportId === undefined ? 'teams.reports.new' : 'teams.report.title')}
          subtitle={getFullName(player)}
          actions={
            reportId !== undefined && (
              <IconButton
                icon="trash-outline"
                label={t('teams.report.delete')}
                onPress={() => deleteReport(reportId)}
              />
            )
          }
        />
      }
      footer={
        <FieldRow>
          <Button
            variant="outlined"
            icon="document-text-outline"
            label={t('teams.report.export')}
            onPress={saveAndExport}
          />
          <Button label={t('common.actions.save')} onPress={saveAndClose} />
        </FieldRow>
      }
    >
      {!!report?.conflictOf && <Notice tone="warning" message={t('teams.report.conflictCopy')} />}
      <Controller
        control={control}
        name="type"
        render={({ field: { value, onChange } }) => (
          <Field label={t('teams.report.type')}>
            <SegmentedControl
              options={REPORT_TYPES.map((type) => ({
                value: type,
                label: t(`teams.reportTypes.${type}`),
              }))}
              value={value}
              onChange={onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="date"
        render={({ field: { value, onChange } }) => (
          <DateField label={t('teams.report.date')} value={value} onChange={onChange} />
        )}
      />
      <Controller
        control={control}
        name="evaluation"
        render={({ field: { value, onChange } }) => (
          <EvaluationField value={value} onChange={onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="text"
        multiline
        label={t('teams.report.text')}
        placeholder={t('teams.report.textExample')}
        hint={t('teams.report.author', { name: report?.authorName ?? userName })}
      />
    </ScreenLayout>
  );
}
