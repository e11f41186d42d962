import type { ColorScheme, IncomingText, Services, ThemePreference } from '../../src/api/services';
import { createEmitter } from './createEmitter';

type DeviceState = {
  clipboardText: string;
  apiKey: string | null;
  isOnline: boolean;
  colorScheme: ColorScheme;
  isLaunchScreenVisible: boolean;
  appliedThemes: { preference: ThemePreference; backgroundColor: string }[];
  openedUrls: string[];
  systemSettingsOpenCount: number;
  sharedTexts: string[];
  sharedFiles: { fileName: string; content: string }[];
};

type DeviceServices = Omit<Services, 'httpClient' | 'securityScanner' | 'storage' | 'qrScanner'>;

/** The device's services in memory, with `state` to inspect and functions that raise its events. */
export function createFakeDevice(platform: Services['platform']) {
  const state: DeviceState = {
    clipboardText: '',
    apiKey: null,
    isOnline: true,
    colorScheme: 'light',
    isLaunchScreenVisible: true,
    appliedThemes: [],
    openedUrls: [],
    systemSettingsOpenCount: 0,
    sharedTexts: [],
    sharedFiles: [],
  };
  const networkEvents = createEmitter<boolean>();
  const lifecycleEvents = createEmitter<boolean>();
  const colorSchemeEvents = createEmitter<ColorScheme>();
  const incomingTextEvents = createEmitter<IncomingText>();
  const launchTexts: IncomingText[] = [];

  const services: DeviceServices = {
    platform,
    createUuid: () => crypto.randomUUID(),
    clipboard: {
      getText: async () => state.clipboardText,
      setText: (text) => void (state.clipboardText = text),
    },
    keystore: {
      getApiKey: async () => state.apiKey,
      saveApiKey: async (apiKey) => void (state.apiKey = apiKey),
      removeApiKey: async () => void (state.apiKey = null),
    },
    networkMonitor: { isOnline: async () => state.isOnline, subscribe: networkEvents.subscribe },
    appLifecycle: { subscribe: lifecycleEvents.subscribe },
    appLauncher: {
      openInBrowser: async (url) => void state.openedUrls.push(url),
      openSystemSettings: async () => void (state.systemSettingsOpenCount += 1),
    },
    shareSheet: {
      shareText: async (text) => void state.sharedTexts.push(text),
      shareCsvFile: async (fileName, content) => void state.sharedFiles.push({ fileName, content }),
      deleteCsvFile: () => void state.sharedFiles.splice(0),
    },
    incomingTextSource: {
      subscribe(listener) {
        launchTexts.splice(0).forEach((incomingText) => listener(incomingText));
        return incomingTextEvents.subscribe(listener);
      },
    },
    systemAppearance: {
      getColorScheme: () => state.colorScheme,
      subscribe: colorSchemeEvents.subscribe,
      applyTheme: (preference, backgroundColor) =>
        void state.appliedThemes.push({ preference, backgroundColor }),
      hideLaunchScreen: () => void (state.isLaunchScreenVisible = false),
    },
  };

  return {
    services,
    state,
    setInForeground: lifecycleEvents.emit,

    setOnline(isOnline: boolean) {
      state.isOnline = isOnline;
      networkEvents.emit(isOnline);
    },

    setColorScheme(colorScheme: ColorScheme) {
      state.colorScheme = colorScheme;
      colorSchemeEvents.emit(colorScheme);
    },

    /** Before the app subscribes, this is a cold start with `incomingText`. */
    sendIncomingText(incomingText: IncomingText) {
      if (incomingTextEvents.hasListeners()) {
        incomingTextEvents.emit(incomingText);
      } else {
        launchTexts.push(incomingText);
      }
    },
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
