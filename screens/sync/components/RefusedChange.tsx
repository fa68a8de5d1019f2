import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { ListRow } from '../../../components/ui/ListRow';
import { useAppState } from '../../../hooks/useAppStore';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { EntryChange } from '../../../repositories/records/recordEntry';
import { COLLECTION_ICONS } from '../collectionIcons';
import { getRecordName } from '../getRecordName';

type RefusedChangeProps = { readonly change: EntryChange };

function useChangeText({ collection, entry }: EntryChange): { title: string; kind: string } {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const name = useAppState(({ records }) => getRecordName(entry.record, records, dateFormatter));
  const kind = t(`sync.kinds.${collection}`, { count: 1 });
  const isDeleted = entry.record.deletedAt !== null;
  return { title: name || kind, kind: isDeleted ? t('sync.refused.deletion', { kind }) : kind };
}

export function RefusedChangeRow({
  change,
  onPress,
}: RefusedChangeProps & { readonly onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { title, kind } = useChangeText(change);
  const reason = t(`sync.refused.shortReasons.${change.entry.refusal ?? 'rejected'}`);
  return (
    <ListRow
      icon={COLLECTION_ICONS[change.collection]}
      title={title}
      subtitle={title === kind ? reason : `${kind} · ${reason}`}
      onPress={onPress}
    />
  );
}

type RefusedChangeSheetProps = RefusedChangeProps & {
  readonly onRetry: () => void;
  readonly onDiscard: () => void;
  readonly onClose: () => void;
};

export function RefusedChangeSheet({
  change,
  onRetry,
  onDiscard,
  onClose,
}: RefusedChangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { title } = useChangeText(change);
  const isOnline = useAppState((state) => state.isOnline);
  const closeAndRun = (action: () => void) => () => {
    onClose();
    action();
  };
  return (
    <BottomSheet title={title} onClose={onClose}>
      <AppText color="textSecondary">
        {t(`sync.refused.reasons.${change.entry.refusal ?? 'rejected'}`)}
      </AppText>
      <Button
        label={t('common.actions.retry')}
        disabled={!isOnline}
        onPress={closeAndRun(onRetry)}
      />
      <Button variant="danger" label={t('sync.refused.discard')} onPress={closeAndRun(onDiscard)} />
    </BottomSheet>
  );
}
