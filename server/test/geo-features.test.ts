import { describe, expect, it } from 'vitest';

import { isInPolygon } from '../src/geo/import/geometry';
import { parseElevationM } from '../src/geo/import/place-types';
import { buildCoastRings } from '../src/geo/import/sea';
import { parsePoints } from '@waypact/dev/server/demo-region/local-plane';

describe('buildCoastRings', () => {
  it.each([
    {
      title: 'a coast of unordered ways',
      ways: ['50,50 50,110', '50,-10 50,50'],
      sea: '80,20 80,80',
      land: '20,20 20,80',
    },
    { title: 'the opposite direction', ways: ['50,110 50,-10'], sea: '20,50', land: '80,50' },
    { title: 'ends short of the border', ways: ['50,5 60,50 50,95'], sea: '80,2 80,98', land: '20,2 20,98' },
    { title: 'a gap in the coast', ways: ['50,-10 50,45', '52,55 50,110'], sea: '80,50', land: '20,50' },
    { title: 'a strait', ways: ['30,-10 30,110', '70,110 70,-10'], sea: '50,50', land: '10,50 90,50' },
    { title: 'an isthmus', ways: ['30,110 30,-10', '70,-10 70,110'], sea: '10,50 90,50', land: '50,50' },
    { title: 'an island alone', ways: ['40,40 60,40 60,60', '60,60 40,60 40,40'], sea: '5,5 95,95', land: '50,50' },
    { title: 'an island on the border', ways: ['80,40 120,40 120,60 80,60 80,40'], sea: '5,5 95,95', land: '90,50' },
    {
      title: 'an island off a coast',
      ways: ['30,-10 30,110', '60,40 80,40 70,60 60,40'],
      sea: '50,50',
      land: '10,50 70,45',
    },
    { title: 'a fragment that enters backwards', ways: ['50,-10 50,110', '49,1 48,-1'], sea: '80,50', land: '20,50' },
    {
      title: 'a stray fragment inland',
      ways: ['50,-10 50,110', '20,70 22,71 25,70'],
      sea: '80,50',
      land: '20,50 20,90',
    },
    { title: 'no coast', ways: [], sea: '', land: '50,50' },
  ])('puts the sea on the correct side for $title', ({ ways, sea, land }) => {
    const rings = buildCoastRings(ways.map(parsePoints), [0, 0, 100, 100], parsePoints(land));
    const seaPoints = parsePoints(`${sea} ${land}`).filter(
      (point) => rings.findLast(({ ring }) => isInPolygon(point, [ring]))?.kind === 'water',
    );
    expect(seaPoints.join(' ')).toBe(sea);
  });
});

it.each([
  ['1412', 1412],
  ['1412.5 m', 1412.5],
  ['4632 ft', undefined],
  ['1,412', undefined],
  [undefined, undefined],
])('parseElevationM reads ele=%j as %j', (ele, expectedElevationM) => {
  expect(parseElevationM({ ele })).toBe(expectedElevationM);
});
