import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { chromium } from 'playwright-core';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const CHROMIUM_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  // No host name resolves, so the browser cannot leave loopback.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

async function readPrintedOrigin(output: Readable) {
  for await (const line of createInterface(output)) {
    const [origin] = /http:\S+/.exec(line) ?? [];
    if (origin) {
      return origin;
    }
  }
  throw new Error('The preview server exited before it printed its address.');
}

/** Starts Chromium and the server of `npm run dev`, with every host sent to the sample routes. */
export async function startPreview(extraChromiumFlags: string[] = []) {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [...CHROMIUM_FLAGS, ...extraChromiumFlags],
  });
  const serverProcess = spawn(
    process.execPath,
    ['--require', 'tsx/cjs', 'dev/server/main.ts', '--port', '0', '--samples-only'],
    { env: { ...process.env, NODE_ENV: 'development' }, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  return {
    browser,
    origin: await readPrintedOrigin(serverProcess.stdout),
    async close() {
      serverProcess.kill();
      await browser.close();
    },
  };
}
