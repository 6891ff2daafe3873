import { createKeepAwake } from '../../src/platform/native/keepAwake';
import { simulateAppState } from './appState';

let mockLibrary: { isActive: boolean; hasWindowFlag: boolean };

// As on Android, only the first activation sets the window's flag.
jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync() {
    mockLibrary.hasWindowFlag ||= !mockLibrary.isActive;
    mockLibrary.isActive = true;
  },
  async deactivateKeepAwake() {
    mockLibrary = { isActive: false, hasWindowFlag: false };
  },
}));

let setAppState: ReturnType<typeof simulateAppState>;

async function recreateActivity() {
  setAppState('background');
  mockLibrary.hasWindowFlag = false;
  setAppState('active');
  await jest.runAllTimersAsync();
}

beforeEach(() => {
  jest.useFakeTimers();
  mockLibrary = { isActive: false, hasWindowFlag: false };
  setAppState = simulateAppState();
});

test('keeps a new activity awake', async () => {
  await createKeepAwake().activate();

  await recreateActivity();

  expect(mockLibrary.hasWindowFlag).toBe(true);
});

test('does not keep a new activity awake after deactivation', async () => {
  const keepAwake = createKeepAwake();
  await keepAwake.activate();
  await keepAwake.deactivate();

  await recreateActivity();

  expect(mockLibrary.hasWindowFlag).toBe(false);
});

test('a deactivation overrides a pending activation', async () => {
  const keepAwake = createKeepAwake();

  await Promise.all([keepAwake.activate(), keepAwake.deactivate()]);

  expect(mockLibrary.hasWindowFlag).toBe(false);
});
