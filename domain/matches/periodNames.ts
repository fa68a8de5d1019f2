import type { TFunction } from 'i18next';

import type { PeriodFormat } from './matchTime';

const PERIOD_UNITS = ['period', 'half', 'period', 'quarter'] as const;

export function getPeriodUnit(
  period: number,
  { periodCount }: PeriodFormat,
): (typeof PERIOD_UNITS)[number] {
  return period > periodCount ? 'half' : (PERIOD_UNITS[periodCount - 1] ?? 'period');
}

/** Returns "2nd half", "3rd quarter" or "Extra time 1". */
export function getPeriodName(period: number, format: PeriodFormat, t: TFunction): string {
  if (period > format.periodCount)
    return t('scorebook.periods.extraTime', { number: period - format.periodCount });
  const ordinal = t('scorebook.periods.number', { count: period, ordinal: true });
  return t(`scorebook.periods.${getPeriodUnit(period, format)}`, { number: ordinal });
}

/** Names the break that follows `period`. */
export function getBreakName(period: number, format: PeriodFormat, t: TFunction): string {
  if (period === format.periodCount) return t('scorebook.periods.fullTime');
  if (period === format.periodCount / 2) return t('scorebook.periods.halfTime');
  return t('scorebook.periods.ended', { period: getPeriodName(period, format, t) });
}
