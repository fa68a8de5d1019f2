import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useThemeColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

type NoticeProps = {
  readonly message: string;
  readonly tone?: Tone;
  readonly icon?: IconName;
  readonly action?: { readonly label: string; readonly onPress: () => void };
};

export function Notice({
  message,
  tone = 'neutral',
  icon = 'information-circle-outline',
  action,
}: NoticeProps): ReactElement {
  const colors = useThemeColors();
  const { text, background } = TONE_COLORS[tone];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={text} />
      <AppText variant="secondaryStrong" color={text} style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="text" isCompact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.button,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { maxWidth: '45%', marginRight: -SPACING.xs },
});
