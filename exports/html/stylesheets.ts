import { PITCH_COLORS, THEME_COLORS, type ThemeColors } from '../../constants/theme';
import { NUMBER_FONT_FAMILY, TEXT_FONT_FAMILY } from './fonts';

function declareColors(colors: ThemeColors): string {
  const declarations = Object.entries(colors).map(([name, value]) => `--${name}: ${value};`);
  return `:root { ${declarations.join(' ')} }`;
}

const TEXT_FONT = `'${TEXT_FONT_FAMILY}', system-ui, sans-serif`;
const NUMBER_FONT = `'${NUMBER_FONT_FAMILY}', ${TEXT_FONT}`;

/** Sizes are in rem, so one root font size scales a document for paper or for a phone. */
const BASE_RULES = `
${declareColors(THEME_COLORS.light)}
* { box-sizing: border-box; margin: 0; padding: 0; min-width: 0; }
html { -webkit-text-size-adjust: 100%; }
body { font: 400 1rem/1.4 ${TEXT_FONT}; color: var(--textPrimary); overflow-wrap: anywhere; }
svg { display: block; }
ol, ul { list-style: none; }
b, th { font-weight: 600; }
h1 { font-size: 2.1rem; font-weight: 800; line-height: 1.15; letter-spacing: -0.028em; margin: 0.15rem 0 0.3rem; }
h1.long { font-size: 1.55rem; }
h2 { font-size: 1.27rem; font-weight: 800; letter-spacing: -0.015em; margin: 1.6rem 0 0.6rem; }
h3 { font-size: 1.13rem; font-weight: 800; letter-spacing: -0.01em; line-height: 1.25; }
.label { font-size: 0.8rem; font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase; color: var(--textSecondary); }
.accent { color: var(--accentText); }
.secondary { font-size: 0.88rem; color: var(--textSecondary); }
.number { font-family: ${NUMBER_FONT}; font-weight: 700; white-space: nowrap; }
.card { margin-top: 0.8rem; padding: 1.1rem; background: var(--surface); border: 1px solid var(--divider); border-radius: 1.3rem; }
h2 + .card { margin-top: 0; }
.stack > * + * { margin-top: 0.55rem; }
.footnote { margin-top: 0.5rem; font-size: 0.8rem; color: var(--textSecondary); }

.masthead { display: flex; align-items: center; gap: 0.6rem; margin-bottom: 1.5rem; }
.masthead svg { flex: none; width: 2.2rem; height: 2.2rem; }
.masthead b { flex: 1; font-weight: 800; line-height: 1.2; }
.heading { margin-bottom: 1.1rem; }
.subtitle { color: var(--textSecondary); }

.scoreboard { padding: 1.2rem; border-radius: 1.3rem; background: var(--scoreboard); color: var(--onScoreboard); text-align: center; }
.scoreboard .label, .scoreboard .secondary { color: var(--onScoreboardSecondary); }
.sides { display: flex; align-items: center; gap: 0.9rem; }
.sides > * { flex: 1; }
.sides > .center { flex: none; }
.sides b { padding-block: 0.5rem; font-size: 1.1rem; font-weight: 800; line-height: 1.2; }
.sides.goals { align-items: flex-start; margin-top: 0.2rem; }
.score { font-size: 3.7rem; line-height: 1.2; }
.badge { display: inline-block; padding: 0.2rem 0.75rem; border-radius: 2rem; font-size: 0.85rem; font-weight: 800; color: var(--onScoreboard); background: var(--scoreboardControl); }
.badge.win { color: var(--scoreboard); background: ${THEME_COLORS.dark.successText}; }

.figures { display: flex; flex-wrap: wrap; row-gap: 0.8rem; text-align: center; }
.figures .number { font-size: 1.9rem; line-height: 1.15; }
.chart { width: 100%; font: 600 12px ${TEXT_FONT}; overflow: visible; }

.card.flush { padding: 0; }
table { width: 100%; border-collapse: collapse; font-size: 0.95rem; }
th, td { padding: 0.6rem 0.3rem; text-align: center; white-space: nowrap; font-variant-numeric: tabular-nums; }
thead th { font-size: 0.8rem; color: var(--textSecondary); }
tbody tr { border-top: 1px solid var(--divider); }
tr > :first-child { padding-left: 1rem; text-align: left; white-space: normal; font-variant-numeric: normal; }
tr > :last-child { padding-right: 0.9rem; }
tbody th .secondary { font-weight: 400; }
.absent { color: var(--outline); }
.named { display: flex; align-items: baseline; }
.named .number { flex: none; width: 1.7rem; font-size: 1.15rem; line-height: 1; color: var(--textSecondary); }

.entries li { display: flex; align-items: baseline; gap: 0.55rem; padding: 0.22rem 0; }
.entries .number { flex: none; width: 2.8rem; letter-spacing: 0.04em; font-size: 1.15rem; line-height: 1; color: var(--textSecondary); }
.players .number { width: 1.4rem; }
.marker { flex: none; width: 0.75rem; height: 0.75rem; border-radius: 50%; }
.marker.goal { background: var(--primary); }
.marker.goalAgainst { background: var(--outline); }
.marker.yellowCard, .marker.redCard { width: 0.6rem; height: 0.8rem; margin: 0 0.05rem; border-radius: 2px; }
.marker.yellowCard { background: ${PITCH_COLORS.yellowCard}; }
.marker.redCard { background: ${PITCH_COLORS.redCard}; }
.marker.other { border: 1.5px solid var(--outline); }

.rating { display: flex; align-items: center; gap: 0.25rem; }
.rating i { width: 1.5rem; height: 0.55rem; border-radius: 1rem; background: var(--divider); }
.rating i.filled { background: var(--chartStrong); }
.scoreboard .rating { justify-content: center; margin-top: 0.7rem; }
.scoreboard .rating i { width: 2.4rem; background: var(--scoreboardControl); }
.scoreboard .rating i.filled { background: ${THEME_COLORS.dark.chartStrong}; }
.rating b { margin-left: 0.45rem; }

.agenda td { padding-block: 0.7rem; text-align: left; white-space: normal; font-variant-numeric: normal; }
.agenda .date { width: 3.9rem; text-align: center; white-space: nowrap; }
.agenda .date .number { display: block; font-size: 1.6rem; line-height: 1; }
.agenda .time { width: 1%; padding-inline: 0.6rem; white-space: nowrap; }
.agenda .time .number { font-size: 1.3rem; }
.agenda .event { padding-left: 0.65rem; border-left: 3px solid var(--chartSoft); }
.agenda .match .event { border-color: var(--primary); }
.agenda .cancelled .event { border-color: var(--divider); }
.agenda .cancelled b, .agenda .cancelled .number { color: var(--textSecondary); text-decoration: line-through; }

.board { overflow: hidden; border-radius: 0.8rem; background: ${PITCH_COLORS.grass}; }
.board svg { width: 100%; }
figcaption { margin-top: 0.3rem; }
.legend { max-width: 32rem; margin: 0.8rem 0; color: var(--textSecondary); }
`;

