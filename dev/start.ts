import { networkInterfaces } from 'node:os';
import path from 'node:path';

import concurrently from 'concurrently';

import { EXPO_OFFLINE_ENVIRONMENT } from './expo-environment';
import { createDatabaseIfMissing, getDatabaseUrl } from './relay/database';

const RELAY_PORT = process.env.PORT || '8787';
const EXPO_PORT = process.env.EXPO_PORT || '8081';

const RELAY_ONLY_VARIABLE_PATTERN = /^(AI_|APP_STORE_|GOOGLE_PLAY_|DATABASE_URL$|PORT$|HOST$)/;

function buildExpoEnvironment(): NodeJS.ProcessEnv {
  // `concurrently` merges this over its own environment, where `undefined` removes a variable.
  const removedVariables = Object.keys(process.env)
    .filter((name) => RELAY_ONLY_VARIABLE_PATTERN.test(name))
    .map((name) => [name, undefined]);
  return {
    ...EXPO_OFFLINE_ENVIRONMENT,
    ...process.env,
    ...Object.fromEntries(removedVariables),
    EXPO_PUBLIC_RELAY_PORT: RELAY_PORT,
  };
}

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

function printAddresses(): void {
  const lanAddress = findLanAddress();
  const phoneHint = lanAddress
    ? `http://${lanAddress}:${EXPO_PORT} (in a development build, on the same network)`
    : 'connect this computer to a network first';
  console.log(`
Sotto is starting. Press Ctrl+C to stop it.

  In a browser   http://localhost:${EXPO_PORT}
  On a phone     ${phoneHint}
  Relay          http://localhost:${RELAY_PORT}
`);
}

async function startDevelopment(): Promise<void> {
  await createDatabaseIfMissing(getDatabaseUrl());
  printAddresses();
  const { result } = concurrently(
    [
      { name: 'relay', command: 'node --import tsx relay/main.ts', cwd: __dirname },
      {
        name: 'app',
        command: `expo start --port ${Number(EXPO_PORT)}`,
        cwd: path.join(__dirname, 'mobile'),
        env: buildExpoEnvironment(),
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['yellow', 'cyan'] },
  );
  // Each process has printed its own error.
  await result.catch(() => {
    process.exitCode = 1;
  });
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
