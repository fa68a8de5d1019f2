import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SortSelector } from '../../../components/ui/SortSelector';
import { REPORT_SORT_KEYS, type ReportSortKey } from '../../../domain/reports/sortReports';
import { ListToolbar } from './ListToolbar';

type ReportToolbarProps = {
  readonly reportCount: number;
  readonly sortKey: ReportSortKey;
  readonly onSortKeyChange: (sortKey: ReportSortKey) => void;
  readonly children?: ReactNode;
};

export function ReportToolbar({
  reportCount,
  sortKey,
  onSortKeyChange,
  children,
}: ReportToolbarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListToolbar label={t('teams.reports.count', { count: reportCount })}>
      <SortSelector
        label={t('teams.reports.sortLabel')}
        options={REPORT_SORT_KEYS.map((value) => ({
          value,
          label: t(`teams.reports.sortKeys.${value}`),
        }))}
        value={sortKey}
        onChange={onSortKeyChange}
      />
      {children}
    </ListToolbar>
  );
}
