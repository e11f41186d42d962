import { NavigationBar } from 'expo-navigation-bar';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform, TurboModuleRegistry, type TurboModule } from 'react-native';
import type { ColorScheme, SystemAppearance, ThemePreference } from '../services';

/** Implemented in LaunchThemeModule.kt. */
interface LaunchThemeModule extends TurboModule {
  setThemePreference(preference: ThemePreference): void;
}

function getColorScheme(): ColorScheme {
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

function applyAndroidTheme(preference: ThemePreference): void {
  const colorScheme = preference === 'system' ? getColorScheme() : preference;
  // The style names the color of the buttons, not of the bar.
  NavigationBar.setStyle(colorScheme === 'dark' ? 'light' : 'dark');
  TurboModuleRegistry.get<LaunchThemeModule>('LaunchTheme')?.setThemePreference(preference);
}

export const systemAppearance: SystemAppearance = {
  getColorScheme,

  subscribe(listener) {
    const subscription = Appearance.addChangeListener(listener);
    return () => subscription.remove();
  },

  applyTheme(preference, backgroundColor) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    void setBackgroundColorAsync(backgroundColor);
    if (Platform.OS === 'android') {
      applyAndroidTheme(preference);
    }
  },

  hideLaunchScreen: hideSplashScreen,
};
