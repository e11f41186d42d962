import type { Handler } from 'htmlparser2';
import { findScriptNavigation, type ScriptNavigation } from '../redirects/findScriptNavigation';
import { parseRefresh } from '../redirects/parseRefresh';
import { resolveNavigation, type RedirectTarget } from '../redirects/resolveTarget';
import { META_NAMES, MetadataCollector, type PageMetadata } from './MetadataCollector';
import { resolveHref } from './resolveHref';

export type Page = {
  url: string;
  baseUrl: string;
  metadata: PageMetadata;
  /** Whether the page is small and has no content of its own. */
  isMinimal: boolean;
  refreshTarget: RedirectTarget | null;
  /** Null if the page has content of its own. */
  noscriptRefreshTarget: RedirectTarget | null;
  /** Null unless `isMinimal`. */
  scriptNavigation: ScriptNavigation | null;
  /** Whether the page is minimal and has a password field. */
  isPasswordForm: boolean;
};

type Attributes = Partial<Record<string, string>>;
type CapturedElement = { kind: 'title' | 'script' | 'linked_data'; text: string };

const MAX_MINIMAL_BYTE_LENGTH = 16 * 1024;
const MIN_CONTENT_LENGTH = 200;

// Their text is not page content. Inside some of them, other tags have no effect either.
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
const METADATA_ELEMENTS = new Set(['base', 'link', 'meta', 'script', 'title']);
const JAVASCRIPT_TYPE = /^(?:|module|(?:text|application)\/(?:x-)?(?:java|ecma)script)$/;

// Only the first word of a name is searched for, because pages also write "og&#x3A;title".
const META_NAME_PREFIXES = new Set(META_NAMES.map((name) => name.split(/\W/)[0]));
const EQUALS_SIGN = `\\s{0,32}=[\\s"']{0,32}`;
const METADATA_MARKER = new RegExp(
  [
    `(?:name|property)${EQUALS_SIGN}(?:${[...META_NAME_PREFIXES].join('|')})\\b`,
    'http-equiv',
    'canonical',
    'application/ld',
    '<base',
  ].join('|'),
  'i',
);
const TITLE_MARKER = /<title/i;

/**
 * Builds a Page from htmlparser2's events. It ignores every tag after `isComplete` becomes true, so
 * the result does not depend on where a chunk ends.
 */
export class PageCollector implements Partial<Handler> {
  private readonly url: string;
  private readonly metadata = new MetadataCollector();
  private readonly scripts: string[] = [];
  /** The number of open elements for each name in `HIDDEN_ELEMENTS` that has any. */
  private readonly hiddenElementCounts = new Map<string, number>();
  private declaredBaseUrl: string | null = null;
  private refreshTarget: RedirectTarget | null = null;
  private noscriptRefreshTarget: RedirectTarget | null = null;
  private capturedElement: CapturedElement | null = null;
  private visibleText = '';
  private hasContent = false;
  private hasHeadEnded = false;
  private hasPasswordField = false;
  private isLarge = false;
  private isInsideMetadataTag = false;

  constructor(url: string) {
    this.url = url;
  }

  setByteCount(byteCount: number): void {
    this.isLarge = byteCount > MAX_MINIMAL_BYTE_LENGTH;
  }

  /** Whether the rest of the page cannot change the title, the description or the redirect. */
  isComplete(): boolean {
    return (
      !this.needsEveryToken() && (this.refreshTarget !== null || this.metadata.hasOpenGraphValues())
    );
  }

  /** Whether parsing `text`, which is the end of the input so far, could change the result. */
  needsText(text: string): boolean {
    return (
      this.needsEveryToken() ||
      this.isInsideMetadataTag ||
      this.capturedElement !== null ||
      METADATA_MARKER.test(text) ||
      (!this.metadata.hasTitle() && TITLE_MARKER.test(text))
    );
  }

  buildPage(): Page {
    const isMinimal = this.isMinimal();
    return {
      url: this.url,
      baseUrl: this.getBaseUrl(),
      metadata: this.metadata.buildMetadata(this.getBaseUrl()),
      isMinimal,
      refreshTarget: this.refreshTarget,
      noscriptRefreshTarget: this.hasContent ? null : this.noscriptRefreshTarget,
      scriptNavigation: isMinimal ? findScriptNavigation(this.scripts) : null,
      isPasswordForm: isMinimal && this.hasPasswordField,
    };
  }

