import { createRequire } from 'node:module';

import { GlobalFonts } from '@napi-rs/canvas';

const require = createRequire(import.meta.url);

/** Fontsource splits each font into subsets, and lists their CSS unicode ranges. */
const UNICODE_RANGES_BY_FONT: Record<string, Record<string, string>> = {
  'noto-emoji': require('@fontsource-variable/noto-emoji/unicode.json'),
  'noto-sans-jp': require('@fontsource-variable/noto-sans-jp/unicode.json'),
  'noto-sans-sc': require('@fontsource-variable/noto-sans-sc/unicode.json'),
  'noto-sans-kr': require('@fontsource-variable/noto-sans-kr/unicode.json'),
};

/** Converts `U+23,U+30-39` to a character class. */
function createRangePattern(unicodeRange: string): RegExp {
  return new RegExp(`[${unicodeRange.replace(/,?(?:U\+)?([\da-f]+)/gi, '\\u{$1}')}]`, 'u');
}

/** Registers Geist and the fallback fonts that `text` needs. Returns their CSS family list, then the system's. */
export function registerFonts(text: string): string {
  const systemFamilies = GlobalFonts.families.map(({ family }) => family);
  const fontFiles = ['@expo-google-fonts/geist/600SemiBold/Geist_600SemiBold.ttf'];
  const nonLatinText = text.replace(/[\0-\xFF]/g, '');
  for (const [fontName, rangesBySubset] of Object.entries(UNICODE_RANGES_BY_FONT)) {
    for (const [subset, unicodeRange] of Object.entries(rangesBySubset)) {
      if (!createRangePattern(unicodeRange).test(nonLatinText)) continue;
      fontFiles.push(
        `@fontsource-variable/${fontName}/files/${fontName}-${subset.replace(/[[\]]/g, '')}-wght-normal.woff2`,
      );
    }
  }
  // A family holds one face per weight, so each file is a family of its own.
  for (const fontFile of fontFiles) GlobalFonts.registerFromPath(require.resolve(fontFile), fontFile);
  return [...fontFiles, ...systemFamilies].map((family) => `"${family}"`).join();
}
