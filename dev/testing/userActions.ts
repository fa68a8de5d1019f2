import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { waitForMountTimers } from './renderApp';

function getLast<Element>(elements: Element[]): Element {
  return elements.at(-1) as Element;
}

/** Presses the button named `name`. When a sheet repeats a name, its button is the last one. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = getLast(await screen.findAllByRole('button', { name }));
  await act(async () => void fireEvent.press(button));
  await waitForMountTimers();
}

export async function pressText(text: string | RegExp): Promise<void> {
  const element = getLast(await screen.findAllByText(text));
  await act(async () => void fireEvent.press(element));
  await waitForMountTimers();
}

export async function openTab(name: string): Promise<void> {
  await act(async () => void fireEvent.press(screen.getByTestId(`tab-${name}`)));
  await waitForMountTimers();
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  const input = getLast(await screen.findAllByLabelText(label));
  await act(async () => void fireEvent.changeText(input, text));
}

/** Sets a DateField to YYYY-MM-DD text, or a TimeField to HH:mm text. */
export async function pickDate(label: string, text: string): Promise<void> {
  await pressButton(label);
  fireEvent.changeText(await screen.findByTestId('date-input'), text);
  await pressButton('Done');
}

export async function answerDialog(name: string): Promise<void> {
  const button = within(await screen.findByTestId('confirm-dialog')).getByRole('button', { name });
  await act(async () => void fireEvent.press(button));
  await waitForMountTimers();
}
