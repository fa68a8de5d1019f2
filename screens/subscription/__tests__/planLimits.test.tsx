import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import { createTactic } from '../../../state/library/tacticActions';

it('acceptance check 12: an 11th tactic shows a free user the subscription screen and creates nothing', async () => {
  const seed = (store) =>
    range(10).forEach((index) => createTactic(store, { name: `Tactic ${index}` }));
  const { store } = await renderApp({ isSubscribed: false, seed });

  await pressButton('New tactic');

  expect(screen.getByText('Your free library is full')).toBeOnTheScreen();
  expect(store.getState().records.tactics.size).toBe(10);
});
