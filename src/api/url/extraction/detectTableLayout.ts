import { MAX_URL_LENGTH } from '../normalizeUrl';
import { parseCells, splitCells, type TableLayout } from './splitCells';

type ScoredLayout = { layout: TableLayout; separatedLineCount: number };

// In order of precedence: a semicolon-separated table can have a decimal comma in every row.
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LINE_COUNT = 50;
const MIN_UNIFORM_ROW_RATIO = 0.8;
const MAX_RARE_DELIMITER_RATIO = 1 / 3;
const LINK_HINT = /:\/\/|\.[a-z]{2}/i;
// What follows the comma in a title such as "Links, March" or "Top 1,000 links".
const TITLE_FRAGMENT = /^(?: |\d{3}\b)/;

function scoreDelimiter(delimiter: string, linkLines: string[], headerLine: string): ScoredLayout {
  const cellCounts = linkLines.map((line) => parseCells(line, delimiter).length);
  const delimitedRowCount = cellCounts.filter((count) => count > 1).length;

  const headerCells = parseCells(headerLine, delimiter);
  if (headerCells.length > 1 && !headerCells.some((cell) => TITLE_FRAGMENT.test(cell))) {
    return {
      layout: { delimiter, minColumnCount: headerCells.length, isDelimiterRare: false },
      separatedLineCount: delimitedRowCount + 1,
    };
  }

  const isDelimiterRare = delimitedRowCount <= MAX_RARE_DELIMITER_RATIO * linkLines.length;
  const layout = { delimiter, minColumnCount: 1, isDelimiterRare };
  const separatedLineCount = linkLines.filter((line) => splitCells(line, layout).length > 1).length;
  const medianCellCount =
    cellCounts.sort((left, right) => left - right)[Math.floor(cellCounts.length / 2)] ?? 1;
  const uniformRowCount = cellCounts.filter((count) => count === medianCellCount).length;
  // Equal cell counts alone are not sufficient: every link in a list of map links has two commas.
  const isTable =
    separatedLineCount > 0 && uniformRowCount >= MIN_UNIFORM_ROW_RATIO * linkLines.length;
  return isTable
    ? {
        layout: { ...layout, minColumnCount: medianCellCount },
        separatedLineCount: delimitedRowCount,
      }
    : { layout, separatedLineCount };
}

/**
 * Infers the layout of a pasted table from its header and first rows. papaparse's own detection is
 * not used, because it counts the commas inside links as delimiters.
 */
export function detectTableLayout(lines: string[]): TableLayout {
  const firstLinkIndex = lines.findIndex((line) => LINK_HINT.test(line));
  const headerLine = lines[firstLinkIndex - 1] ?? '';
  const linkLines = lines
    .slice(firstLinkIndex, firstLinkIndex + SAMPLE_LINE_COUNT)
    .filter((line) => LINK_HINT.test(line))
    .map((line) => line.slice(0, MAX_URL_LENGTH));
  return DELIMITERS.map((delimiter) => scoreDelimiter(delimiter, linkLines, headerLine)).reduce(
    (best, candidate) =>
      candidate.separatedLineCount > best.separatedLineCount ? candidate : best,
  ).layout;
}
