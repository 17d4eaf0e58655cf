import { TILE_SIZE_PX, type TileTheme } from '@waypact/core';
import XmlBuilder from 'fast-xml-builder';

import { createGeometryLayers } from './geometry-style';
import { createLabelLayers } from './label-style';
import { getLayerFileName } from './layers';
import { PALETTES } from './palettes';
import { FONT_NAMES, type StyleRule, type Symbolizer } from './style-rules';

const PROJECTION = 'epsg:3857';
/** Adjacent tiles must resolve the label collisions along their common edge alike. */
export const LABEL_BUFFER_PX = TILE_SIZE_PX / 2;
/** Half the widest road. */
const GEOMETRY_BUFFER_PX = 48;

const xmlBuilder = new XmlBuilder({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  suppressBooleanAttributes: false,
});

function createElement(name: string, attributes: Symbolizer['attributes'], content: object[] | string = []): object {
  return { [name]: typeof content === 'string' ? [{ '#text': content }] : content, ':@': attributes };
}

function createRuleElement({ kinds, condition = 'true', symbolizers }: StyleRule, zoom: number): object {
  const kindCondition = kinds.map((kind) => `[kind] = '${kind}'`).join(' or ');
  return createElement('Rule', {}, [
    createElement('Filter', {}, `(${kindCondition}) and [minZoom] le ${zoom} and (${condition})`),
    ...symbolizers.map(({ type, attributes }) =>
      createElement(`${type}Symbolizer`, attributes, ['Text', 'Shield'].includes(type) ? '[name]' : []),
    ),
  ]);
}

export interface StyleResources {
  /** The layer files that the region has. */
  layerFileNames: string[];
  /** Fonts for the characters that Geist lacks. */
  fallbackFontNames: string[];
}

/** Returns the Mapnik XML for one theme and zoom. Layer paths are relative to the region's layer directory. */
export function createStyleXml(theme: TileTheme, zoom: number, resources: StyleResources): string {
  const fontSetElements = Object.entries(FONT_NAMES).map(([name, fontName]) =>
    createElement(
      'FontSet',
      { name },
      [fontName, ...resources.fallbackFontNames].map((faceName) => createElement('Font', { 'face-name': faceName })),
    ),
  );
  const layers = [
    ...createGeometryLayers(PALETTES[theme], zoom).map((layer) => ({ ...layer, bufferPx: GEOMETRY_BUFFER_PX })),
    ...createLabelLayers(theme, zoom).map((layer) => ({ ...layer, bufferPx: LABEL_BUFFER_PX })),
  ];
  const layerElements = layers.flatMap(({ name, rules, bufferPx }, layerIndex) => {
    const fileName = getLayerFileName(name, zoom);
    if (rules.length === 0 || !resources.layerFileNames.includes(fileName)) return [];
    const styleNames = rules.map((_rule, ruleIndex) => `${layerIndex}-${ruleIndex}`);
    return [
      ...rules.map((rule, index) =>
        createElement('Style', { name: styleNames[index] }, [createRuleElement(rule, zoom)]),
      ),
      createElement('Layer', { name, srs: PROJECTION, 'cache-features': true, 'buffer-size': bufferPx }, [
        ...styleNames.map((styleName) => createElement('StyleName', {}, styleName)),
        createElement('Datasource', {}, [
          createElement('Parameter', { name: 'type' }, 'geojson'),
          createElement('Parameter', { name: 'file' }, fileName),
        ]),
      ]),
    ];
  });
  return xmlBuilder.build([createElement('Map', { srs: PROJECTION }, [...fontSetElements, ...layerElements])]);
}
