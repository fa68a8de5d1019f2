import { pick } from 'es-toolkit/object';

import { AppError } from '../../domain/errors/AppError';
import { canWriteRecord, type Actor } from '../../domain/permissions/permissions';
import { buildRecord, editRecord, type EditContext } from '../../domain/records/editRecord';
import type {
  EntryChange,
  RecordAddress,
  RecordEntry,
} from '../../repositories/records/recordEntry';
import type { RecordRepository } from '../../repositories/records/RecordRepository';
import {
  COLLECTIONS,
  type CollectionName,
  type FieldsOf,
  type RecordOf,
} from '../../schemas/collections';

/** A record's id, or for a stat the record itself, because stats are stored by matchId. */
export type RecordReference<Name extends CollectionName> = Name extends 'stats'
  ? { readonly id: string; readonly matchId: string }
  : string;

/** Collects validated edits. writeRecords applies all of them or, when one throws, none. */
export class RecordTransaction {
  private readonly changes = new Map<string, EntryChange>();

  constructor(
    private readonly repository: RecordRepository,
    private actor: Actor,
    private readonly context: EditContext,
    private readonly generateId: () => string,
  ) {}

  /** Creates a record. If `id` names an existing record, that one is restored and overwritten. */
  create<Name extends CollectionName>(
    collection: Name,
    fields: FieldsOf<Name>,
    id = this.generateId(),
  ): RecordOf<Name> {
    const validFields = parseFields(collection, fields);
    const address = {
      collection,
      id,
      matchId: 'matchId' in validFields ? (validFields.matchId as string) : undefined,
    };
    if (this.findEntry(address)) return this.edit(address, { ...validFields, deletedAt: null });

    const record = buildRecord(id, validFields, this.context) as RecordOf<Name>;
    this.assertWritable(collection, record, true);
    const entry = { record, isPending: true, revision: 0 };
    if (collection !== 'teams') return this.stage(collection, entry);
    this.actor = { ...this.actor, teamIds: [...this.actor.teamIds, id] };
    return this.stage(collection, { ...entry, isUnregistered: true });
  }

  update<Name extends CollectionName>(
    collection: Name,
    reference: RecordReference<Name>,
    changes: Partial<FieldsOf<Name>>,
  ): RecordOf<Name> {
    const address = toAddress(collection, reference);
    const fields = parseFields(collection, { ...this.getEntry(address).record, ...changes });
    return this.edit(address, pick(fields, Object.keys(changes) as (keyof FieldsOf<Name>)[]));
  }

  delete<Name extends CollectionName>(collection: Name, reference: RecordReference<Name>): void {
    this.edit(toAddress(collection, reference), { deletedAt: this.context.now });
  }

  restore<Name extends CollectionName>(collection: Name, reference: RecordReference<Name>): void {
    this.edit(toAddress(collection, reference), { deletedAt: null });
  }

  listChanges(): EntryChange[] {
    return [...this.changes.values()];
  }

  private edit<Name extends CollectionName>(
    address: RecordAddress<Name>,
    changes: object,
  ): RecordOf<Name> {
    const entry = this.getEntry(address);
    const record = editRecord(entry.record, changes, this.context);
    if (record === entry.record) return record;
    this.assertWritable(address.collection, record, false);
    return this.stage(address.collection, {
      ...entry,
      record,
      isPending: true,
      refusal: undefined,
    });
  }

  private stage<Name extends CollectionName>(
    collection: Name,
    entry: RecordEntry<Name>,
  ): RecordOf<Name> {
    this.changes.set(`${collection}/${entry.record.id}`, { collection, entry });
    return entry.record;
  }

  private findEntry<Name extends CollectionName>(
    address: RecordAddress<Name>,
  ): RecordEntry<Name> | undefined {
    const stagedEntry = this.changes.get(`${address.collection}/${address.id}`)?.entry;
    return (stagedEntry as RecordEntry<Name> | undefined) ?? this.repository.getEntry(address);
  }

  private getEntry<Name extends CollectionName>(address: RecordAddress<Name>): RecordEntry<Name> {
    const entry = this.findEntry(address);
    if (!entry)
      throw new AppError(
        `${address.collection}/${address.id} does not exist`,
        'common.errors.notFound',
      );
    return entry;
  }

  private assertWritable<Name extends CollectionName>(
    collection: Name,
    record: RecordOf<Name>,
    isNew: boolean,
  ): void {
    if (canWriteRecord(this.actor, collection, record, isNew)) return;
    throw new AppError(
      `Role ${this.actor.role} may not write ${collection}/${record.id}`,
      'common.errors.notAllowed',
    );
  }
}

function toAddress<Name extends CollectionName>(
  collection: Name,
  reference: RecordReference<CollectionName>,
): RecordAddress<Name> {
  return typeof reference === 'string'
    ? { collection, id: reference }
    : { collection, id: reference.id, matchId: reference.matchId };
}

function parseFields<Name extends CollectionName>(
  collection: Name,
  fields: object,
): FieldsOf<Name> {
  const result = COLLECTIONS[collection].fieldsSchema.safeParse(fields);
  if (result.success) return result.data as FieldsOf<Name>;
  throw new AppError(
    `Invalid ${collection} fields: ${result.error.message}`,
    'common.errors.invalidValue',
  );
}
