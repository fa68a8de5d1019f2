import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useConfirm } from '../../../components/ui/ConfirmDialog';
import { Notice } from '../../../components/ui/Notice';
import { SPACING } from '../../../constants/theme';
import { useAppStore } from '../../../hooks/useAppStore';
import { useAsyncAction, useRunAction } from '../../../hooks/useRunAction';
import { useThemeColors } from '../../../hooks/useTheme';
import {
  fetchInviteCode,
  rotateInviteCode,
  shareInviteCode,
} from '../../../state/account/memberActions';
import { useServerValue } from '../hooks/useServerValue';

export function InviteCodeCard({ canRotate }: { readonly canRotate: boolean }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const colors = useThemeColors();
  const { runAction, isRunning } = useAsyncAction();
  const runShareAction = useRunAction();
  const { value: code, hasFailed, reload } = useServerValue(fetchInviteCode);

  const confirmRotation = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('club.code.rotateTitle'),
      message: t('club.code.rotateMessage'),
      confirmLabel: t('club.code.rotateConfirm'),
    });
    if (isConfirmed) await runAction(() => rotateInviteCode(store).finally(reload));
  };

  if (hasFailed)
    return (
      <Notice
        icon="key-outline"
        message={t('club.code.unavailable')}
        action={{ label: t('common.actions.retry'), onPress: reload }}
      />
    );

  return (
    <Card>
      <View>
        <AppText variant="label">{t('club.code.title')}</AppText>
        <View style={styles.codeRow}>
          {code ? (
            <AppText variant="number" selectable style={styles.code}>
              {code}
            </AppText>
          ) : (
            <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.accentText} />
          )}
        </View>
        <AppText variant="secondary">{t('club.code.message')}</AppText>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('common.actions.share')}
          icon="share-outline"
          variant="outlined"
          isCompact
          disabled={!code || isRunning}
          style={styles.action}
          onPress={() => code && runShareAction(() => shareInviteCode(store, code))}
        />
        {canRotate && (
          <Button
            label={t('club.code.rotate')}
            icon="refresh"
            variant="outlined"
            isCompact
            isLoading={isRunning}
            style={styles.action}
            onPress={() => void confirmRotation()}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  codeRow: { minHeight: 50, flexDirection: 'row', alignItems: 'center' },
  code: { fontSize: 38, lineHeight: 46, letterSpacing: 2 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
