import { computeAge } from '../computeAge';
import { toDialableNumber } from '../contacts';
import { getAdditionKind, planRosterAdditions } from '../planRosterAdditions';

const ANA = {
  firstName: 'Ana',
  lastName: 'Ruíz',
  number: 7,
  position: '',
  birthDate: null,
  contacts: [],
};
const STORED_ANA = { ...ANA, id: 'ana', archivedAt: null };

it.each([
  ['2027-03-24', 14],
  ['2027-03-25', 15],
])('computes the age on %s of a player born on 2012-03-25', (today, expectedAge) => {
  expect(computeAge('2012-03-25', today)).toBe(expectedAge);
});

it.each([
  ['(555) 010-0100', '5550100100'],
  ['+44 (0)7700 900123', '+447700900123'],
])('dials %s as %s', (phone, expectedNumber) => {
  expect(toDialableNumber(phone)).toBe(expectedNumber);
});

describe('planRosterAdditions', () => {
  it('recognises a name in another case and without accents', () => {
    const additions = planRosterAdditions([{ ...ANA, lastName: 'RUIZ' }], [STORED_ANA]);

    expect(additions.map(getAdditionKind)).toEqual(['unchanged']);
  });

  it('pairs namesakes by shirt number', () => {
    const additions = planRosterAdditions([{ ...ANA, number: 8 }, ANA], [STORED_ANA]);

    expect(additions.map(({ playerId }) => playerId)).toEqual([null, 'ana']);
  });

  it('pairs namesakes without shirt numbers by birth date', () => {
    const storedProfiles = [
      { ...STORED_ANA, id: 'older', number: null, birthDate: '2012-01-01' },
      { ...STORED_ANA, id: 'younger', number: null, birthDate: '2013-05-05' },
    ];

    const [{ playerId }] = planRosterAdditions(
      [{ ...ANA, number: null, birthDate: '2013-05-05' }],
      storedProfiles,
    );

    expect(playerId).toBe('younger');
  });

  it('treats a namesake with another birth date as a new player', () => {
    const additions = planRosterAdditions(
      [{ ...ANA, number: 8, birthDate: '2012-01-01' }],
      [{ ...STORED_ANA, birthDate: '2013-05-05' }],
    );

    expect(additions.map(getAdditionKind)).toEqual(['new']);
  });

  it('fills blank values and overwrites none', () => {
    const [{ changes }] = planRosterAdditions(
      [{ ...ANA, number: 8, position: 'FW' }],
      [STORED_ANA],
    );

    expect(changes).toEqual({ position: 'FW' });
  });

  it('recognises a contact by its address', () => {
    const contact = { name: 'Eva', relation: '', email: null, phone: '07700 900123' };

    const [{ newContacts }] = planRosterAdditions(
      [{ ...ANA, contacts: [{ ...contact, name: 'Parent', phone: '07700-900-123' }] }],
      [{ ...STORED_ANA, contacts: [contact] }],
    );

    expect(newContacts).toEqual([]);
  });
});
