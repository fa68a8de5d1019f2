import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listFigures } from '../../domain/statistics/figures';
import { SEASON_COLUMNS } from '../../domain/statistics/statisticColumns';
import { useAppState } from '../../hooks/useAppStore';
import { selectPlayerCareer } from '../../state/matches/statisticsSelectors';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { FigureGrid } from './FigureGrid';

/** A player's figures for each season and for their career in the team. */
export function PlayerStatistics({ playerId }: { readonly playerId: string }): ReactElement {
  const { t } = useTranslation();
  const { career, seasons } = useAppState((state) => selectPlayerCareer(state, playerId));
  const [periodIndex, setPeriodIndex] = useState(0);
  if (seasons.length === 0) {
    return (
      <Card>
        <AppText color="textSecondary">{t('statistics.noAppearances')}</AppText>
      </Card>
    );
  }
  const labels = [
    ...seasons.map(({ season }) => season || t('statistics.noSeason')),
    t('statistics.career'),
  ];
  return (
    <>
      <ChipGroup
        options={labels.map((label, value) => ({ value, label }))}
        value={periodIndex}
        onChange={setPeriodIndex}
      />
      <Card>
        <FigureGrid
          figures={listFigures(seasons[periodIndex]?.totals ?? career, SEASON_COLUMNS, t)}
        />
      </Card>
    </>
  );
}
