import { NavigationBar } from 'expo-navigation-bar';
import { Appearance, Platform } from 'react-native';
import { systemAppearance } from './systemAppearance';

const BACKGROUND_COLOR = '#0F1414';
const mockLaunchTheme = { setThemePreference: jest.fn() };

jest.mock('react-native', () => ({
  Appearance: { getColorScheme: jest.fn(), setColorScheme: jest.fn() },
  Platform: {},
  TurboModuleRegistry: { get: () => mockLaunchTheme },
}));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the preference %s as the color scheme %s', (preference, expectedScheme) => {
  systemAppearance.applyTheme(preference, BACKGROUND_COLOR);

  expect(Appearance.setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

it.each([
  ['light', 'dark', 'light'],
  ['dark', 'light', 'dark'],
  ['light', 'system', 'dark'],
  ['dark', 'system', 'light'],
])('draws %s navigation buttons for %s on a %s device', (expectedStyle, preference, scheme) => {
  Appearance.getColorScheme.mockReturnValue(scheme);

  systemAppearance.applyTheme(preference, BACKGROUND_COLOR);

  expect(NavigationBar.setStyle).toHaveBeenCalledWith(expectedStyle);
});

it("stores the preference for Android's next launch screen", () => {
  systemAppearance.applyTheme('dark', BACKGROUND_COLOR);

  expect(mockLaunchTheme.setThemePreference).toHaveBeenCalledWith('dark');
});

it('sets no navigation bar style on iOS', () => {
  Platform.OS = 'ios';

  systemAppearance.applyTheme('dark', BACKGROUND_COLOR);

  expect(NavigationBar.setStyle).not.toHaveBeenCalled();
});
