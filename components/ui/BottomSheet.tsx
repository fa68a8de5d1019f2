import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type BottomSheetProps = {
  readonly title: string;
  readonly onClose: () => void;
  readonly footer?: ReactNode;
  /** False gives the children the full height, for a virtualised list. */
  readonly isScrollable?: boolean;
  readonly children: ReactNode;
};

/**
 * Shown while mounted. The children render in a portal, one commit after their parent, so keep a
 * text input's state in a component inside the sheet.
 */
export function BottomSheet({
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.actions.close')}
        style={styles.modal}
        contentContainerStyle={[styles.sheet, !isScrollable && styles.tall]}
      >
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.body, !isScrollable && styles.filled]}
        >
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
          <View style={{ height: insets.bottom }} />
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  modal: { justifyContent: 'flex-end', alignItems: 'center', marginBottom: 0 },
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '96%',
    backgroundColor: colors.background,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  tall: { height: '90%' },
  body: { flexShrink: 1 },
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
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
}));
