import { execFileSync } from 'node:child_process';

const EXPO_ENVIRONMENT = { NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs an Expo script offline and returns its standard output. */
export const runNode = (args, cwd) =>
  execFileSync(process.execPath, args, {
    cwd,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    encoding: 'utf8',
    stdio: 'pipe',
  });
