import { computeContrastRatio } from '../../domain/colors/contrast';
import { THEME_COLORS } from '../theme';

const TEXT_ON_BACKGROUND = [
  ...['background', 'surface', 'surfaceMuted'].flatMap((background) =>
    ['textPrimary', 'textSecondary', 'accentText', 'successText', 'warningText', 'dangerText'].map(
      (text) => [text, background],
    ),
  ),
  ['textPrimary', 'surfaceRaised'],
  ['onPrimary', 'primary'],
  ['accentText', 'primaryContainer'],
  ['onInverseSurface', 'inverseSurface'],
  ['successText', 'successContainer'],
  ['warningText', 'warningContainer'],
  ['dangerText', 'dangerContainer'],
  ['onScoreboard', 'scoreboardControl'],
  ['onScoreboardSecondary', 'scoreboard'],
];

describe.each(Object.entries(THEME_COLORS))('%s theme', (_themeName, colors) => {
  it.each(TEXT_ON_BACKGROUND)('has a contrast of at least 4.5 for %s on %s', (text, background) => {
    expect(computeContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it('has a contrast of at least 3 for a control outline on a surface', () => {
    expect(computeContrastRatio(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
