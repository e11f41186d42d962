import { parseRoute, type Route } from './parseRoute';
import type { ParsedUrl } from './parseUrl';

const UNSUBSCRIBE_TERM =
  /un.?sub(?:scribe|scription)?|opt.?out|disable.?email|abmeld(?:en|ung)|abbestellen|afmelden|uitschrijven|desinscription|desabonnement|desuscribir|darse.de.baja|descadastr(?:ar|o)|disiscriviti/i;
// Words that endpoints put beside the term. Any other word makes the name an article's slug.
const ENDPOINT_WORDS =
  /e ?mails?|mail(?:ing)?|lists?|newsletters?|notifications?|alerts?|digest|marketing|sms|one ?click|global|direct|auto|user|contact|confirm|auth|cent(?:er|re)|preferences|request|form|from|page|link|url|token|code|key|hash|all|now|id|me|do|v?\d+| /g;
const ARTICLE_DIRECTORY =
  /^(?:articles?|blogs?|dictionary|docs?|faqs?|glossary|guides?|help|kb|posts?|questions|search|support|tags?|topics?|wiki)$/;

function isUnsubscribeName(name: string): boolean {
  return (
    UNSUBSCRIBE_TERM.test(name) &&
    name.replace(UNSUBSCRIBE_TERM, '').replace(ENDPOINT_WORDS, '') === ''
  );
}

/** "/help/unsubscribe" is an article, unless a parameter or segment identifies a subscriber. */
function hasUnsubscribePath({ segments, params }: Route): boolean {
  const termIndex = segments.findIndex(({ name }) => isUnsubscribeName(name));
  if (termIndex === -1) {
    return false;
  }
  const hasSubscriberId =
    termIndex < segments.length - 1 || params.some(({ name }) => !name.startsWith('utm '));
  return hasSubscriberId || !segments.some(({ name }) => ARTICLE_DIRECTORY.test(name));
}

function hasUnsubscribeSubdomain(url: ParsedUrl): boolean {
  const [subdomain = '', ...parentLabels] = url.hostname.split('.');
  const isHomePage = url.pathname === '/' && url.search === '';
  return parentLabels.length >= 2 && !isHomePage && isUnsubscribeName(subdomain);
}

/** Whether requesting `url` may remove its recipient from a mailing list. */
export function isUnsubscribeUrl(url: ParsedUrl): boolean {
  if (!UNSUBSCRIBE_TERM.test(url.href)) {
    return false;
  }
  const route = parseRoute(url);
  return (
    hasUnsubscribePath(route) ||
    hasUnsubscribeSubdomain(url) ||
    // A key is never an article's slug, so it can carry a vendor's prefix.
    route.params.some(({ name }) => name.includes('unsubscribe') || isUnsubscribeName(name)) ||
    route.actionNames.some(isUnsubscribeName)
  );
}
