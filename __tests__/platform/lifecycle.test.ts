import { lifecycle } from '../../src/platform/native/lifecycle';
import { simulateAppState } from './appState';

function recordChanges(): boolean[] {
  const changes: boolean[] = [];
  lifecycle.subscribe(isInForeground => changes.push(isInForeground));
  return changes;
}

test('does not report a system prompt as leaving the foreground', () => {
  const setAppState = simulateAppState();
  const changes = recordChanges();

  setAppState('inactive');
  setAppState('active');

  expect(changes).toEqual([]);
});

test('reports leaving and returning once each', () => {
  const setAppState = simulateAppState();
  const changes = recordChanges();

  setAppState('inactive');
  setAppState('background');
  setAppState('inactive');
  setAppState('active');

  expect(changes).toEqual([false, true]);
});
