import { GLOBAL_PARAM_RULES, type KeysByLabel, type ParamRules } from './rules/globalParamRules';
import { createHostIndex, findHostRules, splitList } from './rules/ruleIndex';
import { SITE_PARAM_RULES } from './rules/siteParamRules';

type ParamDescription = { label: string; isTracker: boolean };

type KeyEntry = [key: string, description: ParamDescription];
type KeyIndex = { exactKeys: Map<string, ParamDescription>; prefixes: KeyEntry[] };

// A link that was copied from HTML source has keys such as "amp;utm_medium".
const AMPERSAND_ENTITY_PREFIX = /^(?:amp;)+/;

function listKeyEntries(keysByLabel: KeysByLabel, isTracker: boolean): KeyEntry[] {
  return Object.entries(keysByLabel).flatMap(([label, keys]) =>
    splitList(keys).map((key): KeyEntry => [key, { label, isTracker }]),
  );
}

function createKeyIndex({ trackers, functional = {} }: ParamRules): KeyIndex {
  const entries = [...listKeyEntries(trackers, true), ...listKeyEntries(functional, false)];
  return {
    exactKeys: new Map(entries.filter(([key]) => !key.endsWith('*'))),
    prefixes: entries
      .filter(([key]) => key.endsWith('*'))
      .map(([key, description]) => [key.slice(0, -1), description]),
  };
}

const GLOBAL_KEY_INDEX = createKeyIndex(GLOBAL_PARAM_RULES);
const SITE_INDEX = createHostIndex(
  SITE_PARAM_RULES.map((rules) => ({ ...rules, keyIndex: createKeyIndex(rules) })),
);

function findDescription({ exactKeys, prefixes }: KeyIndex, key: string): ParamDescription | null {
  return exactKeys.get(key) ?? prefixes.find((entry) => key.startsWith(entry[0]))?.[1] ?? null;
}

/** Describes the decoded `key` as the site at `hostname` uses it, or returns null if it is unknown. */
export function describeParam(key: string, hostname: string): ParamDescription | null {
  const intendedKey = key.replace(AMPERSAND_ENTITY_PREFIX, '');
  const site = findHostRules(SITE_INDEX, hostname)[0];
  const siteDescription = site === undefined ? null : findDescription(site.keyIndex, intendedKey);
  return siteDescription ?? findDescription(GLOBAL_KEY_INDEX, intendedKey);
}

/** Describes the path segment "/key=value", or returns null if the site has no such tracker. */
export function describePathParam(key: string, hostname: string): ParamDescription | null {
  const site = findHostRules(SITE_INDEX, hostname)[0];
  return key === site?.pathTrackerKey ? findDescription(site.keyIndex, key) : null;
}
