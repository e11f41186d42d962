import { removeControlCharacters } from '../../text/sanitizeText';
import { truncateText } from '../../text/truncateText';
import type { AnalysisResult, PageAttribution } from '../analysisResult';
import { parseLinkedData } from './parseLinkedData';
import { resolveHref } from './resolveHref';

export type PageMetadata = Pick<AnalysisResult, 'title' | 'description' | 'attribution'>;

type Field = { maxLength: number; metaNames: string[] };

/** The `<meta>` names of each field, in order of preference. */
const FIELDS = {
  title: { maxLength: 300, metaNames: ['og:title'] },
  description: { maxLength: 1000, metaNames: ['og:description', 'description'] },
  siteName: {
    maxLength: 200,
    metaNames: ['og:site_name', 'citation_journal_title', 'application-name'],
  },
  author: {
    maxLength: 200,
    metaNames: ['author', 'article:author', 'citation_author', 'dc.creator'],
  },
  publishedDate: {
    maxLength: 100,
    metaNames: [
      'article:published_time',
      'citation_publication_date',
      'citation_date',
      'dc.date.issued',
      'dc.date',
      'pubdate',
      'date',
    ],
  },
} satisfies Record<string, Field>;

export const META_NAMES = Object.values(FIELDS).flatMap(({ metaNames }) => metaNames);

const PROFILE_URL = /^(?:https?:\/\/|www\.\S+\/)/i;

function normalizeText(text: string): string {
  return removeControlCharacters(text).replace(/\s+/g, ' ').trim();
}

/** Keeps the first non-empty value from each source of metadata, and chooses among the sources. */
export class MetadataCollector {
  private readonly metaValues = new Map<string, string>();
  private readonly linkedDataTexts: string[] = [];
  private titleText = '';
  private canonicalHref = '';

  addMeta(name: string, content: string): void {
    const metaName = name.trim().toLowerCase();
    if (!META_NAMES.includes(metaName) || this.metaValues.has(metaName)) {
      return;
    }
    const value = normalizeText(content);
    const isProfileUrl = FIELDS.author.metaNames.includes(metaName) && PROFILE_URL.test(value);
    if (value !== '' && !isProfileUrl) {
      this.metaValues.set(metaName, value);
    }
  }

  addTitle(text: string): void {
    this.titleText ||= normalizeText(text);
  }

  addCanonicalLink(href: string): void {
    this.canonicalHref ||= href.trim();
  }

  addLinkedData(json: string): void {
    this.linkedDataTexts.push(json);
  }

  hasTitle(): boolean {
    return this.titleText !== '' || this.metaValues.has('og:title');
  }

  /** Whether no later tag could change the title or the description. */
  hasOpenGraphValues(): boolean {
    return this.metaValues.has('og:title') && this.metaValues.has('og:description');
  }

  buildMetadata(baseUrl: string): PageMetadata {
    const linkedData = parseLinkedData(this.linkedDataTexts);
    const attribution: PageAttribution = {
      siteName: this.selectValue(FIELDS.siteName, linkedData.publisher),
      author: this.selectValue(FIELDS.author, linkedData.author),
      publishedDate: this.selectValue(FIELDS.publishedDate, linkedData.datePublished),
      canonicalUrl: resolveHref(this.canonicalHref, baseUrl),
    };
    const hasAttribution = Object.values(attribution).some((value) => value !== null);
    return {
      title: this.selectValue(FIELDS.title, this.titleText),
      description: this.selectValue(FIELDS.description),
      ...(hasAttribution && { attribution }),
    };
  }

  private selectValue({ metaNames, maxLength }: Field, fallbackText = ''): string | null {
    const metaValue = metaNames.map((name) => this.metaValues.get(name)).find(Boolean);
    return truncateText(metaValue ?? normalizeText(fallbackText), maxLength) || null;
  }
}
