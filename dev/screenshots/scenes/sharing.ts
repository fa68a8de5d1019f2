import type { Page } from 'playwright-core';

import type { ShareSubject } from '../../../schemas/shareSubject';
import { seedLargeSubjects } from '../../documents/seedLargeSubjects';
import { SAMPLE_MEMBERS } from '../../seed/sampleAccounts';
import { seedClub } from '../../seed/seedClub';
import { MATCH_IDS, SESSION_ID, TACTIC_IDS } from '../../seed/seedIds';
import { createSampleLink, scriptShareLinks } from '../../standIns/scriptShareLinks';
import type { TestStore } from '../../testing/createTestStore';
import type { Scene } from '../Scene';

const SESSION: ShareSubject = { kind: 'session', sessionId: SESSION_ID };

function createShareScene(
  name: string,
  subject: ShareSubject,
  overrides: Partial<Scene> = {},
): Scene {
  return {
    name: `sharing-${name}`,
    store: { seed: seedClub },
    prepare: (store) => scriptShareLinks(store.services),
    routes: [{ name: 'Share', params: { subject } }],
    ...overrides,
  };
}

function scriptSampleLinks(store: TestStore): void {
  scriptShareLinks(store.services, [
    createSampleLink({ kind: 'matchReport', title: 'Riverside U16 vs Oak Park' }),
    createSampleLink({ title: 'Winning it high', ownerId: SAMPLE_MEMBERS.coach.userId }, 7),
    createSampleLink({ kind: 'playerAnalysis', title: 'Mateo Álvarez' }),
    createSampleLink({ kind: 'schedule', title: 'Riverside U16' }, 365),
  ]);
}

function createListScene(name: string, overrides: Partial<Scene> = {}): Scene {
  return {
    name: `sharing-${name}`,
    prepare: scriptSampleLinks,
    routes: [{ name: 'ShareLinks' }],
    ...overrides,
  };
}

const pressButton = (page: Page, name: string): Promise<void> =>
  page.getByRole('button', { name }).click();

export const sharingScenes: readonly Scene[] = [
  createShareScene('match-report', { kind: 'matchReport', matchId: MATCH_IDS.u16Last }),
  createShareScene('schedule', { kind: 'schedule', teamId: null }),
  createShareScene(
    'long-name',
    { kind: 'tactic', tacticId: TACTIC_IDS.highPress },
    { store: { seed: seedLargeSubjects } },
  ),
  createShareScene('offline', SESSION, { store: { seed: seedClub, isOnline: false } }),
  createShareScene('link-ready', SESSION, { interact: (page) => pressButton(page, 'Create link') }),
  createShareScene('upload-failed', SESSION, {
    prepare: (store) => (store.services.mediaStore.isFailing = true),
    interact: (page) => pressButton(page, 'Create link'),
  }),
  createShareScene('missing', SESSION, { store: {} }),
  createListScene('links'),
  createListScene('links-menu', { interact: (page) => pressButton(page, 'Winning it high') }),
  createListScene('links-empty', { prepare: (store) => scriptShareLinks(store.services) }),
  createListScene('links-offline', { store: { isOnline: false } }),
  createListScene('links-failed', { prepare: undefined }),
];
