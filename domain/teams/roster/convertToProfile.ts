import type { TFunction } from 'i18next';

import type { PlayerProfile } from '../planRosterAdditions';
import { getFullName } from '../playerNames';
import type { RosterPlayer } from './RosterRowReader';

export type ImportedProfile = PlayerProfile & { readonly rowNumber: number };

/** A contact needs a name, so one that has only an address is named after its relation. */
export function convertToProfile(t: TFunction, player: RosterPlayer): ImportedProfile {
  const contacts = player.contacts.map(({ name, relation, email, phone }) => {
    const relationText = relation === null ? '' : t(`teams.relations.${relation}`);
    const ownName = relation === 'player' ? player.firstName || getFullName(player) : '';
    if (name || ownName) return { name: name || ownName, relation: relationText, email, phone };
    return { name: relationText || t('rosterImport.unnamedContact'), relation: '', email, phone };
  });
  return { ...player, contacts };
}
