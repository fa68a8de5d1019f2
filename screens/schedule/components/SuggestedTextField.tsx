import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../../components/ui/Chip';
import { FormTextField } from '../../../components/ui/FormTextField';
import { SPACING } from '../../../constants/theme';

type SuggestedTextFieldProps = {
  /** Names a text value of the enclosing FormProvider. */
  readonly name: string;
  readonly label: string;
  readonly suggestions: readonly string[];
};

/** A text field with the values in use below it, one tap each. */
export function SuggestedTextField({
  name,
  label,
  suggestions,
}: SuggestedTextFieldProps): ReactElement {
  const { control } = useFormContext<Record<string, string>>();
  const { value, onChange } = useController({ control, name }).field;
  return (
    <View style={styles.container}>
      <FormTextField control={control} name={name} label={label} autoCapitalize="words" />
      {suggestions.some((suggestion) => suggestion !== value) && (
        <ChipGroup
          options={suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }))}
          value={value}
          onChange={onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
