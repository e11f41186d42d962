import { buildUrl, parseEditableUrl } from './editableUrl';
import { findOneTimeLinkReason } from './findOneTimeLinkReason';
import { parseRoute } from './parseRoute';
import { parseHttpUrl, type ParsedUrl } from './parseUrl';
import { listDecodedForms } from './privacy/listDecodedForms';
import { isTokenParam, isTokenSegment } from './privacy/tokenRules';
import { splitPair, splitSearch } from './splitUrl';
import { unwrapUrl } from './unwrapUrl';

export type PrivatePartKind =
  'email_address' | 'token' | NonNullable<ReturnType<typeof findOneTimeLinkReason>>;

export type PrivateParts = {
  kinds: PrivatePartKind[];
  /** The URL without its private parts, userinfo and fragment. */
  publicUrl: string;
};

// The lookahead excludes "logo@2x.png" and "package@1.2.3-beta.final".
const EMAIL_ADDRESS =
  /[^\s/=@]@(?!\dx\.|v?\d+\.\d)(?:[a-z\d\u00c0-\uffff-]+\.)+[a-z\u00c0-\uffff]{2}/i;
const URL_OR_PATH = /^(?:https?:)?\/|\?\w+=/i;
const PLACEHOLDER_ORIGIN = 'https://unknown.invalid';
const WORD_DIRECTORIES = /^(?:\/[a-z]{1,12}(?:[_-][a-z]{1,12})*(?=\/|$))*/;
// Text under more layers of encoding than this is not inspected, and counts as a token.
const MAX_DEPTH = 8;

function classifyText(text: string, depth: number): PrivatePartKind[] {
  if (depth > MAX_DEPTH) {
    return ['token'];
  }
  const nestedUrl = URL_OR_PATH.test(text) ? parseHttpUrl(text, PLACEHOLDER_ORIGIN) : null;
  if (nestedUrl !== null) {
    return classifyNestedUrl(nestedUrl, depth + 1);
  }
  return EMAIL_ADDRESS.test(text)
    ? ['email_address']
    : listDecodedForms(text).flatMap((decodedText) => classifyText(decodedText, depth + 1));
}

/** The userinfo and fragment of a nested URL count, because they are sent as part of the outer URL. */
function classifyNestedUrl(url: ParsedUrl, depth: number): PrivatePartKind[] {
  const fragmentAsQuery = url.hash.replace(/^#(?:[^?]*\?)?/, '/?');
  return [
    ...inspectUrl(url, depth).kinds,
    ...classifyComponent([fragmentAsQuery], url.username + url.password !== '', depth),
  ];
}

/** What `texts` decode to takes precedence, because an encoded e-mail address looks like a token. */
function classifyComponent(texts: string[], isToken: boolean, depth: number): PrivatePartKind[] {
  const kinds = texts.flatMap((text) => classifyText(text, depth));
  return kinds.length === 0 && isToken ? ['token'] : kinds;
}

/** Any part of a one-time link can be its secret, so only the path's leading words are kept. */
function removeOneTimeSecret({ origin, pathname }: ParsedUrl): string {
  const url = parseHttpUrl(origin + WORD_DIRECTORIES.exec(pathname)?.[0]);
  return url !== null && findOneTimeLinkReason(url) === null ? url.href : `${origin}/`;
}

/** Cuts the path at its first private segment, and drops each private parameter. */
function inspectUrl(url: ParsedUrl, depth: number): PrivateParts {
  const oneTimeLinkReason = findOneTimeLinkReason(url);
  if (oneTimeLinkReason !== null) {
    return { kinds: [oneTimeLinkReason], publicUrl: removeOneTimeSecret(url) };
  }

  const { segments, params } = parseRoute(url);
  const segmentKinds = segments.map(({ text }, index) =>
    classifyComponent([text], isTokenSegment(text, segments[index - 1]?.name ?? ''), depth),
  );
  const rawKeys = splitSearch(url.search).map((pair) => splitPair(pair).rawKey);
  const paramKinds = params.map((param, index) => {
    // The key is the data in a query such as "?name@mail.example".
    const rawKey = rawKeys[index] ?? '';
    const isToken = isTokenParam(param) || isTokenParam({ name: '', value: rawKey });
    return classifyComponent([rawKey, param.value], isToken, depth);
  });

  const privateIndex = segmentKinds.findIndex((kinds) => kinds.length > 0);
  const publicDirectories = segments.slice(0, privateIndex).map(({ text }) => `${text}/`);
  const publicPath = privateIndex === -1 ? url.pathname : `/${publicDirectories.join('')}`;
  const editableUrl = parseEditableUrl(url.origin + publicPath + url.search);
  const publicParams = editableUrl.params.filter((_, index) => paramKinds[index]?.length === 0);
  return {
    kinds: [...segmentKinds, ...paramKinds].flat(),
    publicUrl: buildUrl({ ...editableUrl, params: publicParams }),
  };
}

/**
 * Finds the e-mail addresses and tokens in the path and query of `url`, or returns null if it has
 * none. The `publicUrl` of a wrapper is that of its target, since a bare wrapper leads nowhere.
 */
export function findPrivateParts(url: ParsedUrl): PrivateParts | null {
  const { url: innerUrl, wrapperNames } = unwrapUrl(url.origin + url.pathname + url.search);
  const target = wrapperNames.length === 0 ? null : parseHttpUrl(innerUrl);
  const outerParts = inspectUrl(url, 0);
  const kinds = new Set([...outerParts.kinds, ...(target ? classifyNestedUrl(target, 0) : [])]);
  const { publicUrl } = target ? inspectUrl(target, 0) : outerParts;
  return kinds.size === 0 ? null : { kinds: [...kinds], publicUrl };
}
