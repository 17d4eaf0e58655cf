import type { Extent, Point } from '../projection';
import {
  clipLine,
  computeExtent,
  createExtentRing,
  isInExtent,
  isInPolygon,
  measureDistance,
  measureSignedArea,
} from './geometry';

// OpenStreetMap has no sea polygons, only coastline ways with the land on their left. A sea ring is therefore
// clockwise, and an island counter-clockwise.

/** Piers and houseboats put a few buildings in a correct sea. */
const MAX_FLOODED_FRACTION = 0.2;

export interface CoastRing {
  kind: 'water' | 'island';
  ring: Point[];
}

/** A stretch of coastline. */
type Chain = Point[];

function isClosed(chain: Chain): boolean {
  return measureDistance(chain[0]!, chain.at(-1)!) === 0;
}

/** Concatenates each chain with its successor. A cycle becomes a closed ring. */
function concatenateChains(chains: Chain[], successors: Map<Chain, Chain | undefined>): Chain[] {
  const continuations = new Set(successors.values());
  const remainingChains = new Set([...chains.filter((chain) => !continuations.has(chain)), ...chains]);
  const concatenations = [];
  for (const firstChain of remainingChains) {
    const parts = [];
    let chain: Chain | undefined = firstChain;
    for (; chain && remainingChains.delete(chain); chain = successors.get(chain)) parts.push(chain);
    if (chain === firstChain) parts.push(firstChain.slice(0, 1));
    concatenations.push(parts.flat());
  }
  return concatenations;
}

function joinWays(ways: Chain[]): Chain[] {
  const waysByStart = new Map(ways.map((way) => [way[0]!.join(), way]));
  return concatenateChains(ways, new Map(ways.map((way) => [way, waysByStart.get(way.at(-1)!.join())])));
}

interface BorderPosition {
  point: Point;
  distance: number;
  /** From 0 to 4, clockwise from the north-west corner. The corners are at the integers. */
  offset: number;
}

function projectOntoBorder([x, y]: Point, [minX, minY, maxX, maxY]: Extent): BorderPosition {
  const [xFraction, yFraction] = [(x - minX) / (maxX - minX), (y - minY) / (maxY - minY)];
  const positions: BorderPosition[] = [
    { point: [x, maxY], distance: maxY - y, offset: xFraction },
    { point: [maxX, y], distance: maxX - x, offset: 2 - yFraction },
    { point: [x, minY], distance: y - minY, offset: 3 - xFraction },
    { point: [minX, y], distance: x - minX, offset: 3 + yFraction },
  ];
  return positions.reduce((nearest, position) => (position.distance < nearest.distance ? position : nearest));
}

/** Pairs each chain's end with one start, its own included, shortest gap first. An infinite gap is never paired. */
function pairChains(chains: Chain[], measureGap: (chain: Chain, successor: Chain) => number): Map<Chain, Chain> {
  const gaps = chains.flatMap((chain) =>
    chains.map((successor) => ({ chain, successor, length: measureGap(chain, successor) })),
  );
  const successors = new Map<Chain, Chain>();
  const unpairedStarts = new Set(chains);
  for (const { chain, successor } of gaps
    .filter(({ length }) => length < Infinity)
    .sort((first, second) => first.length - second.length)) {
    if (!successors.has(chain) && unpairedStarts.delete(successor)) successors.set(chain, successor);
  }
  return successors;
}

/**
 * An extract is cut along a polygon, so chains end inside `extent`. Links an end to a start where that is shorter
 * than extending both to the border.
 */
function bridgeGaps(chains: Chain[], extent: Extent): Chain[] {
  const successors = pairChains(chains, (chain, successor) => {
    const [end, start] = [chain.at(-1)!, successor[0]!];
    const length = measureDistance(end, start);
    return length < projectOntoBorder(end, extent).distance + projectOntoBorder(start, extent).distance
      ? length
      : Infinity;
  });
  return concatenateChains(chains, successors);
}

/** Extends each chain to the border, and follows the border clockwise to the start of the next. */
function closeAlongBorder(openChains: Chain[], extent: Extent): Chain[] {
  const chains = openChains.map((chain) => [
    projectOntoBorder(chain[0]!, extent).point,
    ...chain,
    projectOntoBorder(chain.at(-1)!, extent).point,
  ]);
  const getExitOffset = (chain: Chain): number => projectOntoBorder(chain.at(-1)!, extent).offset;
  const measureGap = (chain: Chain, successor: Chain): number =>
    (projectOntoBorder(successor[0]!, extent).offset - getExitOffset(chain) + 4) % 4;

  const successors = pairChains(chains, measureGap);
  const corners = createExtentRing(extent);
  for (const [chain, successor] of successors) {
    const entryOffset = getExitOffset(chain) + measureGap(chain, successor);
    for (let offset = Math.ceil(getExitOffset(chain)); offset < entryOffset; offset++) chain.push(corners[offset % 4]!);
  }
  return concatenateChains(chains, successors);
}

/**
 * Returns the seas and islands in `extent`, in drawing order. A sea that covers many of `landPoints` comes from a
 * broken coastline, and is left out.
 */
export function buildCoastRings(coastlines: Point[][], extent: Extent, landPoints: Point[]): CoastRing[] {
  // Clipping splits a ring at its first point too, so the parts are joined again.
  const parts = joinWays(joinWays(coastlines).flatMap((chain) => clipLine(chain, extent)));
  const chains = [
    ...parts.filter(isClosed),
    ...bridgeGaps(
      parts.filter((part) => !isClosed(part)),
      extent,
    ),
  ];
  const borderRings = closeAlongBorder(
    chains.filter((chain) => !isClosed(chain)),
    extent,
  );
  const rings = [...borderRings, ...chains.filter(isClosed)]
    .map((ring) => ({ ring, area: measureSignedArea(ring) }))
    .filter(({ area }) => area !== 0)
    .sort((first, second) => Math.abs(second.area) - Math.abs(first.area))
    .map(({ ring, area }): CoastRing => ({ ring, kind: area < 0 ? 'water' : 'island' }));
  if (borderRings.length === 0 && rings[0]?.kind === 'island')
    rings.unshift({ kind: 'water', ring: createExtentRing(extent) });

  const ringExtents = rings.map(({ ring }) => computeExtent(ring));
  const topRings = landPoints.map((point) =>
    rings.findLast(({ ring }, index) => isInExtent(point, ringExtents[index]!) && isInPolygon(point, [ring])),
  );
  return rings.filter(
    (ring) =>
      ring.kind === 'island' ||
      topRings.filter((topRing) => topRing === ring).length <= landPoints.length * MAX_FLOODED_FRACTION,
  );
}
