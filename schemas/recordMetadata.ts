import { z } from 'zod';

import { recordIdSchema, timestampSchema, userIdSchema } from './primitives';

const deviceIdSchema = z.string().min(1).max(64);

export const versionSchema = z.object({ time: timestampSchema, deviceId: deviceIdSchema });
export type Version = z.infer<typeof versionSchema>;

export const recordMetadataSchema = z.object({
  id: recordIdSchema,
  createdBy: userIdSchema,
  /** Owner of the original document. Equals createdBy until the server transfers the record. */
  ownerId: userIdSchema,
  /** Versioned and merged like a field. */
  deletedAt: timestampSchema.nullable(),
  /** The version of every field that is absent from fieldVersions. */
  creationVersion: versionSchema,
  fieldVersions: z.record(z.string(), versionSchema),
  /** For each device id, the time of that device's newest version in this record. */
  seenVersions: z.record(deviceIdSchema, timestampSchema),
});
export type RecordMetadata = z.infer<typeof recordMetadataSchema>;
