import delegatedDomains from 'tlds';

// Names that are reserved or customary for private networks, Tor and documentation.
const SPECIAL_USE_DOMAINS = [
  ...['corp', 'internal', 'lan', 'local', 'localhost', 'onion'],
  ...['example', 'invalid', 'test', 'テスト', '测试', '測試'],
];

/** Lowercase top-level domains. International ones are in Unicode, not punycode. */
export const TOP_LEVEL_DOMAINS: ReadonlySet<string> = new Set([
  ...delegatedDomains,
  ...SPECIAL_USE_DOMAINS,
]);
