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
import { defineWorkQueue } from './work-queue';

const MAX_RESULT_COUNT = 10;
/** Longer text is truncated, not refused: it is usually a paste. */
const MAX_TEXT_LENGTH = 200;
const MAX_WORD_COUNT = 10;
const MIN_DISTINCTIVE_WORD_LENGTH = 4;
const MAX_ADDRESS_DISTANCE_M = 80;
const MAX_VICINITY_DISTANCE_M = 600;

// Leaves most of the connection pool to saves and alerts.
const runSearchTask = defineWorkQueue({ name: 'search', concurrency: 3, maxWaitingCount: 512 });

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

/** Excludes numbers, and most abbreviations and articles. */
function isDistinctiveWord(word: string): boolean {
  return word.length >= MIN_DISTINCTIVE_WORD_LENGTH && !/^\d/.test(word);
}

/** Yields interpretations of `text`, strictest first. */
async function* iterateInterpretations({ db }: ServerContext, text: string): AsyncGenerator<SearchTerm[]> {
  const words = splitWords(text).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) return;
  // The user may still be typing the last word.
  yield words.map((word, index) => (index === words.length - 1 ? { prefix: word } : { words: [word] }));

  const correctedTerms = [];
  for (const word of words)
    correctedTerms.push({ prefix: word, words: isDistinctiveWord(word) ? await findSimilarWords(db, word) : [] });
  yield correctedTerms;

  const partialInterpretations = [
    // A pasted address ends in a postcode or country, which the index lacks.
    correctedTerms.slice(0, splitWords(text.split(',')[0]!).length),
    // An unmapped house number, or an abbreviation such as "Rd", still finds the street.
    correctedTerms.filter(({ prefix }) => !/^\d/.test(prefix)),
    correctedTerms.filter(({ prefix }) => isDistinctiveWord(prefix)),
  ];
  yield* partialInterpretations.filter((terms) => terms.length > 0 && terms.length < words.length);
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

  return runSearchTask(context, async () => {
    for await (const terms of iterateInterpretations(context, text)) {
      const rows = await findPlaces(context.db, terms, text.length, origin && projectPosition(origin));
      const places = rows.map(({ x, y, ...fields }) => ({ ...fields, ...unprojectPoint([x, y]) }));
      if (places.length > 0) return removeDuplicatePlaces(places).slice(0, MAX_RESULT_COUNT);
    }
    return [];
  });
}
