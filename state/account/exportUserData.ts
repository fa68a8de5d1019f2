import { toCalendarDate } from '../../domain/dates/calendarDates';
import { buildFileName } from '../../exports/buildFileName';
import type { Member, Membership, Workspace } from '../../schemas/account';
import { COLLECTION_NAMES, type SyncedRecord } from '../../schemas/collections';
import type { AppStore } from '../AppState';
import { selectEntitlement } from '../subscription/subscriptionSelectors';
import { requireAccount } from './requireAccount';
import { readRepository } from './storedWorkspaces';

const EXPORT_FORMAT_VERSION = 1;

type ExportedWorkspace = Workspace &
  Pick<Member, 'role' | 'teamIds'> & {
    readonly lastSyncedAt: number | null;
    readonly records: object;
  };

function removeVersions({
  creationVersion,
  fieldVersions,
  seenVersions,
  ...fields
}: SyncedRecord): object {
  return fields;
}

async function exportWorkspace(
  store: AppStore,
  { workspace, member }: Membership,
): Promise<ExportedWorkspace> {
  const repository = await readRepository(store, workspace.id);
  await Promise.all(repository.listStatMatchIds().map((id) => repository.loadStats(id)));
  const records = COLLECTION_NAMES.map((name) => [
    name,
    repository.listEntries(name).map(({ record }) => removeVersions(record)),
  ]);
  return {
    ...workspace,
    role: member.role,
    teamIds: member.teamIds,
    lastSyncedAt: repository.checkpoint.value.lastSyncedAt,
    records: Object.fromEntries(records),
  };
}

/**
 * Shares one JSON file with every record that this device holds for the user, synced or not. Resolves
 * to the workspaces that never synced here, whose server records the file lacks.
 */
export async function exportUserData(store: AppStore): Promise<readonly Workspace[]> {
  const { clock, shareSheet } = store.services;
  const { user, memberships } = requireAccount(store);
  const now = clock.getTime();
  const data = {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: new Date(now).toISOString(),
    user,
    entitlement: selectEntitlement(store.getState()),
    workspaces: await Promise.all(
      memberships.map((membership) => exportWorkspace(store, membership)),
    ),
  };
  await shareSheet.shareFile({
    name: buildFileName([store.i18n.t('settings.export.fileName'), toCalendarDate(now)], 'json'),
    mimeType: 'application/json',
    content: JSON.stringify(data, null, 2),
  });
  return data.workspaces.filter(({ lastSyncedAt }) => lastSyncedAt === null);
}
