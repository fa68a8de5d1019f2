import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { PITCH_COLORS, SPACING } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useThemeColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

function PitchIllustration(): ReactElement {
  const { grass, grassStripe, line, home, away } = PITCH_COLORS;
  return (
    <Svg width={168} height={112} viewBox="0 0 168 112" aria-hidden>
      <Rect width={168} height={112} rx={18} fill={grass} />
      <Path d="M24 0h24v112H24zM72 0h24v112H72zM120 0h24v112h-24z" fill={grassStripe} />
      <Path
        d="M12 12h144v88H12zM84 12v88M12 34h22v44H12M156 34h-22v44h22M70 56a14 14 0 1 0 28 0a14 14 0 1 0-28 0"
        stroke={line}
        strokeOpacity={0.6}
        strokeWidth={1.5}
        fill="none"
      />
      <Path
        d="M62 72Q84 30 110 34"
        stroke={line}
        strokeWidth={2.5}
        strokeDasharray="5 5"
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M109 27l11 9-13 5z" fill={line} />
      <Circle cx={56} cy={80} r={9} fill={home} stroke={line} strokeWidth={2} />
      <Rect
        x={104}
        y={64}
        width={17}
        height={17}
        rx={5}
        fill={away}
        stroke={line}
        strokeWidth={2}
      />
    </Svg>
  );
}

type EmptyStateProps = {
  readonly title: string;
  readonly message?: string;
  readonly action?: ButtonProps;
  readonly children?: ReactNode;
};

/** Fills the free space for an empty, no-results or error state. */
export function EmptyState({ title, message, action, children }: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.container}>
      {!isShortWindow && <PitchIllustration />}
      <View style={styles.text}>
        <AppText variant="section" isCentered>
          {title}
        </AppText>
        {!!message && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        size="large"
        color={colors.accentText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gutter,
    paddingVertical: SPACING.xl,
  },
  text: { maxWidth: 310, gap: SPACING.sm },
  action: { minWidth: 180, paddingHorizontal: SPACING.xl },
});
