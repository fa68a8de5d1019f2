import { omit } from 'es-toolkit/object';

import { toCalendarDate } from '../../domain/dates/calendarDates';
import { buildFileName } from '../../exports/buildFileName';
import type { Membership } from '../../schemas/account';
import { COLLECTION_NAMES } from '../../schemas/collections';
import type { AppStore } from '../AppState';
import { selectEntitlement } from '../subscription/subscriptionSelectors';
import { requireAccount } from './requireAccount';
import { readRepository } from './storedWorkspaces';

const EXPORT_FORMAT_VERSION = 1;

async function exportWorkspace(
  store: AppStore,
  { workspace, member }: Membership,
): Promise<object> {
  const repository = await readRepository(store, workspace.id);
  await Promise.all(
    [...repository.snapshot.matchSummaries.keys()].map((id) => repository.loadStats(id)),
  );
  const records = COLLECTION_NAMES.map((name) => [
    name,
    repository
      .listEntries(name)
      .map(({ record }) => omit(record, ['creationVersion', 'fieldVersions', 'seenVersions'])),
  ]);
  return {
    ...workspace,
    role: member.role,
    teamIds: member.teamIds,
    records: Object.fromEntries(records),
  };
}

/** Shares one JSON file with every record that this device holds for the user, synced or not. */
export async function exportUserData(store: AppStore): Promise<void> {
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
}
