import { containsPoint, type Coordinates, type Place } from '@waypact/core';

import type { ServerContext } from '../context';
import {
  findNearestAddress,
  findPlaces,
  findSimilarWords,
  type ProjectedPosition,
  type SearchTerm,
} from '../db/places';
import { getMetresPerUnit, projectCoordinates, unprojectPoint } from '../geo/projection';
import { parseCoordinates } from '../geo/search/coordinates';
import { removeDuplicatePlaces } from '../geo/search/duplicates';
import { splitWords } from '../geo/search/words';
import { getRegion } from './region';

const MAX_RESULT_COUNT = 10;
/** Longer text is truncated, not refused: it is usually a paste. */
const MAX_TEXT_LENGTH = 200;
const MAX_WORD_COUNT = 10;
const MIN_CORRECTED_WORD_LENGTH = 4;
const MAX_ADDRESS_DISTANCE_M = 80;
const MAX_VICINITY_DISTANCE_M = 600;

function projectPosition(coordinates: Coordinates): ProjectedPosition {
  const [x, y] = projectCoordinates(coordinates);
  return { x, y, metresPerUnit: getMetresPerUnit(coordinates) };
}

export async function findAddress(context: ServerContext, coordinates: Coordinates): Promise<string | null> {
  if (!containsPoint((await getRegion(context)).bounds, coordinates)) return null;
  const { x, y, metresPerUnit } = projectPosition(coordinates);
  const [nearest] = await findNearestAddress(context.db, x, y, metresPerUnit);
  if (!nearest || nearest.distanceM > MAX_VICINITY_DISTANCE_M) return null;
  return nearest.distanceM > MAX_ADDRESS_DISTANCE_M ? `Near ${nearest.address}` : nearest.address;
}

/** Yields interpretations of `words`, strictest first. */
async function* iterateInterpretations({ db }: ServerContext, words: string[]): AsyncGenerator<SearchTerm[]> {
  // The user may still be typing the last word.
  yield words.map((word, index) => (index === words.length - 1 ? { prefix: word } : { words: [word] }));

  const correctedTerms = [];
  for (const word of words) {
    const isCorrectable = word.length >= MIN_CORRECTED_WORD_LENGTH && !/^\d/.test(word);
    correctedTerms.push({ prefix: word, words: isCorrectable ? await findSimilarWords(db, word) : [] });
  }
  yield correctedTerms;

  // An unmapped house number or postcode still finds the street.
  const textTerms = correctedTerms.filter(({ prefix }) => !/^\d/.test(prefix));
  if (textTerms.length > 0 && textTerms.length < words.length) yield textTerms;
}

export async function searchPlaces(context: ServerContext, searchText: string, origin?: Coordinates): Promise<Place[]> {
  await getRegion(context);
  const text = searchText.trim().slice(0, MAX_TEXT_LENGTH);
  const coordinates = parseCoordinates(text);
  if (coordinates) {
    const name = `${coordinates.lat.toFixed(5)}, ${coordinates.lon.toFixed(5)}`;
    return [
      {
        ...coordinates,
        name,
        category: 'coordinates',
        address: await findAddress(context, coordinates),
        locality: null,
      },
    ];
  }

  const words = splitWords(text).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) return [];
  for await (const terms of iterateInterpretations(context, words)) {
    const rows = await findPlaces(context.db, terms, text.length, origin && projectPosition(origin));
    const places = rows.map(({ x, y, ...fields }) => ({ ...fields, ...unprojectPoint([x, y]) }));
    if (places.length > 0) return removeDuplicatePlaces(places).slice(0, MAX_RESULT_COUNT);
  }
  return [];
}
