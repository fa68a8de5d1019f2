import fc from 'fast-check';

import { createSampleFields } from '../../../dev/testing/sync/sampleFields';
import type { Contact } from '../../../schemas/collections';
import { buildRecord, editRecord } from '../editRecord';
import { mergeRecords } from '../mergeRecords';
import { convertToDocument, editOriginalDocument, mergeDocuments } from '../recordDocuments';

const FIELDS = createSampleFields().contacts;

function createContext(deviceId: string, now: number) {
  return { userId: 'admin', deviceId, now };
}

function merge(left: Contact, right: Contact) {
  return mergeRecords('contacts', left, right);
}

const BASE = buildRecord('contact-1', FIELDS, createContext('origin', 5));

/** A record that deviceId edited, starting from BASE or from its own creation of the same id. */
function generateRecord(deviceId: string): fc.Arbitrary<Contact> {
  const edit = fc.tuple(fc.constantFrom('name', 'relation', 'phone'), fc.string(), fc.nat(10));
  return fc.tuple(fc.option(fc.nat(10)), fc.array(edit)).map(([creationTime, edits]) => {
    const fields = { ...FIELDS, name: deviceId };
    const created =
      creationTime === null
        ? BASE
        : buildRecord(BASE.id, fields, createContext(deviceId, creationTime));
    return edits.reduce(
      (record, [field, value, now]) =>
        editRecord(record, { [field]: value }, createContext(deviceId, now)),
      created,
    );
  });
}

function checkProperty(check: (a: Contact, b: Contact, c: Contact) => void) {
  const property = fc.property(
    generateRecord('a'),
    generateRecord('b'),
    generateRecord('c'),
    check,
  );
  fc.assert(property, { seed: 1 });
}

it('is commutative', () => {
  checkProperty((a, b) => expect(merge(a, b)).toEqual(merge(b, a)));
});

it('is associative', () => {
  checkProperty((a, b, c) => expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c))));
});

it('is idempotent', () => {
  checkProperty((a, b) => expect(merge(merge(a, b), b)).toEqual(merge(a, b)));
});

it('takes the later edit of a field', () => {
  const earlier = editRecord(BASE, { name: 'Earlier' }, createContext('b', 10));
  const later = editRecord(BASE, { name: 'Later' }, createContext('a', 11));
  expect(merge(later, earlier).name).toBe('Later');
});

it('lets an edit beat what its author had seen, even with a slow clock', () => {
  const first = editRecord(BASE, { name: 'First' }, createContext('a', 1000));
  const second = editRecord(first, { name: 'Second' }, createContext('b', 1));
  expect(merge(first, second).name).toBe('Second');
});

it("makes the server's edit of an original beat every replica", () => {
  const replicaRecord = editRecord(BASE, { invitedAt: 1 }, createContext('b', 9000));
  const replica = convertToDocument<'contacts'>(replicaRecord, 'coach', 1);
  const original = convertToDocument<'contacts'>(BASE, 'admin', 3);
  const edited = editOriginalDocument('contacts', [replica, original], { invitedAt: 2 }, 100);
  expect(edited).toMatchObject({ ownerId: 'admin', revision: 4 });
  expect(mergeDocuments('contacts', [edited, replica])?.invitedAt).toBe(2);
});
