import { BYTE_ORDER_MARK, unparse } from 'papaparse';
import { summarizeLink, type LinkSummary } from '../batch/linkSummary';
import { RISK_LEVEL_LABELS } from '../messages/assessmentMessages';
import { OUTCOME_LABELS } from '../messages/outcomeMessages';
import { getLastUrl, getUnansweredUrl } from '../storage/analysisRecord';
import type { Analysis } from '../storage/analysisSchema';
import type { SecurityCheck } from '../storage/securityCheckSchema';
import { sanitizeUrl } from '../text/sanitizeText';
import { truncateWithEllipsis } from '../text/truncateText';

/** A check without `hopUrl` is about the final URL. */
type ExportedAnalysis = Omit<Analysis, 'securityChecks'> & {
  securityChecks: (Omit<SecurityCheck, 'hopUrl'> & { hopUrl?: string })[];
};

type Column = { header: string; formatCell(analysis: Analysis, summary: LinkSummary): string };

const FORMULA_CHARACTER = '[=+\\-@＝＋－＠]';
// papaparse's default pattern misses multi-line cells, leading whitespace and full-width signs.
const FORMULA_PREFIX = new RegExp(`^(?:[\\t\\r]|\\s*${FORMULA_CHARACTER})`);
// An import can split an unquoted cell at these too, and the second part could be a formula.
const OTHER_DELIMITERS = /[;\t]/;
// Excel splits at ";" in locales with a decimal comma, even inside the quotes of a later cell. Text
// after "; " stays text there, and no formula starts with the "-)" of an emoticon.
const SEMICOLON_BEFORE_FORMULA = new RegExp(`;(?!-\\))(?="*${FORMULA_CHARACTER})`, 'g');
// A cell in Excel holds 32,767 characters.
const MAX_CELL_LENGTH = 32_000;

function formatStatus(analysis: Analysis, { outcome }: LinkSummary): string {
  // If the last URL gave no response, finalStatusCode belongs to the redirect before it.
  const statusCode = getUnansweredUrl(analysis) ? null : analysis.finalStatusCode;
  return [statusCode, OUTCOME_LABELS[outcome]].filter(Boolean).join(' ');
}

function formatInlineChain(analysis: Analysis): string {
  const answeredUrls = analysis.hops.map(({ url, statusCode }) => `${url} (${statusCode})`);
  return sanitizeUrl([...answeredUrls, getUnansweredUrl(analysis)].filter(Boolean).join(' → '));
}

/** A link that was not traced to its end is never reported as free of warning signs. */
function formatAssessment({ status }: Analysis, { riskLevel }: LinkSummary): string {
  return status === 'done' || riskLevel !== 'none' ? RISK_LEVEL_LABELS[riskLevel] : '';
}

// Users' spreadsheets depend on these headers and their order.
const COLUMNS: Column[] = [
  { header: 'Input URL', formatCell: ({ inputUrl }) => sanitizeUrl(inputUrl) },
  { header: 'Final URL', formatCell: ({ finalUrl }) => sanitizeUrl(finalUrl ?? '') },
  { header: 'Status', formatCell: formatStatus },
  {
    header: 'Hops',
    formatCell: ({ status, hopCount }) => (status === 'pending' ? '' : `${hopCount}`),
  },
  { header: 'Chain', formatCell: formatInlineChain },
  { header: 'Title', formatCell: ({ title }) => title ?? '' },
  { header: 'Description', formatCell: ({ description }) => description ?? '' },
  { header: 'Assessment', formatCell: formatAssessment },
  { header: 'VirusTotal verdict', formatCell: (_analysis, { verdict }) => verdict ?? '' },
  {
    header: 'Tags lost',
    formatCell: (_analysis, { lostTags }) => sanitizeUrl(lostTags.join(', ')),
  },
  {
    header: 'Time',
    formatCell: ({ status, updatedAt }) => (status === 'pending' ? '' : updatedAt),
  },
];

function formatLine(cells: string[]): string {
  const escapedCells = cells
    .map((cell) => cell.replace(SEMICOLON_BEFORE_FORMULA, ";'"))
    .map((cell) => truncateWithEllipsis(cell, MAX_CELL_LENGTH));
  return unparse([escapedCells], {
    escapeFormulae: FORMULA_PREFIX,
    quotes: (cell: string) => OTHER_DELIMITERS.test(cell),
  });
}

/** Returns a line break and the row of `exportedAnalysis`, to be appended to a CSV file. */
export function formatCsvRow(exportedAnalysis: ExportedAnalysis): string {
  const lastUrl = getLastUrl({ ...exportedAnalysis, securityChecks: [] });
  const securityChecks = exportedAnalysis.securityChecks.map((check) => ({
    hopUrl: lastUrl,
    ...check,
  }));
  const analysis = { ...exportedAnalysis, securityChecks };
  const summary = summarizeLink(analysis);
  return `\r\n${formatLine(COLUMNS.map((column) => column.formatCell(analysis, summary)))}`;
}

/** Returns an RFC 4180 file. Without its byte order mark, Excel would not read it as UTF-8. */
export function formatAnalysesCsv(analyses: readonly ExportedAnalysis[]): string {
  const headerLine = formatLine(COLUMNS.map((column) => column.header));
  return BYTE_ORDER_MARK + headerLine + analyses.map(formatCsvRow).join('');
}
