import { fromBase64any } from '@exodus/bytes/base64.js';

/** Returns no bytes if `text` is neither base64 nor base64url. */
export function decodeBase64(text: string): Uint8Array {
  try {
    return fromBase64any(text);
  } catch {
    return new Uint8Array();
  }
}
