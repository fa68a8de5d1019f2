import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TacticRow } from '../../components/library/TacticRow';
import { AppText } from '../../components/ui/AppText';
import { CardSegment } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { BackHeader, PageTitle } from '../../components/ui/ScreenHeader';
import { LIST_CONTENT_STYLE, ScreenLayout } from '../../components/ui/ScreenLayout';
import { showToast } from '../../components/ui/ToastOutlet';
import { TRASH_RETENTION_DAYS } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { formatTacticName } from '../../domain/library/tacticNames';
import type { TrashItem } from '../../domain/library/trash';
import { useAppStore } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
import { restoreTactic } from '../../state/library/tacticActions';
import { useTrashItems } from './hooks/useTrashItems';

function TrashRow({ tactic, remainingDayCount }: TrashItem): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const runAction = useRunAction();
  const restoreFromTrash = (): Promise<boolean> =>
    runAction(() => {
      restoreTactic(store, tactic.id);
      showToast({ message: t('library.trash.restored') });
    });
  return (
    <TacticRow
      tactic={tactic}
      detail={t('library.trash.daysLeft', { count: remainingDayCount })}
      action={
        <IconButton
          variant="outlined"
          icon="arrow-undo-outline"
          color="accentText"
          label={t('library.trash.restore', {
            name: formatTacticName(tactic, t),
          })}
          style={styles.restoreButton}
          onPress={restoreFromTrash}
        />
      }
    />
  );
}

export function TrashScreen(): ReactElement {
  const { t } = useTranslation();
  const items = useTrashItems();
  const title = <PageTitle label={t('common.tabs.Library')} title={t('library.trash.title')} />;
  const retentionText = t('library.trash.retention', { days: TRASH_RETENTION_DAYS });
  if (items.length === 0)
    return (
      <ScreenLayout header={<BackHeader />}>
        {title}
        <EmptyState title={t('library.trash.emptyTitle')} message={retentionText} />
      </ScreenLayout>
    );

  return (
    <ScreenLayout header={<BackHeader />} isScrollable={false}>
      <FlashList
        data={items}
        keyExtractor={({ tactic }) => tactic.id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            <TrashRow {...item} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <>
            {title}
            <AppText color="textSecondary" style={styles.retention}>
              {retentionText}
            </AppText>
          </>
        }
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  restoreButton: { marginHorizontal: SPACING.sm },
  retention: { marginTop: SPACING.xs, marginBottom: SPACING.lg },
});
