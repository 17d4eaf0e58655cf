import type { SchemeName } from './tokens';

const lightMapColors = {
  sea: '#C9DEE6',
  land: '#ECEEEA',
  /** Around the region. It differs from `land`, so that the edge of the data is not taken for a coast. */
  unmapped: '#DDE2E3',
  border: '#BAC3C1',
  /** Outlines lines and markers, to set them off from the tiles. */
  casing: '#FFFFFF',
  route: '#14806F',
  track: '#D2601A',
  muted: '#7F8B8E',
  ownPosition: '#1F6FE0',
  ownPositionHalo: 'rgba(31, 111, 224, 0.18)',
  areaFill: 'rgba(23, 104, 95, 0.14)',
  markerShadow: '0 1px 3px rgba(21, 26, 27, 0.4)',
};

export type MapColors = typeof lightMapColors;

export const MAP_COLORS_BY_SCHEME: Record<SchemeName, MapColors> = {
  light: lightMapColors,
  dark: {
    sea: '#12222A',
    land: '#1C2223',
    unmapped: '#111516',
    border: '#3A4446',
    casing: '#0C1112',
    route: '#6FD6C7',
    track: '#F29A57',
    muted: '#7C888B',
    ownPosition: '#5C9FFF',
    ownPositionHalo: 'rgba(92, 159, 255, 0.24)',
    areaFill: 'rgba(127, 203, 192, 0.16)',
    markerShadow: '0 1px 3px rgba(0, 0, 0, 0.7)',
  },
};
