import { subDays } from 'date-fns/subDays';

import { toCalendarDate } from '../../domain/dates/calendarDates';
import { normalizeText } from '../../domain/text/normalizeText';
import type { ReportType } from '../../schemas/teams';
import type { AppStore } from '../../state/AppState';
import { updateRecord } from '../../state/records/writeRecords';
import { createContact } from '../../state/teams/contactActions';
import { createReport } from '../../state/teams/reportActions';

const MOTHERS = ['Grace', 'Ingrid', 'Lucía', 'Helen', 'Amira', 'Sofia', 'Claire'];
const FATHERS = ['Tom', 'Paulo', 'David', 'Marek', 'Andrés'];

const REPORTS: readonly (readonly [
  playerId: string,
  ageDays: number,
  type: ReportType,
  evaluation: number,
  text: string,
])[] = [
  [
    'u16-9',
    118,
    'general',
    2,
    'Strong in the air but waits for the ball. Goal for the autumn: start the press.',
  ],
  [
    'u16-9',
    88,
    'training',
    3,
    'Better curved runs to shut off the far centre-back. First touch still loose under pressure.',
  ],
  [
    'u16-9',
    58,
    'match',
    4,
    'Held the ball up well and brought both wingers in. Check the line before spinning in behind.',
  ],
  [
    'u16-9',
    30,
    'season',
    4,
    'A good first half of the season. Next: finishing early with the left foot.',
  ],
  [
    'u16-9',
    2,
    'match',
    5,
    'Led the press all game and attacked the near post every time. His best match so far.',
  ],
  ['u16-1', 51, 'training', 3, 'Safe hands. Takes a touch too many when the press comes.'],
  ['u16-1', 2, 'match', 4, 'Loud and early on crosses, and found the full-backs quickly.'],
  ['u16-4', 37, 'match', 3, 'Won his duels, but dived in twice when he had cover.'],
  ['u16-4', 4, 'training', 4, 'Kept the back four together in the small-sided games.'],
  ['u16-7', 23, 'match', 4, 'Beat his full-back on both sides. Lift the head before crossing.'],
  [
    'u16-6',
    6,
    'training',
    2,
    'Received square and got caught. Work on scanning before the ball arrives.',
  ],
  ['u10-4', 9, 'training', 4, 'Tried the step-over in a game for the first time, and it came off.'],
  ['u10-7', 16, 'match', 3, 'Never stops running. Look for the pass when two defenders come.'],
];

/** Adds contacts and reports to the players of seedTeams. Phone numbers are from a range reserved for fiction. */
export async function seedPlayerRecords(store: AppStore): Promise<void> {
  const { players } = store.getState().records;
  const now = store.services.clock.getTime();
  [...players.values()].forEach((player, index) => {
    const mother = `${MOTHERS[index % MOTHERS.length]} ${player.lastName}`;
    const { id } = createContact(store, player, {
      name: mother,
      relation: 'Mother',
      email: `${normalizeText(mother).replace(' ', '.')}@mail.test`,
      phone: `07700 900${100 + index}`,
    });
    if (index % 3 !== 0)
      updateRecord(store, 'contacts', id, { invitedAt: subDays(now, 90).getTime() });
    if (index % 2 === 1) return;
    createContact(store, player, {
      name: `${FATHERS[index % FATHERS.length]} ${player.lastName}`,
      relation: 'Father',
      email: null,
      phone: `07700 900${200 + index}`,
    });
  });

  for (const [playerId, ageDays, type, evaluation, text] of REPORTS) {
    const player = players.get(playerId);
    if (!player) throw new Error(`playerId ${playerId} is absent; run seedTeams first`);
    createReport(store, player, {
      type,
      evaluation,
      text,
      date: toCalendarDate(subDays(now, ageDays)),
    });
  }
}
