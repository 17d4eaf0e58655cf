import { containsPoint, type Coordinates, formatCoordinates, type Place } from '@waypact/core';

import type { ServerContext } from '../context';
import {
  findNearestAddress,
  findPlaces,
  findSimilarWords,
  type ProjectedPosition,
  type SearchTerm,
} from '../db/places';
import { getMetersPerUnit, projectCoordinates, unprojectPoint } from '../geo/projection';
import { parseCoordinates } from '../geo/search/coordinates';
import { removeDuplicatePlaces } from '../geo/search/duplicates';
import { findSynonyms } from '../geo/search/synonyms';
import { splitWords } from '../geo/search/words';
import { getRegion } from './region';
import { defineWorkQueue } from './work-queue';

const MAX_RESULT_COUNT = 10;
/** Longer text is truncated, not refused: it is usually a paste. */
const MAX_TEXT_LENGTH = 200;
const MAX_WORD_COUNT = 10;
const MIN_DISTINCTIVE_WORD_LENGTH = 4;
/** Results are ranked by distance in any case. */
const PROXIMITY_PHRASE_PATTERN = /^(nearest|closest) | (near me|nearby)$/gi;
const MAX_ADDRESS_DISTANCE_M = 80;
const MAX_VICINITY_DISTANCE_M = 600;

// Leaves most of the connection pool to saves and alerts.
const runSearchTask = defineWorkQueue({ name: 'search', concurrency: 3, maxWaitingCount: 512 });

function projectPosition(coordinates: Coordinates): ProjectedPosition {
  const [x, y] = projectCoordinates(coordinates);
  return { x, y, metersPerUnit: getMetersPerUnit(coordinates) };
}

export async function findAddress(context: ServerContext, coordinates: Coordinates): Promise<string | null> {
  if (!containsPoint((await getRegion(context)).bounds, coordinates)) return null;
  const { x, y, metersPerUnit } = projectPosition(coordinates);
  const [nearest] = await findNearestAddress(context.db, x, y, metersPerUnit);
  if (!nearest || nearest.distanceM > MAX_VICINITY_DISTANCE_M) return null;
  return nearest.distanceM > MAX_ADDRESS_DISTANCE_M ? `Near ${nearest.address}` : nearest.address;
}

/** Excludes numbers, and most abbreviations and articles. */
function isDistinctiveWord(word: string): boolean {
  return word.length >= MIN_DISTINCTIVE_WORD_LENGTH && !/^\d/.test(word);
}

async function findCorrections({ db }: ServerContext, word: string): Promise<string[]> {
  if (!isDistinctiveWord(word)) return [];
  // "ae", "oe" and "ue" are typed for umlauts, which the index holds as plain vowels.
  return [word.replace(/(?<=[aou])e/g, ''), ...(await findSimilarWords(db, word))];
}

/** Yields interpretations of `text`, strictest first. */
async function* iterateInterpretations(context: ServerContext, text: string): AsyncGenerator<SearchTerm[]> {
  const words = splitWords(text.replace(PROXIMITY_PHRASE_PATTERN, '')).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) return;
  // The user may still be typing the last word.
  yield words.map((word, index) => ({
    prefix: index === words.length - 1 ? word : undefined,
    words: [word, ...findSynonyms(words, index)],
  }));

  const correctedTerms = [];
  for (const [index, word] of words.entries())
    correctedTerms.push({
      prefix: word,
      words: [word, ...findSynonyms(words, index), ...(await findCorrections(context, word))],
    });
  yield correctedTerms;

  // A compound name typed as two words.
  if (words.length === 2) yield [{ prefix: words.join(''), words: [words.join('')] }];

  const distinctiveTerms = correctedTerms.filter(({ prefix }) => isDistinctiveWord(prefix));
  const partialInterpretations = [
    // A pasted address ends in a postcode or country, which the index lacks.
    correctedTerms.slice(0, splitWords(text.split(',')[0]!).length),
    // An unmapped house number, or an unknown abbreviation, still finds the street.
    correctedTerms.filter(({ prefix }) => !/^\d/.test(prefix)),
    distinctiveTerms,
    // Where the map has another name for a place, the two usually share the longest word.
    distinctiveTerms
      .toSorted((first, second) => second.prefix.length - first.prefix.length)
      .slice(0, 1)
      .map(({ prefix }) => ({ words: [prefix] })),
  ];
  yield* partialInterpretations.filter((terms) => terms.length > 0 && terms.length < words.length);
}

export async function searchPlaces(context: ServerContext, searchText: string, origin?: Coordinates): Promise<Place[]> {
  await getRegion(context);
  const text = searchText.trim().slice(0, MAX_TEXT_LENGTH);
  const coordinates = parseCoordinates(text);
  if (coordinates) {
    const address = await findAddress(context, coordinates);
    return [{ ...coordinates, name: formatCoordinates(coordinates), category: 'coordinates', address, locality: null }];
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
