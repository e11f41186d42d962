import { isNoScriptVersion, type PageSummary } from '../redirects/isNoScriptVersion';
import { parseRefresh } from '../redirects/parseRefresh';
import { resolveNavigation, type RedirectTarget } from '../redirects/resolveTarget';

type TagContext = { url: string; baseUrl: string; isInsideNoscript: boolean };

// Each one costs a URL parse, and a page has room for thousands.
const MAX_TAG_COUNT = 10;

/** Keeps the first `<meta http-equiv="refresh">` target inside `<noscript>` and the first outside. */
export class RefreshCollector {
  private unconditionalTarget: RedirectTarget | null = null;
  private noscriptTarget: RedirectTarget | null = null;
  private tagCount = 0;

  addTag(content: string, context: TagContext): void {
    this.tagCount += 1;
    const reference = this.tagCount > MAX_TAG_COUNT ? null : parseRefresh(content);
    if (reference === null) {
      return;
    }
    if (context.isInsideNoscript) {
      this.noscriptTarget ??= resolveNavigation(reference, context);
    } else {
      this.unconditionalTarget ??= resolveNavigation(reference, context);
    }
  }

  hasUnconditionalTarget(): boolean {
    return this.unconditionalTarget !== null;
  }

  hasNoscriptTarget(): boolean {
    return this.noscriptTarget !== null;
  }

  selectTarget(page: PageSummary): RedirectTarget | null {
    if (this.unconditionalTarget !== null) {
      return this.unconditionalTarget;
    }
    const target = this.noscriptTarget;
    return target === null || isNoScriptVersion(target.url, page) ? null : target;
  }
}
