import type { Analysis } from '../storage/analysisSchema';
import { getOutcome, type Outcome } from '../storage/outcome';
import { summarizeLink } from './linkSummary';

export const BATCH_FILTERS = ['all', 'broken', 'warnings', 'tags_lost', 'unconfirmed'] as const;
const LINK_CATEGORIES = [...BATCH_FILTERS, 'unchecked', 'failed'] as const;

export type BatchFilter = (typeof BATCH_FILTERS)[number];
export type LinkCategory = (typeof LINK_CATEGORIES)[number];
export type CategoryCounts = Record<LinkCategory, number>;

const TOO_MANY_REQUESTS = 429;
// The trace stopped short of the destination, so the link is not known to work or to be broken.
const UNCONFIRMED_OUTCOMES: Outcome[] = [
  'not_requested',
  'blocked',
  'sign_in_required',
  'unresolved_redirect',
];

/** Whether another attempt may end differently. A 404 or 410 is a definite answer. */
export function hasLinkFailed(analysis: Analysis): boolean {
  return (
    analysis.status === 'failed' ||
    analysis.finalStatusCode === TOO_MANY_REQUESTS ||
    getOutcome(analysis) === 'http_error'
  );
}

export function categorizeLink(analysis: Analysis): LinkCategory[] {
  if (analysis.status === 'pending') {
    return ['all', 'unchecked'];
  }
  const { outcome, riskLevel, lostTags } = summarizeLink(analysis);
  const isInCategory: Record<LinkCategory, boolean> = {
    all: true,
    broken: analysis.status === 'failed' || outcome === 'broken' || outcome === 'http_error',
    warnings: riskLevel !== 'none',
    tags_lost: lostTags.length > 0,
    unconfirmed: UNCONFIRMED_OUTCOMES.includes(outcome),
    unchecked: false,
    failed: hasLinkFailed(analysis),
  };
  return LINK_CATEGORIES.filter((category) => isInCategory[category]);
}

/** Returns the counts of `linkCount` unchecked links. */
export function createCategoryCounts(linkCount: number): CategoryCounts {
  return {
    all: linkCount,
    unchecked: linkCount,
    broken: 0,
    warnings: 0,
    tags_lost: 0,
    unconfirmed: 0,
    failed: 0,
  };
}

/** Returns `counts` after one link has moved from `previousCategories` to `categories`. */
export function updateCategoryCounts(
  counts: CategoryCounts,
  previousCategories: LinkCategory[],
  categories: LinkCategory[],
): CategoryCounts {
  const updatedCounts = { ...counts };
  previousCategories.forEach((category) => (updatedCounts[category] -= 1));
  categories.forEach((category) => (updatedCounts[category] += 1));
  return updatedCounts;
}
