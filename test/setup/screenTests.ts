import { Platform, ReactNativeVersion } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

// The preset reports version 1000.0, for which React Navigation uses a deprecated API.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

// Jest has no layout engine, so these mocks supply the sizes that the libraries measure.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({ x: 0, y: 0, pageX: 0, pageY: 0, width: 390, height: 100 }),
}));

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllMocks();
});

afterEach(() => {
  jest.clearAllTimers();
});
