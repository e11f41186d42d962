import { parseDomain } from './parseDomain';

export type DomainSplit = {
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

const HTTP_AUTHORITY = /^(https?:[/\\]*)([^/\\?#]*)/i;

/** Splits `url` around its registrable domain. The parts join to exactly `url`. */
export function splitAtDomain(url: string): DomainSplit {
  const [, scheme = '', authority = ''] = HTTP_AUTHORITY.exec(url) ?? [];
  const userinfo = authority.slice(0, authority.lastIndexOf('@') + 1);
  const hostname = authority.slice(userinfo.length).replace(/\.?(?::\d*)?$/, '');
  const domain = hostname.slice(-(parseDomain(hostname).domain ?? hostname).length);
  return {
    scheme,
    userinfo,
    subdomains: hostname.slice(0, hostname.length - domain.length),
    domain,
    remainder: url.slice(scheme.length + userinfo.length + hostname.length),
  };
}
