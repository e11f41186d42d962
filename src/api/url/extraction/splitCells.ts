import Papa from 'papaparse';
import { LINK_START } from './patternFragments';

export type TableLayout = {
  delimiter: string;
  /** A row with more cells than this can have the delimiter inside an unquoted link. */
  minColumnCount: number;
  /** A delimiter after a link is part of that link, unless the row shows otherwise. */
  isLikelySingleColumn: boolean;
};

const LINK_WITH_PATH = /^ *(?:https?:\/\/[^\s/?#]+|[^\s/?#]+\.[a-z]{2,})[/?#]\S*$/i;
const NEXT_LINK = new RegExp(`^${LINK_START}`, 'i');
// A cell with an inner quote keeps all its quotes, because they show where its link ends.
const TEXT_IN_OUTER_QUOTES = /^"?([^"]*)"?$/;
const SINGLE_WORD = /^\S+$/;
// As in ",_Texas", ";jsessionid=1", ",h_200/image.jpg" and ",00.html".
const URL_SYNTAX = /^[_+][a-z]|^[^\s,;]*(?:\w=|%[\da-f]{2}|\/[a-z]{3}|\.html?\b)/i;
// A link that ends in the first item of a list, and the pattern of the items that can follow.
const LIST_PATTERNS = [
  { linkEnd: /[=@]-?[\d.]+$/, item: /^-?[\d.]+[a-z]?$/ },
  { linkEnd: /[?&](?!utm_)\w+=[a-z_-]+$/, item: /^[a-z_-]+$/ },
];

/** Splits one line as a CSV row. A line with an unbalanced quote is split at every delimiter. */
export function parseCells(line: string, delimiter: string): string[] {
  if (!line.includes('"')) {
    return line.split(delimiter);
  }
  const { data, errors } = Papa.parse<string[]>(line, { delimiter, newline: '\n' });
  const quoteCount = line.split('"').length - 1;
  return errors.length === 0 && quoteCount % 2 === 0
    ? data.flat()
    : line.split(delimiter).map((cell) => cell.replace(TEXT_IN_OUTER_QUOTES, '$1'));
}

/** Returns the index after the last cell that is a fragment of the link in `cells[linkIndex]`. */
function findLinkEnd(
  cells: string[],
  linkIndex: number,
  maxEndIndex: number,
  isLikelySingleColumn: boolean,
): number {
  if (!LINK_WITH_PATH.test(cells[linkIndex] ?? '')) {
    return linkIndex + 1;
  }
  let itemPattern: RegExp | undefined;
  let endIndex = linkIndex + 1;
  for (; endIndex < maxEndIndex; endIndex += 1) {
    const previousCell = cells[endIndex - 1] ?? '';
    const cell = cells[endIndex] ?? '';
    itemPattern =
      LIST_PATTERNS.find(({ linkEnd }) => linkEnd.test(previousCell))?.item ?? itemPattern;
    const isFragment = isLikelySingleColumn
      ? SINGLE_WORD.test(cell)
      : URL_SYNTAX.test(cell) || itemPattern?.test(cell);
    if (!isFragment || NEXT_LINK.test(cell)) {
      break;
    }
  }
  return endIndex;
}

/** Splits one line into cells, keeping a link whole if it contains the delimiter unquoted. */
export function splitCells(line: string, layout: TableLayout): string[] {
  const { delimiter, minColumnCount, isLikelySingleColumn } = layout;
  const cells = parseCells(line, delimiter);
  // No link contains a tab, and a program that quotes cells also quotes links that need it.
  if (delimiter === '\t' || line.includes('"')) {
    return cells;
  }

  const joinedCells = [];
  let index = 0;
  while (index < cells.length) {
    const reservedCellCount = Math.max(0, minColumnCount - joinedCells.length - 1);
    const endIndex = findLinkEnd(
      cells,
      index,
      cells.length - reservedCellCount,
      isLikelySingleColumn,
    );
    joinedCells.push(cells.slice(index, endIndex).join(delimiter));
    index = endIndex;
  }
  return joinedCells;
}
