import { readJsonValue, writeJsonValue } from '../../repositories/jsonValues';
import { getWorkspacePrefix } from '../../repositories/storageKeys';
import { SCOREBOOK_SETTING_SCHEMAS, type ScorebookSettings } from '../../schemas/scorebookSettings';
import type { AppStore } from '../AppState';

function getSettingKey(store: AppStore, name: keyof ScorebookSettings, recordId: string): string {
  const { openWorkspace } = store.getState();
  if (!openWorkspace) throw new Error('openWorkspace is null');
  const prefix = getWorkspacePrefix(openWorkspace.userId, openWorkspace.workspaceId);
  return `${prefix}scorebook/${name}/${recordId}`;
}

export function readScorebookSetting<Name extends keyof ScorebookSettings>(
  store: AppStore,
  name: Name,
  recordId: string,
): Promise<ScorebookSettings[Name] | null> {
  const key = getSettingKey(store, name, recordId);
  return readJsonValue(store.services.storage, key, SCOREBOOK_SETTING_SCHEMAS[name]);
}

export function writeScorebookSetting<Name extends keyof ScorebookSettings>(
  store: AppStore,
  name: Name,
  recordId: string,
  value: ScorebookSettings[Name],
): Promise<void> {
  return writeJsonValue(store.services.storage, getSettingKey(store, name, recordId), value);
}
