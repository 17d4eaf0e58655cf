import { AREA_KINDS, type AreaKind, type LineKind, ROAD_KINDS, type RoadKind } from './layers';
import type { Palette } from './palettes';
import { interpolateStops, type StyleLayer, type StyleRule, type Symbolizer, type ZoomStops } from './style-rules';

const ROAD_STYLES: Record<RoadKind, { fill: keyof Palette; casing: keyof Palette; widths: ZoomStops }> = {
  service: { fill: 'minorRoad', casing: 'minorRoadCasing', widths: { 14: 1, 16: 2.6, 19: 12 } },
  pedestrian: { fill: 'pedestrianRoad', casing: 'minorRoadCasing', widths: { 14: 1.4, 16: 4, 19: 18 } },
  street: { fill: 'minorRoad', casing: 'minorRoadCasing', widths: { 12: 0.6, 14: 2.2, 16: 6, 19: 26 } },
  tertiary: { fill: 'minorRoad', casing: 'minorRoadCasing', widths: { 10: 0.7, 14: 3, 16: 7, 19: 30 } },
  secondary: { fill: 'majorRoad', casing: 'majorRoadCasing', widths: { 9: 0.7, 14: 3.4, 16: 7.5, 19: 32 } },
  primary: { fill: 'majorRoad', casing: 'majorRoadCasing', widths: { 7: 0.6, 14: 4, 16: 8.5, 19: 36 } },
  motorway: { fill: 'motorway', casing: 'motorwayCasing', widths: { 5: 0.5, 14: 5, 16: 10, 19: 38 } },
};

function createStroke(color: string, width: number, attributes?: Symbolizer['attributes']): Symbolizer {
  return {
    type: 'Line',
    attributes: {
      stroke: color,
      'stroke-width': width,
      'stroke-linejoin': 'round',
      'stroke-linecap': 'round',
      clip: true,
      ...attributes,
    },
  };
}

function createRoadRules(palette: Palette, zoom: number): Record<'tunnels' | 'surface' | 'bridges', StyleRule[]> {
  const casingWidth = interpolateStops({ 10: 0.7, 14: 1.1, 17: 1.8 }, zoom);

  function createPass(condition: string, part: 'fill' | 'casing', attributes?: Symbolizer['attributes']): StyleRule[] {
    return ROAD_KINDS.map((kind) => {
      const width = interpolateStops(ROAD_STYLES[kind].widths, zoom) + (part === 'casing' ? casingWidth : 0);
      return {
        kinds: [kind],
        condition,
        symbolizers: [createStroke(palette[ROAD_STYLES[kind][part]], width, attributes)],
      };
    });
  }

  return {
    tunnels: createPass(`[structure] = 'tunnel'`, 'fill', { 'stroke-opacity': 0.5, 'stroke-linecap': 'butt' }),
    surface: (['casing', 'fill'] as const).flatMap((part) => createPass(`not ([structure] = 'tunnel')`, part)),
    bridges: [
      ...createPass(`[structure] = 'bridge'`, 'casing', { 'stroke-linecap': 'butt' }),
      ...createPass(`[structure] = 'bridge'`, 'fill'),
    ],
  };
}

/** Returns everything below the labels, bottom first. */
export function createGeometryLayers(palette: Palette, zoom: number): StyleLayer[] {
  function createAreaRule(kind: AreaKind, ...outline: Symbolizer[]): StyleRule {
    return {
      kinds: [kind],
      symbolizers: [{ type: 'Polygon', attributes: { fill: palette[kind], clip: true } }, ...outline],
    };
  }

  /** `dashes` are multiples of the line width. */
  function createLineRule(kind: LineKind, color: string, widths: ZoomStops, dashes?: number[]): StyleRule {
    const width = interpolateStops(widths, zoom);
    const attributes = dashes && {
      'stroke-dasharray': dashes.map((dash) => dash * width).join(),
      'stroke-linecap': 'butt',
    };
    return { kinds: [kind], symbolizers: [createStroke(color, width, attributes)] };
  }

  const roads = createRoadRules(palette, zoom);
  const buildingOutline = zoom >= 16 ? [createStroke(palette.buildingOutline, 0.6)] : [];
  return [
    { name: 'land', rules: [createAreaRule('land'), createAreaRule('water'), createAreaRule('island')] },
    { name: 'areas', rules: AREA_KINDS.map((kind) => createAreaRule(kind)) },
    {
      name: 'lines',
      rules: [
        createLineRule('stream', palette.waterway, { 13: 0.6, 16: 1.6, 19: 5 }),
        createLineRule('river', zoom < 13 ? palette.waterway : palette.water, { 8: 0.8, 13: 2.6, 16: 7, 19: 24 }),
      ],
    },
    { name: 'areas', rules: [createAreaRule('water'), createAreaRule('pier')] },
    { name: 'lines', rules: roads.tunnels },
    { name: 'buildings', rules: [createAreaRule('building', ...buildingOutline)] },
    {
      name: 'lines',
      rules: [
        createLineRule('border', palette.border, { 4: 0.6, 14: 1.4 }, [4, 2, 1, 2]),
        createLineRule('ferry', palette.ferry, { 11: 0.6, 16: 1.1 }, [5, 4]),
        createLineRule('pier', palette.pier, { 14: 1.2, 16: 3, 19: 16 }),
        createLineRule('runway', palette.buildingOutline, { 11: 1.5, 14: 7, 19: 120 }),
        createLineRule('footway', palette.footway, { 15: 0.8, 19: 2.2 }, [2, 1.5]),
        createLineRule('track', palette.trail, { 13: 0.5, 16: 1.2, 19: 2.6 }, [7, 2]),
        createLineRule('trail', palette.trail, { 12: 0.7, 16: 1.4, 19: 2.4 }, [2.6, 1.8]),
        ...roads.surface,
        createLineRule('rail', palette.rail, { 9: 0.6, 15: 1.2, 19: 2.6 }),
        ...(zoom >= 14 ? [createLineRule('rail', palette.rail, { 14: 3.6, 19: 8 }, [0.22, 2.4])] : []),
        ...roads.bridges,
        createLineRule('aerialway', palette.arrow, { 12: 0.5, 17: 1.1 }),
      ],
    },
  ];
}
