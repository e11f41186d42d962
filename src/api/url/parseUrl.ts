import { toASCII } from 'tr46';
import { URL } from 'whatwg-url-minimum';

/** The read-only components of a WHATWG URL. */
export type ParsedUrl = Readonly<
  Pick<
    URL,
    | 'href'
    | 'origin'
    | 'protocol'
    | 'username'
    | 'password'
    | 'host'
    | 'hostname'
    | 'port'
    | 'pathname'
    | 'search'
    | 'hash'
  >
>;

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const FORBIDDEN_HOST_CHARACTER = /[^!-~]|[#%/:<>?@[\\\]^|]/;
const IDNA_OPTIONS = { checkBidi: true, checkJoiners: true };
// Punycode encoding takes quadratic time, and DNS resolves no name of this length.
const MAX_IDNA_INPUT_LENGTH = 255;

// An http or https URL with nothing that parsing would change: no userinfo, port, IP address,
// upper-case host or character to encode.
const PLAIN_URL =
  /^(https?:)\/\/((?:[a-z\d_-]+\.)+[a-z][a-z\d-]*)(\/[\w!$%&()*+,./:;=@~-]*)?(\?[\w!$%&()*+,./:;=?@~-]+)?(#[\w!$%&()*+,./:;=?@~-]+)?$/;
const DOT_SEGMENT_PREFIX = /\/(?:\.|%2e)/i;

/** Most URLs are plain, and splitting one is many times faster than the parser without a JIT. */
function splitPlainUrl(input: string): ParsedUrl | null {
  const [, protocol, host, pathname = '/', search = '', hash = ''] = PLAIN_URL.exec(input) ?? [];
  if (protocol === undefined || host === undefined || DOT_SEGMENT_PREFIX.test(pathname)) {
    return null;
  }
  const origin = `${protocol}//${host}`;
  const authority = { username: '', password: '', host, hostname: host, port: '' };
  const href = origin + pathname + search + hash;
  return { href, origin, protocol, ...authority, pathname, search, hash };
}

/** Returns null if `hostname` has no valid ASCII form. */
function convertToPunycode(hostname: string): string | null {
  const asciiHostname =
    hostname.length <= MAX_IDNA_INPUT_LENGTH ? toASCII(hostname, IDNA_OPTIONS) : null;
  // IDNA mapping can produce a delimiter: "a.io／b.io" maps to "a.io/b.io".
  return asciiHostname && !FORBIDDEN_HOST_CHARACTER.test(asciiHostname) ? asciiHostname : null;
}

export function isHttpUrl(url: ParsedUrl): boolean {
  return url.protocol === 'https:' || url.protocol === 'http:';
}

/**
 * Parses `input` against `baseUrl` as a browser does, or returns null if it is invalid. The host of
 * an http or https URL is converted to punycode, which the underlying parser omits.
 */
export function parseUrl(input: string, baseUrl?: string): ParsedUrl | null {
  const plainUrl = splitPlainUrl(input);
  if (plainUrl !== null) {
    return plainUrl;
  }

  const url = URL.parse(input, baseUrl);
  if (url === null || !isHttpUrl(url) || !NON_ASCII_CHARACTER.test(url.hostname)) {
    return url;
  }

  const asciiHostname = convertToPunycode(url.hostname);
  if (asciiHostname === null) {
    return null;
  }
  // The setter parses the host again, and keeps the previous value if the new one is invalid.
  url.hostname = asciiHostname;
  return NON_ASCII_CHARACTER.test(url.hostname) ? null : url;
}

/** Like `parseUrl`, but returns null unless the scheme is http or https. */
export function parseHttpUrl(input: string, baseUrl?: string): ParsedUrl | null {
  const url = parseUrl(input, baseUrl);
  return url !== null && isHttpUrl(url) ? url : null;
}
