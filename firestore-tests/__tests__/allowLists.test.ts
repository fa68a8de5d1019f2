import { readFileSync } from 'node:fs';
import path from 'node:path';

import { COLLECTION_NAMES } from '../../schemas/collections';
import { LIVE_DOCUMENT_SCHEMAS } from '../../schemas/recordDocument';

const rules = readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8');

/** Returns the names in the first list after `marker`. */
function readNames(marker: string) {
  const [list = ''] = /\[[^\]]*\]/.exec(rules.slice(rules.indexOf(marker))) ?? [];
  return list.match(/\w+/g) ?? [];
}

it.each(COLLECTION_NAMES)('allows exactly the fields of the %s schema', (collection) => {
  const matchBlock = rules.slice(rules.indexOf(`match /${collection}/{documentId}`));
  const [validatorName] = /isValid\w+/.exec(matchBlock) ?? [];
  const allowedFields = [...readNames(`function ${validatorName}(`), ...readNames('hasFields(')];
  const schemaFields = [...Object.keys(LIVE_DOCUMENT_SCHEMAS[collection].shape), 'updatedAt'];
  expect(allowedFields.sort()).toEqual(schemaFields.sort());
});
