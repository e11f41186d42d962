import { isNoScriptVersion, type PageSummary } from '../redirects/isNoScriptVersion';
import { parseRefresh } from '../redirects/parseRefresh';
import { resolveNavigation, type RedirectTarget } from '../redirects/resolveTarget';

export type MetaRefresh = { target: RedirectTarget; delayMs: number };

type TagContext = { url: string; baseUrl: string; isInsideNoscript: boolean };

// Each one costs a URL parse, and a page has room for thousands.
const MAX_TAG_COUNT = 10;

/** Keeps the first `<meta http-equiv="refresh">` target inside `<noscript>` and the first outside. */
export class RefreshCollector {
  private unconditionalRefresh: MetaRefresh | null = null;
  private noscriptTarget: RedirectTarget | null = null;
  private tagCount = 0;

  addTag(content: string, context: TagContext): void {
    this.tagCount += 1;
    const refresh = this.tagCount > MAX_TAG_COUNT ? null : parseRefresh(content);
    if (refresh === null) {
      return;
    }
    if (context.isInsideNoscript) {
      this.noscriptTarget ??= resolveNavigation(refresh.reference, context);
    } else if (this.unconditionalRefresh === null) {
      const target = resolveNavigation(refresh.reference, context);
      this.unconditionalRefresh = target && { target, delayMs: refresh.delayMs };
    }
  }

  hasUnconditionalTarget(): boolean {
    return this.unconditionalRefresh !== null;
  }

  hasNoscriptTarget(): boolean {
    return this.noscriptTarget !== null;
  }

  selectRefresh(page: PageSummary): MetaRefresh | null {
    if (this.unconditionalRefresh !== null) {
      return this.unconditionalRefresh;
    }
    const target = this.noscriptTarget;
    if (target === null || isNoScriptVersion(target.url, page)) {
      return null;
    }
    // In a browser this refresh is never due, so any other redirect precedes it.
    return { target, delayMs: Infinity };
  }
}
