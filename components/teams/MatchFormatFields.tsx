import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { MATCH_FORMAT_RANGES, type MatchFormat } from '../../schemas/teams';
import { RowGroup } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { Stepper } from '../ui/Stepper';

type MatchFormatFieldsProps = {
  readonly value: MatchFormat;
  /** Receives only the three fields of MatchFormat, whatever else `value` holds. */
  readonly onChange: (value: MatchFormat) => void;
};

const FIELD_NAMES = ['playersPerSide', 'periodCount', 'periodMinutes'] as const;

const COMMON_FORMATS: readonly MatchFormat[] = [
  { playersPerSide: 5, periodCount: 2, periodMinutes: 20 },
  { playersPerSide: 7, periodCount: 2, periodMinutes: 25 },
  { playersPerSide: 9, periodCount: 2, periodMinutes: 30 },
  { playersPerSide: 11, periodCount: 2, periodMinutes: 45 },
];

export function MatchFormatFields({
  value: { playersPerSide, periodCount, periodMinutes },
  onChange,
}: MatchFormatFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = { playersPerSide, periodCount, periodMinutes };
  const presetOptions = COMMON_FORMATS.map((preset) => ({
    value: preset.playersPerSide,
    label: t('teams.format.preset', preset),
  }));
  const applyPreset = (playerCount: number): void =>
    onChange(COMMON_FORMATS.find((preset) => preset.playersPerSide === playerCount) ?? format);
  return (
    <View style={styles.fields}>
      <ChipGroup isWrapped options={presetOptions} value={playersPerSide} onChange={applyPreset} />
      <RowGroup>
        {FIELD_NAMES.map((fieldName) => {
          const label = t(`teams.format.${fieldName}`);
          return (
            <ListRow
              key={fieldName}
              title={label}
              action={
                <Stepper
                  label={label}
                  value={format[fieldName]}
                  {...MATCH_FORMAT_RANGES[fieldName]}
                  onChange={(fieldValue) => onChange({ ...format, [fieldName]: fieldValue })}
                />
              }
            />
          );
        })}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.sm } });
