import type { IncomingMessage } from 'node:http';

/**
 * The relay can reach any address, so only the preview's own pages may use the server. The Host
 * check defeats DNS rebinding, and the other checks refuse requests that another site makes.
 */
export function isOwnRequest({ headers, method, socket }: IncomingMessage): boolean {
  const ownHosts = [`127.0.0.1:${socket.localPort}`, `localhost:${socket.localPort}`];
  if (!ownHosts.includes(headers.host ?? '')) {
    return false;
  }
  if (headers.origin !== undefined || method !== 'GET') {
    return headers.origin === `http://${headers.host}`;
  }
  const fetchSite = headers['sec-fetch-site'] ?? 'none';
  return (
    fetchSite === 'none' || fetchSite === 'same-origin' || headers['sec-fetch-dest'] === 'document'
  );
}
