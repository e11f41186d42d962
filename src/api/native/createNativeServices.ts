import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';
import { createFetchHttpClient } from '../http/createFetchHttpClient';
import { createVirusTotalScanner } from '../security/createVirusTotalScanner';
import type { Services } from '../services';
import { appLauncher } from './appLauncher';
import { appLifecycle } from './appLifecycle';
import { clipboard } from './clipboard';
import { createIncomingTextSource } from './createIncomingTextSource';
import { createNetworkMonitor } from './createNetworkMonitor';
import { keystore } from './keystore';
import { qrScanner } from './qrScanner';
import { shareSheet } from './shareSheet';
import { systemAppearance } from './systemAppearance';

const DATABASE_NAME = 'linkloupe';

export function createNativeServices(): Services {
  const httpClient = createFetchHttpClient(fetch);
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    httpClient,
    securityScanner: createVirusTotalScanner(httpClient),
    storage: createAsyncStorage(DATABASE_NAME),
    keystore,
    clipboard,
    networkMonitor: createNetworkMonitor(),
    appLifecycle,
    appLauncher,
    shareSheet,
    incomingTextSource: createIncomingTextSource(),
    qrScanner,
    systemAppearance,
    createUuid: randomUUID,
  };
}
