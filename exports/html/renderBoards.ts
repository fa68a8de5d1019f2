import { range } from 'es-toolkit/math';

import { parseBoardOrEmpty } from '../../domain/board/boardCodec';
import type { Diagram, SectionOf } from '../../schemas/sharedDocument';
import { buildAnimatedBoardSvg, buildBoardSvg, buildLegendSvg } from '../board/buildBoardSvg';
import { html, Markup } from './html';
import type { RenderContext } from './RenderContext';
import { renderParagraph } from './renderText';

function countFrames({ board }: Diagram): number {
  return parseBoardOrEmpty(board).frames.length;
}

function renderBoard(svgText: string, label: string, className = ''): Markup {
  return html`<div class="board ${className}" role="img" aria-label="${label}">
    ${new Markup(svgText)}
  </div>`;
}

/** On a page, an animation with a checkbox that swaps it for its first frame. Otherwise that frame. */
function renderDiagram(diagram: Diagram, { t, medium, sectionId }: RenderContext): Markup {
  const label = t('documents.board.diagram');
  const stillSvg = buildBoardSvg(diagram, 0, { isLandscape: medium === 'print' });
  if (medium === 'print' || countFrames(diagram) === 1) return renderBoard(stillSvg, label);
  return html`<div class="playback">
    <input type="checkbox" id="${sectionId}" />
    <label for="${sectionId}">${t('documents.board.stop')}</label>
    ${renderBoard(buildAnimatedBoardSvg(diagram), label, 'animated')}
    ${renderBoard(stillSvg, label, 'still')}
  </div>`;
}

export function renderLegend({ t }: Pick<RenderContext, 't'>): Markup {
  return html`<div class="legend">${new Markup(buildLegendSvg(t, 'currentColor'))}</div>`;
}

export function renderFrames({ diagram }: SectionOf<'frames'>, context: RenderContext): Markup {
  const { t, medium } = context;
  const frameCount = countFrames(diagram);
  if (frameCount === 1) return html`${renderDiagram(diagram, context)}${renderLegend(context)}`;

  const maxLargeFrameCount = diagram.pitch === 'full' ? 2 : 6;
  const figures = range(frameCount).map((index) => {
    const caption = t('documents.board.frame', { number: index + 1, total: frameCount });
    return html`<figure>
      ${renderBoard(buildBoardSvg(diagram, index), caption)}
      <figcaption class="secondary">${caption}</figcaption>
    </figure>`;
  });
  const grid = html`<div class="frames ${frameCount <= maxLargeFrameCount && 'large'}">
    ${figures}
  </div>`;
  return medium === 'print'
    ? html`${renderLegend(context)}${grid}`
    : html`${renderDiagram(diagram, context)}${renderLegend(context)}
        <h2>${t('documents.board.frames')}</h2>
        ${grid}`;
}

export function renderActivity(
  { caption, name, notes, description, diagram }: SectionOf<'activity'>,
  context: RenderContext,
): Markup {
  return html`<div class="card split">
    <div class="stack">
      <div>
        <p class="label accent">${caption}</p>
        <h3>${name}</h3>
      </div>
      ${renderParagraph(notes)} ${renderParagraph(description, 'secondary')}
    </div>
    ${diagram && html`<div class="diagram">${renderDiagram(diagram, context)}</div>`}
  </div>`;
}

function renderPlayers(
  heading: string,
  players: SectionOf<'lineup'>['starters'],
  className: string,
): Markup {
  const items = players.map(
    ({ number, name, detail }) =>
      html`<li>
        <span class="number">${number}</span
        ><span><b>${name}</b> <span class="secondary">${detail}</span></span>
      </li>`,
  );
  return html`<div class="card stack">
    <p class="label">${heading}</p>
    <ul class="entries players ${className}">
      ${items}
    </ul>
  </div>`;
}

export function renderLineup(
  { diagram, starters, substitutes }: SectionOf<'lineup'>,
  { t }: RenderContext,
): Markup {
  const starterList =
    starters.length > 0
      ? renderPlayers(t('documents.lineup.starters'), starters, 'starters')
      : html`<p class="card">${t('documents.lineup.empty')}</p>`;
  return html`<div class="split lineup">
      <div class="diagram">
        ${renderBoard(buildBoardSvg(diagram), t('documents.board.diagram'))}
      </div>
      ${starterList}
    </div>
    ${substitutes.length > 0 && renderPlayers(t('documents.lineup.substitutes'), substitutes, 'columns')}`;
}
