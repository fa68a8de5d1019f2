import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../../components/ui/ActionSheet';
import { showToast } from '../../../components/ui/ToastOutlet';
import { formatTacticName } from '../../../domain/library/tacticNames';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import type { Tactic } from '../../../schemas/collections';
import { selectUserId } from '../../../state/library/librarySelectors';
import {
  copyTactic,
  deleteTactic,
  duplicateTactic,
  keepConflictCopy,
  restoreTactic,
} from '../../../state/library/tacticActions';
import { useLibraryCommands } from '../hooks/useLibraryCommands';

export function TacticMenu({ tactic }: { readonly tactic: Tactic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const runAction = useRunAction();
  const { openSheet, closeSheet } = useLibraryCommands();
  const isOwn = useAppState(selectUserId) === tactic.ownerId;
  const tacticId = tactic.id;

  function deleteWithUndo(): void {
    deleteTactic(store, tacticId);
    showToast({
      message: t('library.tactic.deleted'),
      action: {
        label: t('common.actions.undo'),
        onPress: () => runAction(() => restoreTactic(store, tacticId)),
      },
    });
  }

  function copyToLibrary(): void {
    copyTactic(store, tactic);
    showToast({ message: t('library.tactic.copied') });
  }

  const ownerActions: (SheetAction | false)[] = [
    tactic.conflictOf !== null && {
      title: t('library.tactic.keepCopy'),
      subtitle: t('library.tactic.keepCopyHint'),
      icon: 'checkmark-circle-outline',
      onPress: () => runAction(() => keepConflictCopy(store, tacticId)),
    },
    {
      title: t('common.actions.rename'),
      icon: 'create-outline',
      onPress: () => openSheet({ kind: 'renameTactic', tacticId }),
    },
    {
      title: t('common.actions.move'),
      icon: 'return-down-forward-outline',
      onPress: () => openSheet({ kind: 'moveTactic', tacticId }),
    },
    {
      title: t('common.actions.duplicate'),
      icon: 'copy-outline',
      onPress: () => runAction(() => duplicateTactic(store, tactic)),
    },
    {
      title: t('common.actions.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => runAction(deleteWithUndo),
    },
  ];
  const copyAction: SheetAction = {
    title: t('library.tactic.copyToLibrary'),
    icon: 'copy-outline',
    onPress: () => runAction(copyToLibrary),
  };

  return (
    <ActionSheet
      title={formatTacticName(tactic, t)}
      onClose={closeSheet}
      actions={[
        {
          title: t('library.tactic.present'),
          icon: 'expand-outline',
          onPress: () => navigation.navigate('TacticPresenter', { tacticId }),
        },
        {
          title: t('common.actions.share'),
          icon: 'share-outline',
          onPress: () => navigation.navigate('Share', { subject: { kind: 'tactic', tacticId } }),
        },
        ...(isOwn ? ownerActions : [copyAction]),
      ]}
    />
  );
}
