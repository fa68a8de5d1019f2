import { isEqual } from 'es-toolkit/predicate';

import type { RecordMetadata } from '../../schemas/recordMetadata';
import { getEditTime } from './versions';

export type EditContext = {
  readonly userId: string;
  readonly deviceId: string;
  readonly now: number;
};

export function buildRecord<Fields extends object>(
  id: string,
  fields: Fields,
  { userId, deviceId, now }: EditContext,
): Fields & RecordMetadata {
  return {
    ...fields,
    id,
    createdBy: userId,
    ownerId: userId,
    deletedAt: null,
    creationVersion: { time: now, deviceId },
    fieldVersions: {},
    seenVersions: { [deviceId]: now },
  };
}

/**
 * Gives each changed field a version later than any in `record`, so the edit beats what its author
 * had seen even when `now` is wrong. Returns `record` itself when no value differs.
 */
export function editRecord<Value extends RecordMetadata>(
  record: Value,
  changes: Partial<Value>,
  { deviceId, now }: EditContext,
): Value {
  const changedEntries = Object.entries(changes).filter(
    ([fieldName, value]) =>
      value !== undefined && !isEqual(value, record[fieldName as keyof Value]),
  );
  if (changedEntries.length === 0) return record;

  const version = { time: Math.max(now, getEditTime(record) + 1), deviceId };
  return {
    ...record,
    ...Object.fromEntries(changedEntries),
    fieldVersions: {
      ...record.fieldVersions,
      ...Object.fromEntries(changedEntries.map(([fieldName]) => [fieldName, version])),
    },
    seenVersions: { ...record.seenVersions, [deviceId]: version.time },
  };
}
