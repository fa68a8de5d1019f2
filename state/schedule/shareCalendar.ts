import { AppError } from '../../domain/errors/AppError';
import { buildFileName } from '../../exports/buildFileName';
import { buildCalendar } from '../../exports/calendar/buildCalendar';
import { selectMembership } from '../account/accountSelectors';
import type { AppStore } from '../AppState';
import { selectScheduleEntries } from './scheduleSelectors';

/** Hands the schedule of one team, or of all when teamId is null, to the share sheet. */
export async function shareCalendar(store: AppStore, teamId: string | null): Promise<void> {
  const { services, dateFormatter } = store;
  const { t } = store.i18n;
  const state = store.getState();
  const entries = selectScheduleEntries(state, teamId);
  if (entries.length === 0) {
    throw new AppError(`teamId ${teamId} has no events`, 'schedule.share.empty');
  }
  const owner = teamId === null ? selectMembership(state)?.workspace : entries[0]?.team;
  const name = t('schedule.share.fileName', { name: owner?.name ?? '' });
  await services.shareSheet.shareFile({
    name: buildFileName([name], 'ics'),
    mimeType: 'text/calendar',
    content: buildCalendar(entries, { t, dateFormatter, name, now: services.clock.getTime() }),
  });
}
