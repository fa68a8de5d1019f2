import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';

import { MATCH_IDS } from '../../../dev/seed/seedIds';
import { renderApp } from '../../../dev/testing/renderApp';
import { ScoredMatch, seedSchedule } from '../../../dev/testing/ScoredMatch';
import { answerDialog, enterText, pressButton, pressText } from '../../../dev/testing/userActions';
import { deleteRecord, getRepository } from '../../../state/records/writeRecords';
import { endMatch } from '../../../state/scorebook/clockActions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const matchId = MATCH_IDS.u16Next;
let app;
let match;

async function openScreen(routeName, { role = 'scorer', prepare } = {}) {
  app = await renderApp({ role, seed: seedSchedule });
  await act(async () => {
    match = await (prepare ? ScoredMatch.kickOff(app.store) : ScoredMatch.open(app.store));
    prepare?.();
  });
  await app.navigate(routeName, { matchId });
}

const openLiveScorebook = (options) => openScreen('Scorebook', { prepare() {}, ...options });
const getButton = (name) => screen.getByRole('button', { name });
const getCount = (label) => screen.getByLabelText(label).props.accessibilityValue?.text;
const toggleSwitch = (label) =>
  act(async () => fireEvent(screen.getByLabelText(label), 'valueChange', true));

/** Advances the wall time, and waits until a tick has shown it. */
async function advanceClockTo(text, minutes) {
  match.advanceTime(minutes);
  await screen.findByText(text);
}

