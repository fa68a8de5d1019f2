import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatEvent } from '../../domain/matches/describeTimelineEntry';
import { canWriteRecord } from '../../domain/permissions/permissions';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
import { useScorebookSetting } from '../../hooks/useScorebookSetting';
import type { Match } from '../../schemas/collections';
import { selectActor } from '../../state/account/accountSelectors';
import { removeDuplicate } from '../../state/scorebook/correctionActions';
import { selectDuplicatePairs } from '../../state/scorebook/scorebookSelectors';
import { Prompt } from './Prompt';

/** Flags a goal or card that two people recorded, if the user may write either record. */
export function DuplicateNotice({ match }: { readonly match: Match }): ReactElement | null {
  const store = useAppStore();
  const runAction = useRunAction();
  const { t } = useTranslation();
  const actor = useAppState(selectActor);
  const players = useAppState((state) => state.records.players);
  const [distinctIds, setDistinctIds] = useScorebookSetting('distinctStatIds', match.id);
  const pair = useAppState((state) =>
    selectDuplicatePairs(state, match).find(
      ({ original, redundant }) =>
        !distinctIds?.includes(original.id) &&
        !distinctIds?.includes(redundant.id) &&
        [original, redundant].some((stat) => canWriteRecord(actor, 'stats', stat)),
    ),
  );
  if (!pair || distinctIds === undefined) return null;

  const canRemove = canWriteRecord(actor, 'stats', pair.redundant);
  const event = formatEvent(pair.original, { t, players, format: match });
  const dismiss = {
    label: t(canRemove ? 'scorebook.duplicate.keepBoth' : 'common.actions.close'),
    onPress: () => setDistinctIds([...(distinctIds ?? []), pair.redundant.id]),
  };
  const remove = {
    label: t('scorebook.duplicate.removeOne'),
    onPress: () => runAction(() => removeDuplicate(store, pair)),
  };
  return (
    <Prompt
      tone="warning"
      title={t('scorebook.duplicate.title')}
      detail={canRemove ? event : t('scorebook.duplicate.removedByOthers', { event })}
      actions={canRemove ? [dismiss, remove] : [dismiss]}
    />
  );
}
