import statuses from 'statuses';
import { getHeader } from '../http/getHeader';
import type { HttpHeaders } from '../services';
import { truncateWithEllipsis } from '../text/truncateText';
import type { Hop } from './analysisResult';
import { getStoredByteLength } from './getStoredByteLength';
import type { HopResponse } from './hopResponse';

// Android cannot read back a record over 2 MB, and a record holds up to 21 hops.
const MAX_HEADER_COUNT = 64;
const MAX_HEADER_FIELD_LENGTH = 1024;
const MAX_HEADERS_BYTE_LENGTH = 8 * 1024;
const MAX_LOCATION_LENGTH = 4096;

// Without a "=", the whole pair is the value.
const COOKIE_PAIR = /^([^=;]*=)?[^;]*/;
// Each one takes six bytes in JSON.
const CONTROL_CHARACTER = /[^\t -\uffff]/g;

function removeCookieValue(name: string, value: string): string {
  return /^set-cookie2?$/i.test(name) ? value.replace(COOKIE_PAIR, '$1…') : value;
}

function selectStoredHeaders(headers: HttpHeaders): HttpHeaders {
  const storedHeaders: HttpHeaders = headers
    .slice(0, MAX_HEADER_COUNT)
    .map(([name, value]) => [
      truncateWithEllipsis(name, MAX_HEADER_FIELD_LENGTH),
      truncateWithEllipsis(removeCookieValue(name, value), MAX_HEADER_FIELD_LENGTH),
    ]);
  let byteLength = getStoredByteLength(storedHeaders);
  while (byteLength > MAX_HEADERS_BYTE_LENGTH) {
    byteLength -= getStoredByteLength(storedHeaders.pop());
  }
  return storedHeaders;
}

function selectStoredLocation(headers: HttpHeaders): string | null {
  const location = getHeader(headers, 'Location');
  return location === null
    ? null
    : truncateWithEllipsis(location, MAX_LOCATION_LENGTH).replace(CONTROL_CHARACTER, '\ufffd');
}

/** Reduces `response` to what may be shown and stored: bounded in size, with no cookie values. */
export function buildHop(index: number, response: HopResponse): Hop {
  const { url, method, statusCode, durationMs, headers, redirect } = response;
  return {
    index,
    url,
    method,
    statusCode,
    statusText: statuses.message[statusCode] ?? '',
    locationHeader: selectStoredLocation(headers),
    durationMs,
    headers: selectStoredHeaders(headers),
    redirectKind: redirect?.kind ?? null,
  };
}
