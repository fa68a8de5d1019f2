import { serializeBoard } from '../../../domain/board/boardCodec';
import { composeBoard } from '../../../domain/board/composeBoard';
import { createI18n } from '../../../locales/createI18n';
import { buildAnimatedBoardSvg, buildBoardSvg, buildLegendSvg } from '../buildBoardSvg';

const SETTINGS = { pitch: 'full', markings: '11v11', homeColor: '#112233', awayColor: '#445566' };
const createTactic = (script) => ({
  ...SETTINGS,
  board: serializeBoard(composeBoard(SETTINGS, script)),
});
const RUN = {
  home: { 7: [0, 0] },
  steps: [{ moves: [['h7', 'run', [100, 100]]], durationMs: 1000 }],
};

it.each([buildBoardSvg, buildAnimatedBoardSvg])("%p escapes the user's text", (buildSvg) => {
  const svg = buildSvg(createTactic({ texts: [['</text><script>&"', [50, 50]]] }));
  expect(svg).toContain('>&lt;/text&gt;&lt;script&gt;&amp;&quot;</text>');
});

it('draws the requested frame', () => {
  expect(buildBoardSvg(createTactic(RUN), 1)).toContain('<text x="360.0" y="548.0"');
});

it("fills a player with the team's colour", () => {
  expect(buildBoardSvg(createTactic({ away: { 4: [50, 50] } }))).toContain('fill="#445566"');
});

it("animates a run over the frame's duration, then holds", () => {
  expect(buildAnimatedBoardSvg(createTactic(RUN))).toContain(
    'type="translate" values="20 17;360 542;360 542" keyTimes="0.00000;0.45455;1" dur="2200ms"',
  );
});

it('draws the empty pitch for an unreadable board', () => {
  expect(buildBoardSvg({ ...SETTINGS, board: '{' })).toBe(buildBoardSvg(createTactic({})));
});

it('names the four arrow styles in the legend', () => {
  const labels = [...buildLegendSvg(createI18n('en').t).matchAll(/>(\w+)<\/text>/g)].map(
    ([, label]) => label,
  );
  expect(labels).toEqual(['Pass', 'Run', 'Dribble', 'Shot']);
});
