import { sumBy } from 'es-toolkit/math';

import { toCalendarDate } from '../../domain/dates/calendarDates';
import { buildFileName } from '../../exports/buildFileName';
import type { RecordRepository } from '../../repositories/records/RecordRepository';
import { RESIDENT_COLLECTIONS } from '../../repositories/records/workspaceSnapshot';
import type { Membership, Workspace } from '../../schemas/account';
import type { AppStore } from '../AppState';
import { selectEntitlement } from '../subscription/subscriptionSelectors';
import { RecordSerializer } from './RecordSerializer';
import { requireAccount } from './requireAccount';
import { readRepository } from './storedWorkspaces';

const EXPORT_FORMAT_VERSION = 1;

type StoredWorkspace = Membership & { readonly repository: RecordRepository };

/** Returns the JSON of `fields`, which is not empty, with `json` as the value of one more key. */
function appendJsonField(fields: object, key: string, json: string): string {
  return `${JSON.stringify(fields).slice(0, -1)},\n"${key}":${json}}`;
}

function countSteps({ repository }: StoredWorkspace): number {
  return RESIDENT_COLLECTIONS.length + repository.listStatMatchIds().length;
}

async function serializeWorkspace(
  { workspace, member, repository }: StoredWorkspace,
  serializer: RecordSerializer,
): Promise<string> {
  const collectionTexts: string[] = [];
  for (const name of RESIDENT_COLLECTIONS) {
    const lines = await serializer.serializeRecords(repository.listEntries(name));
    collectionTexts.push(`\n"${name}":[${lines.join()}]`);
  }
  const statLines: string[] = [];
  for (const matchId of repository.listStatMatchIds()) {
    const entries = await repository.readStatEntries(matchId);
    statLines.push(...(await serializer.serializeRecords(entries)));
  }
  collectionTexts.push(`\n"stats":[${statLines.join()}]`);

  const { lastSyncedAt } = repository.checkpoint.value;
  const fields = { ...workspace, role: member.role, teamIds: member.teamIds, lastSyncedAt };
  return appendJsonField(fields, 'records', `{${collectionTexts.join()}}`);
}

/**
 * Shares one JSON file with every record that this device holds for the user, synced or not. Resolves
 * to the workspaces that never synced here, whose server records the file lacks. onProgress receives
 * a fraction from 0 to 1.
 */
export async function exportUserData(
  store: AppStore,
  onProgress: (fraction: number) => void,
): Promise<readonly Workspace[]> {
  const { clock, shareSheet } = store.services;
  const { user, memberships } = requireAccount(store);
  const now = clock.getTime();
  const fields = {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: new Date(now).toISOString(),
    user,
    entitlement: selectEntitlement(store.getState()),
  };
  const workspaces = await Promise.all(
    memberships.map(async (membership) => ({
      ...membership,
      repository: await readRepository(store, membership.workspace.id),
    })),
  );
  const serializer = new RecordSerializer(sumBy(workspaces, countSteps), onProgress);
  const workspaceTexts: string[] = [];
  for (const workspace of workspaces)
    workspaceTexts.push(await serializeWorkspace(workspace, serializer));

  onProgress(1);
  await shareSheet.shareFile({
    name: buildFileName([store.i18n.t('settings.export.fileName'), toCalendarDate(now)], 'json'),
    mimeType: 'application/json',
    content: appendJsonField(fields, 'workspaces', `[${workspaceTexts.join()}]`),
  });
  return workspaces
    .filter(({ repository }) => repository.checkpoint.value.lastSyncedAt === null)
    .map(({ workspace }) => workspace);
}
