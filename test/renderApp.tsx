import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { createTestServices } from './createTestServices';

// Long enough for a render and a list's layout pass, and short beside the app's own timers.
const SETTLE_DURATION_MS = 50;
const TRANSITION_DURATION_MS = 1000;

export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `raiseEvent`, which calls a stand-in, and lets the app react. */
export async function emitEvent(raiseEvent) {
  await act(async () => void raiseEvent());
  await advanceTime();
}

/**
 * Starts the whole app on `createTestServices(options)`, and returns those stand-ins.
 * `beforeLaunch` receives them before the first render.
 */
export async function renderApp({ beforeLaunch = undefined, ...options } = {}) {
  const standIns = createTestServices({ platform: Platform.OS, ...options });
  beforeLaunch?.(standIns);

  async function launchApp() {
    render(<App services={standIns.services} />);
    await advanceTime();
    await advanceTime();
  }

  /** Ends the app as the system would, with its timers, and starts it on the same storage. */
  async function restartApp() {
    screen.unmount();
    jest.clearAllTimers();
    await launchApp();
  }

  await launchApp();
  return { ...standIns, restartApp };
}

export async function pressElement(element) {
  await emitEvent(() => fireEvent.press(element));
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export function selectTab(name) {
  return pressElement(screen.getByRole('tab', { name }));
}

export function selectChoice(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function goBack() {
  await pressButton('Back');
  await advanceTime(TRANSITION_DURATION_MS);
}

/** Enters `text` on Home and presses Analyze. */
export async function analyzeLink(text) {
  await enterText('Link to check', text);
  await pressButton('Analyze');
}
