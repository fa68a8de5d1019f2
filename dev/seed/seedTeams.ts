import { getYear } from 'date-fns/getYear';

import { toCalendarDate } from '../../domain/dates/calendarDates';
import type { FieldsOf } from '../../schemas/collections';
import type { AppStore } from '../../state/AppState';
import { writeRecords } from '../../state/records/writeRecords';
import { U10_TEAM_ID, U16_TEAM_ID } from './seedIds';

/** Each entry is "first name, last name, position"; the shirt number is its index plus 1. */
const U16_PLAYERS = [
  'Daniel Okafor GK',
  'Erik Lindqvist RB',
  'Tiago Costa LB',
  'Minh Nguyen CB',
  'Jonas Brandt CB',
  'Karim Haddad DM',
  'Luc Moreau RW',
  'Ren Ito CM',
  'Mateo Álvarez ST',
  'Tunde Bello AM',
  'Filip Novak LW',
  'Callum Reid CB',
  'Oskar Zieliński GK',
  'Arjun Patel CM',
  'Finn Gallagher ST',
  'Yusuf Demir RW',
];
const U10_PLAYERS = [
  'Maya Thompson GK',
  'Isla Fraser DF',
  'Noah Adeyemi DF',
  'Zara Hussain MF',
  'Leo Marchetti MF',
  'Chloé Dubois MF',
  'Theo Papadakis FW',
  'Ava Kowalski MF',
  'Sami Rahman FW',
  'Ruby Walsh DF',
];

const TEAMS: readonly (FieldsOf<'teams'> & {
  readonly idPrefix: string;
  readonly age: number;
  readonly players: readonly string[];
})[] = [
  {
    teamId: U16_TEAM_ID,
    idPrefix: 'u16',
    age: 15,
    players: U16_PLAYERS,
    name: 'Riverside U16',
    ageGroup: 'U16',
    level: 'County league',
    kitColor: '#1E56C8',
    playersPerSide: 11,
    periodCount: 2,
    periodMinutes: 45,
  },
  {
    teamId: U10_TEAM_ID,
    idPrefix: 'u10',
    age: 9,
    players: U10_PLAYERS,
    name: 'Riverside U10',
    ageGroup: 'U10',
    level: 'Grassroots',
    kitColor: '#F2C230',
    playersPerSide: 7,
    periodCount: 2,
    periodMinutes: 25,
  },
];

export function seedTeams(store: AppStore): void {
  writeRecords(store, (transaction) => {
    for (const { idPrefix, players, age, ...team } of TEAMS) {
      const { teamId } = team;
      const birthYear = getYear(store.services.clock.getTime()) - age - 1;
      transaction.create('teams', team, teamId);
      players.forEach((entry, index) => {
        const [firstName = '', lastName = '', position = ''] = entry.split(' ');
        const number = index + 1;
        const playerId = `${idPrefix}-${number}`;
        transaction.create(
          'players',
          { teamId, firstName, lastName, number, position, archivedAt: null },
          playerId,
        );
        // Spreads the birthdays over the year.
        const birthDate = toCalendarDate(new Date(birthYear, 0, 1 + ((number * 97) % 365)));
        transaction.create('playerDetails', { teamId, birthDate }, playerId);
      });
    }
  });
}
