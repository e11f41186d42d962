// In a serialized URL, any "/", "?", "#" or "@" inside the userinfo is percent-encoded.
const USERINFO = /^(https?:\/\/)[^/?#@]*@/;

/** Removes the parts of a serialized URL that are never sent: the userinfo and the fragment. */
export function getRequestUrl(url: string): string {
  const fragmentIndex = url.indexOf('#');
  return (fragmentIndex === -1 ? url : url.slice(0, fragmentIndex)).replace(USERINFO, '$1');
}
