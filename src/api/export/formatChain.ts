import type { Hop } from '../analysis/analysisResult';
import { OUTCOME_LABELS } from '../messages/outcomeMessages';
import { REDIRECT_KIND_LABELS } from '../messages/traceLabels';
import { getUnansweredUrl } from '../storage/analysisRecord';
import type { Analysis } from '../storage/analysisSchema';
import { getOutcome } from '../storage/outcome';
import { sanitizeUrl } from '../text/sanitizeText';

function formatHop({ index, url, statusCode, statusText, durationMs, redirectKind }: Hop): string {
  const details = [
    `${statusCode} ${statusText}`.trim(),
    `${durationMs} ms`,
    redirectKind && REDIRECT_KIND_LABELS[redirectKind],
  ];
  return `${index + 1}. ${sanitizeUrl(url)} (${details.filter(Boolean).join(', ')})`;
}

/** Returns the redirect chain as plain text, one line for each URL. */
export function formatChain(analysis: Analysis): string {
  const lines = analysis.hops.map(formatHop);
  const unansweredUrl = getUnansweredUrl(analysis);
  if (unansweredUrl !== null) {
    const label = OUTCOME_LABELS[getOutcome(analysis)];
    lines.push(`${lines.length + 1}. ${sanitizeUrl(unansweredUrl)} (${label})`);
  }
  return lines.join('\n');
}
