import { deleteDoc, doc, setDoc } from 'firebase/firestore/lite';

import { getAdminFirestore } from '../../dev/testing/emulators/adminServices';
import {
  getRemoteStore,
  getUserFirestore,
  listAllowedUsers,
  MEMBERS,
  RulesClub,
  type User,
} from '../support/RulesClub';

const ALL_STAFF = ['admin', 'coach', 'otherCoach'];
const ALL_MEMBERS = ['admin', 'coach', 'scorer', 'otherCoach', 'otherScorer'];
const SIGNED_IN_USERS = [...ALL_MEMBERS, 'outsider', 'removed'];

let club: RulesClub;
beforeEach(async () => {
  club = await RulesClub.create();
});

function listReaders(getPath: (user: User) => string) {
  return listAllowedUsers((user) => getRemoteStore(user).getDocument(getPath(user)));
}

function listQueryingUsers(collectionPath: string) {
  return listAllowedUsers((user) =>
    getRemoteStore(user).queryDocuments({ collectionPath, filters: [] }, 10),
  );
}

it('shows a workspace to its members', async () => {
  expect(await listReaders(() => club.path)).toEqual(ALL_MEMBERS);
});

it("shows a colleague's member document to admins and coaches", async () => {
  expect(await listReaders(() => `${club.path}/members/colleague`)).toEqual(ALL_STAFF);
});

it('lists the members to admins and coaches', async () => {
  expect(await listQueryingUsers(`${club.path}/members`)).toEqual(ALL_STAFF);
});

it('lets every user check their own member document, even a missing one', async () => {
  expect(await listReaders((user) => `${club.path}/members/${user}`)).toEqual(SIGNED_IN_USERS);
});

it('tells only members that a record does not exist', async () => {
  expect(await listReaders(() => `${club.path}/stats/missing`)).toEqual(ALL_MEMBERS);
});

it('shows an entitlement only to its user', async () => {
  expect(await listReaders(() => 'entitlements/coach')).toEqual(['coach']);
});

it.each(['workspaces', 'entitlements'])('lists %s to nobody', async (collectionPath) => {
  expect(await listQueryingUsers(collectionPath)).toEqual([]);
});

const SERVER_COLLECTIONS = [
  'signInCodes',
  'inviteCodes',
  'rateLimits',
  'shareLinks',
  'purchaseClaims',
  '{workspace}/teamRegistrations',
];

it.each(SERVER_COLLECTIONS)('shows %s to nobody', async (template) => {
  const collectionPath = template.replace('{workspace}', club.path);
  await getAdminFirestore().doc(`${collectionPath}/coach`).set({ ownerId: 'coach' });
  expect(await listReaders(() => `${collectionPath}/coach`)).toEqual([]);
  expect(await listQueryingUsers(collectionPath)).toEqual([]);
});

describe.each([
  '{workspace}',
  'workspaces/{user}',
  '{workspace}/members/{user}',
  '{workspace}/members/colleague',
  '{workspace}/unknownCollection/{user}',
  'entitlements/{user}',
  ...SERVER_COLLECTIONS.map((collectionPath) => `${collectionPath}/{user}`),
])('%s', (template) => {
  const getReference = (user: User) =>
    doc(getUserFirestore(user), template.replace('{workspace}', club.path).replace('{user}', user));

  it('is written by no client', async () => {
    const allowedUsers = await listAllowedUsers((user) =>
      setDoc(getReference(user), { ...MEMBERS.admin, userId: user, ownerId: user, active: true }),
    );
    expect(allowedUsers).toEqual([]);
  });

  it('is deleted by no client', async () => {
    expect(await listAllowedUsers((user) => deleteDoc(getReference(user)))).toEqual([]);
  });
});
