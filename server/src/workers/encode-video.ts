// Runs as a child process, because the encoder is synchronous and installs global exception handlers.
import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';

import h264 from 'h264-mp4-encoder';

import { VIDEO_FRAME_RATE, type VideoWorkerMessage } from '../media/video';
import { drawVideoFrames, VIDEO_SIZE_PX, type VideoScene } from '../media/video-frames';

function sendMessage(message: VideoWorkerMessage): void {
  process.send!(message);
}

process.on('disconnect', () => process.exit());
const [scene] = (await once(process, 'message')) as [VideoScene];

const encoder = Object.assign(await h264.createH264MP4Encoder(), {
  width: VIDEO_SIZE_PX,
  height: VIDEO_SIZE_PX,
  frameRate: VIDEO_FRAME_RATE,
  groupOfPictures: 3 * VIDEO_FRAME_RATE,
  quantizationParameter: 22,
  speed: 10,
});
encoder.initialize();

let frameCount = 0;
for await (const pixels of drawVideoFrames(scene)) {
  encoder.addFrameRgba(pixels);
  frameCount += 1;
  if (frameCount % VIDEO_FRAME_RATE === 0) sendMessage({ progress: frameCount / scene.frames.length });
  // Native frame buffers are freed only between turns of the event loop.
  await setImmediate();
}
encoder.finalize();
sendMessage({ mp4: encoder.FS.readFile(encoder.outputFilename) });
