// Runs the Expo CLI without telemetry, update checks or downloads.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const env = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  ...process.env,
};
const { status } = spawnSync(process.execPath, [cliPath, ...process.argv.slice(2)], {
  env,
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
