import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import type { PlayerRow } from '../../domain/statistics/playerRows';
import {
  formatColumn,
  readColumn,
  sortRowsByColumn,
  type StatisticColumn,
} from '../../domain/statistics/statisticColumns';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { SortSelector } from '../ui/SortSelector';
import { Touchable } from '../ui/Touchable';

/** Rows have a fixed height, so that the pinned names line up with the scrolling figures. */
const MAX_FONT_SCALE = 1.3;
const MIN_COLUMN_WIDTH = 44;

type ColumnProps = {
  readonly column: StatisticColumn;
  readonly rows: readonly PlayerRow[];
  readonly isSorted: boolean;
  readonly onSort: () => void;
};

function FigureColumn({ column, rows, isSorted, onSort }: ColumnProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const name = t(`statistics.columns.${column}.name`);
  return (
    <View style={[styles.column, isSorted && styles.sortedColumn]}>
      <Touchable
        accessibilityLabel={t('statistics.sortBy', { column: name })}
        aria-selected={isSorted}
        onPress={onSort}
        style={styles.headerCell}
      >
        <AppText
          variant="secondaryStrong"
          color={isSorted ? 'accentText' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isCentered
        >
          {t(`statistics.columns.${column}.abbreviation`)}
        </AppText>
      </Touchable>
      {rows.map((row) => (
        <View key={row.playerId} style={styles.cell}>
          <AppText
            accessibilityLabel={`${row.name}, ${name}: ${formatColumn(row.totals, column)}`}
            color={readColumn(row.totals, column) ? 'textPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            isCentered
          >
            {formatColumn(row.totals, column)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

type PlayerTableProps = {
  readonly rows: readonly PlayerRow[];
  readonly columns: readonly StatisticColumn[];
};

/** A sortable table whose names stay in view while the figures scroll sideways. */
export function PlayerTable({ rows, columns }: PlayerTableProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [chosenColumn, setChosenColumn] = useState<StatisticColumn | 'number'>('goals');
  const scrollViewRef = useRef<ScrollView>(null);
  const sortColumn = columns.find((column) => column === chosenColumn);
  const sortedRows = sortColumn ? sortRowsByColumn(rows, sortColumn) : rows;
  const sortOptions = [
    { value: 'number' as const, label: t('statistics.shirtNumber') },
    ...columns.map((column) => ({ value: column, label: t(`statistics.columns.${column}.name`) })),
  ];
  const legend = columns.map((column) =>
    t('statistics.legendEntry', {
      abbreviation: t(`statistics.columns.${column}.abbreviation`),
      name: t(`statistics.columns.${column}.name`),
    }),
  );

  function sortAndRevealColumn(column: StatisticColumn | 'number'): void {
    setChosenColumn(column);
    const index = columns.findIndex((candidate) => candidate === column);
    scrollViewRef.current?.scrollTo({ x: Math.max(0, index - 1) * MIN_COLUMN_WIDTH });
  }

  return (
    <Section
      title={t('statistics.players')}
      trailing={
        <SortSelector
          label={t('statistics.sortPlayers')}
          options={sortOptions}
          value={sortColumn ?? 'number'}
          onChange={sortAndRevealColumn}
        />
      }
    >
      <Card style={styles.table}>
        <View style={styles.nameColumn}>
          <View style={styles.headerCell} />
          {sortedRows.map((row) => (
            <View
              key={row.playerId}
              testID="player-table-name"
              style={[styles.cell, styles.nameCell]}
            >
              <AppText
                variant="numberSmall"
                color="textSecondary"
                maxFontSizeMultiplier={1}
                style={styles.number}
              >
                {row.number}
              </AppText>
              <AppText
                variant="bodyStrong"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.name}
              >
                {row.shortName}
              </AppText>
            </View>
          ))}
        </View>
        <ScrollView ref={scrollViewRef} horizontal contentContainerStyle={styles.columns}>
          {columns.map((column) => (
            <FigureColumn
              key={column}
              column={column}
              rows={sortedRows}
              isSorted={column === sortColumn}
              onSort={() => setChosenColumn(column)}
            />
          ))}
        </ScrollView>
      </Card>
      <AppText variant="secondary" aria-hidden>
        {legend.join(' · ')}
      </AppText>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  table: { flexDirection: 'row', padding: 0, gap: 0 },
  nameColumn: { width: '40%', maxWidth: 220 },
  columns: { flexGrow: 1 },
  column: { flexGrow: 1, minWidth: MIN_COLUMN_WIDTH },
  sortedColumn: { backgroundColor: colors.background },
  headerCell: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  cell: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  nameCell: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, gap: 6 },
  number: { minWidth: 18, fontSize: 17 },
  name: { flex: 1 },
}));
