import pLimit, { type LimitFunction } from 'p-limit';
import type { AnalysisOptions } from '../analysis/analysisOptions';
import { getHostname } from '../url/splitUrl';

const MAX_CONCURRENCY = 16;
const MAX_CONCURRENCY_PER_HOST = 4;

export type ScheduleHop = NonNullable<AnalysisOptions['scheduleHop']>;
type TraceLink = (scheduleHop: ScheduleHop) => Promise<void>;

/** Like `pLimit`, with a separate queue for each key. */
function createKeyedLimit(concurrency: number) {
  const limitsByKey = new Map<string, LimitFunction>();
  return <Result>(key: string, task: () => Promise<Result>): Promise<Result> => {
    const limit = limitsByKey.get(key) ?? pLimit(concurrency);
    limitsByKey.set(key, limit);
    return limit(task);
  };
}

/**
 * Returns a function that traces a link within the request limits that all its links share. A task
 * takes its host's slot before a global slot, so the queue of a slow host blocks no other host.
 */
export function createLinkScheduler() {
  const limitRequests = pLimit(MAX_CONCURRENCY);
  const limitRequestsByHost = createKeyedLimit(MAX_CONCURRENCY_PER_HOST);
  // The request queues are FIFO. Unless these three limits kept them short, a link's next hop would
  // wait behind the previous hop of every other link, and all links would finish at the end.
  const limitStarts = pLimit(MAX_CONCURRENCY);
  const limitStartsByHost = createKeyedLimit(MAX_CONCURRENCY_PER_HOST);
  const limitHopsByHostAndIndex = createKeyedLimit(MAX_CONCURRENCY_PER_HOST);

  function createHopScheduler(onHopEnd: () => void): ScheduleHop {
    let hopIndex = -1;
    return (url, requestHop) => {
      const hostname = getHostname(url);
      hopIndex += 1;
      return limitHopsByHostAndIndex(`${hostname} ${hopIndex}`, () =>
        limitRequestsByHost(hostname, () => limitRequests(requestHop)),
      ).finally(onHopEnd);
    };
  }

  /** Resolves with the function that releases the slot. */
  function acquireStartSlot(url: string): Promise<() => void> {
    return new Promise((resolve) => {
      const holdSlot = () => new Promise<void>((releaseSlot) => resolve(releaseSlot));
      void limitStartsByHost(getHostname(url), () => limitStarts(holdSlot));
    });
  }

  return async function scheduleLink(url: string, traceLink: TraceLink): Promise<void> {
    const releaseStartSlot = await acquireStartSlot(url);
    // The first hop releases the slot, so a slow destination does not block its shortener's links.
    await traceLink(createHopScheduler(releaseStartSlot)).finally(releaseStartSlot);
  };
}
