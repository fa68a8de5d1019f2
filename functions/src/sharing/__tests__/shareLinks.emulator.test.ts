import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';
import { createHash, randomBytes } from 'node:crypto';

import { seedFixtures } from '../../../../dev/seed/seedFixtures';
import { MATCH_IDS, U10_TEAM_ID, U16_TEAM_ID } from '../../../../dev/seed/seedIds';
import { seedTeams } from '../../../../dev/seed/seedTeams';
import { getAdminFirestore } from '../../../../dev/testing/emulators/adminServices';
import {
  createAdminStore,
  createMemberStore,
  getIdentity,
} from '../../../../dev/testing/emulators/createEmulatorStore';
import { deleteRecord, updateRecord } from '../../../../state/records/writeRecords';
import {
  createShareLink,
  listShareLinks,
  revokeShareLink,
} from '../../../../state/sharing/linkActions';
import { loadDocument } from '../../../../state/sharing/loadDocument';
import { syncNow } from '../../../../state/sync/syncActions';
import { deleteSharingData, purgeSharingData } from '../sharingCleanup';

const LINEUP = { kind: 'lineup', matchId: MATCH_IDS.u16Next };
const SCHEDULE = { kind: 'schedule', teamId: U16_TEAM_ID };
const NOT_ALLOWED = { messageKey: 'sharing.errors.notAllowed' };
const firestore = getAdminFirestore();

async function createClub() {
  const store = await createAdminStore();
  seedTeams(store);
  seedFixtures(store);
  await syncNow(store);
  return store;
}

async function addSyncedMember(adminStore, role) {
  const store = await createMemberStore(adminStore, role, [U16_TEAM_ID]);
  await syncNow(store);
  return store;
}

const readPage = async ({ url }) => (await fetch(url)).text();
const readStatus = async (url) => (await fetch(url)).status;
const expireLink = ({ token }) =>
  firestore.doc(`shareLinks/${token}`).update({ expiresAt: Date.now() - 1 });
const queryOwned = (collection, store) =>
  firestore.collection(collection).where('ownerId', '==', getIdentity(store).userId).get();
const countOwned = async (store) => ({
  links: (await queryOwned('shareLinks', store)).size,
  chunks: (await queryOwned('media', store)).size,
});

function uploadFile(store, text = '%PDF-1.4', name = 'File.pdf') {
  return store.services.mediaStore.put({
    name,
    mimeType: 'application/pdf',
    bytes: new TextEncoder().encode(text),
  });
}

let admin, coach, scorer;
beforeAll(async () => {
  admin = await createClub();
  coach = await addSyncedMember(admin, 'coach');
  scorer = await addSyncedMember(admin, 'scorer');
});

/** Calls the function without the app's own checks. */
async function requestLink(store, documentChanges = {}, inputChanges = {}) {
  return store.services.serverFunctions.call('createShareLink', {
    workspaceId: getIdentity(admin).workspaceId,
    document: { ...(await loadDocument(admin, LINEUP)), ...documentChanges },
    mediaId: await uploadFile(store),
    lifetimeDays: 7,
    ...inputChanges,
  });
}

