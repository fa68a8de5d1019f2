import { chunk } from 'es-toolkit/array';

import { MISSING_VALUE_TEXT } from '../../domain/matches/matchTime';
import type { SectionOf } from '../../schemas/sharedDocument';
import { html, type Markup } from './html';
import type { RenderContext } from './RenderContext';
import { renderParagraph } from './renderText';

/** The rows that fit one Letter page on iOS, whose web view prints a CSS pixel as 0.8 pt. */
const MAX_PRINTED_ROW_COUNTS = { statistics: 30, agenda: 24 } as const;
const MAX_PHONE_COLUMN_COUNT = 6;

/**
 * iOS does not repeat a table's header on a new page. Printed rows are therefore split into tables
 * that each fit a page, stay whole, and have their own header.
 */
function renderRows(
  className: keyof typeof MAX_PRINTED_ROW_COUNTS,
  headings: readonly string[],
  rows: readonly Markup[],
  { medium }: RenderContext,
): Markup {
  const tableCount =
    medium === 'print' ? Math.ceil(rows.length / MAX_PRINTED_ROW_COUNTS[className]) : 1;
  const header = headings.map((heading) => html`<th scope="col">${heading}</th>`);
  const tables = chunk(rows, Math.ceil(rows.length / tableCount) || 1).map(
    (tableRows) =>
      html`<div class="card flush" tabindex="0">
        <table class="${className}">
          <thead>
            <tr>
              ${header}
            </tr>
          </thead>
          <tbody>
            ${tableRows}
          </tbody>
        </table>
      </div>`,
  );
  return html`${tables}`;
}

export function renderTable(
  { headings, rows, footnote }: SectionOf<'table'>,
  context: RenderContext,
): Markup {
  const tableRows = rows.map(
    ({ number, name, detail, cells }) =>
      html`<tr>
        <th scope="row">
          <div class="named">
            ${number !== null && html`<span class="number">${number}</span>`}<span
              >${name} <span class="secondary">${detail}</span></span
            >
          </div>
        </th>
        ${cells.map((cell) => html`<td class="${cell === MISSING_VALUE_TEXT && 'absent'}">${cell}</td>`)}
      </tr>`,
  );
  const isScrollable = context.medium === 'page' && headings.length > MAX_PHONE_COLUMN_COUNT;
  const hint =
    isScrollable && renderParagraph(context.t('documents.page.scrollHint'), 'footnote hint');
  return html`${renderRows('statistics', headings, tableRows, context)}${hint}${renderParagraph(footnote, 'footnote')}`;
}

export function renderAgenda({ events }: SectionOf<'agenda'>, context: RenderContext): Markup {
  const { t } = context;
  const rows = events.map(
    ({ kind, isCancelled, weekday, day, time, timeCaption, name, detail }) =>
      html`<tr class="${isCancelled ? 'cancelled' : kind}">
        <td class="date">
          <span class="label">${weekday}</span> <span class="number">${day}</span>
        </td>
        <td class="time">
          <p class="number">${time}</p>
          <p class="secondary">${timeCaption}</p>
        </td>
        <td>
          <div class="event">
            <b>${name}</b>
            <p class="secondary">${detail}</p>
          </div>
        </td>
      </tr>`,
  );
  const headings = [
    t('documents.schedule.day'),
    t('documents.schedule.time'),
    t('documents.schedule.event'),
  ];
  return renderRows('agenda', headings, rows, context);
}
