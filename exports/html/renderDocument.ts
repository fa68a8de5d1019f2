import type { TFunction } from 'i18next';

import type { SharedDocument } from '../../schemas/sharedDocument';
import { getFullTitle, type TextContext } from '../documents/documentText';
import { BRAND_MARK } from './brandMark';
import { DOCUMENT_FONTS } from './fonts';
import { html, Markup } from './html';
import { renderLegend } from './renderBoards';
import type { Medium } from './RenderContext';
import { renderSection } from './renderSection';
import { buildPrintStylesheet, PAGE_STYLESHEET } from './stylesheets';

/** In points. */
export const PRINT_MARGIN = 36;
const MAX_SHORT_TITLE_LENGTH = 22;

/** The page's Content-Security-Policy holds the hash of exactly the text between the tags. */
function renderStyle(stylesheet: string): Markup {
  return new Markup(`<style>${stylesheet}</style>`);
}

const PAGE_HEAD = html`<meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta name="robots" content="noindex, nofollow" />
  <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(BRAND_MARK.text)}" />
  ${DOCUMENT_FONTS.map(({ packageName, weight }) => html`<link rel="stylesheet" href="fonts/${packageName}/${weight}.css" />`)}
  ${renderStyle(PAGE_STYLESHEET)}`;

function renderHtml(t: TFunction, title: string, head: Markup, body: Markup): string {
  return html`<!doctype html>
    <html lang="${t('documents.languageTag')}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${head}
      </head>
      <body>
        ${body}
      </body>
    </html>`.text;
}

function renderMain(document: SharedDocument, medium: Medium, context: TextContext): Markup {
  const { kind, title, subtitle, sections } = document;
  const hasDiagram = sections.some((section) => section.kind === 'activity' && section.diagram);
  const lastActivityIndex = sections.map((section) => section.kind).lastIndexOf('activity');
  const content = sections.map((section, index) => [
    renderSection(section, { ...context, medium, sectionId: `section-${index}` }),
    hasDiagram && index === lastActivityIndex && renderLegend(context),
  ]);
  return html`<main>
    <div class="heading">
      <p class="label accent">${context.t(`documents.kinds.${kind}`)}</p>
      <h1 class="${title.length > MAX_SHORT_TITLE_LENGTH && 'long'}">${title}</h1>
      <p class="subtitle">${subtitle}</p>
    </div>
    ${content}
  </main>`;
}

function renderMasthead({ workspaceName }: SharedDocument, trailing: Markup): Markup {
  return html`<header class="masthead">${BRAND_MARK}<b>${workspaceName}</b>${trailing}</header>`;
}

/** Returns the HTML that PdfPrinter prints. */
export function renderPrintDocument(document: SharedDocument, context: TextContext): string {
  const { t, dateFormatter } = context;
  const date = dateFormatter.formatDate(document.createdAt, 'dayMonthYear');
  const credit = html`<span class="secondary">${t('documents.printCredit', { date })}</span>`;
  return renderHtml(
    t,
    getFullTitle(document, t),
    renderStyle(buildPrintStylesheet(PRINT_MARGIN)),
    html`${renderMasthead(document, credit)}${renderMain(document, 'print', context)}`,
  );
}

type PageOptions = {
  /** Relative to the page. */
  readonly pdfUrl: string;
  /** True when the page is current, while its PDF dates from document.createdAt. */
  readonly isLive: boolean;
};

/** Returns the page that a link opens. It has no script, and loads only fonts. */
export function renderSharePage(
  document: SharedDocument,
  { pdfUrl, isLive }: PageOptions,
  context: TextContext,
): string {
  const { t, dateFormatter } = context;
  const date = dateFormatter.formatDate(document.createdAt, 'dayMonthYear');
  const shortDate = dateFormatter.formatDate(document.createdAt, 'dayMonth');
  const downloadLabel = isLive
    ? t('documents.page.downloadDated', { date: shortDate })
    : t('documents.page.download');
  const download = html`<a class="button" href="${pdfUrl}">${downloadLabel}</a>`;
  return renderHtml(
    t,
    getFullTitle(document, t),
    PAGE_HEAD,
    html`${renderMasthead(document, download)}${renderMain(document, 'page', context)}
      <footer>
        ${t(isLive ? 'documents.page.liveNote' : 'documents.page.snapshotNote', { date })}
      </footer>`,
  );
}

export function renderMessagePage(reason: 'deadLink' | 'unavailable', t: TFunction): string {
  const title = t(`documents.${reason}.title`);
  const body = html`<main class="message stack">
    ${BRAND_MARK}
    <h1 class="long">${title}</h1>
    <p class="subtitle">${t(`documents.${reason}.message`)}</p>
  </main>`;
  return renderHtml(t, title, PAGE_HEAD, body);
}