describe('a link', () => {
  let link;
  beforeAll(async () => {
    link = await createShareLink(coach, LINEUP, 30);
  });

  it('has a 128-bit token and the chosen lifetime', () => {
    expect(link.url).toMatch(/\/resolveShareLink\/[0-9a-f]{32}$/);
    expect(link.expiresAt - link.createdAt).toBe(30 * millisecondsInDay);
  });

  it('opens its page with no sign-in', async () => {
    expect(await readPage(link)).toMatch(/Line-up.*Daniel Okafor/s);
  });

  it('offers its PDF under a meaningful name', async () => {
    const [, href] = /class="button" href="([^"]+)"/.exec(await readPage(link));

    const response = await fetch(new URL(href, link.url));

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': expect.stringMatching(/filename="Line-up - Riverside U16 at /),
    });
    expect(await response.text()).toBe('%PDF-1.4\n%%EOF\n');
  });

  it.each(['', '.pdf'])('is neither indexed nor cached at the suffix "%s"', async (suffix) => {
    const { headers } = await fetch(link.url + suffix);

    expect(Object.fromEntries(headers)).toMatchObject({
      'x-robots-tag': expect.stringContaining('noindex'),
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  it('allows no script, and no inline style but its own stylesheet', async () => {
    const response = await fetch(link.url);
    const [, stylesheet] = /<style>(.*?)<\/style>/s.exec(await response.text());

    const policy = response.headers.get('content-security-policy');

    expect(policy).toContain(
      `default-src 'none'; style-src 'self' 'sha256-${createHash('sha256').update(stylesheet).digest('base64')}';`,
    );
    expect(policy).not.toMatch(/script-src|unsafe/);
  });

  it('serves the fonts that its page names', async () => {
    const stylesheetUrl = new URL(
      /rel="stylesheet" href="([^"]+)"/.exec(await readPage(link))[1],
      link.url,
    );
    const [, fontPath] = /url\(([^)]+)\)/.exec(await readPage({ url: stylesheetUrl }));

    expect((await fetch(new URL(fontPath, stylesheetUrl))).headers.get('content-type')).toBe(
      'font/woff2',
    );
  });

  it('serves an upload with another extension as a PDF', async () => {
    const { url } = await requestLink(
      coach,
      {},
      { mediaId: await uploadFile(coach, '%PDF-1.4', 'Zieliński.html') },
    );

    const { headers } = await fetch(`${url}.pdf`);

    expect(headers.get('content-type')).toBe('application/pdf');
    expect(headers.get('content-disposition')).toMatch(/Zieli%C5%84ski\.html\.pdf$/);
  });

  it('is read-only', async () => {
    expect((await fetch(link.url, { method: 'POST' })).status).toBe(405);
  });

  it('stays a snapshot after the match changes', async () => {
    updateRecord(coach, 'matches', MATCH_IDS.u16Next, { planNotes: 'Added after sharing' });
    await syncNow(coach);

    expect(await readPage(link)).not.toContain('Added after sharing');
  });

  it('keeps a name with markup as text', async () => {
    updateRecord(coach, 'players', 'u16-2', { lastName: '<img src=x onerror=alert(1)>' });

    const page = await readPage(await createShareLink(coach, LINEUP, 7));

    expect([page.includes('&lt;img src=x onerror=alert(1)&gt;'), page.includes('<img')]).toEqual([
      true,
      false,
    ]);
  });
});

describe('a schedule link', () => {
  let link;
  beforeAll(async () => {
    link = await createShareLink(scorer, SCHEDULE, 365);
  });

  it('shows a later edit from a colleague’s replica', async () => {
    updateRecord(coach, 'events', MATCH_IDS.u16Next, { location: 'Moved to Hill Field' });
    await syncNow(coach);

    expect(await readPage(link)).toContain('Moved to Hill Field');
  });

  it('drops a deleted event', async () => {
    updateRecord(admin, 'events', 'u16-match-16', { location: 'Deleted ground' });
    await syncNow(admin);
    expect(await readPage(link)).toContain('Deleted ground');

    deleteRecord(admin, 'events', 'u16-match-16');
    await syncNow(admin);

    expect(await readPage(link)).not.toContain('Deleted ground');
  });

  it('drops an event that a colleague’s replica moves into the past', async () => {
    updateRecord(admin, 'events', 'u16-match-15', { location: 'Earlier ground' });
    await syncNow(admin);
    await syncNow(coach);
    expect(await readPage(link)).toContain('Earlier ground');

    const start = Date.UTC(2020, 0, 1);
    updateRecord(coach, 'events', 'u16-match-15', { start, end: start });
    await syncNow(coach);

    expect(await readPage(link)).not.toContain('Earlier ground');
  });

  it('shows no other team', async () => {
    expect(await readPage(link)).not.toContain('U10 ');
  });

  it('shows times in the time zone of the phone that shared it', async () => {
    const start = Date.UTC(new Date().getFullYear() + 1, 6, 1, 13, 7);
    updateRecord(admin, 'events', 'u16-match-17', { start, end: start, meetingTime: null });
    await syncNow(admin);
    const region = { ...admin.services.region, timeZone: 'Europe/Warsaw' };

    expect(await readPage(await requestLink(admin, { kind: 'schedule', region }))).toContain(
      '>15:07<',
    );
  });

  it('works for a team that has not synced yet', async () => {
    const store = await createAdminStore();
    seedTeams(store);
    seedFixtures(store);

    expect(await readPage(await createShareLink(store, SCHEDULE, 7))).toContain('U16 vs');
  });
});

