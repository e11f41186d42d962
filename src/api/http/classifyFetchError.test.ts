import { classifyFetchError } from './classifyFetchError';

describe('classifyFetchError', () => {
  it.each([
    ['java.net.UnknownHostException: Unable to resolve host "ssl.example"', 'dns_error'],
    ['javax.net.ssl.SSLHandshakeException: Chain validation failed', 'tls_error'],
    ['javax.net.ssl.SSLPeerUnverifiedException: Hostname a.example not verified', 'tls_error'],
    ['java.net.ConnectException: Failed to connect to sslexception.example', 'connection_failed'],
    ['javax.net.ssl.SSLException: Read error: Connection reset by peer', 'connection_failed'],
    ['Der Server wurde nicht gefunden. (NSURLErrorDomain -1003)', 'dns_error'],
    ['NSURLErrorDomain -1006', 'dns_error'],
    ['NSURLErrorDomain -1004', 'connection_failed'],
    ['NSURLErrorDomain -1009', 'offline'],
    ['NSURLErrorDomain -1202', 'tls_error'],
  ])('maps the native message "%s" to %s', (message, expectedCode) => {
    expect(classifyFetchError(new Error(`fetch failed: ${message}`))).toBe(expectedCode);
  });

  it.each([
    ['ENOTFOUND', 'dns_error'],
    ['EAI_AGAIN', 'dns_error'],
    ['CERT_HAS_EXPIRED', 'tls_error'],
    ['UNABLE_TO_VERIFY_LEAF_SIGNATURE', 'tls_error'],
    ['ECONNREFUSED', 'connection_failed'],
    ['ENETDOWN', 'offline'],
  ])("maps Node's cause.code %s to %s", (code, expectedCode) => {
    expect(classifyFetchError(new TypeError('fetch failed', { cause: { code } }))).toBe(
      expectedCode,
    );
  });

  it('maps a thrown value that is not an Error to connection_failed', () => {
    expect(classifyFetchError(null)).toBe('connection_failed');
  });
});
