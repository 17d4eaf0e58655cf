import type { TileTheme } from '@waypact/core';

import { getIconFileName, ICON_KINDS, type IconKind, type LabelKind, type LineKind, ROAD_KINDS } from './layers';
import { type Palette, PALETTES } from './palettes';
import {
  type FONT_NAMES,
  getIconPath,
  interpolateStops,
  type StyleLayer,
  type StyleRule,
  type Symbolizer,
  type ZoomStops,
} from './style-rules';

interface TextStyle {
  font: keyof typeof FONT_NAMES;
  color: keyof Palette;
  sizes: ZoomStops;
  attributes?: Symbolizer['attributes'];
}

/** In order of priority. */
const NAME_STYLES: (TextStyle & { kind: LabelKind; maxZoom?: number })[] = [
  { kind: 'city', font: 'semibold', color: 'textPrimary', sizes: { 5: 11, 10: 15, 14: 19 }, maxZoom: 14 },
  { kind: 'town', font: 'semibold', color: 'textPrimary', sizes: { 8: 11, 14: 17 }, maxZoom: 14 },
  { kind: 'village', font: 'medium', color: 'textPrimary', sizes: { 11: 11, 15: 15 }, maxZoom: 15 },
  {
    kind: 'lake',
    font: 'italic',
    color: 'waterText',
    sizes: { 10: 11, 15: 13 },
    attributes: { 'character-spacing': 0.6 },
  },
  {
    kind: 'district',
    font: 'medium',
    color: 'textSecondary',
    sizes: { 13: 9, 16: 11.5 },
    attributes: { 'text-transform': 'uppercase', 'character-spacing': 1 },
    maxZoom: 16,
  },
  { kind: 'hamlet', font: 'medium', color: 'textSecondary', sizes: { 13: 10.5, 16: 12.5 } },
  { kind: 'nature', font: 'italic', color: 'outdoor', sizes: { 12: 10.5, 16: 12 } },
];

const STREET_TEXT: TextStyle = { font: 'regular', color: 'textSecondary', sizes: { 14: 9.5, 16: 10.5, 19: 13 } };
const WATERWAY_TEXT: TextStyle = { ...STREET_TEXT, font: 'italic', color: 'waterText' };

/** In order of priority. */
const LINE_NAME_STYLES: (TextStyle & { kinds: LineKind[]; minZoom: number })[] = [
  { ...WATERWAY_TEXT, kinds: ['river'], minZoom: 13 },
  { ...STREET_TEXT, font: 'medium', kinds: ['motorway', 'primary', 'secondary', 'tertiary'], minZoom: 14 },
  { ...STREET_TEXT, kinds: ['street', 'pedestrian'], minZoom: 15 },
  { ...STREET_TEXT, color: 'peak', kinds: ['trail', 'track'], minZoom: 14, attributes: { dy: 7 } },
  { ...WATERWAY_TEXT, kinds: ['stream', 'ferry'], minZoom: 15, attributes: { dy: 7 } },
  { ...STREET_TEXT, kinds: ['service', 'footway', 'aerialway'], minZoom: 16, attributes: { dy: 7 } },
];

/** Returns the labels and icons, highest priority first. */
export function createLabelLayers(theme: TileTheme, zoom: number): StyleLayer[] {
  const palette = PALETTES[theme];

  function createText({ font, color, sizes, attributes }: TextStyle, placement: Symbolizer['attributes']): Symbolizer {
    return {
      type: 'Text',
      attributes: {
        'fontset-name': font,
        size: interpolateStops(sizes, zoom),
        fill: palette[color],
        'halo-fill': palette.halo,
        'halo-radius': 1.2,
        'halo-opacity': color === 'waterText' ? 0.3 : 0.8,
        // Unclipped geometry gives a label the same position in adjacent tiles.
        clip: false,
        ...placement,
        ...attributes,
      },
    };
  }

  function createIconRule(kind: IconKind, condition: string): StyleRule {
    const text = createText(
      { font: 'medium', color: kind, sizes: { 13: 10, 18: 11.5 } },
      {
        file: getIconFileName(theme, kind, '[icon]'),
        transform: 'scale(0.8)',
        'unlock-image': true,
        dy: 9,
        'wrap-width': 84,
        'wrap-before': true,
        'line-spacing': -2,
        margin: 3,
      },
    );
    return { kinds: [kind], condition, symbolizers: [{ ...text, type: 'Shield' }] };
  }

  const nameRules = NAME_STYLES.filter(({ maxZoom = Infinity }) => zoom <= maxZoom).map((style) => ({
    kinds: [style.kind],
    symbolizers: [createText(style, { 'wrap-width': 100, 'wrap-before': true, 'line-spacing': -1, margin: 6 })],
  }));
  const iconRules = ['[isNotable] = true', 'not ([isNotable] = true)'].flatMap((condition) =>
    ICON_KINDS.map((kind) => createIconRule(kind, condition)),
  );
  const lineNameRules = LINE_NAME_STYLES.filter(({ minZoom }) => zoom >= minZoom).map((style) => ({
    kinds: style.kinds,
    condition: `not ([structure] = 'tunnel')`,
    symbolizers: [
      createText(style, {
        placement: 'line',
        spacing: 260,
        'repeat-distance': 90,
        'max-char-angle-delta': 20,
        margin: 2,
      }),
    ],
  }));
  const oneWayRule: StyleRule = {
    kinds: ROAD_KINDS,
    condition: `[isOneWay] = true and not ([structure] = 'tunnel')`,
    symbolizers: [
      {
        type: 'Markers',
        attributes: {
          file: getIconPath('arrow'),
          fill: palette.arrow,
          transform: 'scale(0.5)',
          placement: 'line',
          spacing: 90,
          clip: false,
        },
      },
    ],
  };
  return [
    { name: 'labels', rules: [...nameRules, ...iconRules] },
    { name: 'lines', rules: zoom >= 16 ? [...lineNameRules, oneWayRule] : lineNameRules },
  ];
}
