import { addMinutes } from 'date-fns/addMinutes';
import { addWeeks } from 'date-fns/addWeeks';
import { nextSaturday } from 'date-fns/nextSaturday';
import { range } from 'es-toolkit/math';
import { set } from 'date-fns/set';

import {
  EMPTY_MATCH_PLAN,
  estimateDurationMinutes,
  pickMatchFormat,
} from '../../domain/schedule/eventFormValues';
import type { Team } from '../../schemas/collections';
import type { AppStore } from '../../state/AppState';
import type { RecordTransaction } from '../../state/records/RecordTransaction';
import { writeRecords } from '../../state/records/writeRecords';
import { MATCH_IDS, TACTIC_IDS, U16_TEAM_ID } from './seedIds';

const OPPONENTS = [
  'Northgate United',
  'Hillcrest Rovers',
  'St Anne’s',
  'Westfield Town',
  'Kingsmead Athletic',
  'Harbour Lights',
  'Oak Park',
];
/** Starters first: the goalkeeper, then each line from left to right. */
const SQUAD_NUMBERS = {
  u16: [1, 3, 5, 4, 2, 8, 6, 10, 11, 9, 7, 12, 13, 14, 15, 16],
  u10: [1, 3, 2, 5, 4, 6, 7, 8, 9, 10],
};
const FIRST_WEEK_OFFSET = -14;
const LAST_WEEK_OFFSET = 5;

function getMatchId(prefix: 'u16' | 'u10', weekOffset: number): string {
  if (weekOffset === 0) return MATCH_IDS[`${prefix}Next`];
  return weekOffset === -1
    ? MATCH_IDS[`${prefix}Last`]
    : `${prefix}-match-${weekOffset - FIRST_WEEK_OFFSET}`;
}

function createFixture(
  transaction: RecordTransaction,
  team: Team,
  saturday: Date,
  weekOffset: number,
  season: string,
): void {
  const { teamId, playersPerSide } = team;
  const isU16 = teamId === U16_TEAM_ID;
  const prefix = isU16 ? 'u16' : 'u10';
  const id = getMatchId(prefix, weekOffset);
  const weekIndex = weekOffset - FIRST_WEEK_OFFSET;
  const start = set(saturday, {
    hours: isU16 ? 10 : 9,
    minutes: isU16 ? 30 : 0,
    seconds: 0,
    milliseconds: 0,
  });
  const isHome = weekIndex % 2 === 1;
  const squad = SQUAD_NUMBERS[prefix].map((number) => `${prefix}-${number}`);
  const hasLineup = weekOffset <= 0;
  transaction.create(
    'events',
    {
      teamId,
      kind: 'match',
      title: '',
      start: start.getTime(),
      end: addMinutes(start, estimateDurationMinutes('match', team)).getTime(),
      meetingTime: addMinutes(start, -45).getTime(),
      isAllDay: false,
      location: isHome ? 'Riverside Park' : 'Mill Lane, pitch 2',
      notes: '',
      isCancelled: false,
      seriesId: null,
      importUid: null,
    },
    id,
  );
  transaction.create(
    'matches',
    {
      teamId,
      opponent: OPPONENTS[weekIndex % OPPONENTS.length] ?? '',
      competition: weekIndex % 5 === 4 && weekOffset !== 0 ? 'County Cup' : 'League',
      season,
      homeAway: isHome ? 'home' : 'away',
      ...pickMatchFormat(team),
      ...EMPTY_MATCH_PLAN,
      formationTacticId: hasLineup ? TACTIC_IDS[isU16 ? 'formation11v11' : 'formation7v7'] : null,
      lineup: hasLineup ? squad.slice(0, playersPerSide) : [],
      goalkeeperId: hasLineup ? `${prefix}-1` : null,
      bench: hasLineup ? squad.slice(playersPerSide) : [],
    },
    id,
  );
}

/** Gives each team a match every Saturday, from 14 weeks ago to 6 weeks ahead. */
export function seedFixtures(store: AppStore): void {
  const saturday = nextSaturday(store.services.clock.getTime());
  const startYear = addWeeks(saturday, -26).getFullYear();
  const season = `${startYear}/${String(startYear + 1).slice(2)}`;
  writeRecords(store, (transaction) => {
    for (const team of store.getState().records.teams.values()) {
      for (const weekOffset of range(FIRST_WEEK_OFFSET, LAST_WEEK_OFFSET + 1)) {
        createFixture(transaction, team, addWeeks(saturday, weekOffset), weekOffset, season);
      }
    }
  });
}
