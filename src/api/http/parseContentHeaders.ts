import type { HttpHeaders } from '../services';
import { decodePercentEncoding } from '../url/decodePercentEncoding';
import { getHeader, getHeaderValues } from './getHeader';

// `; name=value` or `; name="value"`, where the closing quote may be missing.
const PARAMETER = /;\s*([\w*-]+)\s*=\s*(?:"((?:[^"\\]|\\.)*)|([^;]*))/g;
// The charset and language that start an RFC 8187 value, as in "UTF-8'en'".
const EXTENDED_VALUE_PREFIX = /^[\w-]*'[\w-]*'/;
// Browsers treat these, and a value without a "/", as a missing Content-Type.
const UNKNOWN_MEDIA_TYPES = ['*/*', 'application/unknown', 'unknown/unknown'];

function getParameter(headerValue: string, name: string): string | null {
  for (const [, parameterName, quotedValue, plainValue = ''] of headerValue.matchAll(PARAMETER)) {
    if (parameterName?.toLowerCase() === name) {
      return quotedValue?.replace(/\\(["\\])/g, '$1') ?? plainValue.trim();
    }
  }
  return null;
}

/** `mediaType` is in lower case, and null if the response declares no usable one. */
export function parseContentType(headers: HttpHeaders): {
  mediaType: string | null;
  charset: string | null;
} {
  // A repeated header can arrive joined with commas, and browsers use its last value.
  const value =
    getHeaderValues(headers, 'Content-Type')
      .flatMap((joinedValue) => joinedValue.split(/, (?=\w+\/)/))
      .at(-1) ?? '';
  const [mediaType = ''] = value
    .trim()
    .toLowerCase()
    .split(/[\s;,]/, 1);
  const isUsable = mediaType.includes('/') && !UNKNOWN_MEDIA_TYPES.includes(mediaType);
  return { mediaType: isUsable ? mediaType : null, charset: getParameter(value, 'charset') };
}

export function parseContentDisposition(headers: HttpHeaders): {
  isAttachment: boolean;
  fileName: string | null;
} {
  const value = getHeader(headers, 'Content-Disposition') ?? '';
  // Servers omit the disposition type, so the first parameter may have no separator before it.
  const parameters = `;${value}`;
  // Browsers also percent-decode the plain parameter, although RFC 6266 does not define that.
  const encodedName =
    getParameter(parameters, 'filename*')?.replace(EXTENDED_VALUE_PREFIX, '') ||
    getParameter(parameters, 'filename');
  return {
    isAttachment: /^\s*attachment\b/i.test(value),
    fileName: encodedName === null ? null : decodePercentEncoding(encodedName),
  };
}
