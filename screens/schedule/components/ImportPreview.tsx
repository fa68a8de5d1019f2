import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { countBy } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { CardSegment } from '../../../components/ui/Card';
import { BackHeader } from '../../../components/ui/ScreenHeader';
import { LIST_CONTENT_STYLE, ScreenLayout } from '../../../components/ui/ScreenLayout';
import { SelectField } from '../../../components/ui/SelectField';
import { showToast } from '../../../components/ui/ToastOutlet';
import { SPACING } from '../../../constants/theme';
import { ROW_STATUSES, type PlannedRow } from '../../../domain/schedule/calendar/planImport';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { Team } from '../../../schemas/collections';
import { importRows, type CalendarFile } from '../../../state/schedule/importCalendar';
import { selectTeams } from '../../../state/teams/teamSelectors';
import { useImportPlan } from '../hooks/useImportPlan';
import { ImportChoiceSheet } from './ImportChoiceSheet';
import { ImportDefaultsField } from './ImportDefaultsField';
import { ImportPreviewRow } from './ImportPreviewRow';

type ImportPreviewProps = {
  readonly file: CalendarFile;
  readonly team: Team;
  readonly onChangeTeam: (teamId: string) => void;
};

export function ImportPreview({ file, team, onChangeTeam }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const runAction = useRunAction();
  const teams = useAppState(selectTeams);
  const plan = useImportPlan(file, team);
  const { allowExit } = useUnsavedChangesGuard(plan.hasEdits);
  const [editedRow, setEditedRow] = useState<PlannedRow | null>(null);
  const { rows, sideNames, ownSide, defaults } = plan;
  const statusCounts: Partial<Record<PlannedRow['status'], number>> = countBy(
    rows,
    (row) => row.status,
  );
  const count = (statusCounts.new ?? 0) + (statusCounts.changed ?? 0);
  const needsOwnSide = ownSide === null && rows.some((row) => row.status === 'excluded');

  const submitRows = (): void => {
    // The second tap of a double tap arrives after the first has closed the screen.
    if (!navigation.isFocused()) return;
    importRows(store, rows, { team, ...defaults });
    allowExit();
    navigation.goBack();
    showToast({ message: t('calendarImport.imported', { count }) });
  };

  const listHeader = (
    <View style={styles.header}>
      {teams.length > 1 && (
        <SelectField
          label={t('calendarImport.team')}
          options={teams.map(({ id, name }) => ({ value: id, label: name }))}
          value={team.id}
          onChange={onChangeTeam}
        />
      )}
      {sideNames.length > 0 && (ownSide !== null || needsOwnSide) && (
        <SelectField
          label={t('calendarImport.ownSide')}
          error={needsOwnSide ? t('calendarImport.ownSideHint') : undefined}
          options={sideNames.map((name) => ({ value: name, label: name }))}
          value={ownSide}
          onChange={plan.setOwnSide}
        />
      )}
      {rows.some((row) => row.kind === 'match') && (
        <ImportDefaultsField teamId={team.id} value={defaults} onChange={plan.setDefaults} />
      )}
      <View>
        <AppText variant="section" aria-live="polite">
          {ROW_STATUSES.filter((status) => statusCounts[status])
            .map((status) =>
              t(`calendarImport.statusCounts.${status}`, { count: statusCounts[status] ?? 0 }),
            )
            .join(' · ')}
        </AppText>
        <AppText variant="secondary">{t('calendarImport.rowsHint')}</AppText>
      </View>
    </View>
  );
  return (
    <ScreenLayout
      isScrollable={false}
      header={<BackHeader title={t('calendarImport.title')} subtitle={file.name} />}
      footer={
        <Button
          label={
            count > 0 ? t('calendarImport.submit', { count }) : t('calendarImport.nothingToImport')
          }
          disabled={count === 0}
          onPress={() => runAction(submitRows)}
        />
      }
    >
      <FlashList
        data={rows}
        keyExtractor={(row) => row.occurrence.uid}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={listHeader}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <ImportPreviewRow row={item} onPress={() => setEditedRow(item)} />
          </CardSegment>
        )}
      />
      {editedRow && (
        <ImportChoiceSheet
          row={editedRow}
          onSubmit={(choice) => plan.setChoice(editedRow.occurrence.uid, choice)}
          onClose={() => setEditedRow(null)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.lg, paddingBottom: SPACING.md } });
