import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { ScreenScrollView } from './ScreenScrollView';

/** The content padding of a scrolling screen, for screens that bring their own list. */
export const LIST_CONTENT_STYLE = {
  paddingHorizontal: SPACING.gutter,
  paddingTop: SPACING.sm,
  paddingBottom: SPACING.xl,
} as const;

type ScreenLayoutProps = {
  readonly header?: ReactNode;
  /** The screen's main action. It stays at the bottom and rises with the keyboard. */
  readonly footer?: ReactNode;
  /** False when the children fill the screen themselves, as a list does. */
  readonly isScrollable?: boolean;
  /** True to use the whole width on tablets and in landscape. */
  readonly isFullWidth?: boolean;
  readonly refreshControl?: ScrollViewProps['refreshControl'];
  readonly children: ReactNode;
};

/** Owns the safe area, the keyboard and the content width of a screen. */
export function ScreenLayout({
  header,
  footer,
  isScrollable = true,
  isFullWidth = false,
  refreshControl,
  children,
}: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  // Without a footer, the content scrolls under the home indicator.
  const scrollInset = isScrollable && !footer ? bottomInset : 0;
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset - scrollInset,
  };
  return (
    <View style={[styles.screen, padding]}>
      <View style={[styles.column, !isFullWidth && styles.limitedColumn]}>
        {header}
        {isScrollable ? (
          <ScreenScrollView
            bottomOffset={footerHeight + SPACING.xxl}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={styles.body}
            contentContainerStyle={[
              styles.scrollContent,
              { paddingBottom: SPACING.xl + scrollInset },
            ]}
          >
            {children}
          </ScreenScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {!!footer && (
          <KeyboardStickyView offset={{ opened: bottomInset }}>
            <View
              style={styles.footer}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%' },
  limitedColumn: { maxWidth: MAX_CONTENT_WIDTH },
  body: { flex: 1 },
  scrollContent: { ...LIST_CONTENT_STYLE, flexGrow: 1, gap: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    backgroundColor: colors.background,
  },
}));
