import type { Point } from '../projection';
import { getMergeDistanceM } from '../search/duplicates';
import { splitWords } from '../search/words';

export interface IndexedPlace {
  name: string;
  otherNames?: string[];
  category: string;
  importance: number;
  point: Point;
  streetAddress?: string;
  locality?: string;
}

function formatPoint([x, y]: Point): string {
  return `(${x.toFixed(2)},${y.toFixed(2)})`;
}

function formatAddress(streetAddress: string, locality: string | undefined): string {
  return locality && locality !== streetAddress ? `${streetAddress}, ${locality}` : streetAddress;
}

/** Returns a row of `places`, with its `merge_key`. */
export function createPlaceRow(place: IndexedPlace): object {
  const { name, otherNames = [], category, importance, point, streetAddress, locality } = place;
  const nameWords = splitWords(name);
  // "Monte-Carlo" is also typed as one word.
  const compoundName = nameWords.length === 2 && category !== 'address' ? nameWords.join('') : '';
  const textByWeight = {
    A: [name, compoundName, ...otherNames].join(' '),
    // Nobody searches for these two by category, and "street" would match every road.
    B: ['street', 'address'].includes(category) ? '' : category,
    C: streetAddress ?? '',
    D: locality ?? '',
  };
  // A lexeme keeps one weight per position, so each weight has a position of its own.
  const terms = Object.entries(textByWeight).flatMap(([weight, text], index) =>
    splitWords(text).map((word) => `'${word}':${index + 1}${weight}`),
  );
  // A projected unit is at most a metre. Duplicates in adjacent cells are merged at query time.
  const cellSize = getMergeDistanceM(category);
  return {
    name,
    category,
    address: streetAddress && formatAddress(streetAddress, locality),
    locality,
    importance,
    location: formatPoint(point),
    terms: terms.join(' '),
    merge_key: [name, category, locality, ...point.map((value) => Math.floor(value / cellSize))].join(),
  };
}

/** Returns a row of `address_points`. */
export function createAddressRow(
  point: Point,
  label: string,
  locality: string | undefined,
  hasHouseNumber: boolean,
): object {
  return { address: formatAddress(label, locality), has_house_number: hasHouseNumber, location: formatPoint(point) };
}
