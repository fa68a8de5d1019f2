import { MAX_SQUAD_SIZE } from '../../constants/limits';
import { AppError } from '../../domain/errors/AppError';
import { canWriteRecord } from '../../domain/permissions/permissions';
import {
  getAdditionKind,
  planRosterAdditions,
  type PlayerProfile,
} from '../../domain/teams/planRosterAdditions';
import { removeFromLineup } from '../../domain/teams/removeFromLineup';
import type { Player } from '../../schemas/collections';
import type { PlayerValues } from '../../schemas/teamForms';
import { selectActor } from '../account/accountSelectors';
import type { AppStore } from '../AppState';
import { selectTeamMatches } from '../matches/seasonSelectors';
import type { RecordTransaction } from '../records/RecordTransaction';
import { writeRecords } from '../records/writeRecords';
import { selectContacts, selectPlayerProfiles } from './playerSelectors';
import { selectSortedPlayerReports } from './reportSelectors';
import { selectRoster } from './teamSelectors';

export function assertRosterCapacity(store: AppStore, teamId: string, addedCount = 1): void {
  const playerCount = selectRoster(store.getState(), teamId).length + addedCount;
  if (addedCount === 0 || playerCount <= MAX_SQUAD_SIZE) return;
  throw new AppError(
    `playerCount ${playerCount} exceeds ${MAX_SQUAD_SIZE}`,
    'teams.errors.rosterFull',
    { maxPlayerCount: MAX_SQUAD_SIZE },
  );
}

/** playerDetails is created at once, so that two coaches never both create its original. */
function stageNewPlayer(
  transaction: RecordTransaction,
  teamId: string,
  values: PlayerValues,
): Player {
  const player = transaction.create('players', { ...values, teamId, archivedAt: null });
  transaction.create('playerDetails', { teamId, birthDate: values.birthDate }, player.id);
  return player;
}

function stagePlayerChanges(
  transaction: RecordTransaction,
  playerId: string,
  { birthDate, ...changes }: Partial<PlayerValues & Pick<Player, 'archivedAt'>>,
): Player {
  const player = transaction.update('players', playerId, changes);
  if (birthDate !== undefined)
    transaction.create('playerDetails', { teamId: player.teamId, birthDate }, playerId);
  return player;
}

export function createPlayer(store: AppStore, teamId: string, values: PlayerValues): Player {
  assertRosterCapacity(store, teamId);
  return writeRecords(store, (transaction) => stageNewPlayer(transaction, teamId, values));
}

export function updatePlayer(
  store: AppStore,
  playerId: string,
  changes: Partial<PlayerValues>,
): void {
  writeRecords(store, (transaction) => stagePlayerChanges(transaction, playerId, changes));
}

export function archivePlayers(store: AppStore, playerIds: readonly string[]): void {
  const archivedAt = store.services.clock.getTime();
  writeRecords(store, (transaction) => {
    for (const playerId of playerIds) transaction.update('players', playerId, { archivedAt });
  });
}

export function unarchivePlayers(
  store: AppStore,
  teamId: string,
  playerIds: readonly string[],
): void {
  assertRosterCapacity(store, teamId, playerIds.length);
  writeRecords(store, (transaction) => {
    for (const playerId of playerIds) transaction.update('players', playerId, { archivedAt: null });
  });
}

/** Matches that have started keep the player's stats, so that their scores stay right. */
export function deletePlayer(store: AppStore, player: Player): void {
  const state = store.getState();
  const actor = selectActor(state);
  writeRecords(store, (transaction) => {
    for (const { match } of selectTeamMatches(state, player.teamId)) {
      const status = state.matchSummaries.get(match.id)?.status ?? 'scheduled';
      if (status === 'scheduled')
        transaction.update('matches', match.id, removeFromLineup(match, player.id));
    }
    for (const { report } of selectSortedPlayerReports(state, player.id, 'date')) {
      if (canWriteRecord(actor, 'reports', report)) transaction.delete('reports', report.id);
    }
    for (const contact of selectContacts(state, player)) transaction.delete('contacts', contact.id);
    if (state.records.playerDetails.has(player.id)) transaction.delete('playerDetails', player.id);
    transaction.delete('players', player.id);
  });
}

export type AdditionCounts = { readonly newCount: number; readonly updatedCount: number };

/** Adds new players, brings back archived ones, and fills in what existing ones lack. */
export function addPlayerProfiles(
  store: AppStore,
  teamId: string,
  profiles: readonly PlayerProfile[],
): AdditionCounts {
  const additions = planRosterAdditions(profiles, selectPlayerProfiles(store.getState(), teamId));
  const kinds = additions.map(getAdditionKind);
  const newCount = kinds.filter((kind) => kind === 'new' || kind === 'restored').length;
  assertRosterCapacity(store, teamId, newCount);
  writeRecords(store, (transaction) => {
    for (const { profile, playerId, changes, newContacts } of additions) {
      const player =
        playerId === null
          ? stageNewPlayer(transaction, teamId, profile)
          : stagePlayerChanges(transaction, playerId, { ...changes, archivedAt: null });
      for (const contact of newContacts)
        transaction.create('contacts', {
          ...contact,
          teamId,
          playerId: player.id,
          invitedAt: null,
        });
    }
  });
  return { newCount, updatedCount: kinds.filter((kind) => kind === 'updated').length };
}

/** Reports, stats and attendance stay with the source team. */
export function copyPlayers(
  store: AppStore,
  sourceTeamId: string,
  playerIds: readonly string[],
  targetTeamId: string,
): AdditionCounts {
  const profiles = selectPlayerProfiles(store.getState(), sourceTeamId).filter(({ id }) =>
    playerIds.includes(id),
  );
  return addPlayerProfiles(store, targetTeamId, profiles);
}
