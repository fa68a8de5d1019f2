import type { ShareKind, ShareSubject } from '../../schemas/shareSubject';
import type { AppStore } from '../../state/AppState';
import { selectPlayerReports } from '../../state/teams/reportSelectors';
import { MATCH_IDS, SESSION_ID, TACTIC_IDS, U16_TEAM_ID } from '../seed/seedIds';

/** The striker of the U16 team, who has several reports. */
export const SAMPLE_PLAYER_ID = 'u16-9';

export type SampleSubjects = {
  readonly [Kind in ShareKind]: Extract<ShareSubject, { kind: Kind }>;
};

/** Returns one subject of each kind from the records of seedClub. */
export function getSampleSubjects(store: AppStore): SampleSubjects {
  const state = store.getState();
  const season = state.records.matches.get(MATCH_IDS.u16Last)?.season ?? '';
  const reportId = selectPlayerReports(state, SAMPLE_PLAYER_ID)[0]?.id ?? '';
  return {
    tactic: { kind: 'tactic', tacticId: TACTIC_IDS.highPress },
    session: { kind: 'session', sessionId: SESSION_ID },
    schedule: { kind: 'schedule', teamId: U16_TEAM_ID },
    lineup: { kind: 'lineup', matchId: MATCH_IDS.u16Next },
    matchReport: { kind: 'matchReport', matchId: MATCH_IDS.u16Last },
    seasonStatistics: { kind: 'seasonStatistics', teamId: U16_TEAM_ID, season, competition: null },
    playerReport: { kind: 'playerReport', reportId },
    playerAnalysis: { kind: 'playerAnalysis', playerId: SAMPLE_PLAYER_ID },
  };
}
