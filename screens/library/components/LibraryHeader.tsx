import truncate from 'es-toolkit/compat/truncate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/ui/IconButton';
import { TabHeader } from '../../../components/ui/ScreenHeader';
import { useAppState } from '../../../hooks/useAppStore';
import { useSyncLabel } from '../../../hooks/useSyncLabel';
import { selectMembership } from '../../../state/account/accountSelectors';
import { useLibraryCommands } from '../hooks/useLibraryCommands';

/** A longer name would push the sync state out of the one-line label. */
const MAX_WORKSPACE_NAME_LENGTH = 16;

export function LibraryActions(): ReactElement {
  const { t } = useTranslation();
  const { openSheet, startNewTactic } = useLibraryCommands();
  return (
    <>
      <IconButton
        variant="outlined"
        icon="folder-outline"
        label={t('library.folder.new')}
        onPress={() => openSheet({ kind: 'newFolder', folderId: null })}
      />
      <IconButton
        variant="primary"
        icon="add"
        label={t('library.tactic.new')}
        onPress={() => startNewTactic(null)}
      />
    </>
  );
}

export function LibraryHeader(): ReactElement {
  const { t } = useTranslation();
  const workspaceName = useAppState((state) => selectMembership(state)?.workspace.name ?? '');
  const syncLabel = useSyncLabel();
  const shortName = truncate(workspaceName, { length: MAX_WORKSPACE_NAME_LENGTH, omission: '…' });
  return (
    <TabHeader
      label={`${shortName} · ${syncLabel}`}
      title={t('common.tabs.Library')}
      actions={<LibraryActions />}
    />
  );
}
