import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { CardSegment } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { BackHeader } from '../../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../../components/ui/ScreenLayout';
import { Section } from '../../../components/ui/Section';
import { SPACING } from '../../../constants/theme';
import type { ParsedRoster } from '../../../domain/teams/parseRoster';
import type { PlayerProfile } from '../../../domain/teams/planRosterAdditions';
import { DATE_ORDERS } from '../../../domain/teams/roster/birthDates';
import { isNameField } from '../../../domain/teams/roster/rosterFields';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { Team } from '../../../schemas/collections';
import { SORTED_LIST_PROPS } from '../components/ListFrame';
import { ColumnMapper } from './ColumnMapper';
import { PreviewRowView } from './PreviewRowView';
import { QuestionCard } from './QuestionCard';
import { useRosterPreview } from './useRosterPreview';

type RosterPreviewProps = {
  readonly team: Team;
  readonly roster: ParsedRoster;
  readonly onBack: () => void;
  readonly onImport: (profiles: readonly PlayerProfile[]) => void;
};

export function RosterPreview({
  team,
  roster,
  onBack,
  onImport,
}: RosterPreviewProps): ReactElement {
  const { formatDate } = useDateFormatter();
  const { t } = useTranslation();
  const preview = useRosterPreview(team.id, roster);
  const { mapping, ambiguousDate, dateOrder, rows, changeCount } = preview;
  const needsDateOrder = ambiguousDate !== null && dateOrder === null;
  const problemRowCount = rows.filter(({ problems }) => problems.length > 0).length;
  const listHeader = (
    <View style={styles.header}>
      <ColumnMapper table={roster.table} mapping={mapping} onChange={preview.setMapping} />
      {ambiguousDate && (
        <QuestionCard
          question={t('rosterImport.dateQuestion', { text: ambiguousDate.text })}
          hint={t('rosterImport.dateHint')}
          options={DATE_ORDERS.map((order) => ({
            value: order,
            label: formatDate(ambiguousDate[order] as string, 'dayMonthYear'),
          }))}
          value={dateOrder}
          onChange={(order) => order && preview.setDateOrder(order)}
        />
      )}
      {preview.isNumberedList && (
        <QuestionCard
          question={t('rosterImport.numbering.question')}
          hint={t(
            `rosterImport.numbering.${preview.keepsListNumbers ? 'keptHint' : 'droppedHint'}`,
          )}
          options={[
            { value: true, label: t('rosterImport.numbering.keep') },
            { value: false, label: t('rosterImport.numbering.drop') },
          ]}
          value={preview.keepsListNumbers}
          onChange={preview.setKeepsListNumbers}
        />
      )}
      {mapping.some(isNameField) ? (
        <Section title={t('rosterImport.players')}>
          {problemRowCount > 0 && (
            <AppText variant="secondary">
              {t('rosterImport.problemCount', { count: problemRowCount })}
            </AppText>
          )}
        </Section>
      ) : (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          message={t('rosterImport.columns.missingName')}
        />
      )}
    </View>
  );
  return (
    <ScreenLayout
      isScrollable={false}
      header={<BackHeader title={t('teams.importRoster')} subtitle={team.name} onBack={onBack} />}
      footer={
        <Button
          label={
            needsDateOrder
              ? t('rosterImport.answerFirst')
              : t('rosterImport.action', { count: changeCount })
          }
          disabled={needsDateOrder || changeCount === 0}
          onPress={() => onImport(preview.includedProfiles)}
        />
      }
    >
      <FlashList
        {...SORTED_LIST_PROPS}
        data={rows}
        keyExtractor={(row) => String(row.rowNumber)}
        renderItem={({ item: row, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <PreviewRowView
              row={row}
              kitColor={team.kitColor}
              isSelected={!preview.excludedRowNumbers.includes(row.rowNumber)}
              onToggle={() => preview.toggleRow(row.rowNumber)}
            />
          </CardSegment>
        )}
        ListHeaderComponent={listHeader}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingVertical: SPACING.sm } });
