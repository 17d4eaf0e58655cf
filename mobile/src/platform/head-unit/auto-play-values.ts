import {
  type AutoManeuver,
  type Distance,
  Flag,
  ManeuverType,
  type MapHeaderActions,
  type MapTemplate,
  TrafficSide,
  type TravelEstimates,
  type TripConfig,
  type TripPoint,
  TurnType,
} from '@iternio/react-native-auto-play';
import { formatDistance, type Maneuver, type UnitSystem } from '@waypact/core';

import { COLORS_BY_SCHEME } from '@/theme/tokens';

import type { HeadUnitAction, HeadUnitGuidance } from './types';

const UNIT_BY_SYMBOL: Record<string, Distance['unit']> = { m: 'meters', km: 'kilometers', ft: 'feet', mi: 'miles' };
/** A head unit draws white text on the card in both colour schemes. */
const CARD_COLOR = COLORS_BY_SCHEME.light.primary;

const TYPES_BY_MANEUVER = {
  depart: { maneuverType: ManeuverType.Depart },
  straight: { maneuverType: ManeuverType.Straight },
  'slight-left': { maneuverType: ManeuverType.Turn, turnType: TurnType.SlightLeft },
  left: { maneuverType: ManeuverType.Turn, turnType: TurnType.NormalLeft },
  'sharp-left': { maneuverType: ManeuverType.Turn, turnType: TurnType.SharpLeft },
  'slight-right': { maneuverType: ManeuverType.Turn, turnType: TurnType.SlightRight },
  right: { maneuverType: ManeuverType.Turn, turnType: TurnType.NormalRight },
  'sharp-right': { maneuverType: ManeuverType.Turn, turnType: TurnType.SharpRight },
  'u-turn': { maneuverType: ManeuverType.Turn, turnType: TurnType.UTurnLeft },
  roundabout: { maneuverType: ManeuverType.Roundabout },
  ferry: { maneuverType: ManeuverType.EnterFerry },
  arrive: { maneuverType: ManeuverType.Arrive },
} as const satisfies Record<Maneuver, object>;

/** Derived from the formatted distance, so that the head unit shows the same unit and rounding as the phone. */
function convertDistance(distanceM: number, units: UnitSystem): Distance {
  const [amount, symbol] = formatDistance(distanceM, units).replaceAll(',', '').split(' ');
  return { value: Number(amount), unit: UNIT_BY_SYMBOL[symbol!]! };
}

/** The estimates for the next `distanceM` of the route. */
function createEstimates(
  { remainingDistanceM, remainingDurationSec, units }: HeadUnitGuidance,
  distanceM: number,
): TravelEstimates {
  return {
    distanceRemaining: convertDistance(distanceM, units),
    timeRemaining: {
      seconds: Math.round((remainingDurationSec * distanceM) / Math.max(1, remainingDistanceM)),
      timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  };
}

export function createDestinationPoint(guidance: HeadUnitGuidance): TripPoint {
  const { lat, lon, name } = guidance.destination;
  return {
    latitude: lat,
    longitude: lon,
    name,
    travelEstimates: createEstimates(guidance, guidance.remainingDistanceM),
  };
}

export function createTripConfig(guidance: HeadUnitGuidance): TripConfig {
  const { origin, destination } = guidance;
  const originPoint = {
    latitude: origin.lat,
    longitude: origin.lon,
    name: 'Your position',
    travelEstimates: createEstimates(guidance, 0),
  };
  const nameVariants = [destination.name];
  return {
    id: destination.id,
    routeChoice: {
      id: destination.id,
      summaryVariants: nameVariants,
      additionalInformationVariants: nameVariants,
      selectionSummaryVariants: nameVariants,
      steps: [originPoint, createDestinationPoint(guidance)],
    },
  };
}

export function createManeuver(guidance: HeadUnitGuidance): AutoManeuver {
  const { instruction, turn } = guidance;
  if (!turn) return { type: 'message', title: instruction, cardBackgroundColor: CARD_COLOR };
  return [
    {
      ...TYPES_BY_MANEUVER[turn.maneuver],
      type: 'routing',
      // CarPlay redraws the card only when `id` changes.
      id: `${turn.maneuver}/${instruction}`,
      trafficSide: TrafficSide.Right,
      travelEstimates: createEstimates(guidance, turn.distanceM),
      attributedInstructionVariants: [{ text: instruction }],
      symbolImage: { type: 'glyph', name: turn.iconName, color: COLORS_BY_SCHEME.light.onPrimary },
      cardBackgroundColor: CARD_COLOR,
    },
  ];
}

export function createHeaderActions([firstAction, secondAction]: [
  HeadUnitAction,
  HeadUnitAction,
]): MapHeaderActions<MapTemplate> {
  const firstButton = { ...firstAction, type: 'text' } as const;
  const secondButton = { ...secondAction, type: 'text' } as const;
  return {
    android: [
      { ...firstButton, flags: Flag.Persistent },
      { ...secondButton, flags: Flag.Persistent },
    ],
    ios: { leadingNavigationBarButtons: [firstButton], trailingNavigationBarButtons: [secondButton] },
  };
}
