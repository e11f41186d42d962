import { TOP_LEVEL_DOMAINS } from './topLevelDomains';

type SchemelessMatch = {
  authority: string;
  /** Up to three characters before `authority`. */
  prefix: string;
  hasPath: boolean;
  isWholeText: boolean;
};

// The match continues an e-mail address or handle, a file path, a macro or another dotted name.
const CONTINUATION_PREFIX = /(?:[@\\]|(?<!\/)\/|\{\{|(?<!\.)\.)$/;
const PORT = /:\d+$/;
const ADDRESS_LITERAL = /^(?:localhost|\[.*|\d+\.\d+\.\d+\.\d+)$/i;
const PUNYCODE_LABEL = /^xn--/i;
const WWW_PREFIX = /^www\./i;

// Valid hosts that, in a sentence, more often mean something else.
const PROSE_PATTERNS = [
  // A file name whose extension is also a top-level domain.
  /(?<!\.(?:com|edu|gov|org))\.(?:java|md|mov|py|sh|zip)$/i,
  // A missing space between sentences, as in "Thanks.It works".
  /\.(?!Com$|Net$|Org$)[A-Z][a-z]+$/,
  // A time or a list item, as in "5.pm" and "1.click".
  /^1?\d\.(?!com$)[a-z]+$/i,
  // A version or section number.
  /^\d\.\d\.\d\.\d+$/,
];

function isKnownHost(host: string): boolean {
  const lastLabel = host.slice(host.lastIndexOf('.') + 1);
  return (
    TOP_LEVEL_DOMAINS.has(lastLabel.toLowerCase()) ||
    PUNYCODE_LABEL.test(lastLabel) ||
    ADDRESS_LITERAL.test(host)
  );
}

/** Distinguishes "bit.ly/abc" from "report.pdf", "name@example.com" and other dotted words. */
export function isSchemelessLink(match: SchemelessMatch): boolean {
  const host = match.authority.replace(PORT, '');
  if (!isKnownHost(host) || CONTINUATION_PREFIX.test(match.prefix)) {
    return false;
  }
  if (match.hasPath) {
    return true;
  }
  if (host.includes('@')) {
    return false;
  }
  return (
    match.isWholeText ||
    WWW_PREFIX.test(host) ||
    !PROSE_PATTERNS.some((pattern) => pattern.test(host))
  );
}