describe('the tap grid', () => {
  it('acceptance check 6: a second yellow adds a red and greys the player out', async () => {
    await openLiveScorebook();
    await pressButton('Yellow card, Nguyen');
    await pressButton('Yellow card, Nguyen');
    expect(getCount('Red card, Nguyen')).toBe('1');
    expect(getButton('4 Minh Nguyen, sent off')).toHaveStyle({ opacity: 0.4 });
    expect(getButton('Tackle, Nguyen')).toBeDisabled();
  });

  it('acceptance check 7: undo removes the last of 3 events and updates the totals', async () => {
    await openLiveScorebook();
    for (const name of ['Goal, Moreau', 'Tackle, Nguyen', 'Goal, Moreau']) await pressButton(name);
    expect(screen.getByLabelText('Score 2–0')).toBeOnTheScreen();
    await pressButton('Undo 1′ Goal · Moreau');
    expect(screen.getByLabelText('Score 1–0')).toBeOnTheScreen();
    expect([getCount('Goal, Moreau'), getCount('Tackle, Nguyen')]).toEqual(['1', '1']);
  });

  it('says that a second yellow sent the player off', async () => {
    await openLiveScorebook();
    await pressButton('Yellow card, Nguyen');
    await pressButton('Yellow card, Nguyen');
    expect(screen.getByText('1′ Yellow card · Nguyen, sent off')).toBeOnTheScreen();
  });

  it('answers a tap with a haptic', async () => {
    await openLiveScorebook();
    impactAsync.mockClear();
    await pressButton('Save, Okafor');
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it('keeps the screen awake', async () => {
    useKeepAwake.mockClear();
    await openLiveScorebook();
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('keeps a tap after the app is killed', async () => {
    await openLiveScorebook();
    match.advanceTime(0, 5);
    await pressButton('Their goal');
    await (await app.relaunch()).navigate('Scorebook', { matchId });
    expect(await screen.findByLabelText('Score 0–1')).toBeOnTheScreen();
  });

  it('offers cards on a tap of the name', async () => {
    await openLiveScorebook();
    await pressButton('4 Minh Nguyen');
    await pressButton('Red card');
    expect(match.live.sentOffIds).toEqual(['u16-4']);
  });

  it('adds the scorer and the assist after the goal', async () => {
    await openLiveScorebook();
    match.advanceTime(0, 5);
    for (const name of ['Our goal', 'Add scorer', '9 Mateo Álvarez', 'Add assist', '8 Ren Ito'])
      await pressButton(name);
    expect(screen.getByText('1′ Goal · Álvarez, assist Ito')).toBeOnTheScreen();
  });

  it('replaces the shot that preceded a goal', async () => {
    await openLiveScorebook();
    for (const name of ['Shot on target, Moreau', 'Goal, Moreau', 'Replace it'])
      await pressButton(name);
    expect(match.getStatistics(7)).toMatchObject({ goalCount: 1, shotCount: 1 });
  });

  it('asks who is in goal after the goalkeeper’s red card', async () => {
    await openLiveScorebook({ prepare: () => match.advanceTime(5) });
    for (const name of ['Red card, Okafor', 'Choose', '4 Minh Nguyen']) await pressButton(name);
    expect(match.live.statistics.pitch.goalkeeperId).toBe('u16-4');
  });

  it('shows that a deleted match is gone', async () => {
    await openLiveScorebook({ role: 'coach' });
    await pressButton(/^Bench/);
    await act(async () => deleteRecord(app.store, 'matches', matchId));
    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
  });
});

describe('rendering', () => {
  /** Returns the labels and texts of the host elements that received new props during `change`. */
  async function listRenderedElements(change) {
    const listHostElements = () =>
      screen.getByTestId('scorebook').findAll(({ type }) => typeof type === 'string');
    const previousProps = new Set(listHostElements().map(({ props }) => props));
    await change();
    return listHostElements()
      .filter(({ props }) => !previousProps.has(props))
      .map(({ props }) => props.accessibilityLabel ?? props.children)
      .filter((text) => typeof text === 'string' && /\w/.test(text));
  }

  it('re-renders one cell and the last event for a tackle', async () => {
    await openLiveScorebook();
    const texts = await listRenderedElements(() => pressButton('Tackle, Nguyen'));
    expect(texts).toEqual([
      'Tackle, Nguyen',
      '1′ Tackle · Nguyen',
      'Undo 1′ Tackle · Nguyen',
      'Undo',
    ]);
  });

  it('re-renders the score and no other row for a goal', async () => {
    await openLiveScorebook();
    const texts = await listRenderedElements(() => pressButton('Goal, Moreau'));
    const rowTexts = texts.filter((text) => /^[A-Z][a-z ]+, |^\d+ [A-Z]|^\d+′$/.test(text));
    expect(texts).toContain('Score 1–0');
    expect(rowTexts).toEqual(['Goal, Moreau']);
  });

  it('re-renders only the times on a tick', async () => {
    await openLiveScorebook();
    const texts = await listRenderedElements(async () => {
      await advanceClockTo('2:00', 2);
      await screen.findAllByText('2′');
    });
    expect(new Set(texts)).toEqual(new Set(['2:00', '2′']));
  });
});

describe('a match from kick-off to the report', () => {
  it('is scored by a scorer without a connection', async () => {
    await openScreen('Scorebook');
    await pressButton('Kick off');
    await advanceClockTo('45:00', 45);
    await pressButton('Our goal');
    await pressButton('End half');
    await pressButton('Start 2nd half');
    await advanceClockTo('92:00', 47);
    await pressButton('End half');
    await pressButton('End match');
    await answerDialog('End match');
    expect(app.getRouteName()).toBe('MatchReport');
    expect(match.live).toMatchObject({
      status: 'final',
      statistics: { goalsFor: 1, durationSeconds: 92 * 60 },
    });
  });

  it('records no goal for the second tap of a double tap on Kick off', async () => {
    await openScreen('Scorebook');
    await pressButton('Kick off');
    await pressButton('Their goal');
    expect(match.live.statistics.goalsAgainst).toBe(0);
  });

  it('starts with the players whom the scorer picked', async () => {
    await openScreen('Scorebook');
    for (const name of ['11 Filip Novak', '16 Yusuf Demir', 'Kick off']) await pressButton(name);
    expect(match.live.onPitchIds.slice(-2)).toEqual(['u16-10', 'u16-16']);
  });

  it('refuses a twelfth starter', async () => {
    await openScreen('Scorebook');
    await pressButton('16 Yusuf Demir');
    expect(screen.getByText('11 players start already. Tap one of them first.')).toBeOnTheScreen();
  });

  it('corrects the clock', async () => {
    await openLiveScorebook();
    await pressText('0:00');
    await enterText('Minutes', '12');
    await pressButton('Save');
    expect(screen.getByText('12:00')).toBeOnTheScreen();
  });

  it('offers the scheduled end when the clock was left running', async () => {
    await openLiveScorebook({ prepare: () => match.advanceTime(70) });
    await pressButton('End half');
    await answerDialog('End at 45:00');
    expect(match.getStatistics(4).secondsPlayed).toBe(45 * 60);
  });

  it('records a shoot-out after a draw', async () => {
    await openLiveScorebook();
    for (const name of ['End half', 'Start 2nd half', 'End half', 'Penalties'])
      await pressButton(name);
    await pressButton('Our penalty scored');
    await pressButton('Their penalty missed');
    expect(match.live.statistics.shootout).toEqual({ goalsFor: 1, goalsAgainst: 0 });
  });

  it('lets a coach reopen a final match', async () => {
    await openLiveScorebook({ role: 'coach', prepare: () => endMatch(app.store, matchId) });
    await pressButton('Reopen');
    await pressButton('Goal, Moreau');
    expect(screen.getByLabelText('Score 1–0')).toBeOnTheScreen();
  });

  it('gives a scorer no cell and no reopening on a final match', async () => {
    await openLiveScorebook({ prepare: () => endMatch(app.store, matchId) });
    expect(getButton('Match report')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Reopen|Goal, Moreau/ })).toBeNull();
  });

  it('opens the sideline board for a coach', async () => {
    await openLiveScorebook({ role: 'coach' });
    await pressButton('Open the tactics board');
    expect(app.getRouteName()).toBe('SidelineBoard');
  });

  it('hides the sideline board from a scorer', async () => {
    await openLiveScorebook();
    expect(screen.queryByLabelText('Open the tactics board')).toBeNull();
  });
});

describe('substitutions', () => {
  it('makes two changes at once', async () => {
    await openLiveScorebook();
    await pressButton('Substitution, Moreau');
    for (const name of ['8 Ren Ito', '12 Callum Reid', '14 Arjun Patel', 'Make 2 changes'])
      await pressButton(name);
    expect(match.describeTimeline().slice(1)).toEqual([
      '1′ Substitution Reid on for Moreau',
      '1′ Substitution Patel on for Ito',
    ]);
  });

  it('records no goal for the second tap of a double tap on the sheet’s button', async () => {
    await openLiveScorebook();
    match.advanceTime(10);
    for (const name of ['Substitution, Moreau', 'Make the change', 'Their goal'])
      await pressButton(name);
    expect(match.live.statistics.goalsAgainst).toBe(0);
  });

  async function waitForSuggestion() {
    await openLiveScorebook();
    await pressButton('More options');
    await pressButton('Fair playing time');
    await toggleSwitch('Suggest changes');
    await pressButton('Done');
    await advanceClockTo('Time for a change', 11);
  }

  it('applies the fair playing time suggestion with one tap', async () => {
    await waitForSuggestion();
    await pressButton('Swap now');
    expect(match.live.benchIds).toEqual(['u16-2', 'u16-3', 'u16-4', 'u16-5', 'u16-6']);
  });

  it('applies one suggestion for a double tap', async () => {
    await waitForSuggestion();
    await pressButton('Swap now');
    await pressButton('Swap now');
    expect(match.live.stats.filter(({ type }) => type === 'substitution')).toHaveLength(5);
  });
});

describe('a goal that two people entered', () => {
  function recordGoalTwice(otherDelayMs = -1000) {
    const goal = match.recordEvent('goal', 9);
    const recordedAt = goal.recordedAt + otherDelayMs;
    const record = { ...goal, id: 'other', createdBy: 'other-scorer', recordedAt };
    getRepository(app.store).putEntries([
      { collection: 'stats', entry: { record, isPending: false, revision: 1 } },
    ]);
  }

  it('is removed with one tap', async () => {
    await openLiveScorebook({ prepare: recordGoalTwice });
    await pressButton('Remove one');
    expect(screen.getByLabelText('Score 1–0')).toBeOnTheScreen();
  });

  it('is flagged without a removal for the scorer who entered it first', async () => {
    await openLiveScorebook({ prepare: () => recordGoalTwice(1000) });
    expect(screen.getByText('Entered twice?')).toBeOnTheScreen();
    expect(screen.queryByText('Remove one')).toBeNull();
  });

  it('is not flagged in the timeline once both are kept', async () => {
    await openLiveScorebook({ prepare: recordGoalTwice });
    await pressButton('Keep both');
    await app.navigate('MatchTimeline', { matchId });
    expect(screen.queryByText('Entered twice?')).toBeNull();
  });

  it('is correctable by a scorer only in their own record', async () => {
    await openScreen('MatchTimeline', { prepare: recordGoalTwice });
    expect(await screen.findAllByLabelText(/^1′, Goal/)).toHaveLength(2);
    expect(screen.getAllByRole('button', { name: /^1′, Goal/ })).toHaveLength(1);
  });
});

describe('the timeline', () => {
  function recordGoal() {
    match.advanceTime(20);
    match.recordEvent('goal', 9);
  }

  it('corrects the scorer of a goal', async () => {
    await openScreen('MatchTimeline', { prepare: recordGoal });
    await pressButton(/^21′, Goal/);
    await pressButton('Player');
    await pressText('7 Luc Moreau');
    await pressButton('Save');
    expect(screen.getByLabelText('21′, Goal, Moreau, 1–0')).toBeOnTheScreen();
  });

  it('removes an event, and offers it back', async () => {
    await openScreen('MatchTimeline', { prepare: recordGoal });
    await pressButton(/^21′, Goal/);
    await pressButton('Remove');
    expect(match.live.statistics.goalsFor).toBe(0);
    await pressButton('Undo');
    expect(match.live.statistics.goalsFor).toBe(1);
  });

  it('adds a missed event', async () => {
    await openScreen('MatchTimeline', { prepare: recordGoal });
    await pressButton('Add event');
    await pressButton('What happened');
    await pressText('Their goal');
    await enterText('Minute', '12');
    await pressButton('Save');
    expect(screen.getByLabelText('12′, Their goal, 0–1')).toBeOnTheScreen();
  });

  it('adds one event for a double tap on Save', async () => {
    await openScreen('MatchTimeline', { prepare: recordGoal });
    await pressButton('Add event');
    await act(async () => {
      fireEvent.press(getButton('Save'));
      fireEvent.press(getButton('Save'));
    });
    expect(match.live.statistics.goalsFor).toBe(2);
  });

  it('explains a minute that has not been played', async () => {
    await openScreen('MatchTimeline', { prepare: recordGoal });
    await pressButton('Add event');
    await enterText('Minute', '30');
    await pressButton('Save');
    expect(screen.getByText('That minute has not been played.')).toBeOnTheScreen();
  });
});

describe('the result form', () => {
  it('makes the match final and opens the report', async () => {
    await openScreen('ResultForm');
    for (const name of [
      'Increase our goals',
      'Increase our goals',
      'Increase their goals',
      'Goal 2',
    ])
      await pressButton(name);
    await pressText('7 Luc Moreau');
    await pressButton('Save result');
    expect(app.getRouteName()).toBe('MatchReport');
    expect(match.describeTimeline()).toEqual([
      '– Goal Scorer not known',
      '– Goal Moreau',
      '– Their goal',
    ]);
  });

  it('refuses a level shoot-out', async () => {
    await openScreen('ResultForm');
    await toggleSwitch('Penalty shoot-out');
    await pressButton('Save result');
    expect(screen.getByText('A shoot-out needs a winner.')).toBeOnTheScreen();
  });

  it('asks before it discards a score', async () => {
    await openScreen('ResultForm');
    await pressButton('Increase our goals');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
