import type { MediaFile } from '../../domain/media/joinChunks';
import { buildFileName } from '../../exports/buildFileName';
import { buildStatisticsCsv } from '../../exports/buildStatisticsCsv';
import { PRINT_MARGIN, renderPrintDocument } from '../../exports/html/renderDocument';
import { PDF_MIME_TYPE } from '../../schemas/media';
import type { SharedDocument } from '../../schemas/sharedDocument';
import type { ShareSubject } from '../../schemas/shareSubject';
import type { AppStore } from '../AppState';
import { selectSeasonReport } from '../matches/statisticsSelectors';
import { getTextContext, loadDocument } from './loadDocument';
import { loadMatchReport, requireFixture } from './subjectRecords';

/** In points. */
const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
} as const;

function getFileName(
  { i18n }: AppStore,
  { kind, title, fileNameSuffix }: SharedDocument,
  extension: string,
): string {
  return buildFileName([i18n.t(`documents.kinds.${kind}`), title, fileNameSuffix], extension);
}

export async function printDocument(store: AppStore, document: SharedDocument): Promise<MediaFile> {
  const bytes = await store.services.pdfPrinter.printPdf({
    html: renderPrintDocument(document, getTextContext(store)),
    ...PAPER_SIZES[document.region.paperSize],
    margin: PRINT_MARGIN,
  });
  return { name: getFileName(store, document, 'pdf'), mimeType: PDF_MIME_TYPE, bytes };
}

/** Prints `subject` and opens the system share sheet. It needs no connection. */
export async function sharePdf(store: AppStore, subject: ShareSubject): Promise<void> {
  const { name, mimeType, bytes } = await printDocument(store, await loadDocument(store, subject));
  await store.services.shareSheet.shareFile({ name, mimeType, content: bytes });
}

type StatisticsSubject = Extract<ShareSubject, { kind: 'matchReport' | 'seasonStatistics' }>;

export async function shareCsv(store: AppStore, subject: StatisticsSubject): Promise<void> {
  const { i18n, services } = store;
  const document = await loadDocument(store, subject);
  const table =
    subject.kind === 'matchReport'
      ? await loadMatchReport(store, requireFixture(store.getState(), subject.matchId))
      : selectSeasonReport(
          store.getState(),
          subject.teamId,
          subject.season,
          subject.competition,
          i18n.t,
        );
  await services.shareSheet.shareFile({
    name: getFileName(store, document, 'csv'),
    mimeType: 'text/csv',
    content: buildStatisticsCsv(table, services.region.locale, i18n.t),
  });
}
