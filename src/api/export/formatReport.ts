import { listReasons, RISK_LEVEL_LABELS } from '../messages/assessmentMessages';
import { describeOutcome } from '../messages/outcomeMessages';
import { DEVICE_PROFILE_LABELS } from '../messages/traceLabels';
import { assessAnalysis } from '../security/assessment';
import type { Analysis } from '../storage/analysisSchema';
import { formatDate } from '../text/formatTime';
import { sanitizeUrl } from '../text/sanitizeText';
import { formatChain } from './formatChain';

/**
 * Returns the destination, assessment and chain as plain text. The page's title is left out, since
 * a recipient could take its words for the app's.
 */
export function formatReport(analysis: Analysis): string {
  const assessment = assessAnalysis(analysis);
  return [
    `Destination: ${analysis.finalUrl === null ? 'not reached' : sanitizeUrl(analysis.finalUrl)}`,
    describeOutcome(analysis),
    '',
    `Assessment: ${RISK_LEVEL_LABELS[assessment.riskLevel]}`,
    ...listReasons(assessment).map((reason) => `- ${reason}`),
    '',
    `Chain, traced as ${DEVICE_PROFILE_LABELS[analysis.deviceProfile]}:`,
    formatChain(analysis),
    '',
    `Checked with Linkloupe on ${formatDate(analysis.updatedAt)}`,
  ].join('\n');
}
