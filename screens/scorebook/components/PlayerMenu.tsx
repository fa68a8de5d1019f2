import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventIcon } from '../../../components/scorebook/EventIcon';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import type { Match } from '../../../schemas/collections';
import { useEventRecorder } from '../hooks/useEventRecorder';
import { useLiveMatch } from '../hooks/useLiveMatch';
import { usePlayerLookup } from '../hooks/usePlayerLookup';

type PlayerMenuProps = {
  readonly match: Match;
  readonly playerId: string;
  readonly onSubstitute: () => void;
  readonly onClose: () => void;
};

/** The events whose columns may be scrolled out of view, and the change of goalkeeper. */
export function PlayerMenu({
  match,
  playerId,
  onSubstitute,
  onClose,
}: PlayerMenuProps): ReactElement {
  const { t } = useTranslation();
  const { record } = useEventRecorder(match.id);
  const { getLabel } = usePlayerLookup();
  const { isOutfield, isBooked } = useLiveMatch(
    match,
    ({ statistics: { pitch, statisticsByPlayerId } }) => ({
      isOutfield: pitch.onPitchIds.has(playerId) && pitch.goalkeeperId !== playerId,
      isBooked: !!statisticsByPlayerId[playerId]?.yellowCardCount,
    }),
  );

  function renderEventRow(
    type: 'yellowCard' | 'redCard' | 'goalkeeperChange',
    subtitle?: string,
  ): ReactElement {
    return (
      <ListRow
        title={t(`scorebook.events.${type}`)}
        subtitle={subtitle}
        leading={<EventIcon kind={type} size={22} />}
        trailing={null}
        onPress={() => {
          onClose();
          record({ type, playerId });
        }}
      />
    );
  }

  return (
    <BottomSheet title={getLabel(playerId)} onClose={onClose}>
      <RowGroup>
        {renderEventRow(
          'yellowCard',
          isBooked ? t('scorebook.playerMenu.secondYellow') : undefined,
        )}
        {renderEventRow('redCard')}
        {isOutfield && renderEventRow('goalkeeperChange')}
        <ListRow
          icon="swap-vertical"
          title={t('scorebook.events.substitution')}
          subtitle={t('scorebook.playerMenu.substitution')}
          onPress={onSubstitute}
        />
      </RowGroup>
    </BottomSheet>
  );
}
