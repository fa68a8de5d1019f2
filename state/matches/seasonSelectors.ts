import { groupBy } from 'es-toolkit/array';

import { listDistinctNames } from '../../domain/statistics/seasons';
import { compareText } from '../../domain/text/compareText';
import type { Match } from '../../schemas/collections';
import { createSelector } from '../createSelector';

type DatedMatch = { readonly match: Match; readonly start: number };

const selectMatchesByTeamId = createSelector([(state) => state.records.matches], (matches) =>
  groupBy([...matches.values()], (match) => match.teamId),
);

/** A team's matches, newest first. */
export const selectTeamMatches = createSelector(
  [selectMatchesByTeamId, (state) => state.records.events, (_state, teamId: string) => teamId],
  (matchesByTeamId, events, teamId): readonly DatedMatch[] =>
    (matchesByTeamId[teamId] ?? [])
      .flatMap((match) => {
        const event = events.get(match.id);
        return event?.teamId === teamId && event.kind === 'match'
          ? [{ match, start: event.start }]
          : [];
      })
      .sort((left, right) => right.start - left.start),
);

/** A team's named seasons, the one with the newest match first. */
export const selectSeasons = createSelector([selectTeamMatches], (matches): readonly string[] =>
  listDistinctNames(matches.map(({ match }) => match.season)).filter((season) => season !== ''),
);

/** A team's named competitions, in alphabetical order. */
export const selectCompetitions = createSelector(
  [selectTeamMatches],
  (matches): readonly string[] =>
    listDistinctNames(matches.map(({ match }) => match.competition))
      .filter((competition) => competition !== '')
      .sort(compareText),
);
