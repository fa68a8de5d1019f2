import { screen } from '@testing-library/react-native';

import {
  createEmulatorStore,
  generateCredentials,
} from '../../../dev/testing/emulators/createEmulatorStore';
import { readMail } from '../../../dev/testing/emulators/mailInbox';
import { renderStore } from '../../../dev/testing/renderApp';
import { enterText, pressButton } from '../../../dev/testing/userActions';

/** Covers the cold start of a function in the emulator. */
const WAIT_OPTIONS = { timeout: 60_000 };

it('takes a new coach from a mailed code to Library', async () => {
  const { email } = generateCredentials();
  const app = await renderStore(await createEmulatorStore());
  await enterText('E-mail', email);
  await pressButton('E-mail me a sign-in link');
  await screen.findByText('Check your e-mail', {}, WAIT_OPTIONS);
  await enterText('Sign-in code', (await readMail(email))[0].text.match(/^\d{4} \d{4}$/m)[0]);
  await screen.findByText('Get set up', {}, WAIT_OPTIONS);
  await enterText('Your name', 'Alex Reid');

  await pressButton('Start coaching');

  await screen.findByTestId('tab-Library', {}, WAIT_OPTIONS);
  expect(app.getRouteName()).toBe('Library');
});
