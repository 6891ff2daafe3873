import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../App';
import { DOCK_COOLDOWN_MS } from '../../src/config/ui';
import { createTestServices, type TestApp } from '../support/testServices';
import { advanceSeconds, flushPromises } from '../support/timers';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** Monday 9:00 AM UTC. */
const START_TIME = new Date('2027-01-11T09:00:00Z');
const FLUSH_ROUND_COUNT = 4;

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));

/** Lets pending requests and react-query's batched notifications finish, without moving the clock. */
export function flushUpdates(): Promise<void> {
  return act(async () => {
    for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
      await flushPromises();
      jest.advanceTimersByTime(0);
    }
  });
}

export async function waitSeconds(secondCount: number): Promise<void> {
  await act(() => advanceSeconds(secondCount));
  await flushUpdates();
}

/** Renders the whole app on the real services, with a fake phone and server. */
export async function renderApp(
  options?: Parameters<typeof createTestServices>[0],
): Promise<TestApp> {
  const app = await createTestServices(options);
  render(<App services={app.services} />);
  await flushUpdates();
  return app;
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(getButton(name));
  await flushUpdates();
}

/** Waits out the dock's cooldown first. */
export async function pressDockButton(name: string | RegExp): Promise<void> {
  act(() => jest.advanceTimersByTime(DOCK_COOLDOWN_MS));
  await pressButton(name);
}

export async function pressTab(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('tab', { name }));
  await flushUpdates();
}

export async function pressCard(testId: string): Promise<void> {
  fireEvent.press(screen.getByTestId(testId));
  await flushUpdates();
  await flushUpdates();
}

export function enterText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
