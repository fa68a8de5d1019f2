import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { getSampleSubjects } from '../../../dev/documents/sampleSubjects';
import { seedClub } from '../../../dev/seed/seedClub';
import { MATCH_IDS } from '../../../dev/seed/seedIds';
import { createSampleLink, scriptShareLinks } from '../../../dev/standIns/scriptShareLinks';
import { renderApp, waitForMountTimers } from '../../../dev/testing/renderApp';
import { answerDialog, pressButton, pressText } from '../../../dev/testing/userActions';
import { AppError } from '../../../domain/errors/AppError';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const rejectWith = (messageKey) => () => Promise.reject(new AppError('Scripted', messageKey));

async function openShare(kind, options = {}) {
  const app = await renderApp({ seed: seedClub, ...options });
  const links = scriptShareLinks(app.services);
  await app.navigate('Share', { subject: getSampleSubjects(app.store)[kind] });
  return { ...app, links };
}

describe('files', () => {
  it('acceptance check 10: offline, a final match exports a PDF with its score, competition, season and players', async () => {
    const app = await renderApp({ seed: seedClub, isOnline: false });
    const { competition, season, opponent } = app.store
      .getState()
      .records.matches.get(MATCH_IDS.u16Last);
    const { goalsFor, goalsAgainst } = app.store.getState().matchSummaries.get(MATCH_IDS.u16Last);
    await app.navigate('MatchReport', { matchId: MATCH_IDS.u16Last });

    await pressButton('Export PDF');

    const [{ html }] = app.services.printJobs;
    expect(html).toContain(`>${goalsFor}–${goalsAgainst}<`);
    expect(html).toContain(`${competition} · ${season}`);
    expect(html).toMatch(/<table.*>Min<.*Daniel Okafor.*?<td[^>]*>9\d<.*Mateo Álvarez.*<\/table>/s);
    expect(app.services.sharedFiles).toMatchObject([
      {
        name: expect.stringMatching(
          `^Match report - Riverside U16 vs ${opponent} - [-\\d]{10}.pdf$`,
        ),
        mimeType: 'application/pdf',
      },
    ]);
  });

  it('shares a PDF from the share screen', async () => {
    const { services } = await openShare('playerReport');

    await pressButton('Share PDF');

    expect(services.sharedFiles[0].name).toMatch(/^Player report - Mateo Álvarez - .*\.pdf$/);
  });

  it('shares the season’s players as CSV', async () => {
    const { services } = await openShare('seasonStatistics');

    await pressButton(/Spreadsheet/);

    expect(services.sharedFiles).toMatchObject([
      { mimeType: 'text/csv', content: expect.stringContaining('9,"Mateo Álvarez",14,14,') },
    ]);
  });

  it('lets a scorer share the schedule as a calendar file', async () => {
    const { services } = await openShare('schedule', { role: 'scorer' });

    await pressButton(/Calendar file/);

    expect(services.sharedFiles[0].content).toContain('BEGIN:VEVENT');
  });

  it('explains that a deleted subject cannot be shared', async () => {
    const app = await renderApp();

    await app.navigate('Share', { subject: { kind: 'session', sessionId: 'deleted' } });

    expect(await screen.findByText('This is no longer here')).toBeVisible();
  });
});

describe('creating a link', () => {
  it('offers the PDF instead while offline', async () => {
    const { services } = await openShare('tactic', { isOnline: false });
    expect(await screen.findByText('Connect to create a link')).toBeVisible();

    await pressButton('Use PDF');

    expect(services.sharedFiles).toMatchObject([{ name: 'Tactic - High press 4-4-2.pdf' }]);
  });

  it('hands the link to the share sheet', async () => {
    const { services, links } = await openShare('tactic', { isOnline: true });

    await pressButton('Create link');

    await screen.findByText(/^Link ready/);
    expect(services.sharedTexts).toEqual([`Tactic: High press 4-4-2\n${links[0].url}`]);
  });

  it('uses the chosen lifetime', async () => {
    const { links } = await openShare('tactic', { isOnline: true });
    await pressText('1 week');

    await pressButton('Create link');

    expect(links[0].expiresAt - links[0].createdAt).toBe(7 * 86_400_000);
  });

  it('copies the link', async () => {
    const { links } = await openShare('tactic', { isOnline: true });
    await pressButton('Create link');

    await pressButton('Copy link');

    expect(setStringAsync).toHaveBeenLastCalledWith(links[0].url);
  });

  it('leaves no link after a failed upload', async () => {
    const { services, links } = await openShare('tactic', { isOnline: true });
    services.mediaStore.isFailing = true;

    await pressButton('Create link');

    expect(await screen.findByText('That didn’t work. Please try again.')).toBeOnTheScreen();
    expect([links, services.sharedTexts]).toEqual([[], []]);
  });

  it.each([
    ['sharing.errors.notAllowed', 0],
    ['common.errors.timeout', 1],
  ])('after the failure %s, keeps %i uploaded files', async (messageKey, expectedCount) => {
    const { services } = await openShare('tactic', { isOnline: true });
    services.serverFunctions.handlers.createShareLink = rejectWith(messageKey);

    await pressButton('Create link');

    expect(services.mediaStore.files.size).toBe(expectedCount);
  });
});

describe('the list of links', () => {
  async function renderWithLink(isOnline = true) {
    const app = await renderApp({ isOnline });
    const links = scriptShareLinks(app.services, [createSampleLink({ title: 'Winning it high' })]);
    return { ...app, links };
  }

  async function revokeLink() {
    await pressButton(/Winning it high/);
    await pressButton('Turn off link');
    await answerDialog('Turn off link');
  }

  it('revokes a link after confirmation', async () => {
    const { navigate, links } = await renderWithLink();
    await navigate('ShareLinks');

    await revokeLink();

    expect(await screen.findByText('No shared links')).toBeVisible();
    expect(links).toEqual([]);
  });

  it('keeps a link whose revocation failed', async () => {
    const { navigate, services } = await renderWithLink();
    services.serverFunctions.handlers.revokeShareLink = rejectWith('common.errors.timeout');
    await navigate('ShareLinks');

    await revokeLink();

    expect(await screen.findByText(/The server is slow/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Winning it high/ })).toBeEnabled();
  });

  it('loads when the connection returns', async () => {
    const { navigate, services } = await renderWithLink(false);
    await navigate('ShareLinks');
    expect(screen.getByText('Connect to see your links')).toBeVisible();

    await act(async () => services.connectivity.set(true));
    await waitForMountTimers();

    expect(await screen.findByText('Winning it high')).toBeVisible();
  });

  it('loads on a retry after a failure', async () => {
    const { navigate, services, links } = await renderWithLink();
    services.serverFunctions.handlers.listShareLinks = rejectWith('common.errors.timeout');
    await navigate('ShareLinks');
    scriptShareLinks(services, links);

    await pressButton('Try again');

    expect(await screen.findByText('Winning it high')).toBeVisible();
  });
});
