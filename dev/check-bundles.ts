// Exports the production entry for both phones, and fails if a bundle holds development code.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXPO_OFFLINE_ENVIRONMENT } from './expo-environment';

const PLATFORMS = ['ios', 'android'];
const MAX_IOS_BYTECODE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|e2e|bench|(apps|packages)\/[^/]+\/test)\/|\/node_modules\/(react-native-web|react-dom|expo-dev-client|@sotto\/dev-[^/]+)\//;

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    {
      cwd: path.join(__dirname, '../apps/mobile'),
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        ...EXPO_OFFLINE_ENVIRONMENT,
        SOTTO_RELAY_URL: 'https://relay.example.com',
        SOTTO_AI_PROVIDER_NAME: 'Example',
      },
    },
  );
}

/** Prints the bundle's size, and returns what is wrong with it. */
function checkBundle(outputDirectory: string, platform: string): string[] {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const bytecodeName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bytecodeName) return [`${platform}: found no .hbc file in ${directory}`];

  const bytecodePath = path.join(directory, bytecodeName);
  const byteCount = statSync(bytecodePath).size;
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8'));
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sourceMap.sources.length} modules`,
  );

  const problems = sourceMap.sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `${platform}: holds ${source}`);
  // The pattern relies on paths that start at the repository's root.
  if (!sourceMap.sources.includes('/apps/mobile/index.tsx')) {
    problems.push(`${platform}: the source map does not list /apps/mobile/index.tsx`);
  }
  if (platform === 'ios' && byteCount > MAX_IOS_BYTECODE_BYTES) {
    problems.push(`ios: expected at most ${MAX_IOS_BYTECODE_BYTES} bytes, found ${byteCount}`);
  }
  return problems;
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sotto-bundles-'));
try {
  exportBundles(outputDirectory);
  const problems = PLATFORMS.flatMap((platform) => checkBundle(outputDirectory, platform));
  problems.forEach((problem) => console.error(problem));
  process.exitCode = problems.length > 0 ? 1 : 0;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
