import { getAdminFirestore } from '../../../../dev/testing/emulators/adminServices';
import {
  createAdminStore,
  createMemberStore,
  createUserStore,
  generateCredentials,
  getIdentity,
} from '../../../../dev/testing/emulators/createEmulatorStore';
import { readMail, runWithoutSmtp } from '../../../../dev/testing/emulators/mailInbox';

const INVALID_CODE = { messageKey: 'club.errors.invalidCode' };
const NOT_ALLOWED = { messageKey: 'common.errors.notAllowed' };

let admin, workspaceId;
beforeEach(async () => {
  admin = await createAdminStore();
  ({ workspaceId } = getIdentity(admin));
});

const callFunction = (store, name, input = {}) =>
  store.services.serverFunctions.call(name, { workspaceId, ...input });
const joinWithCode = (store, code) =>
  callFunction(store, 'joinWorkspace', { code, displayName: 'Priya' });

async function inviteCoach(email = generateCredentials().email) {
  await callFunction(admin, 'inviteMember', { email, role: 'coach', teamIds: ['u16'] });
  return (await readMail(email)).at(-1).text.match(/^\w{4}-\w{4}$/m)[0];
}

describe('the workspace code', () => {
  it('grants a scorer with no teams, who learns of no colleague', async () => {
    const { code } = await callFunction(admin, 'getInviteCode');

    const membership = await joinWithCode(await createUserStore(), code);

    expect(membership).toMatchObject({ member: { role: 'scorer', teamIds: [] }, colleagues: [] });
  });

  it('is accepted in lower case with spaces', async () => {
    const { code } = await callFunction(admin, 'getInviteCode');

    const membership = await joinWithCode(
      await createUserStore(),
      ` ${code.toLowerCase().replace('-', ' ')} `,
    );

    expect(membership.workspace.id).toBe(workspaceId);
  });

  it('does not demote an admin who enters it', async () => {
    const { code } = await callFunction(admin, 'getInviteCode');

    expect((await joinWithCode(admin, code)).member.role).toBe('admin');
  });

  it('is replaced by rotation', async () => {
    const previous = await callFunction(admin, 'getInviteCode');
    const user = await createUserStore();

    const current = await callFunction(admin, 'rotateInviteCode');

    await expect(joinWithCode(user, previous.code)).rejects.toMatchObject(INVALID_CODE);
    expect((await joinWithCode(user, current.code)).workspace.id).toBe(workspaceId);
  });

  it('is hidden from a scorer', async () => {
    const scorer = await createMemberStore(admin, 'scorer');

    await expect(callFunction(scorer, 'getInviteCode')).rejects.toMatchObject(NOT_ALLOWED);
  });

  it('is refused after 10 wrong codes in an hour', async () => {
    const user = await createUserStore();
    for (let count = 0; count < 10; count++)
      await expect(joinWithCode(user, 'AAAA-AAAA')).rejects.toMatchObject(INVALID_CODE);
    const { code } = await callFunction(admin, 'getInviteCode');

    await expect(joinWithCode(user, code)).rejects.toMatchObject({
      messageKey: 'auth.errors.rateLimited',
    });
  });
});

describe('a member invite', () => {
  it('grants its role and teams', async () => {
    const { member } = await joinWithCode(await createUserStore(), await inviteCoach());

    expect(member).toMatchObject({ role: 'coach', teamIds: ['u16'] });
  });

  it('works once', async () => {
    const code = await inviteCoach();
    await joinWithCode(await createUserStore(), code);

    await expect(joinWithCode(await createUserStore(), code)).rejects.toMatchObject(INVALID_CODE);
  });

  it('is refused after it expires', async () => {
    const code = await inviteCoach();
    await getAdminFirestore()
      .doc(`inviteCodes/${code.replace('-', '')}`)
      .update({ expiresAt: Date.now() - 1 });

    await expect(joinWithCode(await createUserStore(), code)).rejects.toMatchObject(INVALID_CODE);
  });

  it('is refused after it is revoked', async () => {
    const { email } = generateCredentials();
    const code = await inviteCoach(email);

    await callFunction(admin, 'revokeMemberInvite', { email });

    await expect(joinWithCode(await createUserStore(), code)).rejects.toMatchObject(INVALID_CODE);
  });

  it('replaces an earlier invite to the same address', async () => {
    const { email } = generateCredentials();
    await inviteCoach(email);

    const code = await inviteCoach(email);

    expect((await callFunction(admin, 'listMemberInvites')).invites).toMatchObject([
      { email, code },
    ]);
  });

  it('is not created while SMTP is down', async () => {
    await expect(runWithoutSmtp(inviteCoach)).rejects.toMatchObject({
      messageKey: 'mail.errors.notSent',
    });

    expect((await callFunction(admin, 'listMemberInvites')).invites).toEqual([]);
  });

  it('keeps markup and line breaks in the club name as text', async () => {
    const { email } = generateCredentials();
    await callFunction(admin, 'renameWorkspace', {
      name: '<b>FC</b>\r\nBcc: other@rondobook.test',
    });

    await inviteCoach(email);

    const [{ recipients, subject, html }] = await readMail(email);
    expect(recipients).toEqual([email]);
    expect(subject).toBe('Sam Whitaker invited you to <b>FC</b> Bcc: other@rondobook.test');
    expect(html).toContain('&lt;b&gt;FC&lt;/b&gt;');
  });
});

it.each([
  ['inviteMember', { email: 'new@rondobook.test', role: 'coach', teamIds: [] }],
  ['listMemberInvites', {}],
  ['revokeMemberInvite', { email: 'new@rondobook.test' }],
  ['rotateInviteCode', {}],
  ['renameWorkspace', { name: 'Renamed' }],
])('refuses %s from a coach', async (name, input) => {
  const coach = await createMemberStore(admin, 'coach');

  await expect(callFunction(coach, name, input)).rejects.toMatchObject(NOT_ALLOWED);
});
