import { fireEvent, screen } from '@testing-library/react-native';

import { runTimers, user } from './renderApp';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

/** Returns the accessible name of each visible draw row, from top to bottom. */
export function getDrawRowLabels() {
  return screen
    .queryAllByRole('button', { name: /, Pump .* GPM/ })
    .map((row) => row.props.accessibilityLabel);
}

export async function pressButton(name) {
  await user.press(getButton(name));
  await runTimers();
}

export async function selectOption(name) {
  await user.press(screen.getByRole('radio', { name }));
  await runTimers();
}

/** Replaces the text of the field labeled `label`. */
export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await runTimers();
}

export async function timeDraw(clock, elapsedMs) {
  await pressButton('Start');
  clock.advanceTime(elapsedMs);
  await pressButton('Stop');
}

export async function enterReading(readingText) {
  await enterText('Gallons on the pump', readingText);
}

export async function saveManualDraw(clock, { elapsedMs = 30_000, readingText = '4.2' } = {}) {
  await timeDraw(clock, elapsedMs);
  await enterReading(readingText);
  await pressButton('Save');
}
