import { isOneEditApart } from './isOneEditApart';
import { MIN_DISTINCTIVE_NAME_LENGTH } from './matchBrandName';
import type { BrandMention, ParsedLabel } from './parseLabel';
import type { UrlWarning } from './urlWarning';
import {
  CREDENTIAL_KEYWORDS,
  GENERIC_BRAND_NAMES,
  SERVICE_KEYWORDS,
  THROWAWAY_SUFFIXES,
} from './vocabulary';

type Host = {
  hostname: string;
  domain: string;
  suffix: string;
  /** Whether `suffix` belongs to a hosting or dynamic DNS service and not to a registry. */
  isPrivateSuffix: boolean;
  /** The labels before `suffix`. The last one is the registered label. */
  labels: ParsedLabel[];
};
type Mention = BrandMention & { label: ParsedLabel };

function isRegisteredLabel({ label, spelling }: Mention, host: Host): boolean {
  return label === host.labels.at(-1) && spelling === label.text.replace(/[-_]/g, '');
}

function isExactLabel({ label, name, compactName }: Mention): boolean {
  return label.text === name || label.text === compactName;
}

function findKeyword({ name, kind, label }: Mention, host: Host): string | undefined {
  const isCredentialKeyword = (affix: string) => CREDENTIAL_KEYWORDS.has(affix);
  if (GENERIC_BRAND_NAMES.has(name) && kind !== 'lookalike') {
    return label.affixes.find(isCredentialKeyword);
  }
  // A near miss such as "vcloud" is too weak a sign to combine with a keyword in another label.
  const labels = kind === 'typo' ? [label] : host.labels;
  return (
    labels.flatMap(({ affixes }) => affixes).find(isCredentialKeyword) ??
    label.affixes.find((affix) => SERVICE_KEYWORDS.has(affix))
  );
}

function findLookalikeWarning(mention: Mention, host: Host): UrlWarning | null {
  const { kind, name, spelling, brandDomain } = mention;
  if (kind !== 'lookalike') {
    return null;
  }
  // A server name such as "up5.cdn.example" resembles a short brand name by chance.
  const isDeliberate =
    name.length >= MIN_DISTINCTIVE_NAME_LENGTH ||
    isRegisteredLabel(mention, host) ||
    findKeyword(mention, host) !== undefined;
  if (!isDeliberate) {
    return null;
  }
  const evidence = { severity: 'danger', brandDomain, domain: host.domain } as const;
  return /^[a-z\d]+$/.test(spelling)
    ? { code: 'swapped_characters', ...evidence, spelling }
    : { code: 'confusable_letters', ...evidence, punycodeHostname: host.hostname };
}

function findKeywordWarning(mention: Mention, host: Host): UrlWarning | null {
  const keyword = findKeyword(mention, host);
  if (keyword === undefined) {
    return null;
  }
  const { brandDomain } = mention;
  return {
    code: 'brand_with_keyword',
    severity: 'caution',
    brandDomain,
    domain: host.domain,
    keyword,
  };
}

function findTypoWarning(mention: Mention, host: Host): UrlWarning | null {
  // The label is compared as written, because an added hyphen is a typo too: "pay-pal".
  const { label, name, compactName, brandDomain } = mention;
  const isTypo = isOneEditApart(label.text, name) || isOneEditApart(label.text, compactName);
  if (!isTypo || !isRegisteredLabel(mention, host) || isExactLabel(mention)) {
    return null;
  }
  return { code: 'brand_typo', severity: 'caution', brandDomain, domain: host.domain };
}

function findThrowawaySuffixWarning(mention: Mention, host: Host): UrlWarning | null {
  const { domain, suffix } = host;
  const isGenericSubdomain =
    GENERIC_BRAND_NAMES.has(mention.name) && !isRegisteredLabel(mention, host);
  if (!THROWAWAY_SUFFIXES.has(suffix) || !isExactLabel(mention) || isGenericSubdomain) {
    return null;
  }
  const { brandDomain } = mention;
  return { code: 'brand_on_throwaway_suffix', severity: 'caution', brandDomain, domain, suffix };
}

/** In order of precedence. */
const MENTION_RULES = [
  findLookalikeWarning,
  findTypoWarning,
  findKeywordWarning,
  findThrowawaySuffixWarning,
];

/** Omits the brand whose exact name is registered under an ordinary suffix, as in "amazon.nl". */
function getThirdPartyMentions(host: Host): Mention[] {
  const mentions = host.labels.flatMap((label) =>
    label.mentions.map((mention) => ({ ...mention, label })),
  );
  const owner = mentions.find(
    (mention) => isRegisteredLabel(mention, host) && isExactLabel(mention),
  );
  if (owner === undefined || host.isPrivateSuffix || THROWAWAY_SUFFIXES.has(host.suffix)) {
    return mentions;
  }
  return mentions.filter(
    ({ brandDomain, label }) => brandDomain !== owner.brandDomain && label !== owner.label,
  );
}

/** Classifies each brand name in the labels of `host` by its spelling and by what surrounds it. */
export function findMentionWarning(host: Host): UrlWarning | null {
  const mentions = getThirdPartyMentions(host);
  for (const findWarning of MENTION_RULES) {
    for (const mention of mentions) {
      const warning = findWarning(mention, host);
      if (warning !== null) {
        return warning;
      }
    }
  }
  return null;
}
