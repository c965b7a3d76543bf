import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI offline and returns its standard output. */
export function runExpo(cliArguments) {
  return execFileSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
