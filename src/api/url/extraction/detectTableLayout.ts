import { MAX_URL_LENGTH } from '../normalizeUrl';
import { parseCells, splitCells, type TableLayout } from './splitCells';

type ScoredLayout = { layout: TableLayout; delimitedLineCount: number };

// In order of precedence: a semicolon-separated table can have a decimal comma in every row.
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LINE_COUNT = 30;
const MIN_UNIFORM_ROW_RATIO = 0.8;
const MAX_RARE_DELIMITER_RATIO = 1 / 3;
const LINK_HINT = /:\/\/|\.[a-z]{2}/i;
const SINGLE_COLUMN_HEADER = /^(?:\w+ )?(?:url|link)$/i;
// What follows the comma in a title such as "Links, March" or "Top 1,000 links".
const TITLE_FRAGMENT = /^(?: |\d{3}\b)/;

/** Returns the cell count that nearly all rows have, or 1 if there is none. */
function getUniformCellCount(lines: string[], delimiter: string): number {
  const cellCounts = lines
    .map((line) => parseCells(line, delimiter).length)
    .sort((left, right) => left - right);
  const medianCount = cellCounts[Math.floor(cellCounts.length / 2)] ?? 1;
  const uniformRowCount = cellCounts.filter((count) => count === medianCount).length;
  return uniformRowCount >= MIN_UNIFORM_ROW_RATIO * cellCounts.length ? medianCount : 1;
}

function scoreDelimiter(delimiter: string, linkLines: string[], headerLine: string): ScoredLayout {
  const delimitedLines = linkLines.filter((line) => line.includes(delimiter));
  const headerCells = parseCells(headerLine, delimiter);
  if (headerCells.length > 1 && !headerCells.some((cell) => TITLE_FRAGMENT.test(cell))) {
    return {
      layout: { delimiter, minColumnCount: headerCells.length, isLikelySingleColumn: false },
      delimitedLineCount: delimitedLines.length + 1,
    };
  }

  // Campaign names often contain "|", and no spreadsheet separates cells with it.
  const isLikelySingleColumn =
    delimiter === '|' ||
    SINGLE_COLUMN_HEADER.test(headerLine) ||
    delimitedLines.length <= MAX_RARE_DELIMITER_RATIO * linkLines.length;
  const isTable = delimitedLines.length >= MIN_UNIFORM_ROW_RATIO * linkLines.length;
  const layout = { delimiter, minColumnCount: 1, isLikelySingleColumn };
  const sample = delimitedLines
    .slice(0, SAMPLE_LINE_COUNT)
    .map((line) => line.slice(0, MAX_URL_LENGTH));
  // Equal cell counts alone are not sufficient: every link in a list of map links has two commas.
  const maxColumnCount = Math.max(1, ...sample.map((line) => splitCells(line, layout).length));
  const uniformCellCount = isTable ? getUniformCellCount(sample, delimiter) : 1;
  return {
    layout: { ...layout, minColumnCount: Math.min(uniformCellCount, maxColumnCount) },
    delimitedLineCount: maxColumnCount > 1 ? delimitedLines.length : 0,
  };
}

/**
 * Infers the layout of a pasted table from its non-empty lines. papaparse's own detection is not
 * used, because it counts the commas inside links as delimiters.
 */
export function detectTableLayout(lines: string[]): TableLayout {
  const linkLines = lines.filter((line) => LINK_HINT.test(line));
  const headerLine = lines[lines.findIndex((line) => LINK_HINT.test(line)) - 1] ?? '';
  return DELIMITERS.map((delimiter) => scoreDelimiter(delimiter, linkLines, headerLine)).reduce(
    (best, candidate) =>
      candidate.delimitedLineCount > best.delimitedLineCount ? candidate : best,
  ).layout;
}
