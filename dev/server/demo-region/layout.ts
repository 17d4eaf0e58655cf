// Control points of the main features. Curves pass through them, so two ways with a common point meet there.

/** `tags` is a query string. */
type FeatureDefinition = [name: string, tags: string, points: string];

export const LAKE_SHORE =
  '-100,-290 200,-330 420,-420 700,-640 1000,-1050 1150,-1700 950,-2400 900,-3000 400,-3530 -500,-3700 -1500,-3500 -2600,-3750 -3800,-3500 -5000,-3700 -5950,-3200 -5700,-2400 -4700,-1800 -4100,-1000 -3200,-500 -2300,-450 -1700,-200 -1300,-330 -1000,-440 -800,-270 -450,-250';
export const ISLAND_SHORE = '-2620,-2050 -2420,-1860 -2150,-1840 -1990,-1950 -2180,-2120 -2440,-2170';
export const TARN_SHORE = '2350,5150 2500,5260 2680,5200 2660,5060 2470,5020';
export const RIVER_COURSE =
  '8200,11200 7400,8800 6300,7000 5600,5200 4790,3900 4000,2900 3000,2250 2200,1500 1300,1050 720,620 460,220 400,-150 400,-520';

export const RIDGES = [
  '-500,4200 900,5000 2200,5700 3300,6600 4300,8000 4800,10000',
  '7600,1500 8800,2600 10500,4600',
  '-5200,-7300 -2600,-6900 -900,-7500',
  '-7600,4200 -7000,6800 -5200,9400',
];

/** Side streets and houses grow within `radiusM` of each centre. */
export const SETTLEMENTS = [
  { center: '0,250', radiusM: 1200 },
  { center: '4650,3880', radiusM: 470 },
  { center: '450,-3900', radiusM: 340 },
  { center: '7000,-1900', radiusM: 380 },
  { center: '-5200,-900', radiusM: 320 },
  { center: '6900,6800', radiusM: 170 },
  { center: '2700,1400', radiusM: 170 },
  { center: '-4300,4300', radiusM: 170 },
];

export const ROADS: FeatureDefinition[] = [
  ['High Street', 'highway=primary&maxspeed=40', '-600,90 -300,70 0,60 230,70 430,60 680,-10'],
  ['Harbour Street', 'highway=residential&oneway=yes', '230,70 220,-130 60,-215 -120,-200 -290,-130 -300,70'],
  ['Market Walk', 'highway=pedestrian', '0,60 0,0 -40,-100 -120,-200'],
  ['Church Street', 'highway=secondary&maxspeed=40', '0,60 20,300 120,560 330,850'],
  ['Station Road', 'highway=tertiary', '-600,90 -560,400 -300,640 120,560'],
  ['Bridge Street', 'highway=tertiary', '120,560 380,510 600,410 780,300'],
  [
    'Lakeside Road',
    'highway=primary',
    '-600,90 -1100,60 -1700,120 -2400,-60 -3600,-100 -5200,-900 -7000,-1300 -9200,-1500',
  ],
  [
    'Eastshore Road',
    'highway=primary',
    '680,-10 1050,-400 1400,-1000 1520,-1800 1350,-2700 1200,-3500 1900,-5200 2300,-7000 3400,-9200',
  ],
  ['Valley Road', 'highway=secondary', '330,850 900,1350 1800,1800 2600,2600 3500,3100 4200,3650'],
  ['Main Street', 'highway=secondary&maxspeed=40', '4200,3650 4600,3900 4950,3880 5300,4100'],
  ['Pass Road', 'highway=secondary', '5300,4100 6100,5200 6900,6800 8300,8200 9500,11200'],
  [
    'Mill Road',
    'highway=tertiary',
    '680,-10 780,300 1100,620 1800,880 2700,1400 3500,2050 4500,2700 5000,3400 4950,3880',
  ],
  [
    'Southshore Road',
    'highway=tertiary',
    '1200,-3500 450,-3850 -500,-4000 -1600,-3850 -2700,-4100 -4000,-3900 -5200,-4050 -6400,-3400 -6400,-2200 -7000,-1300',
  ],
  [
    'Thornwick Road',
    'highway=secondary',
    '1400,-1000 2600,-900 3900,-1500 5500,-1400 7000,-1900 8900,-1700 10400,-2600 12200,-2500',
  ],
  [
    'Drove Road',
    'highway=tertiary',
    '2700,1400 3500,700 4900,400 6200,-600 7000,-1900 6900,-3600 5600,-4900 3900,-5000 1900,-5200',
  ],
  [
    'Birkdale Road',
    'highway=unclassified',
    '-3600,-100 -3500,1200 -4200,2600 -4300,4300 -3400,6100 -2800,8400 -1500,11200',
  ],
  ['Fell Road', 'highway=unclassified', '-560,400 -700,650 -620,1000 -300,1400 -100,1900'],
  ['Orchard Road', 'highway=residential', '330,850 60,1000 -280,960 -620,1000'],
  ['Kestrel Lane', 'highway=unclassified', '4600,3900 4560,4120 4400,4380 4100,4550'],
  ['Castle Drive', 'highway=residential', '-1100,60 -1130,-100 -1070,-245'],
  ['Beach Lane', 'highway=residential', '1050,-400 930,-520 900,-680'],
  ['Pine Shore Lane', 'highway=residential', '-2400,-60 -2390,-180 -2330,-270'],
  ['Pier Lane', 'highway=residential', '450,-3850 420,-3700 370,-3580'],
];

