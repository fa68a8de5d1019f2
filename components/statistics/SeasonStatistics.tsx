import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listDistinctNames } from '../../domain/statistics/seasons';
import { useAppState } from '../../hooks/useAppStore';
import {
  selectPlayedSeasons,
  selectSeasonReport,
  selectSeasonResults,
} from '../../state/matches/statisticsSelectors';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { SelectField } from '../ui/SelectField';
import { FigureGrid } from './FigureGrid';
import { PlayerTable } from './PlayerTable';
import { SeasonRecord } from './SeasonRecord';
import { GoalsSection, LeadersSection, PlayingTimeSection } from './SeasonSections';

function SeasonDetails({
  teamId,
  season,
}: {
  readonly teamId: string;
  readonly season: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [chosenCompetition, setChosenCompetition] = useState<string | null>(null);
  const seasonResults = useAppState((state) => selectSeasonResults(state, teamId, season, null));
  const competitions = listDistinctNames(seasonResults.map(({ match }) => match.competition));
  const competition = competitions.find((name) => name === chosenCompetition) ?? null;
  const report = useAppState((state) => selectSeasonReport(state, teamId, season, competition, t));
  const options = [
    { value: null, label: t('statistics.allCompetitions') },
    ...competitions.filter((name) => name !== '').map((name) => ({ value: name, label: name })),
  ];
  return (
    <>
      {competitions.length > 1 && (
        <ChipGroup options={options} value={competition} onChange={setChosenCompetition} />
      )}
      <SeasonRecord statistics={report} />
      <GoalsSection statistics={report} />
      {report.figures.length > 0 && (
        <Section title={t('statistics.totalsTitle')}>
          <Card>
            <FigureGrid figures={report.figures} />
          </Card>
        </Section>
      )}
      {report.leaders.length > 0 && <LeadersSection leaders={report.leaders} />}
      {report.playingTime && <PlayingTimeSection playingTime={report.playingTime} />}
      {report.columns.length > 0 && <PlayerTable rows={report.rows} columns={report.columns} />}
      <Button
        variant="outlined"
        icon="share-outline"
        label={t('statistics.share')}
        onPress={() =>
          navigation.navigate('Share', {
            subject: { kind: 'seasonStatistics', teamId, season, competition },
          })
        }
      />
    </>
  );
}

/** A team's statistics for one season, as children of a scrolling screen. */
export function SeasonStatistics({ teamId }: { readonly teamId: string }): ReactElement {
  const { t } = useTranslation();
  const seasons = useAppState((state) => selectPlayedSeasons(state, teamId));
  const [chosenSeason, setChosenSeason] = useState<string | null>(null);
  const season = seasons.find((name) => name === chosenSeason) ?? seasons[0];
  if (season === undefined)
    return (
      <EmptyState title={t('statistics.empty.title')} message={t('statistics.empty.message')} />
    );

  const options = seasons.map((name) => ({ value: name, label: name || t('statistics.noSeason') }));
  return (
    <>
      <SelectField
        label={t('statistics.season')}
        options={options}
        value={season}
        onChange={setChosenSeason}
      />
      <SeasonDetails key={season} teamId={teamId} season={season} />
    </>
  );
}