  onopentagname(name: string): void {
    this.isInsideMetadataTag = METADATA_ELEMENTS.has(name);
  }

  onopentag(name: string, attributes: Attributes): void {
    this.isInsideMetadataTag = false;
    if (!this.isComplete() && !this.isInside('template')) {
      this.collectTag(name, attributes);
    }
    if (HIDDEN_ELEMENTS.has(name)) {
      this.updateHiddenElementCount(name, 1);
    }
  }

  ontext(text: string): void {
    if (this.capturedElement !== null) {
      this.capturedElement.text += text;
    } else if (!this.hasContent && this.hiddenElementCounts.size === 0) {
      this.visibleText = (this.visibleText + text).replace(/\s+/g, ' ');
      this.hasContent = this.visibleText.trim().length >= MIN_CONTENT_LENGTH;
    }
  }

  onclosetag(name: string): void {
    this.hasHeadEnded ||= name === 'head';
    if (HIDDEN_ELEMENTS.has(name)) {
      this.updateHiddenElementCount(name, -1);
      this.endCapture();
    }
  }

  private collectTag(name: string, attributes: Attributes): void {
    switch (name) {
      case 'meta':
        this.collectMeta(attributes);
        break;
      case 'link':
        if (/(?:^|\s)canonical(?:\s|$)/i.test(attributes.rel ?? '')) {
          this.metadata.addCanonicalLink(attributes.href ?? '');
        }
        break;
      case 'base':
        this.declaredBaseUrl ??= resolveHref(attributes.href ?? '', this.url);
        break;
      case 'title':
        if (!this.isInside('svg') && !this.isInside('math')) {
          this.capturedElement = { kind: 'title', text: '' };
        }
        break;
      case 'script':
        this.collectScript(attributes);
        break;
      case 'body':
        this.hasHeadEnded = true;
        if (attributes.onload !== undefined) {
          this.scripts.push(`onload = function () {\n${attributes.onload}\n}`);
        }
        break;
      case 'input':
        this.hasPasswordField ||= attributes.type?.toLowerCase() === 'password';
        break;
    }
  }

  private collectMeta({ property, name, content = '', 'http-equiv': httpEquiv }: Attributes): void {
    this.metadata.addMeta(property, content);
    this.metadata.addMeta(name, content);

    const reference = httpEquiv?.trim().toLowerCase() === 'refresh' ? parseRefresh(content) : null;
    if (reference === null) {
      return;
    }
    const location = { url: this.url, baseUrl: this.getBaseUrl() };
    if (this.isInside('noscript')) {
      this.noscriptRefreshTarget ??= resolveNavigation(reference, location);
    } else {
      this.refreshTarget ??= resolveNavigation(reference, location);
    }
  }

  private collectScript({ type = '', src }: Attributes): void {
    const scriptType = type.trim().toLowerCase();
    const isInlineCode = JAVASCRIPT_TYPE.test(scriptType) && src === undefined;
    if (scriptType === 'application/ld+json') {
      this.capturedElement = { kind: 'linked_data', text: '' };
    } else if (isInlineCode && this.isMinimal() && !this.isInside('noscript')) {
      this.capturedElement = { kind: 'script', text: '' };
    }
  }

  private endCapture(): void {
    switch (this.capturedElement?.kind) {
      case 'title':
        this.metadata.addTitle(this.capturedElement.text);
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

  /** True in the head, and then for as long as visible text could still rule out a redirect. */
  private needsEveryToken(): boolean {
    return (
      !this.hasContent &&
      (!this.hasHeadEnded || !this.isLarge || this.noscriptRefreshTarget !== null)
    );
  }

  private isMinimal(): boolean {
    return !this.hasContent && !this.isLarge;
  }

  private getBaseUrl(): string {
    return this.declaredBaseUrl ?? this.url;
  }

  private isInside(hiddenElementName: string): boolean {
    return this.hiddenElementCounts.has(hiddenElementName);
  }

  private updateHiddenElementCount(name: string, change: 1 | -1): void {
    const count = (this.hiddenElementCounts.get(name) ?? 0) + change;
    if (count > 0) {
      this.hiddenElementCounts.set(name, count);
    } else {
      this.hiddenElementCounts.delete(name);
    }
  }
}
