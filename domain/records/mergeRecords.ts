import { mapValues } from 'es-toolkit/object';

import {
  COLLECTIONS,
  type Attendance,
  type CollectionName,
  type RecordOf,
} from '../../schemas/collections';
import type { RecordMetadata, Version } from '../../schemas/recordMetadata';
import { mergeAttendanceMarks } from '../schedule/attendance';
import { compareVersions, getFieldVersion } from './versions';

/** The fields of each collection's schema. */
export const CONTENT_FIELD_NAMES = mapValues(COLLECTIONS, ({ fieldsSchema }) =>
  Object.keys(fieldsSchema.shape),
);

/** The fields that have a version. */
export const VERSIONED_FIELD_NAMES = mapValues(CONTENT_FIELD_NAMES, (fieldNames) => [
  ...fieldNames,
  'deletedAt',
]);

export function getFieldValue(record: RecordMetadata, fieldName: string): unknown {
  return record[fieldName as keyof RecordMetadata];
}

/** True when `left` holds a later version of fieldName than `right`. */
export function hasLaterField(
  left: RecordMetadata,
  right: RecordMetadata,
  fieldName: string,
): boolean {
  return compareVersions(getFieldVersion(left, fieldName), getFieldVersion(right, fieldName)) > 0;
}

/**
 * Takes the later version of each field. The result does not depend on the order of merges, except
 * that createdBy and ownerId, which have no version, come from `remote`.
 */
export function mergeRecords<Name extends CollectionName>(
  collection: Name,
  local: RecordOf<Name>,
  remote: RecordOf<Name>,
): RecordOf<Name> {
  // The two differ when two devices created the same id.
  const creationVersion =
    compareVersions(local.creationVersion, remote.creationVersion) > 0
      ? local.creationVersion
      : remote.creationVersion;

  const values: Record<string, unknown> = {};
  const fieldVersions: Record<string, Version> = {};
  for (const fieldName of VERSIONED_FIELD_NAMES[collection]) {
    const winner = hasLaterField(local, remote, fieldName) ? local : remote;
    const version = getFieldVersion(winner, fieldName);
    values[fieldName] = getFieldValue(winner, fieldName);
    if (compareVersions(version, creationVersion) !== 0) fieldVersions[fieldName] = version;
  }
  // Two coaches mark different players of one event, so attendance merges by player.
  if (collection === 'attendance') {
    Object.assign(values, mergeAttendanceMarks(local as Attendance, remote as Attendance));
  }

  const seenVersions: Record<string, number> = { ...remote.seenVersions };
  for (const [deviceId, time] of Object.entries(local.seenVersions)) {
    seenVersions[deviceId] = Math.max(time, seenVersions[deviceId] ?? time);
  }
  return { ...remote, ...values, creationVersion, fieldVersions, seenVersions };
}

/** True when merging `other` into `record` would change none of its versions. */
export function includesAllVersions(
  collection: CollectionName,
  record: RecordMetadata,
  other: RecordMetadata,
): boolean {
  return (
    Object.entries(other.seenVersions).every(
      ([deviceId, time]) => (record.seenVersions[deviceId] ?? -Infinity) >= time,
    ) &&
    !VERSIONED_FIELD_NAMES[collection].some((fieldName) => hasLaterField(other, record, fieldName))
  );
}
