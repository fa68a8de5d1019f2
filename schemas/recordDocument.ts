import { z } from 'zod';

import { COLLECTION_NAMES, COLLECTIONS, type CollectionName, type RecordOf } from './collections';
import { recordIdSchema, timestampSchema } from './primitives';
import { recordMetadataSchema } from './recordMetadata';

/**
 * A document under workspaces/{workspaceId}/{collection}. Its `id` is the record's id, and its
 * `ownerId` is the user who writes this document. Every write also increments `revision` and sets
 * `updatedAt` to the server's timestamp, which these schemas omit because each SDK has its own type.
 */
export type LiveDocument<Name extends CollectionName = CollectionName> = RecordOf<Name> & {
  readonly revision: number;
  readonly purgedAt: null;
};

const revisionSchema = z.int().min(1);

/** What remains after a purge: the fields that queries, rules and conflict detection need. */
const purgedDocumentSchema = recordMetadataSchema
  .pick({ id: true, createdBy: true, ownerId: true, seenVersions: true })
  .extend({
    teamId: recordIdSchema.nullish(),
    matchId: recordIdSchema.optional(),
    revision: revisionSchema,
    purgedAt: timestampSchema,
  });
export type PurgedDocument = z.infer<typeof purgedDocumentSchema>;

export type RecordDocument<Name extends CollectionName = CollectionName> =
  LiveDocument<Name> | PurgedDocument;

export const LIVE_DOCUMENT_SCHEMAS = Object.fromEntries<z.ZodObject>(
  COLLECTION_NAMES.map((name) => [
    name,
    recordMetadataSchema.extend({
      ...COLLECTIONS[name].fieldsSchema.shape,
      revision: revisionSchema,
      purgedAt: z.null(),
    }),
  ]),
) as Readonly<Record<CollectionName, z.ZodObject>>;

/** Returns null when `data` is not a valid document of `collection`. */
export function parseRecordDocument<Name extends CollectionName>(
  collection: Name,
  data: unknown,
): RecordDocument<Name> | null {
  const document =
    LIVE_DOCUMENT_SCHEMAS[collection].safeParse(data).data ??
    purgedDocumentSchema.safeParse(data).data;
  return (document as RecordDocument<Name> | undefined) ?? null;
}
