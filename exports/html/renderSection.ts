import { buildEvaluationChart } from '../../domain/charts/buildEvaluationChart';
import { buildGoalChart } from '../../domain/charts/buildGoalChart';
import { buildShotChart } from '../../domain/charts/buildShotChart';
import type { Chart } from '../../domain/charts/chart';
import { getEvaluationLabel } from '../../domain/reports/getEvaluationLabel';
import { EVALUATIONS } from '../../schemas/teams';
import type { ChartData, Section, SectionOf } from '../../schemas/sharedDocument';
import { html, type Markup } from './html';
import { renderActivity, renderFrames, renderLineup } from './renderBoards';
import { renderChart } from './renderChart';
import type { RenderContext } from './RenderContext';
import { renderAgenda, renderTable } from './renderTables';
import { renderParagraph } from './renderText';

/** In chart units. The SVG then scales to its card, and its labels with it. */
const CHART_WIDTHS = { page: 316, print: 780 } as const;

function buildChart(data: ChartData, { medium, dateFormatter }: RenderContext): Chart {
  const width = CHART_WIDTHS[medium];
  switch (data.kind) {
    case 'shots':
      return buildShotChart(data.intervals, width);
    case 'goals':
      return buildGoalChart(data.scores, width);
    case 'evaluations':
      return buildEvaluationChart(
        data.points,
        (date) => dateFormatter.formatDate(date, 'dayMonthYear'),
        width,
      );
  }
}

function renderScoreboard({
  caption,
  team,
  opponent,
  score,
  outcome,
  isWin,
}: SectionOf<'scoreboard'>): Markup {
  const renderGoals = (goals: readonly string[]): Markup =>
    html`<ul class="secondary">
      ${goals.map((goal) => html`<li>${goal}</li>`)}
    </ul>`;
  return html`<div class="scoreboard">
    <p class="label">${caption}</p>
    <div class="sides">
      <b>${team.name}</b><span class="center number score">${score}</span><b>${opponent.name}</b>
    </div>
    <div class="sides goals">
      ${renderGoals(team.goals)}<span class="center badge ${isWin && 'win'}">${outcome}</span
      >${renderGoals(opponent.goals)}
    </div>
  </div>`;
}

function renderFigures({ figures }: SectionOf<'figures'>): Markup {
  const items = figures.map(
    ({ value, label }) =>
      html`<li>
        <p class="number">${value}</p>
        ${renderParagraph(label, 'secondary')}
      </li>`,
  );
  return html`<ul class="card figures">
    ${items}
  </ul>`;
}

function renderTimeline({ entries }: SectionOf<'timeline'>): Markup {
  const items = entries.map(
    ({ minute, marker, title, detail }) =>
      html`<li>
        <span class="number">${minute}</span><i class="marker ${marker}"></i
        ><span><b>${title}</b> <span class="secondary">${detail}</span></span>
      </li>`,
  );
  return html`<ol class="card entries columns">
    ${items}
  </ol>`;
}

function renderRating(evaluation: number): Markup[] {
  return EVALUATIONS.map((value) => html`<i class="${value <= evaluation && 'filled'}"></i>`);
}

function renderEvaluation(
  { caption, evaluation }: SectionOf<'evaluation'>,
  { t }: RenderContext,
): Markup {
  return html`<div class="scoreboard">
    <p class="label">${caption}</p>
    <p class="number score">${t('documents.player.evaluationScore', { evaluation })}</p>
    <h3>${getEvaluationLabel(t, evaluation)}</h3>
    <p class="rating">${renderRating(evaluation)}</p>
  </div>`;
}

function renderReport(
  { caption, evaluation, text }: SectionOf<'report'>,
  { t }: RenderContext,
): Markup {
  const name = getEvaluationLabel(t, evaluation);
  return html`<div class="card stack">
    <p class="label">${caption}</p>
    <p class="rating">
      ${renderRating(evaluation)}<b>${t('documents.player.evaluation', { evaluation, name })}</b>
    </p>
    ${renderParagraph(text)}
  </div>`;
}

function renderContent(section: Section, context: RenderContext): Markup {
  switch (section.kind) {
    case 'text':
      return html`<div class="card">${renderParagraph(section.text)}</div>`;
    case 'scoreboard':
      return renderScoreboard(section);
    case 'figures':
      return renderFigures(section);
    case 'chart':
      return html`<div class="card">
        ${renderChart(buildChart(section.data, context), section.caption)}${renderParagraph(section.caption, 'footnote')}
      </div>`;
    case 'table':
      return renderTable(section, context);
    case 'timeline':
      return renderTimeline(section);
    case 'evaluation':
      return renderEvaluation(section, context);
    case 'report':
      return renderReport(section, context);
    case 'agenda':
      return renderAgenda(section, context);
    case 'frames':
      return renderFrames(section, context);
    case 'activity':
      return renderActivity(section, context);
    case 'lineup':
      return renderLineup(section, context);
  }
}

export function renderSection(section: Section, context: RenderContext): Markup {
  return html`<section class="${section.kind}-section">
    ${section.title !== '' && html`<h2>${section.title}</h2>`}${renderContent(section, context)}
  </section>`;
}
