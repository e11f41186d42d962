import type { Handler } from 'htmlparser2';
import { runInTimeSlice } from '../../runInTimeSlice';
import { findScriptNavigation, type ScriptNavigation } from '../redirects/findScriptNavigation';
import { ContentDetector } from './ContentDetector';
import { decodeAttribute, decodeText } from './decodeHtml';
import { MetadataCollector, type PageMetadata } from './MetadataCollector';
import { hasMetadataMarker, hasTitleMarker } from './metadataMarkers';
import { RefreshCollector, type MetaRefresh } from './RefreshCollector';
import { resolveHref } from './resolveHref';

export type Page = {
  url: string;
  baseUrl: string;
  metadata: PageMetadata;
  /** Whether the page is small and has no content of its own. */
  isMinimal: boolean;
  metaRefresh: MetaRefresh | null;
  /** Null unless `isMinimal`. */
  scriptNavigation: ScriptNavigation | null;
  /** Whether the page is minimal and has one password field. A form to set a password has two. */
  isPasswordForm: boolean;
};

type Attributes = Partial<Record<string, string>>;
type CapturedElement = { kind: 'title' | 'script' | 'linked_data'; text: string };

const MAX_MINIMAL_BYTE_LENGTH = 16 * 1024;
const COLLECTED_ELEMENTS = new Set(['base', 'body', 'input', 'link', 'meta', 'script', 'title']);
const JAVASCRIPT_TYPE = /^(?:|module|(?:text|application)\/(?:x-)?(?:java|ecma)script)$/;

/**
 * Builds a Page from htmlparser2's events. It ignores every tag after `isComplete` becomes true, so
 * the result does not depend on where a chunk ends.
 */
export class PageCollector implements Partial<Handler> {
  private readonly url: string;
  private readonly metadata = new MetadataCollector();
  private readonly refresh = new RefreshCollector();
  private readonly scripts: string[] = [];
  private readonly content = new ContentDetector();
  private declaredBaseUrl: string | null = null;
  private capturedElement: CapturedElement | null = null;
  private hasHeadEnded = false;
  private passwordFieldCount = 0;
  private isLarge = false;
  /** Whether the input so far ends between the name of a collected tag and its ">". */
  private isInsideCollectedTag = false;

  constructor(url: string) {
    this.url = url;
  }

  setByteCount(byteCount: number): void {
    this.isLarge = byteCount > MAX_MINIMAL_BYTE_LENGTH;
  }

  /** Whether the rest of the page cannot change the title, the description or the redirect. */
  isComplete(): boolean {
    const hasFinalValues =
      this.refresh.hasUnconditionalTarget() || this.metadata.hasOpenGraphValues();
    return hasFinalValues && !this.isInHead() && !this.needsVisibleText();
  }

  /** Whether more visible text could still rule out a script redirect or a `<noscript>` refresh. */
  needsVisibleText(): boolean {
    return !this.content.hasContent && (!this.isLarge || this.refresh.hasNoscriptTarget());
  }

  /** Whether a tag in `text`, which is the end of the input so far, could change the result. */
  needsTagsIn(text: string): boolean {
    return (
      this.isInHead() ||
      this.isInsideCollectedTag ||
      this.capturedElement !== null ||
      hasMetadataMarker(text) ||
      (!this.metadata.hasTitle() && hasTitleMarker(text))
    );
  }

  async buildPage(): Promise<Page> {
    // A truncated page can end inside its title.
    this.endCapture();
    const isMinimal = this.isMinimal();
    const summary = { url: this.url, hasContent: this.content.hasContent, isLarge: this.isLarge };
    return {
      url: this.url,
      baseUrl: this.getBaseUrl(),
      metadata: await runInTimeSlice(() => this.metadata.buildMetadata(this.getBaseUrl())),
      isMinimal,
      metaRefresh: this.refresh.selectRefresh(summary),
      scriptNavigation: isMinimal ? await findScriptNavigation(this.scripts) : null,
      isPasswordForm: isMinimal && this.passwordFieldCount === 1,
    };
  }

  onopentagname(name: string): void {
    this.isInsideCollectedTag = COLLECTED_ELEMENTS.has(name);
  }

  onopentag(name: string, attributes: Attributes): void {
    this.isInsideCollectedTag = false;
    if (COLLECTED_ELEMENTS.has(name) && !this.isComplete() && !this.content.isInside('template')) {
      this.collectTag(name, attributes);
    }
    this.content.enterElement(name);
  }

  ontext(text: string): void {
    if (this.capturedElement !== null) {
      this.capturedElement.text += text;
    }
    this.content.addText(text);
  }

  onclosetag(name: string): void {
    this.hasHeadEnded ||= name === 'head';
    this.content.exitElement(name);
    this.endCapture();
  }

  private collectTag(name: string, attributes: Attributes): void {
    switch (name) {
      case 'meta':
        this.collectMeta(attributes);
        break;
      case 'link':
        if (attributes.rel?.trim().toLowerCase() === 'canonical') {
          this.metadata.addCanonicalLink(decodeAttribute(attributes.href));
        }
        break;
      case 'base':
        if (attributes.href !== undefined) {
          this.declaredBaseUrl ??=
            resolveHref(decodeAttribute(attributes.href), this.url) ?? this.url;
        }
        break;
      case 'title':
        if (!this.content.isInside('svg') && !this.content.isInside('math')) {
          this.capturedElement = { kind: 'title', text: '' };
        }
        break;
      case 'script':
        this.collectScript(attributes);
        break;
      case 'body':
        this.hasHeadEnded = true;
        if (attributes.onload !== undefined) {
          this.scripts.push(`onload = function () {\n${decodeAttribute(attributes.onload)}\n}`);
        }
        break;
      case 'input':
        this.passwordFieldCount += attributes.type?.toLowerCase() === 'password' ? 1 : 0;
        break;
    }
  }

  private collectMeta(attributes: Attributes): void {
    const content = decodeAttribute(attributes.content);
    this.metadata.addMeta(decodeAttribute(attributes.property), content);
    this.metadata.addMeta(decodeAttribute(attributes.name), content);
    if (attributes['http-equiv']?.trim().toLowerCase() === 'refresh') {
      const isInsideNoscript = this.content.isInside('noscript');
      this.refresh.addTag(content, { url: this.url, baseUrl: this.getBaseUrl(), isInsideNoscript });
    }
  }

  private collectScript({ type = '', src }: Attributes): void {
    const scriptType = type.trim().toLowerCase();
    const isInlineCode = JAVASCRIPT_TYPE.test(scriptType) && src === undefined;
    if (scriptType === 'application/ld+json') {
      this.capturedElement = { kind: 'linked_data', text: '' };
    } else if (isInlineCode && this.isMinimal() && !this.content.isInside('noscript')) {
      this.capturedElement = { kind: 'script', text: '' };
    }
  }

  private endCapture(): void {
    switch (this.capturedElement?.kind) {
      case 'title':
        this.metadata.addTitle(decodeText(this.capturedElement.text));
        break;
      case 'linked_data':
        this.metadata.addLinkedData(this.capturedElement.text);
        break;
      case 'script':
        this.scripts.push(this.capturedElement.text);
        break;
    }
    this.capturedElement = null;
  }

  private isInHead(): boolean {
    return !this.hasHeadEnded && !this.content.hasContent;
  }

  private isMinimal(): boolean {
    return !this.content.hasContent && !this.isLarge;
  }

  private getBaseUrl(): string {
    return this.declaredBaseUrl ?? this.url;
  }
}
