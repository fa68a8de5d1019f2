import { getAdminFirestore } from '../../../../dev/testing/emulators/adminServices';
import {
  createAdminStore,
  createMemberStore,
  generateCredentials,
  getIdentity,
} from '../../../../dev/testing/emulators/createEmulatorStore';
import { readMail, runWithoutSmtp } from '../../../../dev/testing/emulators/mailInbox';
import { deleteRecord, updateRecord } from '../../../../state/records/writeRecords';
import { syncNow } from '../../../../state/sync/syncActions';
import { createContact, inviteContact } from '../../../../state/teams/contactActions';
import { createPlayer } from '../../../../state/teams/playerActions';
import { createTeam } from '../../../../state/teams/teamActions';

const COMPANION_APP_URL = 'https://players.rondobook.test/';

let admin;
let team;
let workspaceId;

beforeAll(async () => {
  admin = await createAdminStore();
  workspaceId = getIdentity(admin).workspaceId;
  team = createTeam(admin, {
    name: 'Riverside U12',
    ageGroup: '',
    level: '',
    kitColor: '#1E56C8',
    playersPerSide: 9,
    periodCount: 2,
    periodMinutes: 30,
  });
});

/** Creates a player and a contact on the admin's device, and syncs neither. */
function addContact({ firstName = 'Ana', ...address } = {}) {
  const player = createPlayer(admin, team.id, {
    firstName,
    lastName: '',
    number: null,
    position: '',
    birthDate: null,
  });
  return createContact(admin, player, {
    name: 'Eva',
    relation: '',
    email: generateCredentials().email,
    phone: null,
    ...address,
  });
}

function callFunction(store, contact) {
  return store.services.serverFunctions.call('sendPlayerInvite', {
    workspaceId,
    contactId: contact.id,
  });
}

async function readOriginal(contact) {
  return (
    await getAdminFirestore().doc(`workspaces/${workspaceId}/contacts/${contact.id}`).get()
  ).data();
}

async function readInviteCode() {
  return (await admin.services.serverFunctions.call('getInviteCode', { workspaceId })).code;
}

function getInvitedAt(store, contact) {
  return store.getState().records.contacts.get(contact.id).invitedAt;
}

it('mails the app link and the workspace code to a contact that has not synced yet', async () => {
  const contact = addContact();

  await inviteContact(admin, contact);

  const [mail] = await readMail(contact.email);
  expect(mail.text).toContain(COMPANION_APP_URL);
  expect(mail.text).toContain(await readInviteCode());
});

it('sets invitedAt on the original document with a new version and revision', async () => {
  const contact = addContact();

  await inviteContact(admin, contact);

  const original = await readOriginal(contact);
  expect(original).toMatchObject({ revision: 2, invitedAt: expect.any(Number) });
  expect(original.fieldVersions.invitedAt.time).toBeGreaterThan(original.creationVersion.time);
});

it('shows invitedAt on the device when the invite resolves', async () => {
  const contact = addContact();

  await inviteContact(admin, contact);

  expect(getInvitedAt(admin, contact)).toEqual(expect.any(Number));
});

it("mails the address in a colleague's replica", async () => {
  const contact = addContact();
  await syncNow(admin);
  const coach = await createMemberStore(admin, 'coach', [team.id]);
  await syncNow(coach);
  const editedContact = updateRecord(coach, 'contacts', contact.id, {
    email: generateCredentials().email,
  });

  await inviteContact(coach, editedContact);

  expect(await readMail(editedContact.email)).toHaveLength(1);
  expect(await readMail(contact.email)).toEqual([]);
});

it('composes the same invite as a message for a contact with only a phone number', async () => {
  await inviteContact(admin, addContact({ email: null, phone: '07700 900123' }));

  expect(admin.services.composedMessages).toEqual([
    {
      phoneNumber: '07700900123',
      text: `Sam Whitaker has invited Ana to join Riverside U12 in the Rondobook player app. Get the app and enter this invite code: ${await readInviteCode()}\nGet the player app: ${COMPANION_APP_URL}`,
    },
  ]);
});

it('keeps a name with markup as text', async () => {
  const contact = addContact({ firstName: '<img src=x onerror=alert(1)>' });

  await inviteContact(admin, contact);

  const [{ html }] = await readMail(contact.email);
  expect(html).toContain('&lt;img src=x onerror=alert(1)&gt;');
  expect(html).not.toContain('<img');
});

it('keeps a line break in a name out of the headers', async () => {
  const contact = addContact({ firstName: 'Ana\r\nBcc: other@rondobook.test' });

  await inviteContact(admin, contact);

  expect(await readMail(contact.email)).toMatchObject([
    {
      recipients: [contact.email],
      subject: 'Ana Bcc: other@rondobook.test is invited to join Riverside U12',
    },
  ]);
});

it('marks nothing while SMTP is down', async () => {
  const contact = addContact();

  await expect(runWithoutSmtp(() => inviteContact(admin, contact))).rejects.toMatchObject({
    messageKey: 'mail.errors.notSent',
  });
  expect((await readOriginal(contact)).invitedAt).toBeNull();
});

it('refuses the sixth invite to one address within an hour', async () => {
  const contact = addContact();
  for (let sendCount = 0; sendCount < 5; sendCount += 1) await inviteContact(admin, contact);

  await expect(inviteContact(admin, contact)).rejects.toMatchObject({
    messageKey: 'auth.errors.rateLimited',
  });
});

it.each([
  ['a scorer of the team', 'scorer', true],
  ['a coach of other teams', 'coach', false],
])('refuses %s', async (_description, role, isAssigned) => {
  const contact = addContact();
  await syncNow(admin);
  const member = await createMemberStore(admin, role, isAssigned ? [team.id] : []);

  await expect(callFunction(member, contact)).rejects.toMatchObject({
    messageKey: 'common.errors.notAllowed',
  });
});

it('refuses a deleted contact', async () => {
  const contact = addContact();
  deleteRecord(admin, 'contacts', contact.id);
  await syncNow(admin);

  await expect(callFunction(admin, contact)).rejects.toMatchObject({
    messageKey: 'common.errors.notFound',
  });
});
