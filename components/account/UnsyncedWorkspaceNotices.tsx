import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
import {
  listUnsyncedWorkspaces,
  type UnsyncedWorkspace,
} from '../../state/account/storedWorkspaces';
import { switchWorkspace } from '../../state/account/workspaceActions';
import { Notice } from '../ui/Notice';

/** Names each closed workspace that has unsynced changes, since only the open one syncs. */
export function UnsyncedWorkspaceNotices(): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const runAction = useRunAction();
  const [workspaces, setWorkspaces] = useState<readonly UnsyncedWorkspace[]>([]);
  // A closed workspace cannot change, and opening another one mounts every screen anew.
  useEffect(() => {
    void runAction(async () => setWorkspaces(await listUnsyncedWorkspaces(store)));
  }, [runAction, store]);

  return (
    <>
      {workspaces.map(({ id, name, pendingCount }) => (
        <Notice
          key={id}
          tone="warning"
          icon="cloud-upload-outline"
          message={t('sync.otherWorkspace.message', { workspace: name, count: pendingCount })}
          action={{
            label: t('sync.otherWorkspace.open'),
            onPress: () => runAction(() => switchWorkspace(store, id)),
          }}
        />
      ))}
    </>
  );
}
