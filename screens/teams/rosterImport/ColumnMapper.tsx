import { range } from 'es-toolkit/math';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import type { Option } from '../../../components/ui/Chip';
import { Icon } from '../../../components/ui/Icon';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { Section } from '../../../components/ui/Section';
import { Touchable } from '../../../components/ui/Touchable';
import { RADIUS, SPACING } from '../../../constants/theme';
import type { RosterTable } from '../../../domain/teams/roster/readRosterTable';
import {
  CONTACT_PARTS,
  CONTACT_SLOTS,
  PLAYER_FIELDS,
  remapColumn,
  type ColumnMapping,
  type RosterField,
} from '../../../domain/teams/roster/rosterFields';
import { createStylesHook } from '../../../hooks/useTheme';

const SAMPLE_COUNT = 2;

type ColumnMapperProps = {
  readonly table: RosterTable;
  readonly mapping: ColumnMapping;
  readonly onChange: (mapping: ColumnMapping) => void;
};

/** A card for each column, which shows its first values and changes its field. */
export function ColumnMapper({ table, mapping, onChange }: ColumnMapperProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const options: Option<RosterField | null>[] = [
    { value: null, label: t('rosterImport.fields.ignored') },
    ...PLAYER_FIELDS.map((value) => ({ value, label: t(`rosterImport.fields.${value}`) })),
    ...CONTACT_SLOTS.flatMap((slot) =>
      CONTACT_PARTS.map((part) => ({
        value: `contact${part}${slot}` as const,
        label: t(`rosterImport.fields.contact${part}`, { slot }),
      })),
    ),
  ];
  const getColumnName = (index: number): string =>
    table.header?.cells[index] || t('rosterImport.columns.unnamed', { columnNumber: index + 1 });
  const columns = range(table.columnCount)
    .map((index) => ({ index, values: table.rows.flatMap(({ cells }) => cells[index] || []) }))
    .filter(({ values }) => values.length > 0);
  const importedCount = columns.filter(({ index }) => mapping[index]).length;
  return (
    <Section
      title={t('rosterImport.columns.title')}
      trailing={
        <AppText variant="secondary">
          {t('rosterImport.columns.summary', { importedCount, total: columns.length })}
        </AppText>
      }
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {columns.map(({ index, values }) => {
          const field = mapping[index] ?? null;
          const fieldLabel = options.find((option) => option.value === field)?.label;
          const color = field ? 'accentText' : 'textSecondary';
          return (
            <Touchable
              key={index}
              accessibilityLabel={getColumnName(index)}
              aria-valuetext={fieldLabel}
              style={styles.card}
              onPress={() => setEditedIndex(index)}
            >
              <View style={[styles.field, field !== null && styles.importedField]}>
                <AppText
                  variant="secondaryStrong"
                  color={color}
                  numberOfLines={1}
                  style={styles.fieldLabel}
                >
                  {fieldLabel}
                </AppText>
                <Icon name="chevron-down" size={14} color={color} />
              </View>
              <View style={styles.samples}>
                <AppText variant="secondaryStrong" numberOfLines={1}>
                  {getColumnName(index)}
                </AppText>
                {values.slice(0, SAMPLE_COUNT).map((value, valueIndex) => (
                  <AppText key={valueIndex} variant="secondary" numberOfLines={1}>
                    {value}
                  </AppText>
                ))}
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
      {editedIndex !== null && (
        <OptionSheet
          title={getColumnName(editedIndex)}
          options={options}
          value={mapping[editedIndex] ?? null}
          onChange={(field) => onChange(remapColumn(mapping, editedIndex, field))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  scroller: { marginHorizontal: -SPACING.gutter },
  cards: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
  card: {
    maxWidth: 200,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surfaceMuted,
  },
  importedField: { backgroundColor: colors.primaryContainer },
  fieldLabel: { flexShrink: 1 },
  samples: { gap: 2, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
