import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useThemeColors } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { TONE_COLORS, type Tone } from '../ui/tones';
import { Touchable } from '../ui/Touchable';

type PromptProps = {
  readonly tone: Tone;
  readonly title: string;
  readonly detail: string;
  readonly actions: readonly { readonly label: string; readonly onPress: () => void }[];
};

/** A question with one-tap answers, low enough to share the screen with the tap grid. */
export function Prompt({ tone, title, detail, actions }: PromptProps): ReactElement {
  const colors = useThemeColors();
  const { text, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.prompt, { backgroundColor: colors[background] }]}>
      <View style={styles.text}>
        <AppText variant="secondaryStrong" color={text} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <AppText
          variant="secondary"
          color="textPrimary"
          numberOfLines={4}
          maxFontSizeMultiplier={1.3}
        >
          {detail}
        </AppText>
      </View>
      {actions.map(({ label, onPress }) => (
        <Touchable key={label} style={styles.action} onPress={onPress}>
          <AppText
            variant="secondaryStrong"
            color={text}
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.thumbnail,
  },
  text: { flex: 1, paddingVertical: SPACING.xs },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  label: { textDecorationLine: 'underline' },
});
