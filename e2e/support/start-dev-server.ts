import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';

import { chromium, expect } from '@playwright/test';

import { createTemporaryDatabase } from '../../dev/relay/database';
import { getLaunchOptions } from './chromium';

const HOST = '127.0.0.1';
const START_TIMEOUT_MS = 300_000;

/** Runs dev/start.ts on free ports and a temporary database, and returns the teardown. */
export default async function startDevServer(): Promise<() => Promise<void>> {
  const [relayPort, appPort] = await findFreePorts(2);
  const database = await createTemporaryDatabase();
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    cwd: path.join(__dirname, '../..'),
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      // With these empty, the relay uses the stand-in provider.
      AI_BASE_URL: '',
      AI_API_KEY: '',
      DATABASE_URL: database.url,
      HOST,
      PORT: String(relayPort),
      EXPO_PORT: String(appPort),
      // Metro then watches no files, so an edit cannot change the bundle during a run.
      CI: '1',
    },
  });
  const closed = once(server, 'close');
  let output = '';
  server.stdout.on('data', (chunk) => (output += chunk));
  server.stderr.on('data', (chunk) => (output += chunk));

  async function stopDevServer(): Promise<void> {
    server.kill();
    await closed;
    await database.drop();
  }

  async function waitForResponse(url: string): Promise<void> {
    const hasExitedOrResponded = async (): Promise<boolean> =>
      server.exitCode !== null || (await fetch(url).catch(() => null)) !== null;
    await expect.poll(hasExitedOrResponded, { timeout: START_TIMEOUT_MS }).toBe(true);
    if (server.exitCode !== null) throw new Error(`Exit code ${server.exitCode}`);
  }

  const appUrl = `http://${HOST}:${appPort}`;
  try {
    await waitForResponse(`http://${HOST}:${relayPort}`);
    await waitForResponse(appUrl);
    await buildBundles(appUrl);
  } catch (cause) {
    await stopDevServer();
    throw new Error(`dev/start.ts did not serve the app. Its output:\n${output}`, { cause });
  }
  process.env.APP_URL = appUrl;
  return stopDevServer;
}

async function findFreePorts(portCount: number): Promise<number[]> {
  const servers = Array.from({ length: portCount }, () => createServer().listen(0, HOST));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Metro builds a bundle at its first request, which must not count against a test's timeout. */
async function buildBundles(appUrl: string): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    page.setDefaultTimeout(START_TIMEOUT_MS);
    const [response] = await Promise.all([page.waitForResponse(/\.bundle\?/), page.goto(appUrl)]);
    if (!response.ok()) throw new Error(`Status ${response.status()} for ${response.url()}`);
    await page.waitForFunction(() => 'sottoDev' in globalThis, null, { timeout: 60_000 });
  } finally {
    await browser.close();
  }
}
