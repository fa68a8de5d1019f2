import type { ScheduleEvent } from '../../schemas/collections';

export const EDIT_SCOPES = ['single', 'following'] as const;
export type EditScope = (typeof EDIT_SCOPES)[number];

/** Returns `event` and, for the scope 'following', the later occurrences of its series. */
export function listEventsInScope(
  events: Iterable<ScheduleEvent>,
  event: ScheduleEvent,
  scope: EditScope,
): ScheduleEvent[] {
  if (scope === 'single' || event.seriesId === null) return [event];
  return [...events].filter(
    ({ seriesId, teamId, start }) =>
      seriesId === event.seriesId && teamId === event.teamId && start >= event.start,
  );
}