describe('createShareLink', () => {
  it('refuses a scorer a line-up', async () => {
    await expect(requestLink(scorer)).rejects.toMatchObject(NOT_ALLOWED);
  });

  it('allows a scorer a match report', async () => {
    expect(await requestLink(scorer, { kind: 'matchReport' })).toMatchObject({
      kind: 'matchReport',
    });
  });

  it('refuses a coach the schedule of another team', async () => {
    await expect(
      requestLink(coach, { kind: 'schedule', teamIds: [U16_TEAM_ID, U10_TEAM_ID] }),
    ).rejects.toMatchObject(NOT_ALLOWED);
  });

  it('refuses a schedule whose team the server does not hold', async () => {
    await expect(
      requestLink(admin, { kind: 'schedule', teamIds: ['unsynced'] }),
    ).rejects.toMatchObject({ messageKey: 'sharing.errors.notSynced' });
  });

  it('refuses the admin of another club', async () => {
    await expect(requestLink(await createAdminStore())).rejects.toMatchObject({
      messageKey: 'common.errors.notAllowed',
    });
  });

  it.each([
    ['was never uploaded', async () => 'absent'],
    ['belongs to another user', () => uploadFile(admin)],
    ['is no PDF', () => uploadFile(coach, '<html>')],
  ])('creates no link for a file that %s', async (_name, getMediaId) => {
    const links = await listShareLinks(coach);

    await expect(requestLink(coach, {}, { mediaId: await getMediaId() })).rejects.toMatchObject({
      messageKey: 'sharing.errors.uploadMissing',
    });

    expect(await listShareLinks(coach)).toEqual(links);
  });

  it.each([
    ['a section of HTML', { sections: [{ kind: 'html', title: '', html: '<b>' }] }],
    [
      'an unknown time zone',
      {
        region: {
          locale: 'en',
          timeZone: 'Nowhere',
          uses24HourClock: true,
          firstWeekday: 1,
          paperSize: 'a4',
        },
      },
    ],
  ])('refuses a document with %s', async (_name, changes) => {
    await expect(requestLink(coach, changes)).rejects.toMatchObject({
      messageKey: 'common.errors.invalidValue',
    });
  });

  it('refuses a document that is too large to store', async () => {
    const sections = Array.from({ length: 400 }, () => ({
      kind: 'text',
      title: '',
      text: randomBytes(3600).toString('base64'),
    }));

    await expect(requestLink(coach, { sections })).rejects.toMatchObject({
      messageKey: 'sharing.errors.tooLarge',
    });
  });
});

describe('listShareLinks', () => {
  it('shows a colleague’s link to an admin, and not to a coach', async () => {
    const link = await createShareLink(scorer, SCHEDULE, 7);

    expect(await listShareLinks(admin)).toContainEqual(link);
    expect(await listShareLinks(coach)).not.toContainEqual(link);
  });

  it('lists the newest unexpired link first', async () => {
    const link = await createShareLink(coach, LINEUP, 7);
    await expireLink(await createShareLink(coach, LINEUP, 7));

    expect((await listShareLinks(coach))[0]).toEqual(link);
  });
});

