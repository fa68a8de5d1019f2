import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState } from '../../../hooks/useAppStore';
import { selectCompetitions, selectSeasons } from '../../../state/matches/seasonSelectors';
import { SuggestedTextField } from './SuggestedTextField';

/** Edits `competition` and `season` of the enclosing FormProvider. */
export function CompetitionFields({ teamId }: { readonly teamId: string }): ReactElement {
  const { t } = useTranslation();
  const competitions = useAppState((state) => selectCompetitions(state, teamId));
  const seasons = useAppState((state) => selectSeasons(state, teamId));
  return (
    <>
      <SuggestedTextField
        name="competition"
        label={t('schedule.form.competition')}
        suggestions={competitions}
      />
      <SuggestedTextField name="season" label={t('schedule.form.season')} suggestions={seasons} />
    </>
  );
}
