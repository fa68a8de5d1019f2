import { getAdminAuth, getAdminFirestore } from '../../../../dev/testing/emulators/adminServices';
import {
  createAdminStore,
  createEmulatorStore,
  generateCredentials,
  getIdentity,
} from '../../../../dev/testing/emulators/createEmulatorStore';
import { readMail, runWithoutSmtp } from '../../../../dev/testing/emulators/mailInbox';
import {
  requestSignInCode,
  signInWithCode,
  signInWithPassword,
  signUp,
} from '../../../../state/account/signIn';
import { getSignInCodeReference } from '../signInCodes';

const INVALID_CODE = { messageKey: 'auth.errors.invalidCode' };

let store, credentials, email;
beforeEach(async () => {
  store = await createEmulatorStore();
  credentials = generateCredentials();
  ({ email } = credentials);
});

const readNewestText = async () => (await readMail(email)).at(-1).text;
const redeemCode = (code) => signInWithCode(store, { email, code });
const getWrongCode = (code) => (code === '0000 0000' ? '1111 1111' : '0000 0000');

async function requestCode() {
  await requestSignInCode(store, email);
  return (await readNewestText()).match(/^\d{4} \d{4}$/m)[0];
}

async function fetchLandingPage() {
  return (await fetch((await readNewestText()).match(/http\S+/)[0])).text();
}

it('creates an account for a new address', async () => {
  await redeemCode(await requestCode());

  expect(store.getState().account).toMatchObject({ user: { email }, memberships: [] });
});

it('opens the workspace of an existing account, whatever the case of the address', async () => {
  const identity = getIdentity(await createAdminStore());
  ({ email } = identity);

  await signInWithCode(store, { email: ` ${email.toUpperCase()} `, code: await requestCode() });

  expect(getIdentity(store)).toEqual(identity);
});

it('sends the same mail whether or not the address has an account', async () => {
  const maskSecrets = (text) => text.replace(/\d{4} ?\d{4}$/gm, '');
  await requestCode();
  const textWithoutAccount = await readNewestText();
  await signUp(await createEmulatorStore(), credentials);

  await requestCode();

  expect(maskSecrets(await readNewestText())).toBe(maskSecrets(textWithoutAccount));
});

it('stores neither the code nor the address', async () => {
  const code = await requestCode();

  const snapshot = await getSignInCodeReference(getAdminFirestore(), email).get();

  expect(JSON.stringify([snapshot.id, snapshot.data()])).not.toMatch(
    new RegExp(`"${code.replace(' ', '')}"|${email}`),
  );
});

it('refuses a reused code', async () => {
  const code = await requestCode();
  await redeemCode(code);

  await expect(redeemCode(code)).rejects.toMatchObject(INVALID_CODE);
});

it('accepts a code once when two requests race', async () => {
  const code = await requestCode();

  const results = await Promise.allSettled([redeemCode(code), redeemCode(code)]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

it('refuses an expired code', async () => {
  const code = await requestCode();
  await getSignInCodeReference(getAdminFirestore(), email).update({ expiresAt: Date.now() - 1 });

  await expect(redeemCode(code)).rejects.toMatchObject(INVALID_CODE);
});

describe('guessing', () => {
  async function guessCode(code, guessCount) {
    for (let index = 0; index < guessCount; index++)
      await expect(redeemCode(getWrongCode(code))).rejects.toMatchObject(INVALID_CODE);
  }

  it('accepts the code after 4 wrong attempts', async () => {
    const code = await requestCode();
    await guessCode(code, 4);

    await redeemCode(code);

    expect(getIdentity(store).email).toBe(email);
  });

  it('refuses the code after 5 wrong attempts', async () => {
    const code = await requestCode();
    await guessCode(code, 5);

    await expect(redeemCode(code)).rejects.toMatchObject(INVALID_CODE);
  });
});

describe('the send limit', () => {
  let newestCode;
  beforeEach(async () => {
    for (let index = 0; index < 5; index++) newestCode = await requestCode();
  });

  it('refuses a sixth mail in an hour', async () => {
    await expect(requestCode()).rejects.toMatchObject({ messageKey: 'auth.errors.rateLimited' });

    expect(await readMail(email)).toHaveLength(5);
  });

  it('leaves the newest code valid', async () => {
    await requestCode().catch(() => {});

    await redeemCode(newestCode);

    expect(getIdentity(store).email).toBe(email);
  });
});

describe('while SMTP is down', () => {
  it('reports that the mail was not sent', async () => {
    await expect(runWithoutSmtp(requestCode)).rejects.toMatchObject({
      messageKey: 'mail.errors.notSent',
    });
  });

  it('does not count failed requests against the send limit', async () => {
    for (let index = 0; index < 5; index++) await runWithoutSmtp(requestCode).catch(() => {});

    await requestCode();

    expect(await readMail(email)).toHaveLength(1);
  });
});

describe('an address that someone else registered without verifying it', () => {
  let otherStore;
  beforeEach(async () => {
    otherStore = await createEmulatorStore();
    await signUp(otherStore, credentials);
    // Token revocation has a resolution of one second.
    await new Promise((resolve) => setTimeout(resolve, 1100));
    await redeemCode(await requestCode());
  });

  it('loses that password', async () => {
    await expect(
      signInWithPassword(await createEmulatorStore(), credentials),
    ).rejects.toMatchObject({ messageKey: 'auth.errors.wrongCredentials' });
  });

  it('loses that session', async () => {
    await expect(
      otherStore.services.serverFunctions.call('listMemberships', {}),
    ).rejects.toMatchObject({ messageKey: 'auth.errors.signInRequired' });
  });
});

it('keeps the password of a verified address', async () => {
  await getAdminAuth().createUser({ ...credentials, emailVerified: true });
  await redeemCode(await requestCode());
  const otherStore = await createEmulatorStore();

  await signInWithPassword(otherStore, credentials);

  expect(getIdentity(otherStore)).toEqual(getIdentity(store));
});

describe('the landing page', () => {
  it('links to the app with the address and the code', async () => {
    email = `coach+${email}`;
    const code = await requestCode();

    expect(await fetchLandingPage()).toContain(
      `href="rondobook://sign-in?email=${encodeURIComponent(email)}&amp;code=${code.replace(' ', '')}"`,
    );
  });

  it('does not spend the code', async () => {
    const code = await requestCode();
    await fetchLandingPage();

    await redeemCode(code);

    expect(getIdentity(store).email).toBe(email);
  });

  it('explains a link that a mail client cut short', async () => {
    await requestCode();
    const url = (await readNewestText()).match(/http\S+/)[0].slice(0, -3);

    expect(await (await fetch(url)).text()).toContain('This link is incomplete');
  });
});
