import { splitUrl } from '../url/splitUrl';

// In a serialized URL, any "/", "?", "#" or "@" inside the userinfo is percent-encoded.
const USERINFO = /^(https?:\/\/)[^/?#@]*@/;

/** Removes the parts of a serialized URL that are never sent: the userinfo and the fragment. */
export function getRequestUrl(url: string): string {
  const { origin, path, search } = splitUrl(url);
  return (origin + path + search).replace(USERINFO, '$1');
}
