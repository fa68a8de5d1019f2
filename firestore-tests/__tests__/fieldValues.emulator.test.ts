import { range } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object';
import { z } from 'zod';

import { COLLECTION_NAMES, COLLECTIONS, type CollectionName } from '../../schemas/collections';
import { buildDocument, isAllowed, RulesClub } from '../support/RulesClub';

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** The rules compare these with the writer or the path, which other tests cover. */
const IDENTITY_FIELDS = ['teamId', 'authorId'];

function listNeighbours(limit: number | undefined) {
  const isStated = limit !== undefined && Math.abs(limit) < Number.MAX_SAFE_INTEGER;
  return isStated ? [limit - 1, limit, limit + 1] : [];
}

/** Returns values on both sides of each limit that `schema` states. */
function listBoundaryValues(schema: JsonSchema, sampleValue: unknown): unknown[] {
  const lengths = [...listNeighbours(schema.maxLength), ...(schema.minLength ? [0, 1] : [])];
  const hasFormat = schema.format !== undefined || schema.pattern !== undefined;
  return [
    ...(schema.anyOf ?? []).flatMap((option) => listBoundaryValues(option, sampleValue)),
    ...(schema.enum ? [...schema.enum, 'unknown'] : []),
    ...(schema.pattern ? ['not valid!'] : []),
    ...(hasFormat ? [] : lengths.map((length) => 'x'.repeat(length))),
    ...listNeighbours(schema.minimum),
    ...listNeighbours(schema.maximum),
    ...listNeighbours(schema.maxItems).map((length) =>
      Array(length).fill((sampleValue as unknown[])[0]),
    ),
  ];
}

let club: RulesClub;
beforeAll(async () => {
  club = await RulesClub.create();
});

async function isAccepted(collection: CollectionName, document: { id: string }) {
  await club.removeDocument(collection, document.id);
  return isAllowed(club.write('admin', collection, document));
}

describe.each(COLLECTION_NAMES)('%s', (collection) => {
  const fieldSchemas = Object.entries<z.ZodType>(COLLECTIONS[collection].fieldsSchema.shape);

  it('accepts and denies the same field values as its schema', async () => {
    const disagreements: string[] = [];
    for (const [field, schema] of fieldSchemas) {
      if (IDENTITY_FIELDS.includes(field)) continue;
      const sample: Record<string, unknown> = buildDocument(collection, 'admin');
      const jsonSchema = z.toJSONSchema(schema, { io: 'input' });
      for (const value of [null, 1.5, ...listBoundaryValues(jsonSchema, sample[field])]) {
        // The rules check an address's length, and leave its syntax to the app.
        if (field === 'email' && typeof value === 'string') continue;
        const document = buildDocument(collection, 'admin', { [field]: value });
        if ((await isAccepted(collection, document)) !== schema.safeParse(value).success) {
          disagreements.push(`${field}: ${JSON.stringify(value).slice(0, 40)}`);
        }
      }
    }
    expect(disagreements).toEqual([]);
  });

  it('requires every field', async () => {
    const fields = Object.keys(buildDocument(collection, 'admin'));
    const optionalFields: string[] = [];
    for (const field of fields) {
      const document = buildDocument(collection, 'admin');
      await club.removeDocument(collection, document.id);
      const data = omit(document, [field as 'revision']);
      if (await isAllowed(club.write('admin', collection, data, document.id))) {
        optionalFields.push(field);
      }
    }
    expect(optionalFields).toEqual([]);
  });

  it('denies an unknown field', async () => {
    const document = buildDocument(collection, 'admin');
    expect(await isAccepted(collection, { ...document, isPremium: true } as never)).toBe(false);
    expect(await isAccepted(collection, document)).toBe(true);
  });
});

it.each(['é', '⚽', '🥅'])(
  'accepts the longest name of "%s" that the schema does',
  async (character) => {
    const name = range(1, 62)
      .map((count) => character.repeat(count))
      .findLast((text) => COLLECTIONS.folders.fieldsSchema.shape.name.safeParse(text).success);
    expect(await isAccepted('folders', buildDocument('folders', 'admin', { name }))).toBe(true);
  },
);
