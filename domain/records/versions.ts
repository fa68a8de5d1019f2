import type { RecordMetadata, Version } from '../../schemas/recordMetadata';

/** Orders by time, then by deviceId, so that every device picks the same winner. */
export function compareVersions(left: Version, right: Version): number {
  if (left.time !== right.time) return left.time - right.time;
  if (left.deviceId === right.deviceId) return 0;
  return left.deviceId < right.deviceId ? -1 : 1;
}

export function getFieldVersion(record: RecordMetadata, fieldName: string): Version {
  return record.fieldVersions[fieldName] ?? record.creationVersion;
}

/** Returns the time of the record's newest version. */
export function getEditTime(record: RecordMetadata): number {
  return Math.max(...Object.values(record.seenVersions));
}
