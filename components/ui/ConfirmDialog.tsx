import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';

type ConfirmOptions = {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
};

type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type ConfirmRequest = ConfirmOptions & { readonly resolve: (isConfirmed: boolean) => void };

const MAX_WIDTH = 400;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns the function that shows a dialog and resolves to the user's answer. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('ConfirmContext has no provider');
  return confirm;
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  resolve,
}: ConfirmRequest): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const { t } = useTranslation();
  return (
    <Portal>
      <Dialog
        visible
        testID="confirm-dialog"
        onDismiss={() => resolve(false)}
        style={[styles.dialog, { width: Math.min(window.width * 0.88, MAX_WIDTH) }]}
      >
        <ScrollView
          style={{ maxHeight: window.height * 0.8 }}
          contentContainerStyle={styles.content}
        >
          <AppText variant="section">{title}</AppText>
          <AppText color="textSecondary" style={styles.message}>
            {message}
          </AppText>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => resolve(true)}
          />
          <Button
            label={cancelLabel ?? t('common.actions.cancel')}
            variant="outlined"
            onPress={() => resolve(false)}
          />
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

/** Also hosts the portals, so that sheets can call useConfirm and the dialog covers them. */
export function ConfirmProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const confirm = useCallback<Confirm>(async (options) => {
    Keyboard.dismiss();
    const isConfirmed = await new Promise<boolean>((resolve) =>
      setRequest({ ...options, resolve }),
    );
    setRequest(null);
    return isConfirmed;
  }, []);
  return (
    <ConfirmContext value={confirm}>
      <Portal.Host>
        {children}
        {request && <ConfirmDialog {...request} />}
      </Portal.Host>
    </ConfirmContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
  message: { marginBottom: SPACING.md },
}));
