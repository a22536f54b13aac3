import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const APP_DIR = fileURLToPath(new URL('../../app', import.meta.url));

/** Runs Expo's command line in app/, offline, and resolves to what it printed. */
export async function runExpo(args, env = {}) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const { stdout } = await promisify(execFile)(process.execPath, [cli, ...args], {
    cwd: APP_DIR,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_STAND_IN: '',
      ...env,
    },
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}
