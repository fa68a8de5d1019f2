import type { z } from 'zod';

import { emailSchema } from '../../../schemas/primitives';
import { phoneSchema, type ContactValues, type PlayerValues } from '../../../schemas/teamForms';
import { contactFieldsSchema, playerFieldsSchema } from '../../../schemas/teams';
import { isAmbiguousDate, readBirthDate, type DateOrder } from './birthDates';
import { splitNameCell, isBlankCell, parseShirtNumber, splitFullName } from './cellValues';
import type { ContactRelation } from './headerNames';
import type { RosterRow } from './readRosterTable';
import type { ColumnMapping, ContactSlot, RosterField, RosterProblem } from './rosterFields';

const PUNCTUATION_PATTERN = /^[-–—?.,_*=`]*$/;

/** `name` is empty when the roster has only an address. */
export type RosterContact = Omit<ContactValues, 'relation'> & {
  readonly relation: ContactRelation | null;
};

export type RosterPlayer = PlayerValues & {
  readonly rowNumber: number;
  readonly contacts: readonly RosterContact[];
};

export type RowContext = {
  readonly mapping: ColumnMapping;
  readonly relationBySlot: ReadonlyMap<ContactSlot, ContactRelation | null>;
  readonly dateOrder: DateOrder | null;
  readonly today: string;
};

/** Converts the cells of one row, and lists each value that is changed or left out. */
export class RosterRowReader {
  readonly problems: RosterProblem[] = [];

  constructor(
    private readonly row: RosterRow,
    private readonly context: RowContext,
  ) {}

  readPlayer(): RosterPlayer {
    const { name, numberText, position } = splitNameCell(this.getText('fullName'));
    const names = splitFullName(name);
    const { shape } = playerFieldsSchema;
    return {
      rowNumber: this.row.rowNumber,
      firstName: this.limitLength(this.getText('firstName') || names.firstName, shape.firstName),
      lastName: this.limitLength(this.getText('lastName') || names.lastName, shape.lastName),
      number: this.readNumber(this.getValue('number') || numberText),
      position: this.limitLength(this.getValue('position') || position, shape.position),
      birthDate: this.readDate(this.getValue('birthDate')),
      contacts: [...this.context.relationBySlot].flatMap(([slot, relation]) =>
        this.readContacts(slot, relation),
      ),
    };
  }

  private getText(field: RosterField): string {
    return this.row.cells
      .filter(
        (text, index) => this.context.mapping[index] === field && !PUNCTUATION_PATTERN.test(text),
      )
      .join(' ');
  }

  /** Also treats "n/a" and "none" as blank, which getText keeps because Na and None are names. */
  private getValue(field: RosterField): string {
    const text = this.getText(field).normalize('NFKC');
    return isBlankCell(text) ? '' : text;
  }

  private addProblem(kind: RosterProblem['kind'], value: string, savedValue?: string): void {
    this.problems.push({ rowNumber: this.row.rowNumber, kind, value, savedValue });
  }

  private limitLength(text: string, { maxLength }: z.ZodString): string {
    if (maxLength === null || text.length <= maxLength) return text;
    const savedText = text.slice(0, maxLength).trim();
    this.addProblem('textTooLong', text, savedText);
    return savedText;
  }

  private readNumber(text: string): number | null {
    if (text === '') return null;
    const number = parseShirtNumber(text);
    if (number === null) this.addProblem('invalidNumber', text);
    else if (/^\D*0\d/.test(text)) this.addProblem('numberChanged', text, String(number));
    return number;
  }

  /** An ambiguous date is null until dateOrder is known. */
  private readDate(text: string): string | null {
    if (text === '') return null;
    const { dateOrder, today } = this.context;
    const readings = readBirthDate(text, today);
    if (isAmbiguousDate(readings)) return dateOrder && readings[dateOrder];
    const date = readings.dayFirst ?? readings.monthFirst;
    if (date === null) this.addProblem('invalidDate', text);
    return date;
  }

  private keepValid(
    texts: readonly string[],
    schema: z.ZodType,
    kind: RosterProblem['kind'],
  ): string[] {
    return texts.filter((text) => {
      if (text === '') return false;
      const isValid = schema.safeParse(text).success;
      if (!isValid) this.addProblem(kind, text);
      return isValid;
    });
  }

  /** A cell with several addresses gives one contact for each. */
  private readContacts(slot: ContactSlot, relation: ContactRelation | null): RosterContact[] {
    const name = this.limitLength(
      this.getValue(`contactName${slot}`),
      contactFieldsSchema.shape.name,
    );
    const emailTexts = this.getValue(`contactEmail${slot}`)
      .split(/ ?[;,/] ?/)
      .map((text) => text.replace(/^mailto:|^.*<|>$/g, ''));
    const phoneTexts = this.getValue(`contactPhone${slot}`).split(/ ?[;,] ?| \/ (?=.{9})| or /);
    const emails = this.keepValid(emailTexts, emailSchema, 'invalidEmail');
    const phones = this.keepValid(phoneTexts, phoneSchema, 'invalidPhone');
    const contactCount = Math.max(emails.length, phones.length, name === '' ? 0 : 1);
    return Array.from({ length: contactCount }, (_, index) => ({
      name,
      relation,
      email: emails[index] ?? null,
      phone: phones[index] ?? null,
    }));
  }
}
