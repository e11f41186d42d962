import { getRegistrableDomain } from './parseDomain';
import { splitUrl } from './splitUrl';

type DomainSplit = {
  /** The scheme and the slashes after it. */
  scheme: string;
  /** Userinfo with its "@". */
  userinfo: string;
  /** Subdomains with their final ".". */
  subdomains: string;
  /** The registrable domain, or the whole host if it has none. Empty unless the URL is http(s). */
  domain: string;
  /** Port, path, query and fragment. */
  remainder: string;
};

const HTTP_SCHEME = /^https?:[/\\]*/i;
const TRAILING_DOT_AND_PORT = /\.?(?::\d*)?$/;

/** Splits `url` around its registrable domain. The parts join to exactly `url`. */
export function splitAtDomain(url: string): DomainSplit {
  const scheme = HTTP_SCHEME.exec(url)?.[0] ?? '';
  const authority = scheme === '' ? '' : splitUrl(url).origin.slice(scheme.length);
  const userinfo = authority.slice(0, authority.lastIndexOf('@') + 1);
  const hostname = authority.slice(userinfo.length).replace(TRAILING_DOT_AND_PORT, '');
  // The registrable domain is in lower case, and the slice keeps the letter case of `url`.
  const domain = hostname.slice(-getRegistrableDomain(hostname).length);
  return {
    scheme,
    userinfo,
    subdomains: hostname.slice(0, hostname.length - domain.length),
    domain,
    remainder: url.slice(scheme.length + userinfo.length + hostname.length),
  };
}
