import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import type { NetworkConfig } from './networkConfig';

const POLL_INTERVAL_MS = 250;

/** Starts the Expo CLI in dev/, which is a separate Expo project. */
export function startExpo({ apiPort, expoPort, lanAddress }: NetworkConfig): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expoProcess = spawn(
    process.execPath,
    [cliPath, 'start', '--port', String(expoPort), lanAddress ? '--lan' : '--localhost'],
    {
      cwd: new URL('..', import.meta.url),
      // On a TTY, Expo captures the keyboard and clears the screen, test logins included.
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Disables the debugger download and the Bonjour broadcast, which EXPO_OFFLINE does not.
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_SERVER_PORT: String(apiPort),
        EXPO_PUBLIC_SERVER_URL: `http://${lanAddress ?? 'localhost'}:${apiPort}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress ?? undefined,
      },
    },
  );
  expoProcess.stdout.pipe(process.stdout);
  return expoProcess;
}

async function waitForResponse(url: string): Promise<Response> {
  for (;;) {
    try {
      return await fetch(url);
    } catch {
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}

/** Requests the web bundle, so that the first page load is fast. Returns false on a build error. */
export async function buildWebBundle({ expoPort }: NetworkConfig): Promise<boolean> {
  const pageUrl = `http://localhost:${expoPort}`;
  const pageResponse = await waitForResponse(pageUrl);
  const bundlePath = /<script src="([^"]+)"/.exec(await pageResponse.text())?.[1];
  if (!bundlePath) return false;

  const bundleResponse = await fetch(new URL(bundlePath, pageUrl));
  await bundleResponse.arrayBuffer();
  return bundleResponse.ok;
}
