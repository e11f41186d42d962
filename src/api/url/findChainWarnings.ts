import { findAuthorityWarnings } from './warnings/findAuthorityWarnings';
import { findEncryptionWarning } from './warnings/findEncryptionWarning';
import { findHomePageWarning } from './warnings/findHomePageWarning';
import { findProgramWarning, type DownloadHeaders } from './warnings/findProgramWarning';
import { parseTruncatedUrl } from './warnings/parseTruncatedUrl';
import { sortBySeverity, type UrlWarning } from './warnings/urlWarning';

type Chain = {
  /** Every URL in order. The last is where the chain ended, and may be an app link or invalid. */
  urls: string[];
  /** Present if the last URL answered with a file. */
  download?: DownloadHeaders;
  /** True if the last URL answered with a web page, so that its path names no download. */
  isWebPage?: boolean;
};

/** Two signs that one domain imitates one brand tell the user the same thing. */
function getDeduplicationKey(warning: UrlWarning): string {
  return 'brandDomain' in warning
    ? `${warning.brandDomain} ${warning.domain}`
    : JSON.stringify(warning);
}

function removeDuplicates(warnings: UrlWarning[]): UrlWarning[] {
  const keys = warnings.map(getDeduplicationKey);
  return warnings.filter((warning, index) => keys.indexOf(getDeduplicationKey(warning)) === index);
}

/** Returns the warning signs of a whole redirect chain, most severe first. */
export function findChainWarnings({ urls, download, isWebPage = false }: Chain): UrlWarning[] {
  const parsedUrls = urls.map(parseTruncatedUrl);
  const httpUrls = parsedUrls.filter((url) => url !== null);
  const warnings: (UrlWarning | null)[] = httpUrls.flatMap(findAuthorityWarnings);

  const finalUrl = parsedUrls.at(-1);
  if (finalUrl) {
    const earlierUrls = httpUrls.slice(0, -1);
    warnings.push(
      isWebPage ? null : findProgramWarning(finalUrl, download),
      findEncryptionWarning(finalUrl, earlierUrls),
      findHomePageWarning(finalUrl, earlierUrls),
    );
  }
  return removeDuplicates(sortBySeverity(warnings.filter((warning) => warning !== null)));
}
