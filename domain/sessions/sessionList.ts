import { partition } from 'es-toolkit/array';

import type { Session } from '../../schemas/collections';
import type { SchedulePeriod } from '../schedule/scheduleEntries';
import { normalizeText } from '../text/normalizeText';

/** A period is the heading of the sessions that follow it. */
type SessionListItem = SchedulePeriod | Session;

const searchTexts = new WeakMap<Session, string>();

function getSearchText(session: Session): string {
  let text = searchTexts.get(session);
  if (text === undefined) {
    const blockTexts = session.blocks.map(({ title, notes }) => `${title}\n${notes}`);
    text = normalizeText([session.title, session.notes, ...blockTexts].join('\n'));
    searchTexts.set(session, text);
  }
  return text;
}

/** `sessions` is in date order. Upcoming ones come first, then past ones from the newest. */
export function buildSessionList(
  sessions: readonly Session[],
  today: string,
  query: string,
): SessionListItem[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  const [upcoming, past] = partition(
    sessions.filter((session) => words.every((word) => getSearchText(session).includes(word))),
    (session) => session.date >= today,
  );
  const buildSection = (period: SchedulePeriod, members: Session[]): SessionListItem[] =>
    members.length > 0 ? [period, ...members] : [];
  return [...buildSection('upcoming', upcoming), ...buildSection('past', past.reverse())];
}
