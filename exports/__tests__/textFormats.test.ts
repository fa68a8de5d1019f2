import fc from 'fast-check';
import Papa from 'papaparse';

import { sumPlayerTotals } from '../../domain/statistics/playerTotals';
import { createI18n } from '../../locales/createI18n';
import { buildFileName } from '../buildFileName';
import { buildStatisticsCsv } from '../buildStatisticsCsv';
import { embedFonts } from '../html/fonts';
import { html } from '../html/html';

const { t } = createI18n('en');

describe('html', () => {
  it('lets no interpolated string add a tag or end an attribute', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...`<>"'&a /=`) }), (text) => {
        expect(html`${text}${[text]}`.text).not.toMatch(/[<>"']/);
      }),
      { seed: 1 },
    );
  });

  it('escapes a string once when templates nest', () => {
    expect(html`<b>${html`<i>${'A & B'}</i>`}</b>`.text).toBe('<b><i>A &amp; B</i></b>');
  });

  it('keeps 0 and omits false, null and undefined', () => {
    expect(html`${0}${false}${null}${undefined}`.text).toBe('0');
  });
});

describe('embedFonts', () => {
  it('adds a data URL for each font to the head', async () => {
    const text = await embedFonts('<head></head><body></body>', async (name) => `${name}Data`);

    expect(text).toMatch(/<head><style>.*base64,Inter_400RegularData.*<\/style><\/head>/);
  });
});

describe('buildFileName', () => {
  it.each([
    [['Season stats', 'U16', '2026/27'], 'Season stats - U16 - 2026-27.pdf'],
    [['Tactic', 'Press:\nwho? <when>', ''], 'Tactic - Press- who- -when-.pdf'],
    [['../Zieliński'], '-Zieliński.pdf'],
  ])('turns %j into %s', (parts, expectedName) => {
    expect(buildFileName(parts, 'pdf')).toBe(expectedName);
  });

  it('keeps the extension of a name that exceeds 255 bytes', () => {
    const name = buildFileName(['⚽'.repeat(160)], 'pdf');

    expect([Buffer.byteLength(name) <= 255, name.slice(-5)]).toEqual([true, '⚽.pdf']);
  });
});

describe('buildStatisticsCsv', () => {
  function buildCsv({ name = 'Mateo Álvarez', totals = {}, locale = 'en-GB' }) {
    const row = { number: 9, name, totals: { ...sumPlayerTotals([], 'player'), ...totals } };
    return buildStatisticsCsv({ rows: [row], columns: ['goals', 'saveRate'] }, locale, t);
  }

  it('writes a byte order mark, a header, 0 as a number and a missing rate as an empty cell', () => {
    expect(buildCsv({})).toBe(
      '\uFEFF"Shirt number","Player","Goals","Save rate"\r\n9,"Mateo Álvarez",0,',
    );
  });

  it('writes a save rate as a percentage', () => {
    const { data } = Papa.parse(buildCsv({ totals: { saveCount: 4, concededGoalCount: 1 } }));

    expect(data[1][3]).toBe('80%');
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])(
    'keeps the name %j as text',
    (name) => {
      expect(Papa.parse(buildCsv({ name })).data[1][1]).toBe(`'${name}`);
    },
  );

  it('uses semicolons in a region with a decimal comma', () => {
    expect(buildCsv({ locale: 'pl-PL' })).toContain('9;"Mateo Álvarez";0;');
  });
});
