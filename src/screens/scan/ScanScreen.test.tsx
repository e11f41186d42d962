import { screen } from '@testing-library/react-native';
import { advanceTime, emitEvent, pressButton, renderApp } from '../../../test/renderApp';
import { servePage } from '../../../test/routes';

const PAGE_URL = 'https://parking.example/pay';

async function openScanner({ isPermissionGranted = true, hasSeenVisitNotice = true } = {}) {
  const app = await renderApp({
    routes: { [PAGE_URL]: servePage('Pay for parking') },
    settings: { hasSeenVisitNotice },
  });
  app.qrScanner.state.isPermissionGranted = isPermissionGranted;
  await pressButton('Scan QR');
  return { ...app, showCode: (text) => emitEvent(() => app.qrScanner.showCode(text)) };
}

describe('camera permission', () => {
  it('is not requested at launch', async () => {
    const { qrScanner } = await renderApp();
    expect(qrScanner.state.permissionRequestCount).toBe(0);
  });

  it('is requested once when the scanner opens', async () => {
    const { qrScanner } = await openScanner();
    expect(qrScanner.state.permissionRequestCount).toBe(1);
  });

  it('links to the system settings after a refusal', async () => {
    const { device } = await openScanner({ isPermissionGranted: false });
    await pressButton('Open system settings');
    expect(device.state.systemSettingsOpenCount).toBe(1);
  });

  it('starts the camera when the user returns with the permission granted', async () => {
    const { device, qrScanner } = await openScanner({ isPermissionGranted: false });
    qrScanner.state.isPermissionGranted = true;
    await emitEvent(() => device.setInForeground(true));
    expect(qrScanner.isCameraRunning()).toBe(true);
  });
});

describe('scanning with the camera', () => {
  it('shows the result of a scanned link', async () => {
    const { showCode } = await openScanner();
    await showCode(PAGE_URL);
    expect(screen.getByRole('heading', { name: 'parking.example' })).toBeOnTheScreen();
  });

  it('starts one analysis for a code that is in several frames', async () => {
    const { qrScanner, readStoredAnalyses } = await openScanner();
    await emitEvent(() => [1, 2, 3].forEach(() => qrScanner.showCode(PAGE_URL)));
    expect(await readStoredAnalyses()).toHaveLength(1);
  });

  it.each([
    ['on first use', PAGE_URL, false],
    ['with a danger warning', 'https://paypal.com.parking.example/pay', true],
  ])('leaves the link in the field %s', async (_case, url, hasSeenVisitNotice) => {
    const { showCode, httpClient } = await openScanner({ hasSeenVisitNotice });
    await showCode(url);
    await advanceTime(1000);
    expect(screen.getByLabelText('Link to check')).toHaveDisplayValue(url);
    expect(httpClient.requests).toEqual([]);
  });

  it.each(['WIFI:T:WPA;S:cafe.example.com;P:secret;;', 'tel:+15550100', 'Table 12'])(
    'shows %j as text and sends no request',
    async (text) => {
      const { showCode, httpClient } = await openScanner();
      await showCode(text);
      expect(screen.getByText(text)).toBeOnTheScreen();
      expect(httpClient.requests).toEqual([]);
    },
  );

  it('turns the torch on', async () => {
    const { qrScanner } = await openScanner();
    await pressButton('Turn torch on');
    expect(qrScanner.state.isTorchOn).toBe(true);
  });

  it('reports a camera that cannot start', async () => {
    const { qrScanner } = await openScanner();
    await emitEvent(qrScanner.failCamera);
    expect(screen.getByText("Couldn't start the camera")).toBeOnTheScreen();
  });

  it('stops the camera when a shared link covers the screen', async () => {
    const { device, qrScanner } = await openScanner();
    await emitEvent(() => device.sendIncomingText({ source: 'share', text: PAGE_URL }));
    expect(qrScanner.isCameraRunning()).toBe(false);
  });
});

describe('scanning a picture', () => {
  it('works without the camera permission', async () => {
    const { qrScanner } = await openScanner({ isPermissionGranted: false });
    qrScanner.state.pictureResult = { status: 'found', texts: [PAGE_URL] };
    await pressButton('Scan a picture');
    expect(screen.getByRole('heading', { name: 'parking.example' })).toBeOnTheScreen();
  });

  it('offers a choice between several codes', async () => {
    const { qrScanner } = await openScanner();
    qrScanner.state.pictureResult = {
      status: 'found',
      texts: [PAGE_URL, 'https://other.example/'],
    };
    await pressButton('Scan a picture');
    expect(screen.getByText('This text has 2 links.')).toBeOnTheScreen();
  });

  it('reports a picture without a code', async () => {
    await openScanner();
    await pressButton('Scan a picture');
    expect(screen.getByText(/No QR code was found/)).toBeOnTheScreen();
  });

  it('reports a picture that cannot be decoded', async () => {
    const { qrScanner } = await openScanner();
    jest
      .spyOn(qrScanner, 'scanPicture')
      .mockRejectedValue(new Error('The decoder is unavailable.'));
    await pressButton('Scan a picture');
    expect(screen.getByText(/Couldn't scan that picture/)).toBeOnTheScreen();
  });
});
