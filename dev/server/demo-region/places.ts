import type { Coordinates } from '@waypact/core';

import { convertToCoordinates, parsePoints } from './local-plane';

/** `tags` is a query string. */
export type PlaceDefinition = [name: string, position: string, tags: string];

export const KEY_PLACES = {
  townSquare: ['Market Square', '0,20', 'place=square'],
  harbour: ['Larkhaven Harbour', '-127,-238', 'leisure=marina'],
  museum: ['Lake Museum', '243,-60', 'tourism=museum&addr:street=Harbour Street&addr:housenumber=9a'],
  cafe: ['Café Marigold', '-300,87', 'amenity=cafe&addr:street=High Street&addr:housenumber=31a'],
  station: ['Larkhaven Station', '-305,678', 'railway=station'],
  castle: ['Averil Castle', '-1055,-290', 'historic=castle'],
  beach: ['Silver Sands', '875,-705', 'natural=beach'],
  campsite: ['Pine Shore Campsite', '-2330,-270', 'tourism=camp_site'],
  village: ['Fernbeck', '4600,3900', 'place=village&population=640'],
  inn: ['The Drovers Inn', '4690,3922', 'amenity=pub&addr:street=Main Street&addr:housenumber=45a'],
  trailhead: ['Kestrel Trailhead', '4100,4550', 'amenity=parking'],
  waterfall: ['Mare’s Tail Falls', '3650,4850', 'waterway=waterfall'],
  hut: ['Ridge Hut', '2950,5450', 'tourism=alpine_hut'],
  summit: ['Kestrel Peak', '2200,5700', 'natural=peak&ele=1412'],
  island: ['Heron Island', '-2300,-2000', 'place=islet'],
} satisfies Record<string, PlaceDefinition>;

/**
 * Places for tests and seed data. A car reaches all but `waterfall`, `hut` and `summit`, which are on a trail, and
 * `island`, which no route reaches.
 */
export const DEMO_PLACES = Object.fromEntries(
  Object.entries(KEY_PLACES).map(([key, [name, position]]) => [
    key,
    { name, ...convertToCoordinates(parsePoints(position)[0]!) },
  ]),
) as Record<keyof typeof KEY_PLACES, Coordinates & { name: string }>;

export const OUTDOOR_PLACES: PlaceDefinition[] = [
  ['Larkhaven', '-20,170', 'place=town&population=7800'],
  ['Millside', '950,120', 'place=suburb'],
  ['Westgate', '-900,380', 'place=suburb'],
  ['Orchard Hill', '-50,1080', 'place=suburb'],
  ['Southmere', '450,-3900', 'place=village&population=310'],
  ['Thornwick', '7000,-1900', 'place=village&population=420'],
  ['Alder Bay', '-5200,-900', 'place=village&population=280'],
  ['High Garth', '6900,6800', 'place=hamlet'],
  ['Crossways', '2700,1400', 'place=hamlet'],
  ['Birkdale', '-4300,4300', 'place=hamlet'],
  ['Raven Crag', '900,5000', 'natural=peak&ele=1286'],
  ['Beacon Top', '-500,4200', 'natural=peak&ele=1104'],
  ['Grey Tor', '4300,8000', 'natural=peak&ele=1530'],
  ['Hollin Fell', '8800,2600', 'natural=peak&ele=1175'],
  ['Black Law', '-2600,-6900', 'natural=peak&ele=1021'],
  ['Windle Pike', '-7000,6800', 'natural=peak&ele=1248'],
  ['Windy Gap', '1550,5330', 'natural=saddle'],
  ['Lake Lookout', '-300,3000', 'tourism=viewpoint'],
  ['Shepherd’s Spring', '3200,5230', 'natural=spring'],
  ['Riverside Picnic Area', '2640,2560', 'tourism=picnic_site'],
  ['Harbour Light', '40,-430', 'man_made=lighthouse'],
  ['Southmere Pier', '370,-3560', 'amenity=ferry_terminal'],
  ['Boatmen’s Memorial', '-420,-170', 'historic=memorial'],
];

/** Each takes the position and address of the nearest house. */
export const INDOOR_PLACES: PlaceDefinition[] = [
  ['Town Hall', '50,85', 'amenity=townhall'],
  ['St Brendan’s Church', '40,300', 'amenity=place_of_worship'],
  ['Larkhaven Library', '-140,80', 'amenity=library'],
  ['Larkhaven Post Office', '150,45', 'amenity=post_office'],
  ['Larkhaven Police Station', '300,540', 'amenity=police'],
  ['Averil Community Hospital', '1100,640', 'amenity=hospital'],
  ['Orchard Hill School', '250,900', 'amenity=school'],
  ['Lantern Theatre', '-450,60', 'amenity=theatre'],
  ['Old Mill Gallery', '760,260', 'tourism=gallery'],
  ['Grand Lake Hotel', '-300,-110', 'tourism=hotel'],
  ['Wayfarers Hostel', '-480,500', 'tourism=hostel'],
  ['The Boathouse', '60,-200', 'amenity=restaurant'],
  ['Trattoria Lucia', '-90,45', 'amenity=restaurant'],
  ['Saffron Kitchen', '600,40', 'amenity=restaurant'],
  ['The Jolly Angler', '-200,-160', 'amenity=pub'],
  ['Bridge Coffee House', '350,85', 'amenity=cafe'],
  ['Gelato Riva', '-50,-200', 'amenity=ice_cream'],
  ['Crust & Crumb', '20,160', 'shop=bakery'],
  ['Greenfield Market', '-580,250', 'shop=supermarket'],
  ['Summit Outfitters', '-220,50', 'shop=outdoor'],
  ['Spoke Cycle Hire', '-150,600', 'shop=bicycle'],
  ['Quill Books', '120,85', 'shop=books'],
  ['High Street Pharmacy', '-380,90', 'amenity=pharmacy'],
  ['Lakeside Fuel', '-1300,100', 'amenity=fuel'],
  ['Fernbeck Village Store', '4520,3840', 'shop=convenience'],
  ['Fernbeck Chapel', '4560,4080', 'amenity=place_of_worship'],
  ['Bracken Tea Room', '4420,3830', 'amenity=cafe'],
  ['Fellside Guest House', '5050,3930', 'tourism=guest_house'],
  ['The Ferryman', '440,-3800', 'amenity=pub'],
  ['Crossways Farm Shop', '2700,1420', 'shop=farm'],
];
