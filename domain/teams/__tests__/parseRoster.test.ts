import fc from 'fast-check';

import { AppError } from '../../errors/AppError';
import { parseRoster } from '../parseRoster';
import { readRosterPlayers } from '../roster/readRosterPlayers';
import { isNameField, remapColumn } from '../roster/rosterFields';

const TODAY = '2027-01-11';
const EXPECTED_PLAYERS = [
  ['Ana', 'Ruiz', 7, 'FW'],
  ['Zoë', 'van der Berg', 1, 'GK'],
  ['Li', "O'Neill", 23, 'DF'],
];

function parsePlayers(text) {
  return parseRoster(text, TODAY).players.map((player) => [
    player.firstName,
    player.lastName,
    player.number,
    player.position,
  ]);
}

function parseBirthDates(...dates) {
  const rows = dates.map((date, index) => `Player ${'ABC'[index]};${date}`);
  return parseRoster(['Name;DOB', ...rows].join('\n'), TODAY);
}

describe('layouts', () => {
  const rows = "7,Ana Ruiz,FW\n1,Zoë van der Berg,GK\n23,Li O'Neill,DF";
  const csv = `Number,Name,Position\n${rows}`;

  it.each([
    ['commas', csv],
    ['semicolons', csv.replaceAll(',', ';')],
    ['tabs', csv.replaceAll(',', '\t')],
    ['spaces after the commas', csv.replaceAll(',', ', ')],
    ['a byte-order mark and CRLF', `\ufeff${csv.replaceAll('\n', '\r\n')}\r\n`],
    ['a title above the header', `Riverside U12, spring\n\n${csv}`],
    ['a title that is also a column name', `Players,,\n${csv}`],
    ['a separator hint', `sep=;\n${csv.replaceAll(',', ';')}`],
    ['empty rows', `${csv.replaceAll('\n', '\n,,\n\n')}\n\n`],
    ['an empty first column', csv.replace(/^/gm, ',')],
    ['no header', rows],
    ['dashes between the values', rows.replaceAll(',', ' - ')],
    ['a title and no header', `Riverside U12\n${rows}`],
    ['an upper-case header', `JERSEY #,PLAYER NAME,POS.\n${rows}`],
    ['a header in unknown words', `Rugnummer,Speler,Plek\n${rows}`],
    ['a repeated header and a total', `${csv}\nNumber,Name,Position\n,Total,3`],
    ['group headings', csv.replace('\n1,', '\n,Goalkeepers,\n1,')],
    ['"#7"', csv.replace(/^(?=\d)/gm, '#')],
    ['"7.0"', csv.replace(/^\d+/gm, '$&.0')],
    [
      'a row index beside the shirt number',
      "#,Name,Jersey,Pos\n1,Ana Ruiz,7,FW\n2,Zoë van der Berg,1,GK\n3,Li O'Neill,23,DF",
    ],
    [
      'two name columns',
      "last_name,firstName,No.,Position\nRuiz,Ana,7,FW\nvan der Berg,Zoë,1,GK\nO'Neill,Li,23,DF",
    ],
    [
      'Name beside Surname',
      "Name,Surname,Shirt,Position\nAna,Ruiz,7,FW\nZoë,van der Berg,1,GK\nLi,O'Neill,23,DF",
    ],
    [
      'two name columns and no header',
      "Ana\tRuiz\t7\tFW\nZoë\tvan der Berg\t1\tGK\nLi\tO'Neill\t23\tDF",
    ],
    [
      '"Last, First"',
      `No,Player,Pos\n7, "Ruiz, Ana",FW\n1,"van der Berg, Zoë",GK\n23,"O'Neill, Li",DF`,
    ],
    [
      '"Last, First" between semicolons',
      "7;Ruiz, Ana;FW\n1;van der Berg, Zoë;GK\n23;O'Neill, Li;DF",
    ],
    ['a row index and no header', "1,Ana Ruiz,7,FW\n2,Zoë van der Berg,1,GK\n3,Li O'Neill,23,DF"],
    ['spaces between the values', rows.replaceAll(',', ' ')],
    ['positions in brackets', "7. Ana Ruiz (FW)\n1. Zoë van der Berg (GK)\n23. Li O'Neill (DF)"],
    ['a team column and no header', rows.replace(/^/gm, 'Riverside Girls,2027,')],
  ])('reads a roster with %s', (_layout, text) => {
    expect(parsePlayers(text)).toEqual(EXPECTED_PLAYERS);
  });

  it.each([
    ['Ana Ruiz\nLi Wei', null],
    ['Name\nRuiz, Ana\nWei, Li', null],
    ['Ruiz, Ana\nWei, Li', null],
    ['- Ana Ruiz\n- Li Wei', null],
    ['7 Ana Ruiz\n8 Li Wei', 7],
    ['Ana Ruiz (#7)\nLi Wei (#8)', 7],
    ['7.Ana Ruiz\n8.Li Wei', 7],
    ['1) Ana Ruiz (7)\n2) Li Wei #9', 7],
  ])('reads the single column %j', (text, expectedNumber) => {
    expect(parsePlayers(text)[0]).toEqual(['Ana', 'Ruiz', expectedNumber, '']);
  });

  it('reads names that are listed on one line', () => {
    expect(parsePlayers('Ana Ruiz, Li Wei, Bo Lee').map(([firstName]) => firstName)).toEqual([
      'Ana',
      'Li',
      'Bo',
    ]);
  });

  it('reads first names that are listed on one line', () => {
    expect(parsePlayers('Ana, Li, Bo, Max').map(([firstName]) => firstName)).toEqual([
      'Ana',
      'Li',
      'Bo',
      'Max',
    ]);
  });

  it.each(['Li Wing', 'ANA ST', 'Ana Ruiz (captain)'])(
    'reads no position from the name %j',
    (name) => {
      expect(parsePlayers(`Name\n${name}`)[0][3]).toBe('');
    },
  );

  it.each([
    ['1. Ana Ruiz\n2. Li Wei', true],
    ['1. Ana Ruiz\n2. Li Wei\n4. Bo Lee', true],
    ['1.\tAna Ruiz\n2.\tLi Wei', true],
    ['#,Name\n1,Ana Ruiz\n2,Li Wei', true],
    ['1. Ana Ruiz (7)\n2. Li Wei (9)', false],
    ['1,Ana Ruiz\n9,Li Wei', false],
    ['Ana Ruiz\nLi Wei', false],
  ])('reports isNumberedList for %j as %s', (text, expected) => {
    expect(parseRoster(text, TODAY).isNumberedList).toBe(expected);
  });

  it('keeps a player who has one name', () => {
    expect(parsePlayers('Name,No\nMarta,10')).toEqual([['Marta', '', 10, '']]);
  });

  it('keeps a suffix with the last name', () => {
    expect(parsePlayers('Name;No\nTim Hale, Jr.;10')).toEqual([['Tim', 'Hale Jr.', 10, '']]);
  });

  it('reads two name columns before an empty one', () => {
    expect(parsePlayers('Ana,Ruiz,\nLi,Wei,')[0]).toEqual(['Ana', 'Ruiz', null, '']);
  });

  it('reads the same table under another mapping', () => {
    const { table, mapping } = parseRoster('Name,No,Away\nAna Ruiz,7,17', TODAY);

    const { players } = readRosterPlayers(table, {
      mapping: remapColumn(mapping, 2, 'number'),
      dateOrder: null,
      today: TODAY,
    });

    expect(players[0].number).toBe(17);
  });
});

