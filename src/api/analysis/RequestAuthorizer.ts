import { getRequestUrl } from '../http/getRequestUrl';
import { runCancellable } from '../http/runWithDeadline';
import { findOneTimeLinkReason } from '../url/findOneTimeLinkReason';
import { isLocalHostname } from '../url/isLocalHostname';
import type { ParsedUrl } from '../url/parseUrl';
import type { PauseReason } from '../url/pauseReasons';
import type { AnalysisOptions } from './analysisOptions';
import type { PausedRequest } from './analysisResult';

type Authorization =
  { isApproved: true; isOneTimeLink: boolean } | { isApproved: false; pauseReason: PauseReason };

/** Asks the user before a request that could do harm, and keeps the approvals of one analysis. */
export class RequestAuthorizer {
  private readonly options: AnalysisOptions;
  /** A host includes its port, because another port is another service. */
  private readonly approvedLocalHosts = new Set<string>();
  private readonly approvedOneTimeUrls = new Set<string>();
  private hasSeenPublicHost = false;

  constructor(options: AnalysisOptions) {
    this.options = options;
  }

  async authorizeRequest(url: string, parsedUrl: ParsedUrl): Promise<Authorization> {
    if (!(await this.authorizeHost(url, parsedUrl))) {
      return { isApproved: false, pauseReason: 'local_address' };
    }

    const reason = findOneTimeLinkReason(parsedUrl);
    if (reason === null) {
      return { isApproved: true, isOneTimeLink: false };
    }
    const requestUrl = getRequestUrl(parsedUrl.href);
    if (
      !this.approvedOneTimeUrls.has(requestUrl) &&
      !(await this.requestApproval({ url, reason }))
    ) {
      return { isApproved: false, pauseReason: reason };
    }
    this.approvedOneTimeUrls.add(requestUrl);
    return { isApproved: true, isOneTimeLink: true };
  }

  hasApprovedOneTimeLink(): boolean {
    return this.approvedOneTimeUrls.size > 0;
  }

  private async authorizeHost(url: string, { host, hostname }: ParsedUrl): Promise<boolean> {
    if (!isLocalHostname(hostname)) {
      this.hasSeenPublicHost = true;
      return true;
    }
    // Before the first public host, a local address comes from the user or the user's own network.
    const needsApproval = this.hasSeenPublicHost && !this.approvedLocalHosts.has(host);
    if (needsApproval && !(await this.requestApproval({ url, reason: 'local_address' }))) {
      return false;
    }
    this.approvedLocalHosts.add(host);
    return true;
  }

  private requestApproval(request: PausedRequest): Promise<boolean> {
    const { signal, confirmRequest } = this.options;
    return runCancellable(signal, async () => confirmRequest?.(request) ?? false);
  }
}
