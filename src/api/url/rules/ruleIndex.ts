/** Splits a whitespace-separated list, the form in which rule tables list hosts and keys. */
export function splitList(list: string): string[] {
  return list.trim().split(/\s+/);
}

/** Rules by host pattern, in table order. */
type HostIndex<Rule> = Map<string, Rule[]>;

/**
 * Indexes `rules` by each pattern in `hosts`. The pattern "example.com" matches that host only, and
 * "*.example.com" matches it and all of its subdomains.
 */
export function createHostIndex<Rule extends { hosts: string }>(rules: Rule[]): HostIndex<Rule> {
  const index: HostIndex<Rule> = new Map();
  for (const rule of rules) {
    for (const pattern of splitList(rule.hosts)) {
      index.set(pattern, [...(index.get(pattern) ?? []), rule]);
    }
  }
  return index;
}

/** Returns the rules that match `hostname`, from the most specific pattern to the least. */
export function findHostRules<Rule>(index: HostIndex<Rule>, hostname: string): Rule[] {
  const rules = [...(index.get(hostname) ?? [])];
  let labelIndex = 0;
  do {
    rules.push(...(index.get(`*.${hostname.slice(labelIndex)}`) ?? []));
    labelIndex = hostname.indexOf('.', labelIndex) + 1;
  } while (labelIndex > 0);
  return rules;
}