describe('birth dates', () => {
  it.each([
    '2012-03-25',
    '2012/3/25',
    '2012-03-25T00:00:00.000Z',
    '25/03/2012',
    '3/25/2012 12:00 AM',
    '25.3.12',
    '25-Mar-12',
    '25th March 2012',
    'Sun, March 25, 2012',
    '20120325',
    '40993',
  ])('reads %s', (text) => {
    expect(parseBirthDates(text).players[0].birthDate).toBe('2012-03-25');
  });

  it('puts a two-digit year that would be in the future in the last century', () => {
    expect(parseBirthDates('25/03/98').players[0].birthDate).toBe('1998-03-25');
  });

  it.each([
    ['25/03/2012', '2012-04-03'],
    ['03/25/2012', '2012-03-04'],
  ])('takes the order of 03/04/2012 from %s', (evidence, expectedDate) => {
    expect(parseBirthDates('03/04/2012', evidence).players[0].birthDate).toBe(expectedDate);
  });

  it.each([[['03/04/2012', '05/05/2012']], [['03/04/2012', '25/03/2012', '03/25/2012']]])(
    'asks for the order of %j and guesses no date',
    (dates) => {
      const { ambiguousDate, players } = parseBirthDates(...dates);

      expect(ambiguousDate).toEqual({
        text: '03/04/2012',
        dayFirst: '2012-04-03',
        monthFirst: '2012-03-04',
      });
      expect(players[0].birthDate).toBeNull();
    },
  );

  it('does not take the order from a date whose other reading is in the future', () => {
    expect(parseBirthDates('03/04/2012', '02/01/2027').players[0].birthDate).toBeNull();
  });
});

