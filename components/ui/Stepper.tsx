import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

type StepperProps = {
  readonly label: string;
  readonly value: number;
  readonly min: number;
  readonly max: number;
  readonly step?: number;
  readonly formatValue?: (value: number) => string;
  readonly onChange: (value: number) => void;
};

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        variant="outlined"
        label={t('common.actions.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(clamp(value - step, min, max))}
      />
      <AppText variant="numberSmall" isCentered aria-live="polite" style={styles.value}>
        {formatValue(value)}
      </AppText>
      <IconButton
        icon="add"
        variant="outlined"
        label={t('common.actions.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(clamp(value + step, min, max))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 44, paddingHorizontal: 6 },
});
