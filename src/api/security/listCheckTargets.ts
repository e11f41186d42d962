import { getLastUrl } from '../storage/analysisRecord';
import type { Analysis } from '../storage/analysisSchema';

/** A URL that can be checked, and the part that it plays in its analysis. */
export type CheckTarget = { url: string } & (
  | { role: 'destination' | 'last_reached' | 'untraced' | 'earlier_destination' }
  | { role: 'hop'; hopIndex: number }
);

const MAIN_TARGET_ROLES = {
  done: 'destination',
  failed: 'last_reached',
  pending: 'untraced',
} as const;

function getMainUrl(analysis: Analysis): string {
  // The target of an invalid redirect is not an address.
  const lastHop = analysis.errorCode === 'invalid_redirect' ? analysis.hops.at(-1) : undefined;
  return lastHop?.url ?? getLastUrl(analysis);
}

/** Lists where the trace ended, then its other hops, then checked URLs that have left the chain. */
export function listCheckTargets(analysis: Analysis): [CheckTarget, ...CheckTarget[]] {
  const mainUrl = getMainUrl(analysis);
  const hopUrls = analysis.hops.map(({ url }) => url);
  const otherUrls = new Set([...hopUrls, ...analysis.securityChecks.map(({ hopUrl }) => hopUrl)]);
  otherUrls.delete(mainUrl);

  const otherTargets = [...otherUrls].map((url): CheckTarget => {
    const hopIndex = hopUrls.indexOf(url);
    return hopIndex === -1 ? { url, role: 'earlier_destination' } : { url, role: 'hop', hopIndex };
  });
  return [{ url: mainUrl, role: MAIN_TARGET_ROLES[analysis.status] }, ...otherTargets];
}
