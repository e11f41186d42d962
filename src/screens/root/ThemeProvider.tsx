import { useEffect, useLayoutEffect, useSyncExternalStore, type ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';
import { themes } from '../../theme';
import { useServices, useStores } from '../AppContext';

/** Applies the chosen theme to the app and to the system bars. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { systemAppearance } = useServices();
  const preference = useStore(useStores().settings, (state) => state.theme);
  const systemScheme = useSyncExternalStore(
    systemAppearance.subscribe,
    systemAppearance.getColorScheme,
  );
  const theme = themes[preference === 'system' ? systemScheme : preference];
  const backgroundColor = theme.colors.background;

  useLayoutEffect(() => {
    systemAppearance.applyTheme(preference, backgroundColor);
  }, [systemAppearance, preference, backgroundColor]);

  useEffect(() => {
    systemAppearance.hideLaunchScreen();
  }, [systemAppearance]);

  // PaperProvider hosts the dialogs, so it is inside the view that makes room for the keyboard.
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor }}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </KeyboardAvoidingView>
  );
}
