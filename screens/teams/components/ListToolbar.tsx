import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';

type ListToolbarProps = { readonly label: string; readonly children?: ReactNode };

/** A list's count, with its controls at the end of the row. */
export function ListToolbar({ label, children }: ListToolbarProps): ReactElement {
  return (
    <View style={styles.toolbar}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  label: { flex: 1 },
});
