import { Parser } from 'htmlparser2';
import type { PageCollector } from './PageCollector';

// Longer than any metadata marker, so that one is found if it spans two consecutive texts.
const OVERLAP_LENGTH = 128;

/**
 * Feeds htmlparser2 only as far as the collector needs. Most of a long body holds no metadata, and
 * searching it is far cheaper than parsing it. The text before a late tag is still parsed, so the
 * parser sees that tag in its true context, such as a script or a comment.
 */
export class LazyHtmlParser {
  private readonly collector: PageCollector;
  private readonly parser: Parser;
  private readonly unparsedTexts: string[] = [];
  private isParsingRequired = false;
  private overlap = '';

  constructor(collector: PageCollector) {
    this.collector = collector;
    // The parser skips text that it need not decode. The collector decodes what it keeps.
    this.parser = new Parser(collector, { decodeEntities: false, detachStrings: false });
  }

  /** `isMoreBuffered` says that more input follows without a wait for the network. */
  appendText(text: string, isMoreBuffered: boolean): void {
    const searchedText = this.overlap + text;
    this.overlap = searchedText.slice(-OVERLAP_LENGTH);
    this.unparsedTexts.push(text);
    // Buffered input can show that the page is large, which makes its visible text irrelevant.
    this.isParsingRequired =
      (this.collector.needsVisibleText() && !isMoreBuffered) ||
      this.collector.needsTagsIn(searchedText);
  }

  hasRequiredText(): boolean {
    return this.isParsingRequired && this.unparsedTexts.length > 0 && !this.collector.isComplete();
  }

  parseNextText(): void {
    this.parser.write(this.unparsedTexts.shift() ?? '');
  }
}
