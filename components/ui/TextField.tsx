import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { FONT_FAMILIES, RADIUS } from '../../constants/theme';
import { createStylesHook, useThemeColors } from '../../hooks/useTheme';
import { Field, FIELD_HEIGHT, type FieldProps } from './Field';

export type TextFieldProps = FieldProps & Omit<TextInputProps, 'label' | 'error'>;

export function TextField({
  label,
  hint,
  error,
  multiline,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        error={error !== undefined}
        multiline={multiline}
        activeOutlineColor={colors.accentText}
        placeholderTextColor={colors.textSecondary}
        outlineStyle={styles.outline}
        style={[styles.input, !multiline && styles.singleLine]}
        contentStyle={[styles.content, multiline && styles.multilineContent]}
        {...inputProps}
      />
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  outline: { borderRadius: RADIUS.button },
  input: { backgroundColor: colors.surface },
  singleLine: { height: FIELD_HEIGHT },
  content: { fontFamily: FONT_FAMILIES.regular },
  multilineContent: { minHeight: 104, paddingTop: 14, paddingBottom: 14 },
}));
