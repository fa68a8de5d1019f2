import { range } from 'es-toolkit/math';

import { getSampleSubjects, SAMPLE_PLAYER_ID } from '../../../dev/documents/sampleSubjects';
import { seedLargeSubjects } from '../../../dev/documents/seedLargeSubjects';
import { seedClub } from '../../../dev/seed/seedClub';
import {
  MATCH_IDS,
  SESSION_ID,
  TACTIC_IDS,
  U10_TEAM_ID,
  U16_TEAM_ID,
} from '../../../dev/seed/seedIds';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { parseBoard, serializeBoard } from '../../../domain/board/boardCodec';
import { labelObjects } from '../../../domain/board/objectEdits';
import { renderPrintDocument, renderSharePage } from '../../../exports/html/renderDocument';
import { SHARE_KINDS } from '../../../schemas/shareSubject';
import { deleteRecord, updateRecord, writeRecords } from '../../records/writeRecords';
import { getTextContext, loadDocument } from '../loadDocument';
import { sharePdf } from '../shareFiles';

const MARKUP = '<img src=x onerror=alert(1)>';
const ESCAPED_MARKUP = '&lt;img src=x onerror=alert(1)&gt;';

async function renderKind(store, kind) {
  const document = await loadDocument(store, getSampleSubjects(store)[kind]);
  const context = getTextContext(store);
  return {
    document,
    print: renderPrintDocument(document, context),
    page: renderSharePage(document, { pdfUrl: 'token.pdf', isLive: false }, context),
  };
}

const countMatches = (text, pattern) => text.split(pattern).length - 1;
const findSection = (document, kind) => document.sections.find((section) => section.kind === kind);

let store;
beforeEach(async () => {
  store = await createTestStore({ seed: seedClub });
});

describe('typed text', () => {
  const TEXT_FIELDS = {
    teams: ['name', 'ageGroup'],
    players: ['lastName', 'position'],
    events: ['title', 'location'],
    matches: ['opponent', 'competition', 'season', 'planNotes', 'reviewNotes'],
    reports: ['text'],
    sessions: ['title', 'notes'],
    tactics: ['name', 'notes'],
  };

  function replaceAllText() {
    const { records } = store.getState();
    writeRecords(store, (transaction) => {
      for (const [collection, fields] of Object.entries(TEXT_FIELDS)) {
        const changes = Object.fromEntries(fields.map((field) => [field, MARKUP]));
        for (const id of records[collection].keys()) transaction.update(collection, id, changes);
      }
    });
    const board = parseBoard(records.tactics.get(TACTIC_IDS.highPress).board);
    const labels = Object.fromEntries(
      board.objects.map(({ id }) => [id, { label: '<img src=x>', number: 1 }]),
    );
    updateRecord(store, 'tactics', TACTIC_IDS.highPress, {
      board: serializeBoard(labelObjects(board, labels)),
    });
  }

  it.each(SHARE_KINDS)('stays text in the PDF and the page of a %s', async (kind) => {
    replaceAllText();

    const { print, page } = await renderKind(store, kind);

    for (const text of [print, page]) {
      expect(text).toContain(ESCAPED_MARKUP);
      expect(text).not.toContain('<img');
    }
  });
});

describe('private data', () => {
  it.each(SHARE_KINDS)('a %s holds no birth date, contact or user id', async (kind) => {
    const { playerDetails, contacts } = store.getState().records;
    const privateValues = [
      ...[...playerDetails.values()].map(({ birthDate }) => birthDate.slice(0, 5)),
      ...[...contacts.values()].flatMap(({ name, email, phone }) => [name, email ?? name, phone]),
      'admin-user',
    ];

    const text = JSON.stringify((await renderKind(store, kind)).document);

    expect(privateValues.filter((value) => text.includes(value))).toEqual([]);
  });

  it.each(['playerReport', 'playerAnalysis'])('a %s holds no other child', async (kind) => {
    const { players, reports } = store.getState().records;
    const otherValues = [
      ...[...players.values()]
        .filter(({ id }) => id !== SAMPLE_PLAYER_ID)
        .flatMap(({ id, lastName }) => [`"${id}"`, lastName]),
      ...[...reports.values()]
        .filter(({ playerId }) => playerId !== SAMPLE_PLAYER_ID)
        .map(({ text }) => text),
    ];

    const text = JSON.stringify((await renderKind(store, kind)).document);

    expect(otherValues.filter((value) => text.includes(value))).toEqual([]);
  });

  it('a schedule omits the notes of its events', async () => {
    updateRecord(store, 'events', MATCH_IDS.u16Next, { notes: 'Luc is injured' });

    expect((await renderKind(store, 'schedule')).page).not.toContain('injured');
  });
});

