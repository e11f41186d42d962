import { getHeader } from '../../http/getHeader';
import { parseContentDisposition, parseContentType } from '../../http/parseContentHeaders';
import type { HttpHeaders } from '../../services';
import { truncateWithEllipsis } from '../../text/truncateText';
import { decodePercentEncoding } from '../../url/decodePercentEncoding';
import type { ParsedUrl } from '../../url/parseUrl';
import type { Download } from '../analysisResult';

const MAX_FIELD_LENGTH = 255;
const FILE_EXTENSION = /\.[a-z\d-]{1,16}$/i;
// At most 15 digits, so that the number is exact.
const CONTENT_LENGTH = /^\d{1,15}$/;

function getBaseName(path: string): string {
  return path.split(/[/\\]/).at(-1)?.trim() ?? '';
}

/** The extension identifies a program, so a padded name is truncated before its extension. */
function truncateFileName(fileName: string): string {
  const extension = FILE_EXTENSION.exec(fileName)?.[0] ?? '';
  const stem = fileName.slice(0, fileName.length - extension.length);
  return truncateWithEllipsis(stem, MAX_FIELD_LENGTH - extension.length) + extension;
}

function getFileName(url: ParsedUrl, headers: HttpHeaders): string | null {
  const declaredName = getBaseName(parseContentDisposition(headers).fileName ?? '');
  if (declaredName !== '') {
    return truncateFileName(declaredName);
  }
  const lastSegment = getBaseName(decodePercentEncoding(url.pathname));
  return FILE_EXTENSION.test(lastSegment) ? truncateFileName(lastSegment) : null;
}

function getByteLength(headers: HttpHeaders): number | null {
  const contentLength = getHeader(headers, 'Content-Length')?.trim() ?? '';
  // With a content coding, Content-Length is the size of the transfer and not of the file.
  const isEncoded = (getHeader(headers, 'Content-Encoding') ?? 'identity') !== 'identity';
  return CONTENT_LENGTH.test(contentLength) && !isEncoded ? Number(contentLength) : null;
}

export function describeDownload(url: ParsedUrl, headers: HttpHeaders): Download {
  const { mediaType } = parseContentType(headers);
  return {
    contentType: mediaType === null ? null : truncateWithEllipsis(mediaType, MAX_FIELD_LENGTH),
    byteLength: getByteLength(headers),
    fileName: getFileName(url, headers),
  };
}
