import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { REPOSITORY_DIRECTORY } from '@waypact/server/paths';

import type { LocalMailServer } from '../server/mail-server';
import { findFreePort } from '../server/ports';
import type { TestEnvironment } from './test-server';

const READINESS_POLL_INTERVAL_MS = 50;

export interface ChildServer {
  origin: string;
  pid: number;
  /** Sends `signal` and waits for the exit. */
  stopProcess(signal?: NodeJS.Signals): Promise<void>;
}

export interface ServerProcess extends ChildServer {
  mailServer: LocalMailServer;
}

/** Writes server/dist, which `startServerProcess` runs. */
export function buildServer(): void {
  execFileSync('npm', ['run', 'build', '--workspace', 'server'], { cwd: REPOSITORY_DIRECTORY, stdio: 'pipe' });
}

/** Runs Node with `nodeArguments`, and waits until it answers HTTP requests on `settings.PORT` or a free port. */
export async function startChildServer(
  nodeArguments: string[],
  settings: Record<string, string>,
): Promise<ChildServer> {
  const port = settings.PORT ?? String(await findFreePort());
  const origin = `http://localhost:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    cwd: REPOSITORY_DIRECTORY,
    env: { PATH: process.env.PATH, NODE_ENV: 'production', PORT: port, PUBLIC_URL: origin, ...settings },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const killChild = (): void => void child.kill('SIGKILL');
  process.once('exit', killChild);
  const exit = once(child, 'exit').then(() => void process.off('exit', killChild));

  while (!(await fetch(`${origin}/api/health`).catch(() => undefined))) {
    if (child.exitCode !== null) throw new Error(`node ${nodeArguments.join(' ')} exited with code=${child.exitCode}`);
    await delay(READINESS_POLL_INTERVAL_MS);
  }
  return {
    origin,
    pid: child.pid!,
    stopProcess(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}

/** Starts the production build as a child process. */
export async function startServerProcess(
  { settings, mailServer }: TestEnvironment,
  extraSettings: Record<string, string> = {},
): Promise<ServerProcess> {
  return { ...(await startChildServer(['server/dist/main.js'], { ...settings, ...extraSettings })), mailServer };
}
