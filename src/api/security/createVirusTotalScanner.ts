import { toBase64url } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { CodedError } from '../CodedError';
import type { HttpClient, SecurityScanner } from '../services';
import { parseHttpUrl } from '../url/parseUrl';
import { getSubmissionUrl } from './getSubmissionUrl';
import { parseScanId, parseScanReport, parseUrlReport } from './parseVirusTotalResponse';
import { sendVirusTotalRequest } from './sendVirusTotalRequest';

function removeUserinfoAndFragment(url: string): string {
  const parsedUrl = parseHttpUrl(url);
  if (parsedUrl === null) {
    throw new CodedError('url_rejected', 'url must be an http or https URL.');
  }
  return getSubmissionUrl(url, parsedUrl);
}

/** A client of the VirusTotal API v3. Each call sends one request, and none is retried. */
export function createVirusTotalScanner(httpClient: HttpClient): SecurityScanner {
  return {
    async getReport(url, apiKey, signal) {
      const urlId = toBase64url(utf8fromStringLoose(removeUserinfoAndFragment(url)));
      const request = { path: `/urls/${urlId}`, apiKey, signal };
      return parseUrlReport(await sendVirusTotalRequest(httpClient, request));
    },

    async submitUrl(url, apiKey, signal) {
      const formBody = `url=${encodeURIComponent(removeUserinfoAndFragment(url))}`;
      const request = { path: '/urls', formBody, apiKey, signal };
      return parseScanId(await sendVirusTotalRequest(httpClient, request));
    },

    async getScanReport(scanId, apiKey, signal) {
      const request = { path: `/analyses/${encodeURIComponent(scanId)}`, apiKey, signal };
      return parseScanReport(await sendVirusTotalRequest(httpClient, request));
    },
  };
}
