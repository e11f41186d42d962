import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from './createNetworkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

it('disables the reachability request before any other use', () => {
  createNetworkMonitor();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  ['wifi', true, true],
  ['unknown', false, true],
  ['none', false, false],
])('reports type=%s, isConnected=%s as isOnline=%s', async (type, isConnected, expected) => {
  NetInfo.refresh.mockResolvedValue({ type, isConnected, isInternetReachable: false });

  expect(await createNetworkMonitor().isOnline()).toBe(expected);
});

it('does not report the same state twice in a row', () => {
  const values = [];
  createNetworkMonitor().subscribe((isOnline) => values.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  [true, true, false, false, true].forEach((isConnected) => emitState({ isConnected }));

  expect(values).toEqual([true, false, true]);
});
