export const CONTACT_SLOTS = [1, 2, 3] as const;
export type ContactSlot = (typeof CONTACT_SLOTS)[number];
export const CONTACT_PARTS = ['Name', 'Email', 'Phone'] as const;
export type ContactPart = (typeof CONTACT_PARTS)[number];

export const PLAYER_FIELDS = [
  'fullName',
  'firstName',
  'lastName',
  'number',
  'position',
  'birthDate',
] as const;
export type PlayerField = (typeof PLAYER_FIELDS)[number];

export type RosterField = PlayerField | `contact${ContactPart}${ContactSlot}`;
/** The field of each column by index, or null for a column that is not imported. */
export type ColumnMapping = readonly (RosterField | null)[];

export function isNameField(field: RosterField | null): boolean {
  return field === 'fullName' || field === 'firstName' || field === 'lastName';
}

/** Gives `field` to one column. Only a contact's name may span columns, which are then joined. */
export function remapColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: RosterField | null,
): ColumnMapping {
  const isExclusive = !field?.startsWith('contactName');
  return mapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return isExclusive && currentField === field ? null : currentField;
  });
}

export type RosterProblem = {
  readonly rowNumber: number;
  readonly value: string;
  readonly kind:
    | 'notPlayer'
    | 'missingName'
    | 'repeatedRow'
    | 'extraCells'
    | 'textTooLong'
    | 'numberChanged'
    | 'invalidNumber'
    | 'invalidDate'
    | 'invalidEmail'
    | 'invalidPhone';
  /** What is saved in place of `value`. */
  readonly savedValue?: string;
};
