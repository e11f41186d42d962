import { CookieJar } from 'tough-cookie';
import { getHeaderValues } from '../http/getHeader';
import type { HttpHeaders } from '../services';
import type { ParsedUrl } from '../url/parseUrl';

// The minimum capacities that RFC 6265, section 6.1, asks of a browser.
const MAX_COOKIE_LENGTH = 4096;
const MAX_COOKIES_PER_RESPONSE = 50;

/**
 * The cookies of one trace. They exist only in memory. The jar reads only the `protocol`, `hostname`
 * and `pathname` of a URL object, while it would parse a string again for each cookie.
 */
export class CookieStore {
  // Created on demand, so that a chain without cookies never loads the library's suffix list.
  private jar: CookieJar | null = null;

  /** Returns an empty string if no cookie applies to `url`. */
  getCookieHeader(url: ParsedUrl): string {
    return this.jar?.getCookieStringSync(url as URL) ?? '';
  }

  saveCookies(url: ParsedUrl, responseHeaders: HttpHeaders): void {
    const cookies = getHeaderValues(responseHeaders, 'Set-Cookie')
      .filter((cookie) => cookie.length <= MAX_COOKIE_LENGTH)
      .slice(0, MAX_COOKIES_PER_RESPONSE);
    for (const cookie of cookies) {
      // Loose mode accepts a cookie without a name, as browsers do.
      this.jar ??= new CookieJar(undefined, { looseMode: true });
      this.jar.setCookieSync(cookie, url as URL, { ignoreError: true });
    }
  }
}
