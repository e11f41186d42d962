import { createConnectMiddleware, loadConfig } from 'metro';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createFetchHttpClient } from '../../src/api/http/createFetchHttpClient';
import type { HttpClient } from '../../src/api/services';
import { startScriptedServer } from '../../test/scriptedServer';
import { SAMPLE_ROUTES } from '../samples/sampleRoutes';
import { startPreviewServer } from './startPreviewServer';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

const { values: options } = parseArgs({
  options: {
    port: { type: 'string', default: '8090' },
    'samples-only': { type: 'boolean', default: false },
  },
});

/** Sends the reserved ".example" hosts to the sample server, and other hosts to the network. */
async function createUpstreamClient(): Promise<HttpClient> {
  const sampleClient = (await startScriptedServer(SAMPLE_ROUTES)).httpClient;
  const networkClient = createFetchHttpClient(fetch);
  return {
    sendRequest(request) {
      const isSample =
        options['samples-only'] || new URL(request.url).hostname.endsWith('.example');
      return (isSample ? sampleClient : networkClient).sendRequest(request);
    },
  };
}

async function main() {
  const metroConfig = await loadConfig({ config: path.join(__dirname, 'metro.config.js') });
  const middleware = (await createConnectMiddleware(metroConfig)).middleware as Middleware;
  const { origin } = await startPreviewServer({
    port: Number(options.port),
    httpClient: await createUpstreamClient(),
    serveBundle: (request, response) =>
      middleware(request, response, () => response.writeHead(404).end()),
  });
  console.log(`Linkloupe preview: ${origin}`);
  console.log('The first load builds the bundle. Reload the page after a change.');
}

main().catch((error) => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${options.port} is in use. Pass another with --port.`
      : error,
  );
  process.exit(1);
});
