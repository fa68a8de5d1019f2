import { normalizeText } from '../../text/normalizeText';
import {
  CONTACT_SLOTS,
  type ColumnMapping,
  type ContactPart,
  type PlayerField,
  type RosterField,
} from './rosterFields';

/** Where several columns match one field, the earlier pattern wins: "Jersey" beats "#". */
const PLAYER_PATTERNS: readonly (readonly [PlayerField, RegExp])[] = [
  ['firstName', /^(?:(?:first|given|fore|christian|f) ?names?|first|vorname|prenom|nombre|imie)$/],
  ['lastName', /^(?:(?:last|family|sur|second|l) ?name|last|nachname|apellidos?|nazwisko)$/],
  ['fullName', /^(?:(?:full ?)?names?(?: (?:last first|first last|surname))?|last first|nom)$/],
  ['fullName', /^(?:players?|athlete|child|spieler|joueur|jugador)$/],
  [
    'number',
    /^(?:(?:jersey|shirt|uniform) ?(?:number|num|no|nr|#)?|(?:squad|kit) ?(?:number|no|#))$/,
  ],
  ['number', /^(?:number|num|no|nr|n|#|nummer|numero|numer|dorsal)$/],
  ['position', /^(?:(?:primary |main |preferred )?positions?|pos|poste|posicion|pozycja)$/],
  ['position', /^role$/],
  [
    'birthDate',
    /^(?:d ?o ?b|born|date ?of ?birth|birth ?(?:date|day)|geburtsdatum|date de naissance|fecha de nacimiento|data urodzenia)(?: [dmy ]+)?$/,
  ],
];
const PLAYER_PREFIX_PATTERN =
  /^(?:player|athlete|child|participant|student|member)(?: ?s\b)? ?(?=.)/;
const CONTACT_OWNER_PATTERN = /parent|guardian|carer|contact|mother|father|\b(?:mum|mom|dad)\b/;
const CONTACT_NAME_PATTERN =
  /^(?:(?:parent|guardian|carer|contact|emergency|primary|mother|father|mum|mom|dad|full|first|last|name|surname|or|s|\d) ?)+$/;

export type ContactRelation = 'mother' | 'father' | 'parent' | 'player';

/** "Parent1_E-Mail" becomes "parent 1 e mail". */
function normalizeHeader(header: string): string {
  return normalizeText(header.replace(/([a-z])([A-Z\d])/g, '$1 $2'))
    .replace(/[^a-z\d#]+/g, ' ')
    .trim();
}

function findPlayerPatternIndex(name: string): number {
  const names = [name, name.replace(PLAYER_PREFIX_PATTERN, '')];
  return PLAYER_PATTERNS.findIndex(([, pattern]) => names.some((text) => pattern.test(text)));
}

function getContactPart(name: string): ContactPart | null {
  const hasOwner = CONTACT_OWNER_PATTERN.test(name);
  if (/mail\b/.test(name)) return 'Email';
  if (/phone|mobile|telefon|\b(?:cell|tel)\b/.test(name)) return 'Phone';
  if (hasOwner && /(?:number|\bno|#)$/.test(name)) return 'Phone';
  return hasOwner && CONTACT_NAME_PATTERN.test(name) ? 'Name' : null;
}

export function getContactRelation(header: string): ContactRelation | null {
  const name = normalizeHeader(header);
  if (/mother|\b(?:mum|mom)\b/.test(name)) return 'mother';
  if (/father|\bdad\b/.test(name)) return 'father';
  if (/parent|guardian|carer/.test(name)) return 'parent';
  return PLAYER_PREFIX_PATTERN.test(name) ? 'player' : null;
}

/** Columns of one person share a slot. A column that names no person continues the previous one. */
function mapContactColumns(names: readonly string[]): ColumnMapping {
  const people: { readonly key: string; readonly parts: Set<ContactPart> }[] = [];
  return names.map((name) => {
    const part = getContactPart(name);
    if (part === null) return null;
    const owner = getContactRelation(name) ?? (name.includes('emergency') ? 'emergency' : '');
    const ownKey = owner + (name.match(/[2-9]/)?.[0] ?? '');
    const key = ownKey || (people.at(-1)?.key ?? '');
    const isNamePart = part === 'Name' && /first|last|surname/.test(name);
    let index = people.findIndex(
      (person) => person.key === key && (isNamePart || !person.parts.has(part)),
    );
    if (index < 0) index = people.push({ key, parts: new Set() }) - 1;
    people[index]?.parts.add(part);
    const slot = CONTACT_SLOTS[index];
    return slot === undefined ? null : (`contact${part}${slot}` as const);
  });
}

/** "Name" beside "Surname" is the first name, and beside "First name" it is the last name. */
function resolveFullName(mapping: ColumnMapping): ColumnMapping {
  const missingFields = (['firstName', 'lastName'] as const).filter(
    (field) => !mapping.includes(field),
  );
  if (missingFields.length === 2) return mapping;
  return mapping.map((field) => (field === 'fullName' ? (missingFields[0] ?? null) : field));
}

export function mapHeaderNames(headers: readonly string[]): ColumnMapping {
  const names = headers.map(normalizeHeader);
  const mapping: (RosterField | null)[] = [...mapContactColumns(names)];
  const patternIndexes = names.map(findPlayerPatternIndex);
  PLAYER_PATTERNS.forEach(([field], patternIndex) => {
    const columnIndex = patternIndexes.indexOf(patternIndex);
    if (columnIndex >= 0 && !mapping.includes(field)) mapping[columnIndex] = field;
  });
  return resolveFullName(mapping);
}
