import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ToastOptions = {
  readonly message: string;
  readonly tone?: 'success' | 'error' | 'info';
  readonly action?: { readonly label: string; readonly onPress: () => void };
};

const TONE_ICONS = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
} as const;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 88;

export function showToast(options: ToastOptions): void {
  const needsAttention = options.action !== undefined || options.tone === 'error';
  Toast.show({ type: 'message', props: options, visibilityTime: needsAttention ? 6000 : 3000 });
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function hideToast(): void {
  Toast.hide();
}

/** The library keeps the last toast mounted off screen, where screen readers must skip it. */
function ToastCard({
  message,
  tone = 'success',
  action,
  isVisible,
}: ToastOptions & { readonly isVisible: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden={!isVisible} style={styles.card}>
      <Icon name={TONE_ICONS[tone]} color="onInverseSurface" />
      <AppText variant="bodyStrong" color="onInverseSurface" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <AppText variant="row" color="onInverseSurface" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }) => <ToastCard {...props} isVisible={isVisible} />,
};

export function ToastOutlet(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    width: '90%',
    maxWidth: 520,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: '0 6px 20px #00000040',
  },
  message: { flex: 1, paddingVertical: 14 },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
