import { decodePercentEncoding } from './decodePercentEncoding';

const DEEP_LINK_PREFIX = /^linkloupe:\/*analyze\/?\?/i;
const URL_PARAM = /[?&]url=(.*)/s;

/** Some encoders leave "://" and "?" as they are, but every one encodes "=". */
function isEncoded(value: string): boolean {
  return !value.includes('=') && (!value.includes('/') || /%3D/i.test(value));
}

/** Returns the text in `linkloupe://analyze?url=…`, or null for any other URL. */
export function parseDeepLink(deepLink: string): string | null {
  const remainder = DEEP_LINK_PREFIX.test(deepLink) ? URL_PARAM.exec(deepLink)?.[1] : undefined;
  if (remainder === undefined) {
    return null;
  }
  // Automations often append a link without encoding it. Its own "&" and "%" must then survive.
  const [value = ''] = remainder.split('&', 1);
  return isEncoded(value) ? decodePercentEncoding(value) : remainder;
}
