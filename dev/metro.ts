import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');

/** Runs the Expo CLI without network access, telemetry or prompts. */
export function spawnExpo(expoArguments: string[], environment: Record<string, string>): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...environment,
    },
  });
}

/** Starts Metro, which serves the phones' bundles and the preview. */
export function startMetro({
  port,
  apiUrl,
  lanHost,
}: {
  port: number;
  apiUrl: string;
  lanHost?: string;
}): ChildProcess {
  return spawnExpo(['start', '--port', String(port), '--host', lanHost ? 'lan' : 'localhost'], {
    EXPO_PUBLIC_FOLDER: 'dev/preview/public',
    EXPO_PUBLIC_API_BASE_URL: apiUrl,
    ...(lanHost && { REACT_NATIVE_PACKAGER_HOSTNAME: lanHost }),
  });
}
