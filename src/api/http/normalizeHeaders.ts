import { splitCookiesString } from 'set-cookie-parser';
import type { HttpHeaders } from '../services';
import { tryDecodeUriComponent } from '../url/decodePercentEncoding';

const LATIN1_RUN = /[\u0080-\u00ff]+/g;

/**
 * Node and iOS give each byte of a header as one Latin-1 character, while Android decodes UTF-8.
 * Text that is already decoded is almost never valid UTF-8 a second time, and then stays as it is.
 */
function decodeRawUtf8(value: string): string {
  return value.replace(LATIN1_RUN, (run) => {
    const escapes = Array.from(run, (character) => `%${character.charCodeAt(0).toString(16)}`);
    return tryDecodeUriComponent(escapes.join('')) ?? run;
  });
}

/** Undoes the joining of repeated headers with commas, for the headers whose meaning it changes. */
function splitJoinedValue(name: string, value: string): string[] {
  switch (name.toLowerCase()) {
    case 'set-cookie':
      return splitCookiesString(value);
    case 'location': {
      // Browsers accept a repeated Location only if its values are equal.
      const distinctValues = [...new Set(value.split(', '))];
      return distinctValues.length === 1 ? distinctValues : [value];
    }
    default:
      return [value];
  }
}

/** Removes the differences in how each platform's `fetch` reports response headers. */
export function normalizeHeaders(headers: HttpHeaders): HttpHeaders {
  return headers.flatMap(([name, joinedValue]): HttpHeaders =>
    splitJoinedValue(name, decodeRawUtf8(joinedValue)).map((value) => [name, value]),
  );
}
