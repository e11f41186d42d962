const MIN_CONTENT_LENGTH = 200;
// Also matches a reference that the end of a chunk has cut short.
const CHARACTER_REFERENCE = /&#?\w{0,8};?/g;

const HIDDEN_ELEMENTS = new Set([
  'iframe',
  'math',
  'noembed',
  'noframes',
  'noscript',
  'script',
  'style',
  'svg',
  'template',
  'title',
]);

/** Tracks the open elements whose text is not page content, and counts the text outside them. */
export class ContentDetector {
  /** Whether the page has at least `MIN_CONTENT_LENGTH` visible characters so far. */
  hasContent = false;
  /** Holds only the hidden elements that are open. */
  private readonly openElementCounts = new Map<string, number>();
  /** Starts with a space, so that leading whitespace is skipped like any repeated whitespace. */
  private visibleText = ' ';

  isInside(hiddenElementName: string): boolean {
    return this.openElementCounts.has(hiddenElementName);
  }

  enterElement(name: string): void {
    if (HIDDEN_ELEMENTS.has(name)) {
      this.openElementCounts.set(name, (this.openElementCounts.get(name) ?? 0) + 1);
    }
  }

  exitElement(name: string): void {
    const openCount = this.openElementCounts.get(name) ?? 0;
    if (openCount > 1) {
      this.openElementCounts.set(name, openCount - 1);
    } else {
      this.openElementCounts.delete(name);
    }
  }

  addText(encodedText: string): void {
    if (this.hasContent || this.openElementCounts.size > 0) {
      return;
    }
    const isRepeatedWhitespace = encodedText.trim() === '' && this.visibleText.endsWith(' ');
    if (!isRepeatedWhitespace) {
      this.visibleText = (this.visibleText + encodedText).replace(/\s+/g, ' ');
      const visibleLength = this.visibleText.replace(CHARACTER_REFERENCE, '&').trim().length;
      this.hasContent = visibleLength >= MIN_CONTENT_LENGTH;
    }
  }
}
