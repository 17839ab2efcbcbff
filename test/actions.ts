import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../src/navigation/navigationRef';

// React commits only when `act` ends, so each request that depends on a render needs its own step.
const STEP_COUNT = 5;

/** Advances the fake timers, and lets the resulting requests and renders finish. */
export async function advanceTime(durationMs = 100) {
  for (let step = 0; step < STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / STEP_COUNT));
  }
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export function chooseOption(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function openTab(name) {
  return pressElement(screen.getByLabelText(name));
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(500);
}

export async function openScreen(name, params?) {
  act(() => navigationRef.navigate(name, params));
  await advanceTime();
}

/** Changes both the reported connectivity and whether requests reach the fake API. */
export async function setOnline(api, isOnline) {
  api.failure = isOnline ? undefined : 'offline';
  act(() => onlineManager.setOnline(isOnline));
  await advanceTime();
}

export async function setForeground(isForeground) {
  act(() => focusManager.setFocused(isForeground));
  await advanceTime();
}

beforeEach(() => {
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});
