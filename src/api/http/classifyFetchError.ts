import type { NetworkErrorCode } from '../analysis/analysisResult';

/**
 * Android names the Java exception class in the message, iOS the NSURLErrorDomain code, and Node
 * sets `cause.code`. The first matching rule wins.
 */
const ERROR_RULES: { code: NetworkErrorCode; message: RegExp; nodeCode: RegExp }[] = [
  {
    code: 'dns_error',
    message: /\bUnknownHostException\b|NSURLErrorDomain -100[36]\b/,
    nodeCode: /^(?:ENOTFOUND|EAI_\w+)$/,
  },
  {
    // Android reports the reset of an established TLS connection as an SSLException.
    code: 'connection_failed',
    message: /\bSSLException: (?:Read error|Write error|Connection reset)/,
    nodeCode: /^ECONNRESET$/,
  },
  {
    code: 'tls_error',
    message: /\b(?:SSL|Cert)\w*Exception\b|NSURLErrorDomain -120[0-6]\b/,
    nodeCode: /^ERR_(?:SSL|TLS)_|CERT|^UNABLE_TO_VERIFY_|^EPROTO$/,
  },
  {
    code: 'offline',
    message: /\bENETDOWN\b|NSURLErrorDomain -10(?:09|18|20)\b/,
    // ENETUNREACH is absent because an IPv6 address gives it on a working IPv4-only network.
    nodeCode: /^ENETDOWN$/,
  },
];

function getNodeErrorCode(error: unknown): string {
  const cause = (error as { cause?: { code?: unknown } } | null | undefined)?.cause;
  return typeof cause?.code === 'string' ? cause.code : '';
}

/** Maps a rejection of `fetch`, on any platform, to the error code of an HttpClient. */
export function classifyFetchError(error: unknown): NetworkErrorCode {
  const rule = ERROR_RULES.find(
    ({ message, nodeCode }) =>
      message.test(String(error)) || nodeCode.test(getNodeErrorCode(error)),
  );
  return rule?.code ?? 'connection_failed';
}
