import type { Queryable } from './client';
import { defineStatement } from './statement';

/** Bounds the rows that one search reads, however common its words are. */
const MAX_SCANNED_ROW_COUNT = 5000;
const MAX_CANDIDATE_COUNT = 40;
const MAX_CORRECTION_COUNT = 8;

/** Web Mercator coordinates, with the scale of the projection there. */
export interface ProjectedPosition {
  x: number;
  y: number;
  metersPerUnit: number;
}

/** One query word: a place must match `prefix` or any of `words`. They hold only letters, marks and digits. */
export interface SearchTerm {
  prefix?: string;
  /** Includes `prefix`, and is never empty. */
  words: string[];
}

export interface PlaceRow {
  name: string;
  category: string;
  address: string | null;
  locality: string | null;
  x: number;
  y: number;
}

function formatTextQuery(terms: SearchTerm[], operator: '&' | '|', weights = ''): string {
  return terms
    .map(({ prefix, words }) => [...new Set(words)].map((word) => `'${word}':${word === prefix ? '*' : ''}${weights}`))
    .map((alternatives) => `(${alternatives.join('|')})`)
    .join(operator);
}

// The subquery around $1 hides the query from the planner, which then always takes the GIN index. Its bitmap scan
// returns rows in stored order, so the limit keeps the most important. Only when the limit is reached can a nearby
// match be missing, and then matches are common enough to occur among the nearest rows.
// In a search for a category, all of its places score alike for the name, so that importance and distance order them.
const selectPlaces = defineStatement<
  [
    allTerms: string,
    anyOwnTerm: string,
    allInName: string,
    anyInCategory: string,
    wholeWords: string,
    textLength: number,
    x: number | null,
    y: number | null,
    metersPerUnit: number | null,
    allInCategoryOrLocality: string,
  ],
  PlaceRow
>(
  'select_places',
  `with important as materialized (
     select * from places where terms @@ (select $1::tsquery) limit ${MAX_SCANNED_ROW_COUNT}
   ), nearest as (
     select * from places
     where $7::float8 is not null and (select count(*) from important) = ${MAX_SCANNED_ROW_COUNT}
     order by location <-> point($7, $8) limit ${MAX_SCANNED_ROW_COUNT}
   )
   select name, category, address, locality, location[0] as x, location[1] as y
   from (select * from important union all select * from nearest where terms @@ $1::tsquery) candidates
   where terms @@ $2::tsquery
   order by 2.5 * importance
     + case when terms @@ $4::tsquery and terms @@ $10::tsquery then 1.4
         when terms @@ $3::tsquery then 1 + least(1, $6::float8 / length(name)) else 0 end
     + case when terms @@ $4::tsquery then 0.6 else 0 end
     + case when terms @@ $5::tsquery then 0.4 else 0 end
     - coalesce(0.35 * ln(1 + (location <-> point($7, $8)) * $9 / 500), 0) desc
   limit ${MAX_CANDIDATE_COUNT}`,
);

/** Returns the places that match all of `terms`, best first. A match on the locality alone does not count. */
export function findPlaces(
  db: Queryable,
  terms: SearchTerm[],
  textLength: number,
  origin?: ProjectedPosition,
): Promise<PlaceRow[]> {
  const wholeWordTerms = terms.map(({ words }) => ({ words }));
  return selectPlaces(
    db,
    formatTextQuery(terms, '&'),
    formatTextQuery(terms, '|', 'ABC'),
    formatTextQuery(terms, '&', 'AD'),
    formatTextQuery(wholeWordTerms, '|', 'B'),
    formatTextQuery(wholeWordTerms, '&'),
    textLength,
    origin?.x ?? null,
    origin?.y ?? null,
    origin?.metersPerUnit ?? null,
    formatTextQuery(wholeWordTerms, '&', 'BD'),
  );
}

/** Returns the indexed words that are one typo away from `word`, or whose start is. The closest come first. */
export async function findSimilarWords(db: Queryable, word: string): Promise<string[]> {
  // One typo leaves intact the letters before the middle one, or those after it.
  const letters = [...word];
  const middleIndex = Math.floor(letters.length / 2);
  const halves = [letters.slice(0, middleIndex), letters.slice(middleIndex + 1).reverse()];
  // Not a prepared statement: LIKE uses an index only if the planner sees the pattern. Levenshtein counts a
  // transposition as two edits, so two are allowed where the letters are the same, and in long words.
  const { rows } = await db.$client.query<{ word: string }>(
    `select word from (
       select *, word as compared from place_words
       where (word like $2 or reverse(word) like $3) and abs(length(word) - length($1)) <= 1
       union all
       select *, left(word, length($1)) from place_words where word like $2 and length($1) > 5 and length(word) > length($1)
     ) candidates
     where levenshtein_less_equal(compared, $1, 2) <= case
       when length($1) > 7 or string_to_array(compared, null) @> string_to_array($1, null) then 2 else 1 end
     order by word <> compared, levenshtein(compared, $1), place_count desc limit ${MAX_CORRECTION_COUNT}`,
    [word, ...halves.map((half) => `${half.join('')}%`)],
  );
  return rows.map((row) => row.word);
}

/** A house is preferred to a street that is up to this much closer, since its point is the building's centre. */
const HOUSE_PREFERENCE_M = 15;

export const findNearestAddress = defineStatement<
  [x: number, y: number, metersPerUnit: number],
  { address: string; distanceM: number }
>(
  'select_nearest_address',
  `select address, "distanceM" from (
     select *, (location <-> point($1, $2)) * $3 as "distanceM" from address_points
     order by location <-> point($1, $2) limit 8
   ) nearest
   order by "distanceM" - has_house_number::int * ${HOUSE_PREFERENCE_M} limit 1`,
);
