import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { flushRecords } from '../../state/records/writeRecords';
import { Notice } from '../ui/Notice';

/** Below a screen's header, so that the back button stays reachable. */
const TOP_OFFSET = 72;

/** Floats over any screen after a failed write or an unreadable stored value. */
export function StorageAlert(): ReactElement | null {
  const { t } = useTranslation();
  const store = useAppStore();
  const insets = useSafeAreaInsets();
  const hasFailedWrite = useAppState((state) => state.hasFailedWrite);
  const unreadableKeyCount = useAppState((state) => state.unreadableKeyCount);
  const [dismissedKeyCount, setDismissedKeyCount] = useState(0);
  if (!hasFailedWrite && unreadableKeyCount <= dismissedKeyCount) return null;

  // A retry that fails leaves hasFailedWrite set, so this alert stays.
  const retryWrite = (): void => void flushRecords(store).catch(() => {});
  return (
    <View style={[styles.container, { top: insets.top + TOP_OFFSET }]}>
      {hasFailedWrite ? (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={t('common.banner.writeFailed')}
          action={{ label: t('common.actions.retry'), onPress: retryWrite }}
        />
      ) : (
        <Notice
          tone="warning"
          message={t('common.banner.unreadable')}
          action={{
            label: t('common.actions.close'),
            onPress: () => setDismissedKeyCount(unreadableKeyCount),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACING.md, right: SPACING.md },
});
