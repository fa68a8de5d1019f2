import type { IconName } from '../../components/ui/Icon';
import type { CollectionName } from '../../schemas/collections';

export const COLLECTION_ICONS: Readonly<Record<CollectionName, IconName>> = {
  folders: 'folder-outline',
  tactics: 'albums-outline',
  teams: 'people-outline',
  players: 'person-outline',
  playerDetails: 'gift-outline',
  contacts: 'call-outline',
  reports: 'document-text-outline',
  events: 'calendar-outline',
  attendance: 'checkbox-outline',
  matches: 'trophy-outline',
  sessions: 'clipboard-outline',
  stats: 'football-outline',
};
