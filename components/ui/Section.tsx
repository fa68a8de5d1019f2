import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';

type SectionProps = {
  readonly title: string;
  /** Shown at the end of the title row: a text button, a selector or a count. */
  readonly trailing?: ReactNode;
  readonly children?: ReactNode;
};

export function Section({ title, trailing, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="section" style={styles.title}>
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
