import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MAX_WIDTH = 560;
const SLIDE_DISTANCE = 96;
const SLIDE_DURATION_MS = 180;

type BottomSheetProps = {
  readonly title: string;
  readonly onClose: () => void;
  readonly footer?: ReactNode;
  /** False gives the children the full height, for a virtualised list. */
  readonly isScrollable?: boolean;
  readonly children: ReactNode;
};

/** Keeps the sheet's content above the home indicator and the keyboard. */
function BottomSpacer(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(bottom, -keyboardOffset.value) }));
  return <Animated.View style={style} />;
}

function SheetPanel({
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => offset.set(withTiming(0, { duration: SLIDE_DURATION_MS })), [offset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  // On iOS, Paper wraps the modal's content in a view of its own, which defeats percentages.
  const maxHeight = window.height - insets.top - SPACING.lg;
  const size = {
    width: Math.min(window.width, MAX_WIDTH),
    maxHeight,
    height: isScrollable ? undefined : maxHeight,
  };
  return (
    <Animated.View style={[styles.panel, size, slideStyle]}>
      <View style={styles.header}>
        <AppText variant="section" numberOfLines={2} style={styles.filled}>
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.actions.close')} onPress={onClose} />
      </View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.filled}>{children}</View>
      )}
      {!!footer && <View style={styles.footer}>{footer}</View>}
      <BottomSpacer />
    </Animated.View>
  );
}

/**
 * Shown while mounted. The children render in a portal, one commit after their parent, so keep a
 * text input's state in a component inside the sheet.
 */
export function BottomSheet(props: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={props.onClose}
        overlayAccessibilityLabel={t('common.actions.close')}
        style={styles.modal}
        contentContainerStyle={styles.surface}
      >
        <SheetPanel {...props} />
      </Modal>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  modal: { justifyContent: 'flex-end', alignItems: 'center', marginBottom: 0 },
  surface: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  panel: {
    backgroundColor: colors.background,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  filled: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  scroller: { flexGrow: 0 },
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
}));
