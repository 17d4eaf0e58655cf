import { computeDistanceM, type Coordinates, type Place } from '@waypact/core';

export interface SeedPlan {
  title: string;
  /** The preferred category of each stop. */
  categories: string[];
  maxLegM: number;
}

const MAX_WALKING_LEG_M = 1200;
const MAX_DRIVING_LEG_M = 20_000;

export const WALKING_PLAN: SeedPlan = {
  title: 'Saturday walk',
  categories: ['place_of_worship', 'marina', 'museum', 'beach'],
  maxLegM: MAX_WALKING_LEG_M,
};

/** By the index of the test login that owns it. The other logins are members. */
export const SHARED_PLANS: SeedPlan[] = [
  { title: 'Weekend drive', categories: ['marina', 'castle', 'hamlet', 'pub'], maxLegM: MAX_DRIVING_LEG_M },
  WALKING_PLAN,
  { title: 'Food tour', categories: ['station', 'cafe', 'restaurant'], maxLegM: MAX_WALKING_LEG_M },
];

/** By the index of the test login that owns it. The next login has an invitation to it. */
export const INVITATION_PLANS: SeedPlan[] = [
  { title: 'Birthday picnic', categories: ['cafe', 'park', 'beach'], maxLegM: MAX_DRIVING_LEG_M },
  { title: 'Photo tour', categories: ['beach', 'place_of_worship', 'castle'], maxLegM: MAX_DRIVING_LEG_M },
  { title: 'Summer weekend', categories: ['station', 'marina', 'camp_site'], maxLegM: MAX_DRIVING_LEG_M },
];

export const NOTES_BY_CATEGORY: Record<string, string> = {
  beach: 'Bring a towel.',
  cafe: 'Coffee and cake. We wait ten minutes for anyone who is late.',
  camp_site: 'Two pitches are booked.',
  castle: 'The best view of the day. Group photo!',
  marina: 'Meet by the boats at 9:30.',
  museum: 'Free entry before noon.',
  pub: 'Table booked for 12:45.',
  restaurant: 'Ask for the terrace.',
  station: 'Pick up whoever comes by train.',
};

/** Each stop is the nearest unused landmark of its category within `maxLegM`, or else the nearest of any category. */
export function selectStops({ categories, maxLegM }: SeedPlan, landmarks: Place[], origin: Coordinates): Place[] {
  const stops: Place[] = [];
  for (const category of categories.slice(0, landmarks.length)) {
    const getDistanceM = (place: Place): number => computeDistanceM(stops.at(-1) ?? origin, place);
    const candidates = landmarks
      .filter((place) => !stops.includes(place))
      .sort((first, second) => getDistanceM(first) - getDistanceM(second));
    stops.push(
      candidates.find((place) => place.category === category && getDistanceM(place) <= maxLegM) ?? candidates[0]!,
    );
  }
  return stops;
}