export const PAGE_STYLESHEET = `${BASE_RULES}
@media (prefers-color-scheme: dark) { ${declareColors(THEME_COLORS.dark)} }
html { font-size: 93.75%; color-scheme: light dark; background: var(--background); }
body { max-width: 45rem; margin: 0 auto; padding: 1.3rem 1.3rem 2.4rem; }
.button { flex: none; display: inline-flex; align-items: center; justify-content: center; min-height: 44px; padding: 0 1.1rem; border-radius: 0.95rem; font-weight: 600; text-decoration: none; color: var(--onPrimary); background: var(--primary); }
.button:active { opacity: 0.7; }
.figures > * { flex: 1 0 25%; }
.figures:has(> :nth-child(3n):last-child) > * { flex-basis: 33%; }
.chart { max-width: 28rem; margin-inline: auto; }
.card.flush { overflow-x: auto; }
.statistics tr > :first-child { position: sticky; left: 0; min-width: 10.5rem; background: var(--surface); }
.statistics tr > * { min-width: 2.5rem; }
.statistics .secondary { display: block; }
@media (min-width: 45rem) { .hint { display: none; } }
.agenda thead { display: none; }
.agenda tbody tr:first-child { border-top: 0; }
.card.split > .diagram { margin-top: 0.9rem; }
.board { max-width: 30rem; margin-inline: auto; }
.frames { display: grid; grid-template-columns: 1fr 1fr; gap: 0.8rem; }
.playback { max-width: 30rem; margin-inline: auto; display: flex; flex-wrap: wrap; align-items: center; column-gap: 0.5rem; }
.playback .board { order: -1; width: 100%; }
.playback input { width: 1.2rem; height: 1.2rem; accent-color: var(--primary); }
.playback label { flex: 1; padding: 0.8rem 0; font-size: 0.88rem; color: var(--textSecondary); }
.playback input:checked ~ .animated, .playback input:not(:checked) ~ .still { display: none; }
@media (prefers-reduced-motion: reduce) {
  .playback input, .playback label, .playback .animated { display: none; }
  .playback input:not(:checked) ~ .still { display: block; }
}
footer { margin-top: 1.6rem; font-size: 0.85rem; text-align: center; color: var(--textSecondary); }
.message { padding: 16vh 1rem 0; text-align: center; }
.message svg { width: 5rem; height: 5rem; margin: 0 auto 1.4rem; }
`;

