import { createLinkScheduler } from './createLinkScheduler';

const LATENCY_MS = 50;
const SLOW_LATENCY_MS = 10_000;

beforeEach(() => jest.useFakeTimers({ now: 0 }));

/** Traces chains of host names, and resolves with their end times and the peak concurrency. */
async function traceChains(linkCount, getHosts) {
  const scheduleLink = createLinkScheduler();
  const endTimes = [];
  let activeCount = 0;
  let peakCount = 0;

  async function requestHop(host) {
    activeCount += 1;
    peakCount = Math.max(peakCount, activeCount);
    await new Promise((resolve) =>
      setTimeout(resolve, host === 'slow' ? SLOW_LATENCY_MS : LATENCY_MS),
    );
    activeCount -= 1;
  }

  for (let index = 0; index < linkCount; index += 1) {
    const hosts = getHosts(index);
    void scheduleLink(`https://${hosts[0]}.example/`, async (scheduleHop) => {
      for (const host of hosts) {
        await scheduleHop(`https://${host}.example/`, () => requestHop(host));
      }
      endTimes[index] = Date.now();
    });
  }
  await jest.runAllTimersAsync();
  return { endTimes, peakCount };
}

it('sends 16 requests at once', async () => {
  const { peakCount } = await traceChains(100, (index) => [`a${index}`, `b${index}`]);
  expect(peakCount).toBe(16);
});

it('sends 4 requests at once to one host', async () => {
  const { peakCount } = await traceChains(100, () => ['shop', 'shop', 'shop']);
  expect(peakCount).toBe(4);
});

it('limits a host that is reached by redirects', async () => {
  const { endTimes } = await traceChains(8, (index) => [`a${index}`, 'shop']);
  expect(endTimes).toEqual([100, 100, 100, 100, 150, 150, 150, 150]);
});

it('runs other hosts while a slow host has a queue', async () => {
  const { endTimes } = await traceChains(101, (index) => [index < 100 ? 'slow' : 'shop']);
  expect(endTimes[100]).toBe(LATENCY_MS);
});

it("runs a shortener's other links while a slow destination has a queue", async () => {
  const { endTimes } = await traceChains(101, (index) => ['short', index < 100 ? 'slow' : 'shop']);
  expect(endTimes[100]).toBeLessThan(SLOW_LATENCY_MS);
});

it.each([
  ['share a shortener', (index) => ['short', `a${index}`, `b${index}`]],
  ['redirect within one host', () => ['shop', 'shop', 'shop']],
  ['share no host', (index) => [`a${index}`, `b${index}`, `c${index}`]],
])('finishes links at a steady rate if they %s', async (_name, getHosts) => {
  const { endTimes } = await traceChains(400, getHosts);
  expect(endTimes[99] / endTimes[399]).toBeLessThan(0.3);
});

it('starts later links after links that sent no request', async () => {
  const { endTimes } = await traceChains(20, () => []);
  expect(endTimes).toEqual(Array(20).fill(0));
});
