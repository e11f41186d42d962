import type { HttpHeaders } from '../services';
import { decodePercentEncoding } from '../url/decodePercentEncoding';
import { getHeader } from './getHeader';

// `; name=value` or `; name="value"`, where the closing quote may be missing.
const PARAMETER = /;\s*([\w*-]+)\s*=\s*(?:"((?:[^"\\]|\\.)*)|([^;]*))/g;
// The charset and language that start an RFC 8187 value, as in "UTF-8'en'".
const EXTENDED_VALUE_PREFIX = /^[\w-]*'[\w-]*'/;

function getParameter(headerValue: string, name: string): string | null {
  for (const [, parameterName, quotedValue, plainValue = ''] of headerValue.matchAll(PARAMETER)) {
    if (parameterName?.toLowerCase() === name) {
      return quotedValue?.replace(/\\(["\\])/g, '$1') ?? plainValue.trim();
    }
  }
  return null;
}

/** `mediaType` is in lower case, and null if the response declares none. */
export function parseContentType(headers: HttpHeaders): {
  mediaType: string | null;
  charset: string | null;
} {
  // A repeated header arrives joined with commas, and browsers use its last value.
  const value =
    getHeader(headers, 'Content-Type')
      ?.split(/, (?=\w+\/)/)
      .at(-1) ?? '';
  const [mediaType = ''] = value.trim().split(/[\s;,]/, 1);
  return { mediaType: mediaType.toLowerCase() || null, charset: getParameter(value, 'charset') };
}

export function parseContentDisposition(headers: HttpHeaders): {
  isAttachment: boolean;
  fileName: string | null;
} {
  const value = getHeader(headers, 'Content-Disposition') ?? '';
  // Servers omit the disposition type, so the first parameter may have no separator before it.
  const parameters = `;${value}`;
  const encodedName = getParameter(parameters, 'filename*')?.replace(EXTENDED_VALUE_PREFIX, '');
  return {
    isAttachment: /^\s*attachment\b/i.test(value),
    fileName: encodedName
      ? decodePercentEncoding(encodedName)
      : getParameter(parameters, 'filename'),
  };
}
