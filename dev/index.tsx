import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import type { Services } from '../src/api/services';
import { App } from '../src/App';
import { connectControls } from './page/connectControls';
import { createBrowserServices } from './standIns/createBrowserServices';
import { createFakeDevice } from './standIns/createFakeDevice';
import { createFakeQrScanner } from './standIns/createFakeQrScanner';
import { createFakeScanner } from './standIns/createFakeScanner';
import { createRelayHttpClient } from './standIns/createRelayHttpClient';

const device = createFakeDevice('android');
const qrScanner = createFakeQrScanner();
const storage = createAsyncStorage('linkloupe-preview');
const logEvent = connectControls(window.parent.document, { device, qrScanner, storage });

const services: Services = {
  ...device.services,
  ...createBrowserServices(logEvent),
  httpClient: createRelayHttpClient(),
  securityScanner: createFakeScanner(),
  storage,
  qrScanner,
};

AppRegistry.registerComponent('Linkloupe', () => () => <App services={services} />);
AppRegistry.runApplication('Linkloupe', { rootTag: document.getElementById('root') });
