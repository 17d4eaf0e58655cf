import { fork } from 'node:child_process';
import { on } from 'node:events';
import path from 'node:path';

import { SERVER_DIRECTORY } from '../paths';
import type { VideoScene } from './video-frames';

export type VideoWorkerMessage = { progress: number } | { mp4: Uint8Array };

export const VIDEO_FRAME_RATE = 24;
const ENCODING_TIMEOUT_MS = 5 * 60_000;

/** The worker runs in the same form as this module: TypeScript source, or the bundle in `dist/`. */
const WORKER = import.meta.url.endsWith('.ts')
  ? { path: 'src/workers/encode-video.ts', execArgv: ['--import', 'tsx'] }
  : { path: 'dist/workers/encode-video.js', execArgv: [] };

/** Encodes `scene` as an H.264 MP4 in a child process. */
export async function encodeVideo(
  scene: VideoScene,
  signal: AbortSignal,
  onProgress: (progress: number) => Promise<void>,
): Promise<Buffer> {
  const worker = fork(path.join(SERVER_DIRECTORY, WORKER.path), {
    cwd: SERVER_DIRECTORY,
    execArgv: WORKER.execArgv,
    serialization: 'advanced',
    timeout: ENCODING_TIMEOUT_MS,
  });
  try {
    worker.send(scene, () => {});
    const messages = on(worker, 'message', { signal, close: ['close'] }) as AsyncIterable<[VideoWorkerMessage]>;
    for await (const [message] of messages) {
      if ('mp4' in message) return Buffer.from(message.mp4);
      await onProgress(message.progress);
    }
    throw new Error(`video worker ended with exitCode=${worker.exitCode} signalCode=${worker.signalCode}`);
  } finally {
    worker.kill();
  }
}
