import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export const FIELD_HEIGHT = 52;

export type FieldProps = {
  readonly label: string;
  readonly hint?: string;
  readonly error?: string;
};

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="secondaryStrong" color="textSecondary">
        {label}
      </AppText>
      {children}
      {!!note && (
        <AppText
          variant="secondary"
          color={error ? 'dangerText' : 'textSecondary'}
          aria-live="polite"
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

/** Lays fields out side by side in equal widths. */
export function FieldRow({ children }: { readonly children: readonly ReactNode[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {children.map(
        (child, index) =>
          child && (
            <View key={index} style={styles.filled}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

type FieldButtonProps = {
  readonly label: string;
  readonly text: string;
  readonly icon: IconName;
  readonly isPlaceholder?: boolean;
  readonly hasError?: boolean;
  readonly onPress: () => void;
};

/** Looks like a text input, and opens a picker. */
export function FieldButton({
  label,
  text,
  icon,
  isPlaceholder = false,
  hasError = false,
  onPress,
}: FieldButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      aria-valuetext={text}
      onPress={onPress}
      style={[styles.button, hasError && styles.invalid]}
    >
      <AppText
        color={isPlaceholder ? 'textSecondary' : 'textPrimary'}
        numberOfLines={1}
        style={styles.buttonText}
      >
        {text}
      </AppText>
      <Icon name={icon} size={20} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', gap: SPACING.md },
  filled: { flex: 1 },
  button: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  buttonText: { flex: 1, fontSize: 16 },
  invalid: { borderColor: colors.dangerText, borderWidth: 2 },
}));
