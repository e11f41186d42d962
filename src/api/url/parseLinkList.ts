import { detectTableLayout } from './extraction/detectTableLayout';
import { canContainLink, findLinks } from './extraction/findLinks';
import { getUrlKey } from './extraction/normalizeLinks';
import { rateSpacedLink } from './extraction/rateSpacedLink';
import { splitCells } from './extraction/splitCells';
import { MAX_URL_LENGTH, normalizeUrl, trimInvisible } from './normalizeUrl';
import { MAX_TEXT_LENGTH, MAX_UNNORMALIZED_LINK_COUNT } from './parseLinkInput';

export const MAX_LINK_COUNT = 1000;

/** Line numbers start at 1. */
export type DuplicateLink = { lineNumber: number; url: string };
export type SkippedLine = { lineNumber: number; text: string; reason: 'no_link' | 'url_too_long' };

export type LinkList =
  | {
      status: 'valid';
      urls: string[];
      duplicates: DuplicateLink[];
      /** The non-empty lines that have no link, or have a link over `MAX_URL_LENGTH`. */
      skippedLines: SkippedLine[];
    }
  | { status: 'invalid'; errorCode: 'no_link' | 'url_too_long' | 'text_too_long' }
  | { status: 'invalid'; errorCode: 'too_many_links'; linkCount: number };

type Row = { lineNumber: number; text: string; links: string[] };

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const CELL_CONTENT = /[^\s,;|"]/;

function findLinksInCell(cell: string): string[] {
  const links = findLinks(cell);
  const likelihood = links.length > 0 ? rateSpacedLink(cell.trim()) : 'excluded';
  return likelihood === 'certain' || likelihood === 'likely' ? [cell.trim()] : links;
}

// Each line is parsed separately, so that an unbalanced quote cannot absorb the following rows.
function parseRows(text: string): Row[] {
  const lines = text
    .split(LINE_BREAK)
    .map((line, index) => ({ lineNumber: index + 1, text: trimInvisible(line) }))
    .filter((line) => CELL_CONTENT.test(line.text));
  const layout = detectTableLayout(lines.map((line) => line.text));
  return lines.map(({ lineNumber, text }) => ({
    lineNumber,
    text,
    links: canContainLink(text) ? splitCells(text, layout).flatMap(findLinksInCell) : [],
  }));
}

function collectUrls(
  rows: Row[],
  urlsByLink: Map<string, string | null>,
): { urls: string[]; duplicates: DuplicateLink[]; skippedLines: SkippedLine[] } {
  const urlsByKey = new Map<string, string>();
  const duplicates: DuplicateLink[] = [];
  const skippedLines: SkippedLine[] = [];
  for (const { lineNumber, text, links } of rows) {
    const rowUrls = links.flatMap((link) => urlsByLink.get(link) ?? []);
    for (const url of rowUrls) {
      const key = getUrlKey(url);
      if (urlsByKey.has(key)) {
        duplicates.push({ lineNumber, url });
      } else {
        urlsByKey.set(key, url);
      }
    }
    if (links.some((link) => link.length > MAX_URL_LENGTH)) {
      skippedLines.push({ lineNumber, text, reason: 'url_too_long' });
    } else if (rowUrls.length === 0) {
      skippedLines.push({ lineNumber, text, reason: 'no_link' });
    }
  }
  return { urls: [...urlsByKey.values()], duplicates, skippedLines };
}

/** Converts a column or table copied from a spreadsheet to normalized URLs, in input order. */
export function parseLinkList(text: string): LinkList {
  if (text.length > MAX_TEXT_LENGTH) {
    return { status: 'invalid', errorCode: 'text_too_long' };
  }

  const rows = parseRows(text);
  const distinctLinks = [...new Set(rows.flatMap((row) => row.links))];
  if (distinctLinks.length > MAX_UNNORMALIZED_LINK_COUNT) {
    return { status: 'invalid', errorCode: 'too_many_links', linkCount: distinctLinks.length };
  }

  const urlsByLink = new Map(distinctLinks.map((link) => [link, normalizeUrl(link)]));
  const { urls, duplicates, skippedLines } = collectUrls(rows, urlsByLink);
  if (urls.length === 0) {
    const hasTooLongUrl = skippedLines.some(({ reason }) => reason === 'url_too_long');
    return { status: 'invalid', errorCode: hasTooLongUrl ? 'url_too_long' : 'no_link' };
  }
  if (urls.length > MAX_LINK_COUNT) {
    return { status: 'invalid', errorCode: 'too_many_links', linkCount: urls.length };
  }
  return { status: 'valid', urls, duplicates, skippedLines };
}