/** The rules of the printed document. `margin` is in points. */
export function buildPrintStylesheet(margin: number): string {
  return `${BASE_RULES}
@page { margin: ${margin}pt; @bottom-right { content: counter(page) ' / ' counter(pages); font: 400 9px ${TEXT_FONT}; color: ${THEME_COLORS.light.textSecondary}; } }
html { font-size: 12px; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { padding: 0 1px; }
h1.long { font-size: 1.8rem; }
h2 { margin: 1.2rem 0 0.5rem; break-after: avoid; }
section, tr, li, figure, .card.flush, .card.stack { break-inside: avoid; }
.heading + section, .frames-section, .text-section { break-inside: auto; }
main > .legend, .footnote { break-before: avoid; }
.card, .scoreboard { padding-block: 0.85rem; }
.card { -webkit-box-decoration-break: clone; box-decoration-break: clone; }
.masthead { margin-bottom: 1.1rem; padding-bottom: 0.9rem; border-bottom: 2px solid var(--textPrimary); }
.figures > * { flex: 1; }
th, td { padding-block: 0.24rem; }
.statistics th + th, .statistics td { width: 3.1rem; }
.statistics .secondary, .entries .secondary { margin-left: 0.3rem; }
.agenda td { padding-block: 0.35rem; }
.agenda thead th { text-align: left; }
.agenda p, .agenda .date .number { display: inline; }
.agenda .date { width: 6rem; text-align: left; }
.agenda .date .label { display: inline-block; width: 2.6rem; }
.agenda .date .number, .agenda .time .number { font-size: 1.25rem; line-height: 1; }
.agenda .time { width: 10.5rem; padding-inline: 0.3rem; }
.agenda b { margin-right: 0.3rem; }
.columns { columns: 2; column-gap: 2rem; }
.split { display: flex; align-items: flex-start; gap: 1.3rem; }
.split > * { flex: 1; }
.split > .diagram { flex: none; width: 42%; }
.lineup > .diagram { width: 54%; }
.lineup > .card { align-self: stretch; margin-top: 0; }
.starters { font-size: 1.1rem; }
.starters li { padding-block: 0.85rem; }
.starters li + li { border-top: 1px solid var(--divider); }
.frames { margin: 0 -0.4rem; font-size: 0; }
.frames figure { display: inline-block; width: 33.33%; padding: 0 0.4rem 0.8rem; vertical-align: top; }
.frames.large figure { width: 50%; }
`;
}
