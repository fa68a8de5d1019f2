import type { TFunction } from 'i18next';

import type { Score } from '../../schemas/matchSummary';
import { MISSING_VALUE_TEXT } from './matchTime';

/** Returns "2–1" or "1–1 (3–2 pens)", with our goals first. */
export function formatScore(
  { goalsFor, goalsAgainst, shootout }: Score & { readonly shootout: Score | null },
  t: TFunction,
): string {
  const score = `${goalsFor}–${goalsAgainst}`;
  return shootout ? t('scorebook.scoreWithShootout', { score, ...shootout }) : score;
}

/** Returns "80%" for a saveRate of 0.8, or "–" for null. */
export function formatSaveRate(saveRate: number | null): string {
  return saveRate === null ? MISSING_VALUE_TEXT : `${Math.round(saveRate * 100)}%`;
}
