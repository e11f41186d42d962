import { parseHttpUrl } from './parseUrl';
import { createHostIndex, findHostRules } from './rules/ruleIndex';
import { WRAPPER_RULES } from './rules/wrapperRules';
import { getHostname, splitUrl } from './splitUrl';

const MAX_LAYER_COUNT = 10;
const HTTP_SCHEME = /^https?:\/\//i;
const WRAPPER_INDEX = createHostIndex(WRAPPER_RULES);

function isHttpTarget(target: string): boolean {
  // Only the origin is parsed, because no path, query or fragment makes a URL invalid.
  return HTTP_SCHEME.test(target) && parseHttpUrl(splitUrl(target).origin) !== null;
}

/**
 * Decodes the target of a known redirect wrapper, neither normalized nor cleaned. Returns null if
 * `url` is not a wrapper or its target is not an http or https URL.
 */
export function unwrapOneLayer(url: string): { url: string; wrapperName: string } | null {
  const parts = splitUrl(url);
  const hostRules = findHostRules(WRAPPER_INDEX, getHostname(parts.origin));
  const rule = hostRules.find(({ path }) => path === undefined || path.test(parts.path));
  if (rule === undefined) {
    return null;
  }
  const target = rule.decodeTarget(parts);
  return isHttpTarget(target) ? { url: target, wrapperName: rule.name } : null;
}

/** Decodes up to `MAX_LAYER_COUNT` nested wrappers. `wrapperNames` starts with the outermost. */
export function unwrapUrl(url: string): { url: string; wrapperNames: string[] } {
  const wrapperNames: string[] = [];
  let innerUrl = url;
  while (wrapperNames.length < MAX_LAYER_COUNT) {
    const layer = unwrapOneLayer(innerUrl);
    if (layer === null) {
      break;
    }
    wrapperNames.push(layer.wrapperName);
    innerUrl = layer.url;
  }
  return { url: innerUrl, wrapperNames };
}
