import {
  buildReplayTimeline,
  computeTrackStats,
  fitTrackFrame,
  formatAchievementFigures,
  type FrameTile,
  getPlayedSegments,
  getReplayPosition,
  type UnitSystem,
  VIDEO_DURATION_SEC,
} from '@waypact/core';

import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import { VIDEO_FRAME_RATE } from '../media/video';
import type { VideoScene } from '../media/video-frames';
import { getTile } from './tiles';
import { loadTrack } from './trip-tracks';
import type { TripKey } from './trips';

/** The finished track also precedes the replay, because messaging apps take the first frame as the thumbnail. */
const REPLAY_START_SEC = 0.75;
const REPLAY_DURATION_SEC = 13;

/** A server without map data draws the track on a plain background. */
async function loadTiles(context: ServerContext, tiles: FrameTile[]): Promise<VideoScene['tiles']> {
  try {
    return await Promise.all(tiles.map(async (tile) => ({ ...tile, png: await getTile(context, 'light', tile) })));
  } catch (error) {
    if (error instanceof ApiError && error.code === 'map_data_missing') return [];
    throw error;
  }
}

/** Fits the trip's whole replay into the video's frames. */
export async function buildVideoScene(
  context: ServerContext,
  { tripName, units, ...key }: TripKey & { tripName: string; units: UnitSystem },
): Promise<VideoScene> {
  const segments = await loadTrack(context, key);
  const { movingSec } = computeTrackStats(segments);
  const timeline = buildReplayTimeline(segments);
  const { tiles, projectPoint } = fitTrackFrame(timeline.displaySegments.flat());

  const frames = Array.from({ length: VIDEO_DURATION_SEC * VIDEO_FRAME_RATE }, (_, frameIndex) => {
    const replaySec = frameIndex / VIDEO_FRAME_RATE - REPLAY_START_SEC;
    const fraction = replaySec < 0 ? 1 : Math.min(1, replaySec / REPLAY_DURATION_SEC);
    const offsetMs = fraction * timeline.durationMs;
    const position = getReplayPosition(timeline, offsetMs);
    return {
      marker: projectPoint(position),
      playedPointCounts: getPlayedSegments(timeline, offsetMs).map(({ length }) => length),
      figures: formatAchievementFigures({ distanceM: position.distanceM, movingSec: fraction * movingSec }, units),
    };
  });
  const lines = timeline.displaySegments.map((segment) => segment.map(projectPoint));
  return { tripName, lines, frames, tiles: await loadTiles(context, tiles) };
}