describe('roles', () => {
  it('lets a scorer share only a match report and a schedule', async () => {
    const subjects = getSampleSubjects(store);
    const scorerStore = await createTestStore({ seed: seedClub, role: 'scorer' });

    const results = await Promise.allSettled(
      SHARE_KINDS.map((kind) => loadDocument(scorerStore, subjects[kind])),
    );

    expect(SHARE_KINDS.filter((_, index) => results[index].status === 'fulfilled')).toEqual([
      'schedule',
      'matchReport',
    ]);
  });

  it('omits the coach’s review from a scorer’s match report', async () => {
    const scorerStore = await createTestStore({ seed: seedLargeSubjects, role: 'scorer' });

    expect((await renderKind(scorerStore, 'matchReport')).page).not.toContain('Coach’s review');
  });

  it('refuses a coach the schedule of another team', async () => {
    const coachStore = await createTestStore({ seed: seedClub, role: 'coach' });

    await expect(
      loadDocument(coachStore, { kind: 'schedule', teamId: U10_TEAM_ID }),
    ).rejects.toMatchObject({ messageKey: 'sharing.errors.notAllowed' });
  });

  it('limits the schedule of all teams to those of the coach', async () => {
    const coachStore = await createTestStore({ seed: seedClub, role: 'coach' });

    const document = await loadDocument(coachStore, { kind: 'schedule', teamId: null });

    expect([document.teamIds, JSON.stringify(document).includes('U10')]).toEqual([
      [U16_TEAM_ID],
      false,
    ]);
  });
});

describe('content', () => {
  it('prints every frame of a tactic, with the legend', async () => {
    const { frames } = parseBoard(store.getState().records.tactics.get(TACTIC_IDS.highPress).board);

    const { print } = await renderKind(store, 'tactic');

    expect([countMatches(print, '<figure'), countMatches(print, '>Dribble<')]).toEqual([
      frames.length,
      1,
    ]);
  });

  it.each(['tactic', 'session'])('animates a %s on its page only', async (kind) => {
    const { print, page } = await renderKind(store, kind);

    expect([print.includes('<animate'), page.includes('<animate')]).toEqual([false, true]);
  });

  it('names a block whose tactic was deleted by its own title', async () => {
    const block = {
      id: 'block',
      tacticId: TACTIC_IDS.rondo,
      title: 'Rondo',
      minutes: 15,
      notes: '',
    };
    updateRecord(store, 'sessions', SESSION_ID, { blocks: [block] });
    deleteRecord(store, 'tactics', TACTIC_IDS.rondo);

    const { document } = await renderKind(store, 'session');

    expect(findSection(document, 'activity')).toMatchObject({
      caption: '0–15 · 15 min',
      name: 'Rondo',
      diagram: null,
    });
  });

  it('marks a cancelled event', async () => {
    updateRecord(store, 'events', MATCH_IDS.u16Next, { isCancelled: true });

    const { document } = await renderKind(store, 'schedule');

    expect(document.sections.flatMap(({ events }) => events)).toContainEqual(
      expect.objectContaining({ kind: 'match', isCancelled: true, detail: 'Cancelled' }),
    );
  });

  it('calls an unplayed match neither a win nor a draw', async () => {
    const document = await loadDocument(store, { kind: 'matchReport', matchId: MATCH_IDS.u16Next });

    expect(findSection(document, 'scoreboard').outcome).toBe('Not played yet');
  });

  it('lists only the results of the chosen competition', async () => {
    const subject = { ...getSampleSubjects(store).seasonStatistics, competition: 'County Cup' };

    const { rows } = (await loadDocument(store, subject)).sections.at(-1);

    expect(rows.map(({ detail }) => detail.split(' · ')[1])).toEqual(['County Cup', 'County Cup']);
  });

  it('refuses a subject that was deleted', async () => {
    deleteRecord(store, 'sessions', SESSION_ID);

    await expect(renderKind(store, 'session')).rejects.toMatchObject({
      messageKey: 'common.errors.notFound',
    });
  });
});

describe('printing', () => {
  it.each([
    ['a4', 595, 842],
    ['letter', 612, 792],
  ])('uses the region’s paper size %s', async (paperSize, width, height) => {
    const regionStore = await createTestStore({ seed: seedClub, region: { paperSize } });

    await sharePdf(regionStore, getSampleSubjects(regionStore).lineup);

    expect(regionStore.services.printJobs).toMatchObject([{ width, height }]);
  });

  it('accepts a locale with Android’s regional preferences', async () => {
    const region = { locale: 'en-GB-u-ca-gregory-fw-mon-mu-celsius-nu-latn' };
    const regionStore = await createTestStore({ seed: seedClub, region });

    await sharePdf(regionStore, getSampleSubjects(regionStore).schedule);

    expect(regionStore.services.sharedFiles).toHaveLength(1);
  });

  it('gives each page-sized part of a long table its own header', async () => {
    const { document } = await renderKind(
      await createTestStore({ seed: seedLargeSubjects }),
      'matchReport',
    );
    const table = findSection(document, 'table');
    const sections = [{ ...table, rows: range(3).flatMap(() => table.rows) }];

    const print = renderPrintDocument({ ...document, sections }, getTextContext(store));

    expect([countMatches(print, '<thead>'), countMatches(print, 'scope="row"')]).toEqual([3, 90]);
  });
});
