import type { LabelKind } from '../tiles/layers';
import type { Tags } from './osm-reader';
import { defineTagTable } from './tag-table';

/** How a named feature ranks in search, and how the map labels it. A large area is labelled before `minZoom`. */
type PlaceType = [importance: number, labelKind?: LabelKind, minZoom?: number, icon?: string];

export function isNotable(tags: Tags): boolean {
  return Boolean(tags.wikipedia ?? tags.wikidata);
}

/** Returns undefined unless `ele` is one number in metres: some values are in feet, or have a thousands separator. */
export function parseElevationM({ ele = '' }: Tags): number | undefined {
  return Number(ele.replace(/ ?m$/, '')) || undefined;
}

/** Names the public facilities that people search for by category, and that are mostly mapped without a name. */
export const findFacilityName = defineTagTable({
  'access=private,customers,permit parking=lane,street_side': undefined,
  'amenity=atm': 'ATM',
  'amenity=drinking_water': 'Drinking water',
  'amenity=fuel': 'Fuel station',
  'amenity=parking': 'Parking',
  'amenity=pharmacy': 'Pharmacy',
  'amenity=toilets': 'Toilets',
  'tourism=camp_site': 'Campsite',
  'tourism=picnic_site': 'Picnic site',
  'tourism=viewpoint': 'Viewpoint',
});

export const findPlaceType = defineTagTable<PlaceType>({
  'place=city': [1, 'city', 5],
  'place=town': [0.9, 'town', 8],
  'place=village': [0.8, 'village', 11],
  'place=suburb,borough': [0.7, 'district', 14],
  'place=quarter,neighbourhood': [0.6, 'district', 15],
  'place=hamlet': [0.65, 'hamlet', 13],
  'place=locality,isolated_dwelling,farm': [0.4, 'hamlet', 15],
  'place=island,islet': [0.5, 'nature', 14],
  'place=square': [0.5, 'hamlet', 17],

  'natural=peak,volcano': [0.6, 'peak', 12, 'triangle'],
  'natural=saddle mountain_pass=yes': [0.45, 'hamlet', 14],
  'water=river,canal,stream waterway=riverbank': undefined,
  'water=lake,pond natural=water,bay,strait,glacier landuse=reservoir': [0.55, 'lake', 17],
  'waterway=waterfall': [0.5, 'outdoor', 13, 'waterfall'],
  'natural=beach leisure=beach_resort': [0.5, 'outdoor', 14, 'beach'],
  'natural=spring amenity=drinking_water': [0.3, 'outdoor', 15, 'drinking-water'],
  'tourism=alpine_hut,wilderness_hut': [0.55, 'outdoor', 13, 'home'],
  'tourism=camp_site,caravan_site': [0.5, 'outdoor', 14, 'campsite'],
  'tourism=viewpoint': [0.45, 'outdoor', 14, 'viewpoint'],
  'tourism=picnic_site': [0.35, 'outdoor', 15, 'picnic-site'],

  'aeroway=aerodrome': [0.7, 'transport', 12, 'airport'],
  'railway=station,halt': [0.6, 'transport', 14, 'rail'],
  'aerialway=station': [0.45, 'transport', 15, 'aerialway'],
  'amenity=ferry_terminal': [0.5, 'transport', 15, 'ferry'],
  'leisure=marina harbour=yes': [0.5, 'transport', 15, 'harbor'],
  'amenity=bus_station': [0.45, 'transport', 16, 'bus'],
  'amenity=fuel': [0.35, 'transport', 16, 'fuel'],
  'amenity=parking': [0.25, 'transport', 17, 'parking'],
  'highway=bus_stop railway=tram_stop': [0.15, 'transport', 18, 'bus'],

  'historic=castle,fort': [0.6, 'sight', 14, 'castle'],
  'tourism=museum,gallery': [0.55, 'sight', 15, 'museum'],
  'amenity=casino': [0.5, 'sight', 16, 'casino'],
  'amenity=theatre,arts_centre,cinema': [0.45, 'sight', 16, 'theatre'],
  'amenity=place_of_worship': [0.4, 'sight', 16, 'place-of-worship'],
  'man_made=lighthouse': [0.45, 'sight', 15, 'lighthouse'],
  'leisure=park,garden,nature_reserve boundary=national_park natural=wood landuse=forest,cemetery': [
    0.45,
    'nature',
    17,
  ],
  'tourism=attraction,zoo,aquarium,theme_park': [0.55, 'sight', 15, 'attraction'],
  'historic=*': [0.35, 'sight', 17, 'monument'],

  'amenity=hospital': [0.55, 'amenity', 15, 'hospital'],
  'amenity=townhall': [0.45, 'amenity', 16, 'town-hall'],
  'amenity=pharmacy': [0.35, 'amenity', 17, 'pharmacy'],
  'amenity=police': [0.35, 'amenity', 17, 'police'],
  'amenity=post_office': [0.35, 'amenity', 17, 'post'],
  'amenity=library': [0.35, 'amenity', 17, 'library'],
  'amenity=school,college,university': [0.35, 'amenity', 17, 'college'],
  'leisure=stadium,sports_centre': [0.4, 'outdoor', 16, 'pitch'],
  'tourism=hotel,hostel,guest_house,motel': [0.4, 'amenity', 17, 'lodging'],
  'amenity=restaurant,fast_food': [0.35, 'food', 17, 'restaurant'],
  'amenity=cafe,ice_cream': [0.35, 'food', 17, 'cafe'],
  'amenity=pub,bar,biergarten': [0.35, 'food', 17, 'beer'],
  'shop=bakery': [0.3, 'food', 17, 'bakery'],
  'shop=supermarket,convenience': [0.3, 'amenity', 17, 'grocery'],
  'shop=*': [0.3, 'amenity', 18, 'shop'],

  'amenity=parking_entrance,bicycle_rental,charging_station,atm,vending_machine information=guidepost,board,map': [0.1],
  'tourism=* amenity=* leisure=* natural=* aeroway=* office=* craft=* healthcare=* man_made=*': [0.3],
  'building=*': [0.2],
});
