import { computeDistanceM, type Place } from '@waypact/core';

import { splitWords } from './words';

const POINT_MERGE_DISTANCE_M = 150;
const LINE_MERGE_DISTANCES_M = new Map([
  ['street', 3000],
  ['trail', 5000],
  ['stream', 5000],
  ['canal', 20_000],
  ['river', 20_000],
]);

/** OpenStreetMap splits a street into many ways, and often maps a place as both a node and a building. */
export function getMergeDistanceM(category: string): number {
  return LINE_MERGE_DISTANCES_M.get(category) ?? POINT_MERGE_DISTANCE_M;
}

function isSamePlace(first: Place, second: Place): boolean {
  // Neighbouring towns often have different streets of one name.
  const isSameLine =
    first.category === second.category && (first.category !== 'street' || first.locality === second.locality);
  const maxDistanceM = isSameLine ? getMergeDistanceM(first.category) : POINT_MERGE_DISTANCE_M;
  return (
    computeDistanceM(first, second) <= maxDistanceM && splitWords(first.name).join() === splitWords(second.name).join()
  );
}

/** Keeps the first of each group of duplicates. */
export function removeDuplicatePlaces(places: Place[]): Place[] {
  return places.filter((place, index) => !places.slice(0, index).some((other) => isSamePlace(place, other)));
}