describe('contacts', () => {
  it('groups the columns of each parent', () => {
    const { players } = parseRoster(
      "Player,Mother's name,Father's name,Mother e-mail,Father mobile\nAna Ruiz,Eva Ruiz,Raúl Ruiz,eva@mail.test,+34 600 000 000",
    );

    expect(players[0].contacts).toEqual([
      { name: 'Eva Ruiz', relation: 'mother', email: 'eva@mail.test', phone: null },
      { name: 'Raúl Ruiz', relation: 'father', email: null, phone: '+34 600 000 000' },
    ]);
  });

  it('joins the first and last name of a parent', () => {
    const { players } = parseRoster(
      'Player First Name,Player Last Name,Parent 1 First Name,Parent 1 Last Name,Email,Phone number\nAna,Ruiz,Eva,Soto,eva@mail.test,(555) 010-0100',
    );

    expect(players[0].contacts).toEqual([
      { name: 'Eva Soto', relation: 'parent', email: 'eva@mail.test', phone: '(555) 010-0100' },
    ]);
  });

  it('reads a Contact column by its content', () => {
    expect(parseRoster('Name,Contact\nAna Ruiz,07700 900123').players[0].contacts).toMatchObject([
      { name: '', phone: '07700 900123' },
    ]);
  });

  it('reads a Number column of phone numbers as contacts', () => {
    expect(parseRoster('Name,Number\nAna Ruiz,07700 900123').players[0].contacts).toMatchObject([
      { phone: '07700 900123' },
    ]);
  });

  it('reads two addresses in one cell', () => {
    const [{ contacts }] = parseRoster(
      'Name,Email\nAna Ruiz,eva@mail.test; raul@mail.test',
    ).players;

    expect(contacts.map(({ email }) => email)).toEqual(['eva@mail.test', 'raul@mail.test']);
  });

  it('reads contacts without a header', () => {
    expect(
      parseRoster('Ana Ruiz\tEva Ruiz\teva@mail.test\t07700 900123').players[0].contacts,
    ).toEqual([
      { name: 'Eva Ruiz', relation: null, email: 'eva@mail.test', phone: '07700 900123' },
    ]);
  });

  it('merges the rows of a player who is listed once for each parent', () => {
    const { players } = parseRoster('Name,Parent\nAna Ruiz,Eva Ruiz\nAna Ruiz,Raúl Ruiz');

    expect(players).toMatchObject([{ contacts: [{ name: 'Eva Ruiz' }, { name: 'Raúl Ruiz' }] }]);
  });
});

describe('problems', () => {
  it.each([
    ['Ana,00,,,', { kind: 'numberChanged', value: '00', savedValue: '0' }],
    ['Ana,123,,,', { kind: 'invalidNumber', value: '123' }],
    ['Ana,7,31/02/2012,,', { kind: 'invalidDate', value: '31/02/2012' }],
    ['Ana,7,2012,,', { kind: 'invalidDate', value: '2012' }],
    ['Ana,7,2031-01-01,,', { kind: 'invalidDate', value: '2031-01-01' }],
    ['Ana,7,,eva at mail,', { kind: 'invalidEmail', value: 'eva at mail' }],
    ['Ana,7,,,4.477E+11', { kind: 'invalidPhone', value: '4.477E+11' }],
    [',7,,,', { kind: 'missingName', value: '7' }],
    ['Ana,7,,,,left-footed', { kind: 'extraCells', value: 'left-footed' }],
    [`${'A'.repeat(81)},7,,,`, { kind: 'textTooLong', savedValue: 'A'.repeat(80) }],
  ])('names the row and the value of %s', (row, expectedProblem) => {
    const { problems } = parseRoster(`Name,No,DOB,Email,Phone\n\n${row}`, TODAY);

    expect(problems).toMatchObject([{ rowNumber: 3, ...expectedProblem }]);
  });

  it('keeps namesakes who have different numbers', () => {
    expect(parsePlayers('Name,No\nAna Ruiz,7\nAna Ruiz,8')).toHaveLength(2);
  });

  it.each([
    ['no rows', 'Name,No\n', 'rosterImport.errors.empty'],
    [
      'Windows-1252 bytes',
      Buffer.from('Name\nZoë', 'latin1').toString(),
      'rosterImport.errors.notUtf8',
    ],
    [
      'UTF-16 bytes',
      Buffer.from('\ufeffName\nZoë', 'utf16le').toString(),
      'rosterImport.errors.notUtf8',
    ],
    [
      'UTF-16 bytes and no byte-order mark',
      Buffer.from('Name\nAna', 'utf16le').toString(),
      'rosterImport.errors.notUtf8',
    ],
    ['an unclosed quote', 'Name,No\n"Ana,7\nLi,8', 'rosterImport.errors.unclosedQuote'],
    ['501 rows', 'Ana Ruiz,7\n'.repeat(501), 'rosterImport.errors.tooManyRows'],
    ['more than 1 MB', 'A'.repeat(1_000_001), 'common.errors.fileTooLarge'],
  ])('refuses text with %s', (_cause, text, messageKey) => {
    expect(() => parseRoster(text)).toThrow(expect.objectContaining({ messageKey }));
  });

  it('accounts for every row of any text, or throws an AppError', () => {
    const tokens = [
      'Name',
      'No',
      'DOB',
      'Email',
      'Ana',
      'constructor',
      '7',
      '1/2/12',
      ',',
      ';',
      '\t',
      '\n',
      '"',
      ' ',
      '@',
    ];
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...tokens), { maxLength: 40, size: 'max' }), (parts) => {
        try {
          const { table, mapping, players, problems } = parseRoster(parts.join(''), TODAY);
          const rowNumbers = new Set([...players, ...problems].map(({ rowNumber }) => rowNumber));
          return !mapping.some(isNameField) || rowNumbers.size === table.rows.length;
        } catch (error) {
          return error instanceof AppError;
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
