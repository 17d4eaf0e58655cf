import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { execa, type ResultPromise } from 'execa';

interface BundlerOptions {
  port: number;
  /** The gateway's origin, as a phone reaches it. */
  serverOrigin: string;
  isOnLan: boolean;
}

/** Starts Metro for the Expo project in dev/. */
export function startBundler({ port, serverOrigin, isOnLan }: BundlerOptions): ResultPromise {
  return execa('expo', ['start', '--dev-client', '--port', String(port), isOnLan ? '--lan' : '--localhost'], {
    cwd: path.dirname(import.meta.dirname),
    preferLocal: true,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Headless, Expo neither advertises itself over mDNS nor downloads the phone debugger.
      EXPO_UNSTABLE_HEADLESS: isOnLan ? '0' : '1',
      PUBLIC_URL: serverOrigin,
    },
    // A pipe keeps Expo's interactive terminal UI off, which would clear the screen and capture Ctrl-C.
    stdio: ['ignore', ['pipe', 'inherit'], 'inherit'],
    buffer: false,
    reject: false,
  });
}

/** Retries while the bundler is starting or stopping. Its exit ends this process. */
async function fetchBundlerText(url: string): Promise<string> {
  for (;;) {
    try {
      return await (await fetch(url)).text();
    } catch {
      await delay(250);
    }
  }
}

/** Resolves once the bundler has built the web app, so that the printed URL opens at once. */
export async function waitForWebBundle(bundlerOrigin: string): Promise<void> {
  const [, bundlePath] = /<script src="([^"]+)"/.exec(await fetchBundlerText(bundlerOrigin))!;
  console.log('Building the app. The first build can take minutes. The URL to open follows.');
  await fetchBundlerText(bundlerOrigin + bundlePath);
}
