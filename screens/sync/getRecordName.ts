import type { DateFormatter } from '../../domain/dates/createDateFormatter';
import { getFullName } from '../../domain/teams/playerNames';
import type { RecordMaps } from '../../repositories/records/workspaceSnapshot';
import type { SyncedRecord } from '../../schemas/collections';

/** Returns the name of `record` or of what it belongs to, or null when that is not on the device. */
export function getRecordName(
  record: SyncedRecord,
  records: RecordMaps,
  dateFormatter: DateFormatter,
): string | null {
  if ('name' in record) return record.name;
  if ('lastName' in record) return getFullName(record);
  if ('opponent' in record) return record.opponent;
  if ('start' in record) {
    return record.title || dateFormatter.formatDate(record.start, 'weekdayDayMonth');
  }
  if ('title' in record) return record.title;

  const parent =
    'matchId' in record
      ? records.matches.get(record.matchId)
      : (records.players.get('playerId' in record ? record.playerId : record.id) ??
        records.events.get(record.id));
  return parent ? getRecordName(parent, records, dateFormatter) : null;
}
