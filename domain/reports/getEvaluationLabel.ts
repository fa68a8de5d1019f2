import type { TFunction } from 'i18next';

import type { EVALUATIONS } from '../../schemas/teams';

export function getEvaluationLabel(t: TFunction, evaluation: number): string {
  return t(`teams.evaluations.${evaluation as (typeof EVALUATIONS)[number]}`);
}
