import { isCampaignTagKey, readCampaignTags } from './campaignTags';
import { parseEditableUrl } from './editableUrl';
import { groupValuesByKey } from './groupValuesByKey';

export type ParamEvent = {
  type: 'added' | 'changed' | 'dropped' | 'restored';
  /** 1-based: redirect 1 leads from the first URL of the chain to the second. */
  redirectNumber: number;
};

type ParamHistory = {
  key: string;
  /** The decoded value where the parameter first appears. */
  firstValue: string;
  /** The decoded value where the parameter last appears. */
  lastValue: string;
  events: ParamEvent[];
};

/** The net effect of the chain, with the redirect that is responsible for it. */
type ParamFate =
  | { fate: 'arrived'; redirectNumber: null }
  | { fate: 'added' | 'changed' | 'dropped'; redirectNumber: number };

export type TracedParam = ParamHistory & ParamFate;

export type TagProblem = {
  key: string;
  type: 'dropped' | 'emptied' | 'changed';
  redirectNumber: number;
};

function readValuesByKey(url: string): Map<string, string[]> {
  return groupValuesByKey(parseEditableUrl(url).params.filter(({ key }) => key !== ''));
}

function isDropped({ events }: ParamHistory): boolean {
  return events.at(-1)?.type === 'dropped';
}

/** Records the parameter's `value` after a redirect, or its absence if `value` is undefined. */
function recordValue(
  history: ParamHistory,
  value: string | undefined,
  redirectNumber: number,
): void {
  if (value === undefined) {
    if (!isDropped(history)) {
      history.events.push({ type: 'dropped', redirectNumber });
    }
    return;
  }
  if (isDropped(history)) {
    history.events.push({ type: 'restored', redirectNumber });
  }
  if (value !== history.lastValue) {
    history.events.push({ type: 'changed', redirectNumber });
    history.lastValue = value;
  }
}

/**
 * Assigns one key's `values` after a redirect to that key's `histories`, and returns the values
 * that are left over. Equal values are paired first, so that reordering duplicates is no change.
 */
function assignValues(
  histories: ParamHistory[],
  values: string[],
  redirectNumber: number,
): string[] {
  const unassignedValues = [...values];
  const unmatchedHistories: ParamHistory[] = [];
  const presentFirst = [
    ...histories.filter((history) => !isDropped(history)),
    ...histories.filter(isDropped),
  ];
  for (const history of presentFirst) {
    const valueIndex = unassignedValues.indexOf(history.lastValue);
    if (valueIndex === -1) {
      unmatchedHistories.push(history);
    } else {
      unassignedValues.splice(valueIndex, 1);
      recordValue(history, history.lastValue, redirectNumber);
    }
  }
  for (const history of unmatchedHistories) {
    recordValue(history, unassignedValues.shift(), redirectNumber);
  }
  return unassignedValues;
}

function findLastChange(events: ParamEvent[]): ParamEvent | undefined {
  return events.filter(({ type }) => type === 'changed').at(-1);
}

function getFate({ firstValue, lastValue, events }: ParamHistory): ParamFate {
  const firstEvent = events[0];
  const lastEvent = events.at(-1);
  const lastChange = findLastChange(events);
  if (lastEvent?.type === 'dropped') {
    return { fate: 'dropped', redirectNumber: lastEvent.redirectNumber };
  }
  if (firstEvent?.type === 'added') {
    return { fate: 'added', redirectNumber: firstEvent.redirectNumber };
  }
  if (lastChange !== undefined && lastValue !== firstValue) {
    return { fate: 'changed', redirectNumber: lastChange.redirectNumber };
  }
  return { fate: 'arrived', redirectNumber: null };
}

/**
 * Follows every query parameter from the first of `chainUrls` to the last. Keys are listed in order
 * of first appearance, with one entry for each occurrence of a duplicated key.
 */
export function traceParams(chainUrls: string[]): TracedParam[] {
  const historiesByKey = new Map<string, ParamHistory[]>();
  for (const [redirectNumber, url] of chainUrls.entries()) {
    const valuesByKey = readValuesByKey(url);
    for (const key of new Set([...historiesByKey.keys(), ...valuesByKey.keys()])) {
      const histories = historiesByKey.get(key) ?? [];
      for (const value of assignValues(histories, valuesByKey.get(key) ?? [], redirectNumber)) {
        const events: ParamEvent[] =
          redirectNumber === 0 ? [] : [{ type: 'added', redirectNumber }];
        histories.push({ key, firstValue: value, lastValue: value, events });
      }
      historiesByKey.set(key, histories);
    }
  }
  return [...historiesByKey.values()]
    .flat()
    .map((history) => ({ ...history, ...getFate(history) }));
}

/** Returns the keys of the UTM tags that have a value somewhere in the chain and none at its end. */
export function findLostTags(chainUrls: string[]): string[] {
  const keysByUrl = chainUrls.map((url) =>
    readCampaignTags(parseEditableUrl(url)).map(({ key }) => key),
  );
  const finalKeys = new Set(keysByUrl.at(-1));
  return [...new Set(keysByUrl.flat())].filter((key) => !finalKeys.has(key));
}

/** Whether `param` is a UTM tag that has a value where it first appears. */
export function isTracedTag({ key, firstValue }: TracedParam): boolean {
  return isCampaignTagKey(key) && firstValue !== '';
}

/** Returns why `tag` does not end the chain with its first value, or null if it does. */
export function findTagProblem(tag: TracedParam): TagProblem | null {
  const { key, firstValue, lastValue } = tag;
  if (tag.fate === 'dropped') {
    return { key, type: 'dropped', redirectNumber: tag.redirectNumber };
  }
  const lastChange = findLastChange(tag.events);
  if (lastChange === undefined || lastValue === firstValue) {
    return null;
  }
  const type = lastValue === '' ? 'emptied' : 'changed';
  return { key, type, redirectNumber: lastChange.redirectNumber };
}
