import { getResolution } from '../projection';
import type { AreaKind, LayerProperties, LineKind } from '../tiles/layers';
import { cleanText, type Tags } from './osm-reader';
import { defineTagTable } from './tag-table';

const findAreaKind = defineTagTable<AreaKind>({
  'building=*': 'building',
  'natural=water waterway=riverbank,dock landuse=reservoir,basin leisure=swimming_pool': 'water',
  'man_made=pier,breakwater,groyne': 'pier',
  'leisure=pitch,playground,track,stadium': 'pitch',
  'natural=wood landuse=forest': 'wood',
  'natural=glacier': 'ice',
  'natural=beach,sand,dune': 'sand',
  'natural=bare_rock,scree,shingle landuse=quarry': 'rock',
  'leisure=park,garden,golf_course,common landuse=cemetery,recreation_ground,village_green tourism=camp_site,zoo':
    'park',
  'natural=grassland,heath,scrub,fell,wetland landuse=grass,meadow,orchard,vineyard,allotments': 'grass',
  'landuse=farmland,farm,farmyard': 'farmland',
  'amenity=parking highway=pedestrian,footway place=square aeroway=apron': 'paved',
  'landuse=residential,commercial,retail,industrial,railway aeroway=aerodrome': 'urban',
});

const findLineStyle = defineTagTable<{ kind: LineKind; minZoom: number }>({
  'highway=motorway,trunk': { kind: 'motorway', minZoom: 5 },
  'highway=primary': { kind: 'primary', minZoom: 8 },
  'highway=secondary': { kind: 'secondary', minZoom: 9 },
  'highway=motorway_link,trunk_link,primary_link,secondary_link': { kind: 'secondary', minZoom: 12 },
  'highway=tertiary,tertiary_link': { kind: 'tertiary', minZoom: 11 },
  'highway=unclassified,road,residential,living_street': { kind: 'street', minZoom: 12 },
  'highway=pedestrian': { kind: 'pedestrian', minZoom: 14 },
  'highway=service,busway': { kind: 'service', minZoom: 14 },
  'highway=track': { kind: 'track', minZoom: 13 },
  'highway=path,bridleway,via_ferrata': { kind: 'trail', minZoom: 13 },
  'highway=footway,cycleway,steps': { kind: 'footway', minZoom: 15 },
  'railway=rail,narrow_gauge': { kind: 'rail', minZoom: 10 },
  'railway=light_rail,funicular': { kind: 'rail', minZoom: 13 },
  'aerialway=cable_car,gondola,chair_lift': { kind: 'aerialway', minZoom: 13 },
  'waterway=river': { kind: 'river', minZoom: 8 },
  'waterway=stream,canal': { kind: 'stream', minZoom: 13 },
  'route=ferry': { kind: 'ferry', minZoom: 11 },
  'man_made=pier,breakwater,groyne': { kind: 'pier', minZoom: 14 },
  'aeroway=runway': { kind: 'runway', minZoom: 11 },
  'admin_level=2': { kind: 'border', minZoom: 4 },
});

const HIKING_TRAIL_STYLE = { kind: 'trail', minZoom: 12 } as const;

const findClutter = defineTagTable({
  'footway=sidewalk,crossing service=parking_aisle,yard,siding indoor=* maritime=yes location=underground parking=underground': true,
});

const BUILDING_MIN_ZOOM = 14;
const MIN_AREA_SIDE_POINTS = 2;

/** Returns the zoom from which `area`, in projected units, is as large as a square of `sidePoints`. */
export function computeMinZoom(area: number, sidePoints: number): number {
  return Math.ceil(Math.log2((getResolution(0) * sidePoints) / Math.sqrt(area)));
}

export function classifyArea(tags: Tags, area: number): LayerProperties | undefined {
  const kind = findAreaKind(tags)?.entry;
  if (!kind || findClutter(tags)) return undefined;
  return { kind, minZoom: kind === 'building' ? BUILDING_MIN_ZOOM : computeMinZoom(area, MIN_AREA_SIDE_POINTS) };
}

export function classifyLine(tags: Tags): LayerProperties | undefined {
  let style = findLineStyle(tags)?.entry;
  if (!style || findClutter(tags)) return undefined;
  if (tags.sac_scale && ['trail', 'footway'].includes(style.kind)) style = HIKING_TRAIL_STYLE;

  const isTunnel = !['no', 'building_passage'].includes(tags.tunnel ?? 'no');
  // Of all that runs underground, a traveller needs only the roads and trails.
  if (isTunnel && (!tags.highway || style.kind === 'footway')) return undefined;
  const isBridge = (tags.bridge ?? 'no') !== 'no';
  return {
    ...style,
    name: cleanText(tags.name ?? (tags.highway && tags.ref)),
    structure: isTunnel ? 'tunnel' : isBridge ? 'bridge' : undefined,
    isOneWay: tags.oneway === 'yes' || undefined,
  };
}
