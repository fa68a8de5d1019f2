import type { Player, PlayerReport } from '../../schemas/collections';
import type { ReportValues } from '../../schemas/teamForms';
import type { AppStore } from '../AppState';
import { createRecord } from '../records/writeRecords';

/** The author is the signed-in user. */
export function createReport(store: AppStore, player: Player, values: ReportValues): PlayerReport {
  const { account } = store.getState();
  if (!account) throw new Error('account is null');
  return createRecord(store, 'reports', {
    ...values,
    teamId: player.teamId,
    playerId: player.id,
    authorId: account.user.id,
    authorName: account.user.displayName,
    conflictOf: null,
  });
}
