import { EventEmitter } from 'node:events';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Linking } from 'react-native';
import { createIncomingTextSource } from './createIncomingTextSource';

const DEEP_LINK = 'linkloupe://analyze?url=https%3A%2F%2Fa.example';
const DEEP_LINK_EVENT = { source: 'deep_link', text: DEEP_LINK };
const SHARE_NOTIFICATION_URL = 'linkloupe://expo-sharing';
const URL_PAYLOAD = { shareType: 'url', value: 'https://a.example' };
const SHARE_EVENT = { source: 'share', text: 'https://a.example' };

const mockEmitter = new EventEmitter();
let mockPayloads;

jest.mock('react-native', () => {
  function addEventListener(eventName, listener) {
    mockEmitter.on(eventName, listener);
    return { remove: () => mockEmitter.off(eventName, listener) };
  }
  return {
    AppState: { addEventListener },
    Linking: { addEventListener, getInitialURL: jest.fn() },
  };
});
// The functions that request the shared link are absent, so a call to one fails the test.
jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => mockPayloads,
  clearSharedPayloads: () => (mockPayloads = []),
}));

let events;
let source;

beforeEach(() => {
  mockEmitter.removeAllListeners();
  mockPayloads = [];
  Linking.getInitialURL.mockResolvedValue(null);
  events = [];
  source = createIncomingTextSource();
});

function recordEvent(event) {
  events.push(event);
}

async function subscribeToSource() {
  const unsubscribe = source.subscribe(recordEvent);
  await flushPromises();
  return unsubscribe;
}

function emitShare(...payloads) {
  mockPayloads = payloads;
  mockEmitter.emit('url', { url: SHARE_NOTIFICATION_URL });
  mockEmitter.emit('change', 'active');
}

describe.each([
  ['share', SHARE_NOTIFICATION_URL, [URL_PAYLOAD], SHARE_EVENT],
  ['deep link', DEEP_LINK, [], DEEP_LINK_EVENT],
])('a %s that launches the app', (_description, launchUrl, payloads, expectedEvent) => {
  beforeEach(() => {
    mockPayloads = payloads;
    Linking.getInitialURL.mockResolvedValue(launchUrl);
  });

  it('is delivered', async () => {
    await subscribeToSource();

    expect(events).toEqual([expectedEvent]);
  });

  it('is not delivered again to a later subscription', async () => {
    const unsubscribe = await subscribeToSource();
    unsubscribe();
    await subscribeToSource();

    expect(events).toEqual([expectedEvent]);
  });

  it('is not lost to a subscription that ends at once', async () => {
    const unsubscribe = source.subscribe(jest.fn());
    unsubscribe();
    await subscribeToSource();

    expect(events).toEqual([expectedEvent]);
  });

  it('is delivered once if it also arrives as an event', async () => {
    source.subscribe(recordEvent);
    mockEmitter.emit('url', { url: launchUrl });
    await flushPromises();

    expect(events).toEqual([expectedEvent]);
  });
});

it('delivers nothing on an ordinary launch', async () => {
  await subscribeToSource();

  expect(events).toEqual([]);
});

it('delivers a pending share if the launch URL cannot be read', async () => {
  mockPayloads = [URL_PAYLOAD];
  Linking.getInitialURL.mockRejectedValue(new Error('No activity.'));
  await subscribeToSource();

  expect(events).toEqual([SHARE_EVENT]);
});

describe('while the app runs', () => {
  let unsubscribe;

  beforeEach(async () => {
    unsubscribe = await subscribeToSource();
  });

  it('delivers each of two identical shares once', () => {
    emitShare(URL_PAYLOAD);
    emitShare(URL_PAYLOAD);

    expect(events).toEqual([SHARE_EVENT, SHARE_EVENT]);
  });

  it('delivers each of two identical deep links once', () => {
    mockEmitter.emit('url', { url: DEEP_LINK });
    mockEmitter.emit('url', { url: DEEP_LINK });

    expect(events).toEqual([DEEP_LINK_EVENT, DEEP_LINK_EVENT]);
  });

  it('delivers an unannounced share on return to the foreground', () => {
    mockPayloads = [URL_PAYLOAD];
    mockEmitter.emit('change', 'active');

    expect(events).toEqual([SHARE_EVENT]);
  });

  it('joins a message and its link', () => {
    emitShare({ shareType: 'text', value: 'Look' }, URL_PAYLOAD);

    expect(events).toEqual([{ source: 'share', text: 'Look\nhttps://a.example' }]);
  });

  it('omits an attached file', () => {
    emitShare({ shareType: 'image', value: 'file:///cache/preview.png' }, URL_PAYLOAD);

    expect(events).toEqual([SHARE_EVENT]);
  });

  it('delivers nothing after unsubscribing', () => {
    unsubscribe();
    emitShare(URL_PAYLOAD);

    expect(events).toEqual([]);
  });
});
