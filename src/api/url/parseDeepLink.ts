import { decodePercentEncoding } from './decodePercentEncoding';

const DEEP_LINK_PREFIX = /^linkloupe:\/*analyze\/?(?=\?)/i;
const URL_PARAM = /[?&]url=([^]*)/;

/** Returns the text in `linkloupe://analyze?url=…`, or null for any other URL. */
export function parseDeepLink(deepLink: string): string | null {
  const value = DEEP_LINK_PREFIX.test(deepLink) ? URL_PARAM.exec(deepLink)?.[1] : undefined;
  if (value === undefined) {
    return null;
  }
  // Automations often append a link without encoding it. Its own "&" and "%" must then survive.
  const [firstSegment = ''] = value.split('&', 1);
  const hasUnencodedQuery = /^[^?]*\?[^=]*=/.test(firstSegment);
  return hasUnencodedQuery ? value : decodePercentEncoding(firstSegment);
}
