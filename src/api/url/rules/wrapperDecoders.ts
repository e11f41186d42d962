import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { decodeBase64 } from '../decodeBase64';
import { decodePercentEncoding } from '../decodePercentEncoding';
import { splitPair, type UrlParts } from '../splitUrl';

/** Returns the text that a wrapper holds as its target, or "" if it holds none. */
export type TargetDecoder = (wrapper: UrlParts) => string;

// A link that was copied from HTML source has "&amp;" between its parameters.
const PAIR_SEPARATOR = /&(?:amp;)*/;
const SCHEMELESS_URL = /^[\w-]+\.[\w.-]+(?:[/?#]|$)/;
const AMP_PATH = /^\/\w+\/(s\/)?(.*)$/s;
// Some mail clients percent-encode the ";" and "!".
const PROOFPOINT_V3_LINK = /^\/v3\/__(.+?)__(?:;|%3B)([\w=-]*)(?:!|%21|$)/is;
const PROOFPOINT_V3_PLACEHOLDER = /\*(?:\*[\w-])?/g;
const PROOFPOINT_V3_PLACEHOLDER_SEQUENCE = /(?:\*(?:\*[\w-])?)+/g;
const PROOFPOINT_V3_MIN_RUN_LENGTH = 2;
const BASE64URL_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

function findRawValue(search: string, key: string): string {
  const pairs = search.slice(1).split(PAIR_SEPARATOR);
  return splitPair(pairs.find((pair) => pair.startsWith(`${key}=`)) ?? '').rawValue;
}

/** The target is the value of the first of `keys` that has one. */
export function createParamDecoder(...keys: string[]): TargetDecoder {
  return ({ search }) => {
    const rawValues = keys.map((key) => findRawValue(search, key));
    return decodePercentEncoding(rawValues.find((rawValue) => rawValue !== '') ?? '');
  };
}

/** Like `createParamDecoder`, for a wrapper that also redirects to a target with no scheme. */
export function createSchemelessParamDecoder(key: string): TargetDecoder {
  return ({ search }) => {
    const target = decodePercentEncoding(findRawValue(search, key));
    return SCHEMELESS_URL.test(target) ? `https://${target}` : target;
  };
}

/** The target is the first capture group of `pattern` in the path. */
export function createPathDecoder(pattern: RegExp): TargetDecoder {
  return ({ path }) => decodePercentEncoding(pattern.exec(path)?.[1] ?? '');
}

/** Decodes "/amp/s/host/path", where "s/" stands for https. The query belongs to the target. */
export function decodeAmpTarget({ path, search, hash }: UrlParts): string {
  const [, httpsMarker, hostAndPath = ''] = AMP_PATH.exec(path) ?? [];
  const scheme = httpsMarker === undefined ? 'http' : 'https';
  return SCHEMELESS_URL.test(hostAndPath) ? `${scheme}://${hostAndPath}${search}${hash}` : '';
}

/** Decodes "u=a1" followed by the target in base64url. */
export function decodeBingTarget({ search }: UrlParts): string {
  const value = decodePercentEncoding(findRawValue(search, 'u'));
  return value.startsWith('a1') ? utf8toStringLoose(decodeBase64(value.slice(2))) : '';
}

/** Decodes percent-encoding in which "-" stands for "%" and "_" for "/". */
export function decodeProofpointV2Target({ search }: UrlParts): string {
  return decodePercentEncoding(findRawValue(search, 'u').replaceAll('-', '%').replaceAll('_', '/'));
}

/** "*" stands for one byte, "**A" for two, "**B" for three, and so on along the alphabet. */
function countPlaceholderBytes(sequence: string): number {
  let byteCount = 0;
  for (const placeholder of sequence.match(PROOFPOINT_V3_PLACEHOLDER) ?? []) {
    byteCount +=
      placeholder === '*'
        ? 1
        : PROOFPOINT_V3_MIN_RUN_LENGTH + BASE64URL_ALPHABET.indexOf(placeholder.charAt(2));
  }
  return byteCount;
}

/** Decodes "/v3/__template__;bytes!…" by filling the template's placeholders with the UTF-8 bytes. */
export function decodeProofpointV3Target({ path, search, hash }: UrlParts): string {
  const [, template = '', encodedBytes = ''] = PROOFPOINT_V3_LINK.exec(path + search + hash) ?? [];
  const bytes = decodeBase64(encodedBytes);
  let endIndex = 0;
  // Adjacent placeholders are filled together, because one character can span two of them.
  const target = template.replace(PROOFPOINT_V3_PLACEHOLDER_SEQUENCE, (sequence) => {
    const startIndex = endIndex;
    endIndex += countPlaceholderBytes(sequence);
    return utf8toStringLoose(bytes.subarray(startIndex, endIndex));
  });
  // Some mail clients collapse the "//" inside the wrapper's path.
  return endIndex > bytes.length ? '' : target.replace(/^(https?:)\/+/i, '$1//');
}
