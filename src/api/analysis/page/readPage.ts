import { normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import sniffHtmlEncoding from 'html-encoding-sniffer';
import { parseContentDisposition, parseContentType } from '../../http/parseContentHeaders';
import type { Deadline } from '../../http/runWithDeadline';
import { runInTimeSlice } from '../../runInTimeSlice';
import type { HttpResponse } from '../../services';
import { BodyReader } from './BodyReader';
import { LazyHtmlParser } from './LazyHtmlParser';
import { PageCollector, type Page } from './PageCollector';

const HTML_MEDIA_TYPES = ['text/html', 'application/xhtml+xml'];
const BOM_BYTE_LENGTH = 3;
const SNIFF_BYTE_LENGTH = 1024;

/** A browser decides by the first bytes whether a response without a Content-Type is a page. */
async function startsLikeHtml(reader: BodyReader): Promise<boolean> {
  const prefix = await reader.peekBytes(SNIFF_BYTE_LENGTH);
  return /^\s*(?:<|$)/.test(new TextDecoder().decode(prefix));
}

async function createDecoder(reader: BodyReader, charset: string) {
  // Only a byte order mark overrides a valid charset in the Content-Type.
  const isValidCharset = normalizeEncoding(charset) !== null;
  const prefix = await reader.peekBytes(isValidCharset ? BOM_BYTE_LENGTH : SNIFF_BYTE_LENGTH);
  try {
    return new TextDecoder(
      sniffHtmlEncoding(prefix, { transportLayerEncodingLabel: charset, defaultEncoding: 'UTF-8' }),
    );
  } catch {
    // The sniffer throws on a malformed declaration, and can name an encoding that has no decoder.
    return new TextDecoder();
  }
}

async function parsePage(url: string, reader: BodyReader, charset: string): Promise<Page> {
  const decoder = await createDecoder(reader, charset);
  const collector = new PageCollector(url);
  const parser = new LazyHtmlParser(collector);
  while (!collector.isComplete()) {
    const slice = await reader.readSlice();
    if (slice === null) {
      break;
    }
    collector.setByteCount(reader.byteCount);
    await runInTimeSlice(() =>
      parser.appendText(decoder.decode(slice, { stream: true }), reader.hasBufferedSlice()),
    );
    while (parser.hasRequiredText()) {
      await runInTimeSlice(() => parser.parseNextText());
    }
  }
  return collector.buildPage();
}

/**
 * Reads `response` until more of it could not change the result, and at most until `deadline`
 * or the size limit. Resolves with null if a browser would not show it as a web page.
 */
export async function readPage(
  url: string,
  { headers, body }: HttpResponse,
  deadline: Deadline,
): Promise<Page | null> {
  const { mediaType, charset } = parseContentType(headers);
  const reader = new BodyReader(body, deadline);
  try {
    if (parseContentDisposition(headers).isAttachment) {
      return null;
    }
    const isHtml =
      mediaType === null ? await startsLikeHtml(reader) : HTML_MEDIA_TYPES.includes(mediaType);
    return isHtml ? await parsePage(url, reader, charset ?? '') : null;
  } finally {
    reader.cancelStream();
  }
}
