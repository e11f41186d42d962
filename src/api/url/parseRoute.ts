import type { ParsedUrl } from './parseUrl';
import { splitPair, splitSearch } from './splitUrl';

/**
 * The parts of a URL that tell a server what to do. Each `name` is lower-case words joined by
 * spaces, so that "reset_password", "resetPassword" and "Reset-Password.php" are equal.
 */
export type Route = {
  segments: { name: string; text: string }[];
  params: { name: string; value: string }[];
  /** The values of parameters that select an operation, as in "?action=unsubscribe". */
  actionNames: string[];
};

// Longer text is a token or an article slug.
const MAX_NAME_LENGTH = 48;
const SCRIPT_EXTENSION = /\.(?:php|aspx?|ashx|jsp|cfm|cgi|html?|do)$/i;
const ACTION_PARAM_NAME = /^(?:action|act|a|cmd|do|mode|op|operation|p|page|task|type)$/;

function normalizeName(text: string): string {
  if (text.length > MAX_NAME_LENGTH) {
    return '';
  }
  return text
    .replace(SCRIPT_EXTENSION, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

/** Reads the path and query of `url`. The fragment is ignored because no request contains it. */
export function parseRoute(url: ParsedUrl): Route {
  const segments = url.pathname
    .split('/')
    .filter((text) => text !== '')
    .map((text) => ({ name: normalizeName(text), text }));
  const params = splitSearch(url.search)
    .map(splitPair)
    .map(({ rawKey, rawValue }) => ({ name: normalizeName(rawKey), value: rawValue }));
  const actionNames = params
    .filter(({ name }) => ACTION_PARAM_NAME.test(name))
    .map(({ value }) => normalizeName(value));
  return { segments, params, actionNames };
}
