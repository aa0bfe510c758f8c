import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { inject, onTestFinished, vi } from 'vitest';

/** Runs the production entry in a process of its own, against the provider in `providerConfig`. */
export async function startRelayProcess(providerConfig, environment = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      DATABASE_URL: inject('databaseUrl'),
      HOST: '127.0.0.1',
      PORT: '0',
      AI_BASE_URL: providerConfig.baseUrl,
      AI_API_KEY: providerConfig.apiKey,
      AI_CHAT_MODEL: providerConfig.chatModel,
      AI_TRANSCRIPTION_MODEL: providerConfig.transcriptionModel,
      ...environment,
    },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const exitCode = once(child, 'exit').then(([code]) => code);

  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  child.stderr.pipe(process.stderr);
  const waitForOutput = (pattern) => vi.waitUntil(() => pattern.exec(output), 50_000);
  const [url] = await waitForOutput(/http:\/\/127\.0\.0\.1:\d+/);
  return { url, child, exitCode, waitForOutput, getOutput: () => output };
}
