import type { Page } from 'playwright-core';

import { createRecord, updateRecord } from '../../../state/records/writeRecords';
import { archivePlayers } from '../../../state/teams/playerActions';
import { deleteTeam } from '../../../state/teams/teamActions';
import { seedClub } from '../../seed/seedClub';
import { U10_TEAM_ID, U16_TEAM_ID } from '../../seed/seedIds';
import { seedTeams } from '../../seed/seedTeams';
import type { TestStore } from '../../testing/createTestStore';
import type { Scene } from '../Scene';

const LONG_NAME =
  'Riverside and District Community Football Club Development Academy Under Sixteen';
const PASTED_ROSTER = `Spring squad
No.;Player;Pos;Born;Parent;Parent e-mail;Kit size
00;Hart, Jamie;GK;03/04/2011;Jo Hart;jo@mail.test;M
#17;Mensah, Kofi;CM;11/02/2011;Ama Mensah;ama at mail.test;L
9;Álvarez, Mateo;ST;;;;M
18;Byrne, Rory;LW;06/09/2011;Niamh Byrne;niamh@mail.test;S
19;;CB;;;;`;

const club = { seed: seedClub };
const teamRoute = { name: 'TeamDetail', params: { teamId: U16_TEAM_ID } } as const;
const playerRoute = { name: 'PlayerDetail', params: { playerId: 'u16-9' } } as const;
const importRoute = { name: 'RosterImport', params: { teamId: U16_TEAM_ID } } as const;
const teamsRoute = { name: 'Tabs', params: { screen: 'Teams' } } as const;

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function openSection(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).last().click();
}

async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(180, 250);
  await page.mouse.wheel(0, distance);
}

async function previewRoster(page: Page, text = PASTED_ROSTER): Promise<void> {
  await page.getByLabel('Or paste rows from a spreadsheet').fill(text);
  await pressButton(page, 'Check players');
}

async function openReport(page: Page): Promise<void> {
  await openSection(page, 'Reports');
  await page.getByTestId('report-row').first().click();
}

function applyLongNames(store: TestStore): void {
  updateRecord(store, 'teams', U16_TEAM_ID, { name: LONG_NAME, kitColor: '#FFFFFF' });
  updateRecord(store, 'players', 'u16-2', {
    firstName: 'Maximilian Alexander Bartholomew',
    lastName: 'Featherstonehaugh-Cholmondeley de la Fuente Ruiz',
    number: 1,
  });
  const contact = { teamId: U16_TEAM_ID, playerId: 'u16-2', name: LONG_NAME, relation: 'Uncle' };
  createRecord(store, 'contacts', { ...contact, email: null, phone: null, invitedAt: null });
  archivePlayers(store, ['u16-15', 'u16-16']);
}

function removePlayers(store: TestStore): void {
  const team = store.getState().records.teams.get(U16_TEAM_ID);
  deleteTeam(store, U16_TEAM_ID);
  if (team) createRecord(store, 'teams', team, U16_TEAM_ID);
}

export const teamsScenes: readonly Scene[] = [
  { name: 'teams-list', store: club, routes: [teamsRoute] },
  { name: 'teams-list-empty', routes: [teamsRoute] },
  { name: 'teams-list-unassigned', store: { role: 'coach' }, routes: [teamsRoute] },
  { name: 'teams-list-long', store: club, prepare: applyLongNames, routes: [teamsRoute] },
  {
    name: 'teams-form',
    store: club,
    routes: [{ name: 'TeamForm', params: { teamId: U10_TEAM_ID } }],
  },
  {
    name: 'teams-form-errors',
    routes: [{ name: 'TeamForm' }],
    interact: (page) => pressButton(page, 'Create team'),
  },
  { name: 'teams-roster', store: club, routes: [teamRoute] },
  {
    name: 'teams-roster-empty',
    store: { seed: seedTeams },
    prepare: removePlayers,
    routes: [teamRoute],
  },
  { name: 'teams-roster-long', store: club, prepare: applyLongNames, routes: [teamRoute] },
  {
    name: 'teams-roster-archived',
    store: club,
    prepare: applyLongNames,
    routes: [teamRoute],
    async interact(page) {
      await scrollDown(page, 2000);
      await pressButton(page, '2 archived players');
      await scrollDown(page, 2000);
    },
  },
  {
    name: 'teams-menu',
    store: club,
    routes: [teamRoute],
    interact: (page) => pressButton(page, 'More options'),
  },
  ...['Schedule', 'Stats', 'Reports'].map((section): Scene => ({
    name: `teams-section-${section.toLowerCase()}`,
    store: club,
    routes: [teamRoute],
    interact: (page) => openSection(page, section),
  })),
  {
    name: 'teams-section-reports-empty',
    store: { seed: seedTeams },
    routes: [teamRoute],
    interact: (page) => openSection(page, 'Reports'),
  },
  ...(['copy', 'archive'] as const).map((purpose): Scene => ({
    name: `teams-selection-${purpose}`,
    store: club,
    routes: [{ name: 'PlayerSelection', params: { teamId: U16_TEAM_ID, purpose } }],
  })),
  { name: 'teams-player', store: club, routes: [playerRoute] },
  {
    name: 'teams-player-reports',
    store: club,
    routes: [playerRoute],
    interact: (page) => scrollDown(page, 540),
  },
  {
    name: 'teams-player-stats',
    store: club,
    routes: [playerRoute],
    async interact(page) {
      await openSection(page, 'Stats');
      await scrollDown(page, 540);
    },
  },
  {
    name: 'teams-player-archived',
    store: { seed: seedTeams },
    prepare: (store) => archivePlayers(store, ['u16-9']),
    routes: [playerRoute],
  },
  {
    name: 'teams-player-long',
    store: { seed: seedTeams },
    prepare: applyLongNames,
    routes: [{ name: 'PlayerDetail', params: { playerId: 'u16-2' } }],
  },
  {
    name: 'teams-player-invite-offline',
    store: { ...club, isOnline: false },
    routes: [playerRoute],
    interact: (page) => pressButton(page, 'Invite'),
  },
  {
    name: 'teams-player-form',
    store: club,
    routes: [{ name: 'PlayerForm', params: { teamId: U16_TEAM_ID } }],
    async interact(page) {
      await page.getByLabel('Shirt number').fill('9');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'teams-contact-form',
    store: club,
    routes: [playerRoute],
    interact: (page) => page.getByText('Ingrid Álvarez').click(),
  },
  { name: 'teams-report-editor', store: club, routes: [teamRoute], interact: openReport },
  {
    name: 'teams-report-read-only',
    store: { ...club, role: 'coach' },
    routes: [teamRoute],
    interact: openReport,
  },
  { name: 'teams-import', store: club, routes: [importRoute] },
  {
    name: 'teams-import-numbered',
    store: club,
    routes: [importRoute],
    interact: (page) => previewRoster(page, '1. Ana Ruiz (GK)\n2. Li Wei\n3. Bo Lee'),
  },
  {
    name: 'teams-import-refused',
    store: club,
    routes: [importRoute],
    interact: (page) => previewRoster(page, 'Zo\ufffd Berg'),
  },
  { name: 'teams-import-preview', store: club, routes: [importRoute], interact: previewRoster },
  {
    name: 'teams-import-rows',
    store: club,
    routes: [importRoute],
    async interact(page) {
      await previewRoster(page);
      await pressButton(page, '3 Apr 2011');
      await scrollDown(page, 2000);
    },
  },
];
