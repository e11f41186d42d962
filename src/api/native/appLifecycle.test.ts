import { AppState } from 'react-native';
import { appLifecycle } from './appLifecycle';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

it.each([
  ['active', [true]],
  ['background', [false]],
  ['inactive', []],
])('reports the state %s as %j', (state, expectedValues) => {
  const values = [];
  appLifecycle.subscribe((isInForeground) => values.push(isInForeground));
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState(state);

  expect(values).toEqual(expectedValues);
});
