import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const APP_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const DEV_APP_DIRECTORY = fileURLToPath(new URL('../../../../dev/mobile', import.meta.url));

/** Runs an installed command with `--json`, offline, and parses its output. */
export async function runJsonCommand(projectDirectory: string, args: string[]) {
  const { stdout } = await promisify(execFile)('npx', ['--no', '--', ...args, '--json'], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(stdout);
}

export function introspectConfig(projectDirectory: string) {
  return runJsonCommand(projectDirectory, ['expo', 'config', '--type', 'introspect']);
}
