import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { AppText } from '../ui/AppText';

export function ListHeading({ title }: { readonly title: string }): ReactElement {
  return (
    <AppText variant="label" accessibilityRole="header" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm, paddingBottom: SPACING.sm, paddingLeft: SPACING.xs },
});
