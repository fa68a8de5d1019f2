import { z } from 'zod';

import type { MatchStat } from '../../schemas/collections';
import { statFieldsSchema } from '../../schemas/stats';
import { findMatchTime, getMatchMinute, type PeriodFormat } from './matchTime';

const eventDetailsSchema = statFieldsSchema.pick({
  type: true,
  playerId: true,
  assistPlayerId: true,
  incomingPlayerId: true,
  isOwnGoal: true,
  isScored: true,
});
const eventFormSchema = eventDetailsSchema.extend({
  minute: z.int().min(1).nullable(),
  addedMinutes: z.int().min(0).nullable(),
});

type EventDetails = z.infer<typeof eventDetailsSchema>;
export type EventFormValues = z.infer<typeof eventFormSchema>;
export type EventFields = EventDetails & Pick<MatchStat, 'period' | 'elapsedSeconds'>;

type EventFormContext = {
  readonly format: PeriodFormat;
  /** Empty for a result entered afterwards. */
  readonly periodDurations: readonly number[];
  /** The stat being corrected, or null for a new one. */
  readonly stat: MatchStat | null;
};

/** Tells which fields apply to an event. */
export function getEventFieldFlags(
  { type, isOwnGoal }: Pick<EventDetails, 'type' | 'isOwnGoal'>,
  { periodDurations }: EventFormContext,
): Record<'isGoal' | 'isKick' | 'hasMinute' | 'hasPlayer' | 'hasAssist', boolean> {
  const isKick = type === 'shootoutKick' || type === 'shootoutKickAgainst';
  const isByOpponent =
    type === 'shootoutKickAgainst' ||
    (type === 'goal' && isOwnGoal) ||
    (type === 'goalAgainst' && !isOwnGoal);
  return {
    isGoal: type === 'goal' || type === 'goalAgainst',
    isKick,
    hasMinute: !isKick && periodDurations.length > 0,
    hasPlayer: !isByOpponent,
    hasAssist: type === 'goal' && !isOwnGoal,
  };
}

export function getEventFormValues({ stat, format }: EventFormContext): EventFormValues {
  const { period = null, elapsedSeconds = null } = stat ?? {};
  const time =
    period === null || elapsedSeconds === null
      ? null
      : getMatchMinute({ period, elapsedSeconds }, format);
  return {
    type: stat?.type ?? 'goal',
    playerId: stat?.playerId ?? null,
    assistPlayerId: stat?.assistPlayerId ?? null,
    incomingPlayerId: stat?.incomingPlayerId ?? null,
    isOwnGoal: stat?.isOwnGoal ?? false,
    isScored: stat?.isScored ?? false,
    minute: time?.minute ?? null,
    addedMinutes: time?.addedMinutes || null,
  };
}

/** Returns undefined for a minute that has not been played. An unchanged minute keeps its seconds. */
function resolveTime(
  { minute, addedMinutes }: EventFormValues,
  context: EventFormContext,
): Pick<MatchStat, 'period' | 'elapsedSeconds'> | undefined {
  const { stat, format, periodDurations } = context;
  const initialValues = getEventFormValues(context);
  if (stat && minute === initialValues.minute && addedMinutes === initialValues.addedMinutes)
    return { period: stat.period, elapsedSeconds: stat.elapsedSeconds };
  if (minute === null) return { period: null, elapsedSeconds: null };
  return findMatchTime(minute, addedMinutes ?? 0, format, periodDurations) ?? undefined;
}

/** Validates the form, and converts it to stat fields in which inapplicable values are cleared. */
export function createEventFormSchema(
  context: EventFormContext,
): z.ZodType<EventFields, EventFormValues> {
  return eventFormSchema.transform((values, { addIssue }) => {
    function reportIssue(name: keyof EventFormValues, messageKey: string): never {
      addIssue({ code: 'custom', path: [name], params: { messageKey } });
      return z.NEVER;
    }
    const { type } = values;
    const flags = getEventFieldFlags(values, context);
    const playerId = flags.hasPlayer ? values.playerId : null;
    const assistPlayerId = flags.hasAssist ? values.assistPlayerId : null;
    const incomingPlayerId = type === 'substitution' ? values.incomingPlayerId : null;
    const time = resolveTime(values, context);

    if (!time) return reportIssue('minute', 'scorebook.errors.minuteNotPlayed');
    if (flags.hasMinute && !flags.isGoal && time.period === null)
      return reportIssue('minute', 'common.validation.required');
    if (!flags.isGoal && !flags.isKick && !playerId && !incomingPlayerId)
      return reportIssue('playerId', 'scorebook.errors.playerRequired');
    if (playerId && playerId === assistPlayerId)
      return reportIssue('assistPlayerId', 'scorebook.errors.samePlayer');
    if (playerId && playerId === incomingPlayerId)
      return reportIssue('incomingPlayerId', 'scorebook.errors.samePlayer');

    const isOwnGoal = flags.isGoal && values.isOwnGoal;
    const { isScored } = values;
    return { type, playerId, assistPlayerId, incomingPlayerId, isOwnGoal, isScored, ...time };
  });
}
