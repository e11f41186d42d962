import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { useAppTheme } from '../../theme';
import { BatchScreen } from '../batch/BatchScreen';
import { EditorScreen } from '../editor/EditorScreen';
import { HistoryScreen } from '../history/HistoryScreen';
import { HomeScreen } from '../home/HomeScreen';
import type { RouteParams } from '../navigation';
import { ResultScreen } from '../result/ResultScreen';
import { ScanScreen } from '../scan/ScanScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { useIncomingText } from './useIncomingText';

const Stack = createStackNavigator<RouteParams>();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

export function AppNavigator() {
  const { dark, colors } = useAppTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [dark, colors.background],
  );
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);
  useIncomingText(isReady ? navigationRef : null);

  // With inline requires, getComponent defers a screen's modules until it is first opened.
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen
          name="Result"
          getComponent={() => ResultScreen}
          getId={({ params }) => params.analysisId}
        />
        <Stack.Screen name="History" getComponent={() => HistoryScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="Editor" getComponent={() => EditorScreen} />
        <Stack.Screen name="Scan" getComponent={() => ScanScreen} />
        <Stack.Screen name="Batch" getComponent={() => BatchScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
