import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useThemeColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { TONE_COLORS, type Tone } from './tones';

export function Badge({
  label,
  tone = 'neutral',
}: {
  readonly label: string;
  readonly tone?: Tone;
}): ReactElement {
  const colors = useThemeColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[TONE_COLORS[tone].background] }]}>
      <AppText variant="secondaryStrong" color={TONE_COLORS[tone].text} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
});
