import { createRequire } from 'node:module';
import path from 'node:path';

import type { Extent } from './projection';

type Callback<Result> = (error: Error | null, result: Result) => void;

interface MapnikImage {
  encode(format: string, callback: Callback<Buffer>): void;
}

export interface MapnikMap {
  extent: Extent;
  fromString(styleXml: string, options: { strict: boolean; base: string }, callback: Callback<MapnikMap>): void;
  render(image: MapnikImage, options: { scale: number; buffer_size: number }, callback: Callback<MapnikImage>): void;
}

/** The part of `@mapnik/mapnik` that the server uses. The package ships no type declarations. */
interface Mapnik {
  Map: new (widthPx: number, heightPx: number) => MapnikMap;
  Image: new (widthPx: number, heightPx: number) => MapnikImage;
  Datasource: new (parameters: Record<string, string>) => {
    featureset(): { next(): { toJSON(): string } | undefined } | undefined;
  };
  settings: { paths: { mapnik_index: string } };
  fonts(): string[];
  clearCache(): void;
  register_default_input_plugins(): void;
  register_default_fonts(): void;
  register_fonts(directory: string): void;
}

const require = createRequire(import.meta.url);
const GEIST_VARIANTS = ['400Regular', '400Regular_Italic', '500Medium', '600SemiBold'];

let runtime: { mapnik: Mapnik; fallbackFontNames: string[] } | undefined;

/** Loads the native module on first use, so that a server with no region does not map it into memory. */
export function loadMapnik(): NonNullable<typeof runtime> {
  if (runtime) return runtime;
  const mapnik: Mapnik = require('@mapnik/mapnik');
  // Loading has registered the fonts in MAPNIK_FONT_PATH, and no others.
  const fallbackFontNames = ['DejaVu Sans Book', ...mapnik.fonts().filter((name) => name.endsWith(' Regular'))];
  mapnik.register_default_input_plugins();
  mapnik.register_default_fonts();
  const geistDirectory = path.dirname(require.resolve('@expo-google-fonts/geist'));
  for (const variant of GEIST_VARIANTS) mapnik.register_fonts(path.join(geistDirectory, variant));
  runtime = { mapnik, fallbackFontNames };
  return runtime;
}
