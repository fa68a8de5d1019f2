import { groupBy } from 'es-toolkit/array';

import type { ContactValues, PlayerValues } from '../../schemas/teamForms';
import { normalizeText } from '../text/normalizeText';
import { includesContact } from './contacts';
import { getFullName } from './playerNames';

export type PlayerProfile = PlayerValues & { readonly contacts: readonly ContactValues[] };
export type StoredProfile = PlayerProfile & {
  readonly id: string;
  readonly archivedAt: number | null;
};

export type RosterAddition<Profile> = {
  readonly profile: Profile;
  /** The team's player who is the same person, or null for a new player. */
  readonly playerId: string | null;
  readonly isArchived: boolean;
  /** For an existing player, the values that were blank. No stored value is overwritten. */
  readonly changes: Partial<PlayerValues>;
  readonly newContacts: readonly ContactValues[];
};

export function getNameKey(player: PlayerValues): string {
  return normalizeText(getFullName(player)).replace(/\s+/g, ' ').replace(/’/g, "'");
}

function haveDifferentBirthDates(left: PlayerValues, right: PlayerValues): boolean {
  return left.birthDate !== null && right.birthDate !== null && left.birthDate !== right.birthDate;
}

/** The tests that pair namesakes, strongest evidence first. */
const PAIRING_RULES: readonly ((stored: PlayerValues, profile: PlayerValues) => boolean)[] = [
  (stored, profile) => stored.birthDate === profile.birthDate && stored.number === profile.number,
  (stored, profile) => stored.birthDate !== null && stored.birthDate === profile.birthDate,
  (stored, profile) => stored.number === profile.number,
  (stored, profile) => !haveDifferentBirthDates(stored, profile),
];

/** Pairs by name, one to one. */
function pairProfiles(
  profiles: readonly PlayerProfile[],
  storedProfiles: readonly StoredProfile[],
): Map<PlayerProfile, StoredProfile> {
  const unpairedByName = new Map(Object.entries(groupBy(storedProfiles, getNameKey)));
  const pairs = new Map<PlayerProfile, StoredProfile>();
  for (const isSamePerson of PAIRING_RULES) {
    for (const profile of profiles.filter((candidate) => !pairs.has(candidate))) {
      const namesakes = unpairedByName.get(getNameKey(profile)) ?? [];
      const index = namesakes.findIndex((stored) => isSamePerson(stored, profile));
      if (index >= 0) pairs.set(profile, namesakes.splice(index, 1)[0] as StoredProfile);
    }
  }
  return pairs;
}

function pickMissingValues(stored: PlayerValues, profile: PlayerValues): Partial<PlayerValues> {
  const isBlank = (value: unknown): boolean => value === null || value === '';
  return Object.fromEntries(
    (['number', 'position', 'birthDate'] as const)
      .filter((fieldName) => isBlank(stored[fieldName]) && !isBlank(profile[fieldName]))
      .map((fieldName) => [fieldName, profile[fieldName]]),
  );
}

/** Decides what importing or copying `profiles` adds to a team, so that a repeat adds nothing. */
export function planRosterAdditions<Profile extends PlayerProfile>(
  profiles: readonly Profile[],
  storedProfiles: readonly StoredProfile[],
): RosterAddition<Profile>[] {
  const pairs = pairProfiles(profiles, storedProfiles);
  return profiles.map((profile) => {
    const stored = pairs.get(profile);
    if (!stored)
      return {
        profile,
        playerId: null,
        isArchived: false,
        changes: {},
        newContacts: profile.contacts,
      };
    return {
      profile,
      playerId: stored.id,
      isArchived: stored.archivedAt !== null,
      changes: pickMissingValues(stored, profile),
      newContacts: profile.contacts.filter((contact) => !includesContact(stored.contacts, contact)),
    };
  });
}

export function getAdditionKind({
  playerId,
  isArchived,
  changes,
  newContacts,
}: RosterAddition<unknown>): 'new' | 'restored' | 'updated' | 'unchanged' {
  if (playerId === null) return 'new';
  if (isArchived) return 'restored';
  return Object.keys(changes).length + newContacts.length > 0 ? 'updated' : 'unchanged';
}
