import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UnsyncedWorkspaceNotices } from '../../components/account/UnsyncedWorkspaceNotices';
import { Button } from '../../components/ui/Button';
import { CardSegment } from '../../components/ui/Card';
import { useConfirm } from '../../components/ui/ConfirmDialog';
import { BackHeader, PageTitle } from '../../components/ui/ScreenHeader';
import { LIST_CONTENT_STYLE, ScreenLayout } from '../../components/ui/ScreenLayout';
import { Section } from '../../components/ui/Section';
import { SPACING } from '../../constants/theme';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useRunAction';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import type { EntryChange } from '../../repositories/records/recordEntry';
import { selectMembership } from '../../state/account/accountSelectors';
import { discardRefusedChanges, syncNow } from '../../state/sync/syncActions';
import { selectSyncPhase } from '../../state/sync/syncSelectors';
import { RefusedChangeRow, RefusedChangeSheet } from './components/RefusedChange';
import { StatusCard } from './components/StatusCard';
import { WaitingSection } from './components/WaitingSection';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const refreshControl = useSyncRefresh();
  const syncAction = useAsyncAction();
  const discardAction = useAsyncAction();
  const phase = useAppState(selectSyncPhase);
  const workspaceName = useAppState((state) => selectMembership(state)?.workspace.name);
  const refusedChanges = useAppState((state) => state.sync.refusedChanges);
  const [selectedChange, setSelectedChange] = useState<EntryChange | null>(null);

  const startSync = (): void => void syncAction.runAction(() => syncNow(store));
  const confirmDiscard = async (changes: readonly EntryChange[]): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('sync.refused.confirmTitle', { count: changes.length }),
      message: t('sync.refused.confirmMessage'),
      confirmLabel: t('sync.refused.confirmLabel'),
      isDestructive: true,
    });
    if (isConfirmed) await discardAction.runAction(() => discardRefusedChanges(store, changes));
  };

  const footer =
    phase === 'signInRequired' ? (
      <Button label={t('sync.signIn')} onPress={() => navigation.navigate('Reauthenticate')} />
    ) : (
      <Button
        icon="sync-outline"
        label={t('sync.syncNow')}
        disabled={phase === 'offline'}
        isLoading={syncAction.isRunning}
        onPress={startSync}
      />
    );
  const discardAllButton = (
    <Button
      variant="text"
      isCompact
      label={t('sync.refused.discardAll')}
      isLoading={discardAction.isRunning}
      onPress={() => confirmDiscard(refusedChanges)}
    />
  );

  return (
    <ScreenLayout header={<BackHeader />} footer={footer} isScrollable={false}>
      <FlashList
        data={refusedChanges}
        keyExtractor={({ collection, entry }) => `${collection}/${entry.record.id}`}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === refusedChanges.length - 1}>
            <RefusedChangeRow change={item} onPress={() => setSelectedChange(item)} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <PageTitle label={workspaceName} title={t('sync.title')} />
            <StatusCard />
            <UnsyncedWorkspaceNotices />
            <WaitingSection />
            {refusedChanges.length > 0 && (
              <Section title={t('sync.refused.title')} trailing={discardAllButton} />
            )}
          </View>
        }
        refreshControl={refreshControl}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
      {selectedChange && (
        <RefusedChangeSheet
          change={selectedChange}
          onRetry={startSync}
          onDiscard={() => confirmDiscard([selectedChange])}
          onClose={() => setSelectedChange(null)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.lg, marginBottom: SPACING.sm } });