export const TRAILS: FeatureDefinition[] = [
  [
    'Ridge Trail',
    'highway=path&sac_scale=mountain_hiking',
    '4100,4550 3850,4640 3650,4850 3420,4900 3560,5080 3280,5090 3400,5260 3200,5230 2950,5450 2620,5520 2450,5720 2200,5700 1550,5330 900,5000 200,4520 -500,4200',
  ],
  [
    'Beacon Path',
    'highway=path&sac_scale=hiking',
    '-100,1900 -330,2250 -80,2550 -300,3000 -650,3350 -330,3600 -620,3850 -500,4200',
  ],
  [
    'Grey Tor Path',
    'highway=path&sac_scale=demanding_mountain_hiking',
    '2950,5450 3050,6050 3300,6600 3900,7250 4300,8000 5200,7700 5900,7050 6900,6800',
  ],
  ['Foresters’ Track', 'highway=track', '2600,2600 2100,3100 1300,3050 600,3350 -300,3000'],
  [
    'Hollin Path',
    'highway=path&sac_scale=hiking',
    '5000,3400 6000,3200 6900,2600 7900,2750 8800,2600 8500,1000 7500,-500 7000,-1900',
  ],
  ['Black Law Path', 'highway=path&sac_scale=hiking', '-2700,-4100 -3000,-4900 -2400,-5700 -2850,-6300 -2600,-6900'],
];

/** Footways, the ferry and the railway. */
export const SMOOTH_ROUTES: FeatureDefinition[] = [
  [
    'Lake Promenade',
    'highway=footway',
    '-1070,-245 -930,-290 -800,-205 -450,-205 -130,-250 200,-285 420,-350 700,-540 900,-680',
  ],
  ['', 'highway=footway', '-120,-200 -130,-250 -150,-370'],
  ['', 'highway=footway', '-600,90 -610,-40 -520,-110 -450,-205'],
  ['', 'highway=footway', '-290,-130 -400,-80 -520,-110 -690,-110 -800,-205'],
  ['Meadow Walk', 'highway=footway', '600,410 700,520 870,660 1020,760 1100,620'],
  ['', 'highway=path', '-2500,-2060 -2300,-2000 -2100,-1930'],
  [
    'Southmere Ferry',
    'route=ferry&foot=yes&motor_vehicle=no&duration=00:20',
    '-150,-370 -150,-900 150,-2200 370,-3580',
  ],
  [
    '',
    'railway=rail',
    '-9200,-700 -5500,-300 -3500,500 -1500,660 -350,725 350,720 1100,380 1650,-600 1850,-1900 1850,-3500 2500,-5200 2900,-7000 4200,-9200',
  ],
];

export const STREAMS: FeatureDefinition[] = [
  ['Fern Beck', 'waterway=stream', '2640,5120 3150,4930 3650,4830 3800,4200 3900,3600 4000,2900'],
  ['Raven Beck', 'waterway=stream', '900,4500 1100,3600 1700,2600 2200,1500'],
  ['Birk Beck', 'waterway=stream', '-3600,7500 -3950,5000 -3800,2800 -3000,1200 -3000,-700'],
  ['Hollin Beck', 'waterway=stream', '8000,2200 6800,1900 5400,2100 4000,2900'],
  ['Thorn Beck', 'waterway=stream', '9500,0 7600,-2500 5200,-2700 3000,-2200 850,-2300'],
  ['Averil Water', 'waterway=river', '-5700,-3100 -6900,-3900 -7900,-4200 -9200,-5400'],
];

/** Straight-edged ways. One that ends at its start is an area. */
export const STRUCTURES: FeatureDefinition[] = [
  ['', 'highway=pedestrian&area=yes', '-42,48 44,50 46,-30 -36,-38 -42,48'],
  ['Jubilee Park', 'leisure=park', '-315,270 -335,360 -350,450 -230,460 -110,455 -100,370 -110,285 -210,270 -315,270'],
  ['Larkhaven Sports Ground', 'leisure=pitch', '760,840 850,905 890,850 800,785 760,840'],
  [
    '',
    'building=castle',
    '-1090,-272 -1030,-260 -1020,-310 -1040,-314 -1045,-290 -1068,-295 -1064,-319 -1082,-322 -1090,-272',
  ],
  ['', 'building=train_station', '-350,703 -270,706 -269,682 -349,679 -350,703'],
  ['', 'building=yes', '2935,5470 2953,5476 2957,5464 2939,5458 2935,5470'],
  ['', 'amenity=parking', '4085,4575 4135,4555 4122,4520 4072,4540 4085,4575'],
  ['', 'man_made=breakwater', '130,-310 120,-390 40,-430'],
  ['', 'man_made=pier', '-135,-280 -150,-370'],
  ['', 'man_made=pier', '-70,-285 -80,-365'],
  ['', 'man_made=pier', '-10,-292 -18,-370'],
  ['', 'man_made=pier', '50,-298 43,-365'],
];

/** Rounded areas that side streets and houses keep out of. */
export const OPEN_SPACES: FeatureDefinition[] = [
  ['Lakeside Gardens', 'leisure=park', '-830,-20 -600,30 -370,10 -340,-130 -350,-260 -600,-260 -860,-280'],
  ['', 'leisure=park', '-1330,-140 -1100,-70 -880,-110 -860,-320 -1000,-460 -1300,-350'],
  ['Wend Meadows', 'leisure=park', '480,560 640,800 950,980 1080,830 830,560 640,470'],
  ['Swan Pond', 'natural=water', '-270,340 -255,385 -205,380 -165,395 -150,355 -210,330'],
  ['Fernbeck Green', 'leisure=park', '4600,3850 4700,3860 4710,3750 4610,3720 4560,3780'],
  ['', 'natural=beach', '620,-540 780,-620 930,-800 1040,-1050 940,-1040 700,-700'],
  ['', 'tourism=camp_site', '-2520,-190 -2300,-140 -2130,-220 -2200,-400 -2480,-410'],
];