describe('a dead link', () => {
  const removeTeam = (store) => {
    const { workspaceId, userId } = getIdentity(store);
    return admin.services.serverFunctions.call('updateMember', {
      workspaceId,
      userId,
      role: 'coach',
      addedTeamIds: [],
      removedTeamIds: [U16_TEAM_ID],
    });
  };
  const removeMember = (store) => {
    const { workspaceId, userId } = getIdentity(store);
    return firestore.doc(`workspaces/${workspaceId}/members/${userId}`).delete();
  };

  it.each([
    ['its expiry', (_store, link) => expireLink(link)],
    ['revocation by its creator', (store, link) => revokeShareLink(store, link.token)],
    ['revocation by an admin', (_store, link) => revokeShareLink(admin, link.token)],
    ['its creator losing the team', removeTeam],
    ['its creator leaving the club', removeMember],
  ])('follows from %s, for the page and the PDF', async (_name, endLink) => {
    const store = await addSyncedMember(admin, 'coach');
    const link = await createShareLink(store, LINEUP, 7);

    await endLink(store, link);

    expect([await readStatus(link.url), await readStatus(`${link.url}.pdf`)]).toEqual([404, 404]);
  });

  it('does not follow from revocation by another coach', async () => {
    const link = await createShareLink(admin, LINEUP, 7);

    await expect(revokeShareLink(coach, link.token)).rejects.toMatchObject({
      messageKey: 'common.errors.notAllowed',
    });

    expect(await readStatus(link.url)).toBe(200);
  });

  it('gets the same friendly page as a link that was cut short', async () => {
    const link = await createShareLink(admin, LINEUP, 7);
    await expireLink(link);

    const page = await readPage(link);

    expect(page).toContain('This link no longer works');
    expect(await readPage({ url: link.url.slice(0, -5) })).toBe(page);
  });
});

describe('cleanup', () => {
  let store, link;
  beforeEach(async () => {
    store = await addSyncedMember(admin, 'coach');
    link = await createShareLink(store, LINEUP, 7);
  });

  async function backdateMedia() {
    const createdAt = Timestamp.fromMillis(Date.now() - 2 * millisecondsInDay);
    for (const { ref } of (await queryOwned('media', store)).docs) await ref.update({ createdAt });
  }

  it('revocation deletes the PDF', async () => {
    await revokeShareLink(store, link.token);

    expect(await countOwned(store)).toEqual({ links: 0, chunks: 0 });
  });

  it('the purge deletes an expired link and its PDF', async () => {
    await Promise.all([expireLink(link), backdateMedia()]);

    await purgeSharingData(firestore, Date.now());

    expect(await countOwned(store)).toEqual({ links: 0, chunks: 0 });
  });

  it('the purge deletes an old orphaned file, and keeps that of a live link', async () => {
    await uploadFile(store);
    await backdateMedia();

    await purgeSharingData(firestore, Date.now());

    expect([await countOwned(store), await readStatus(`${link.url}.pdf`)]).toEqual([
      { links: 1, chunks: 1 },
      200,
    ]);
  });

  it('the purge keeps a new file that awaits its link', async () => {
    const mediaId = await uploadFile(store);

    await purgeSharingData(firestore, Date.now());

    expect(await store.services.mediaStore.get(mediaId)).not.toBeNull();
  });

  it('deleteSharingData deletes one user’s links and files', async () => {
    const otherLink = await createShareLink(admin, LINEUP, 7);

    await deleteSharingData(firestore, getIdentity(store).userId);

    expect([await countOwned(store), await readStatus(`${otherLink.url}.pdf`)]).toEqual([
      { links: 0, chunks: 0 },
      200,
    ]);
  });
});
