import { maxBy } from 'es-toolkit/array';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatSessionTitle } from '../../domain/sessions/sessionText';
import { computeTotalMinutes } from '../../domain/sessions/sessionTimeline';
import { useAppState } from '../../hooks/useAppStore';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useTactic } from '../../hooks/useTactic';
import type { Session } from '../../schemas/collections';
import { selectColleagueName } from '../../state/library/librarySelectors';
import { ListRow } from '../ui/ListRow';
import { BlockThumbnail } from './BlockThumbnail';

type SessionRowProps = {
  readonly session: Session;
  /** Dates in another year show their year. */
  readonly today: string;
  readonly onSelect: (session: Session) => void;
};

export const SessionRow = memo(function SessionRow({
  session,
  today,
  onSelect,
}: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { blocks, date, teamId, ownerId } = session;
  const longestDrill = maxBy(
    blocks.filter((block) => block.tacticId !== null),
    (block) => block.minutes,
  );
  const tactic = useTactic(longestDrill?.tacticId ?? null);
  const teamName = useAppState((state) => state.records.teams.get(teamId ?? '')?.name);
  const authorName = useAppState((state) => selectColleagueName(state, ownerId));
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  const dateText = formatDate(date, isCurrentYear ? 'weekdayDayMonth' : 'dayMonthYear');
  const lines = [
    [date === today ? t('common.today') : dateText, teamName],
    [
      t('sessions.blockCount', { count: blocks.length }),
      blocks.length > 0 && t('common.minutes', { count: computeTotalMinutes(blocks) }),
      authorName && t('sessions.author', { name: authorName }),
    ],
  ];
  return (
    <ListRow
      leading={<BlockThumbnail tactic={tactic} icon="clipboard-outline" width={80} height={62} />}
      title={formatSessionTitle(session, t)}
      subtitle={lines.map((parts) => parts.filter(Boolean).join(' · ')).join('\n')}
      onPress={() => onSelect(session)}
    />
  );
});
