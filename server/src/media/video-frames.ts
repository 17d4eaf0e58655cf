import { type Canvas, createCanvas, loadImage, type SKRSContext2D } from '@napi-rs/canvas';
import { ACHIEVEMENT_LAYOUT, type FrameTile, MAP_ATTRIBUTION } from '@waypact/core';

import { registerFonts } from './fonts';

type Point = [x: number, y: number];

/** Everything in a video, in the pixels of `ACHIEVEMENT_LAYOUT`. */
export interface VideoScene {
  tripName: string;
  tiles: (FrameTile & { png: Uint8Array })[];
  lines: Point[][];
  frames: { marker: Point; playedPointCounts: number[]; figures: string }[];
}

export const VIDEO_SIZE_PX = 720;

const COLORS = {
  land: '#ECEEEA',
  track: '#D2601A',
  unplayedTrack: '#7F8B8E',
  marker: '#151A1B',
  casing: '#FFFFFF',
  caption: '#17685F',
  captionText: '#E0F0ED',
  attribution: '#5C6669',
};

const { size, mapHeight, margin, lineWidth, fontSizes } = ACHIEVEMENT_LAYOUT;
const NAME_BASELINE = mapHeight + 82;
const FIGURES_BASELINE = size - 52;

function createTextStyle(fontFamilies: string, fontSize: number, fillStyle: string, textAlign = 'left'): object {
  return { font: `600 ${fontSize}px ${fontFamilies}`, fontVariationSettings: "'wght' 600", fillStyle, textAlign };
}

function drawLines(context: SKRSContext2D, lines: Point[][], color: string, width: number): void {
  context.beginPath();
  for (const line of lines) {
    context.moveTo(...line[0]!);
    for (const point of line) context.lineTo(...point);
  }
  Object.assign(context, { lineCap: 'round', lineJoin: 'round', strokeStyle: color, lineWidth: width }).stroke();
}

function drawDisc(context: SKRSContext2D, [x, y]: Point, color: string): void {
  context.beginPath();
  context.arc(x, y, lineWidth * 1.5, 0, 2 * Math.PI);
  Object.assign(context, { fillStyle: color }).fill();
  Object.assign(context, { strokeStyle: COLORS.casing, lineWidth: lineWidth / 2 }).stroke();
}

function createScaledCanvas(): [Canvas, SKRSContext2D] {
  const canvas = createCanvas(VIDEO_SIZE_PX, VIDEO_SIZE_PX);
  const context = canvas.getContext('2d');
  context.scale(VIDEO_SIZE_PX / size, VIDEO_SIZE_PX / size);
  return [canvas, context];
}

/** Returns what all frames have in common, as a PNG. */
async function drawBackground({ tripName, tiles, lines }: VideoScene, fontFamilies: string): Promise<Buffer> {
  const [canvas, context] = createScaledCanvas();
  Object.assign(context, { fillStyle: COLORS.land, imageSmoothingQuality: 'high' }).fillRect(0, 0, size, mapHeight);
  // The extra pixel covers the seams that scaling would leave between tiles.
  for (const tile of tiles)
    context.drawImage(await loadImage(tile.png), tile.left, tile.top, tile.size + 1, tile.size + 1);
  drawLines(context, lines, COLORS.casing, lineWidth * 1.5);
  drawLines(context, lines, COLORS.unplayedTrack, lineWidth / 2);

  Object.assign(context, createTextStyle(fontFamilies, fontSizes.attribution, COLORS.casing, 'right'));
  context.fillRect(size, mapHeight, -context.measureText(MAP_ATTRIBUTION).width - 16, -fontSizes.attribution - 16);
  Object.assign(context, { fillStyle: COLORS.attribution }).fillText(MAP_ATTRIBUTION, size - 8, mapHeight - 11);

  Object.assign(context, { fillStyle: COLORS.caption }).fillRect(0, mapHeight, size, size - mapHeight);
  Object.assign(context, createTextStyle(fontFamilies, fontSizes.name, COLORS.captionText));
  const nameScale = Math.min(1, (size - 2 * margin) / context.measureText(tripName).width);
  Object.assign(context, createTextStyle(fontFamilies, Math.floor(fontSizes.name * nameScale), COLORS.captionText));
  context.fillText(tripName, margin, NAME_BASELINE);
  Object.assign(context, createTextStyle(fontFamilies, fontSizes.brand, COLORS.captionText, 'right'));
  context.fillText('Waypact', size - margin, FIGURES_BASELINE);
  return canvas.encode('png');
}

/** Yields the RGBA pixels of each frame. */
export async function* drawVideoFrames(scene: VideoScene): AsyncGenerator<Uint8Array> {
  const fontFamilies = registerFonts(scene.tripName);
  const background = await loadImage(await drawBackground(scene, fontFamilies));
  const [canvas, context] = createScaledCanvas();
  Object.assign(context, createTextStyle(fontFamilies, fontSizes.figures, COLORS.casing));

  for (const { marker, playedPointCounts, figures } of scene.frames) {
    const playedLines = playedPointCounts.map((pointCount, index) => scene.lines[index]!.slice(0, pointCount));
    playedLines.at(-1)?.splice(-1, 1, marker);
    // The canvas records its drawing operations. Clearing it discards those of earlier frames.
    context.clearRect(0, 0, size, size);
    context.drawImage(background, 0, 0, size, size);
    drawLines(context, playedLines, COLORS.track, lineWidth);
    drawDisc(context, scene.lines[0]![0]!, COLORS.caption);
    drawDisc(context, marker, COLORS.marker);
    Object.assign(context, { fillStyle: COLORS.casing }).fillText(figures, margin, FIGURES_BASELINE);
    yield canvas.data();
  }
}
