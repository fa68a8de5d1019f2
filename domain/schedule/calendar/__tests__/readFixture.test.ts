import { proposeChoice } from '../importRows';
import { guessOwnSide, hasCancellationMark, readFixture } from '../readFixture';

describe('readFixture', () => {
  it.each([
    ['Riverside vs Oak Park', 'Riverside', 'Oak Park', ''],
    ['Riverside v. Oak Park', 'Riverside', 'Oak Park', ''],
    ['⚽️ Riverside\u00a0VS Oak Park', 'Riverside', 'Oak Park', ''],
    ['Riverside – Oak Park', 'Riverside', 'Oak Park', ''],
    ['Riverside 2-1 Oak Park', 'Riverside', 'Oak Park', ''],
    ['Riverside - Oak Park (2-1)', 'Riverside', 'Oak Park', ''],
    ['Riverside vs Oak Park at Mill Lane', 'Riverside', 'Oak Park', ''],
    ['Riverside @ Oak Park', 'Oak Park', 'Riverside', ''],
    ['Division 2 - Riverside - Stoke-on-Sea', 'Riverside', 'Stoke-on-Sea', 'Division 2'],
    ['County Cup: Riverside vs Oak Park', 'Riverside', 'Oak Park', 'County Cup'],
    ['Riverside vs Oak Park (County Cup)', 'Riverside', 'Oak Park', 'County Cup'],
    ['Riverside vs Oak Park (Reds)', 'Riverside', 'Oak Park (Reds)', ''],
    ['POSTPONED: Riverside vs Oak Park', 'Riverside', 'Oak Park', ''],
    ['Riverside vs Łódź (postponed)', 'Riverside', 'Łódź', ''],
    ['Cancelled - Łódź vs Riverside', 'Łódź', 'Riverside', ''],
    ['vs Oak Park', '', 'Oak Park', ''],
  ])('reads "%s"', (summary, homeSide, awaySide, competition) => {
    expect(readFixture(summary)).toEqual({ homeSide, awaySide, competition });
  });

  it.each([
    ['Oak Park (H)', 'home'],
    ['Oak Park (Away)', 'away'],
    ['Riverside vs Oak Park (A)', 'away'],
    ['Oak Park vs Riverside (A)', 'away'],
  ])('takes the venue from the mark in "%s"', (summary, homeAway) => {
    expect(proposeChoice(readFixture(summary), 'Riverside')).toMatchObject({
      opponent: 'Oak Park',
      homeAway,
    });
  });

  it.each(['Training at Mill Lane', 'U16 - Practice', 'Training: 7 v 7', 'Awards night', ''])(
    'finds no fixture in "%s"',
    (summary) => {
      expect(readFixture(summary)).toBeNull();
    },
  );
});

it('finds a cancellation mark after the sides', () => {
  expect(hasCancellationMark('Riverside vs Oak Park (postponed)')).toBe(true);
});

describe('guessOwnSide', () => {
  const guessFromSummaries = (summaries, teamName) =>
    guessOwnSide(summaries.map(readFixture), teamName);

  it('prefers the exact name to another team of the club', () => {
    const summaries = ['Riverside U10 vs Hill', 'Riverside U10 vs Vale', 'Riverside U16 vs Dale'];
    expect(guessFromSummaries(summaries, 'Riverside U16')).toBe('Riverside U16');
  });

  it('finds the club name at the start of the team name', () => {
    expect(guessFromSummaries(['Oak Park vs Riverside F.C.'], 'Riverside U16')).toBe(
      'Riverside F.C.',
    );
  });

  it('takes the side that plays every match', () => {
    expect(guessFromSummaries(['Hill vs Vale', 'Vale vs Dale'], 'First team')).toBe('Vale');
  });

  it('returns null for a whole league without the team name', () => {
    expect(guessFromSummaries(['Hill vs Vale', 'Dale vs Moor'], 'First team')).toBeNull();
  });
});
