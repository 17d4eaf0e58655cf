import { GpxError } from './document';

/** A part of a GPX file, made well-formed by repeating the elements that are open at its ends. */
export interface GpxFragment {
  xml: string;
  /** The part's range in the file's text. */
  startIndex: number;
  endIndex: number;
  /** The first `trkseg` continues the last one of the previous fragment. */
  continuesSegment: boolean;
}

const FRAGMENT_LENGTH = 32_768;
/** Matches a comment, CDATA, a processing instruction, or a tag, whose name and leading slash it captures. */
const MARKUP_PATTERN =
  /<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:\]\]>|$)|<\?[^]*?(?:\?>|$)|<(\/?)([^\s<>/!]+)(?=[\s/>])[^<>"']*(?:(?:"[^"<]*"|'[^'<]*')[^<>"']*)*>/g;
const ROOT_NAME_PATTERN = /(^|:)gpx$/;
const SEGMENT_PATH_PATTERN = /[/:]trk\/(.+:)?trkseg$/;
const CONTAINER_NAME_PATTERN = /(^|:)(gpx|rte|trk|trkseg)$/;

function canSplitInside(openNames: string[]): boolean {
  return openNames.length > 0 && openNames.length <= 3 && openNames.every((name) => CONTAINER_NAME_PATTERN.test(name));
}

/**
 * fast-xml-parser is synchronous and builds a whole tree. Feeding it small fragments bounds its memory use, and lets
 * the caller yield to the UI between them.
 */
export function* splitGpxText(text: string): Generator<GpxFragment> {
  if (!/^\s*</.test(text)) throw new GpxError('not_xml', 'text does not start with markup');
  const openNames: string[] = [];
  let reopenedNames: string[] = [];
  // Some exporters write blank lines before the XML declaration, which XML forbids.
  let startIndex = text.indexOf('<');
  let hasRoot = false;
  let hasRootEndTag = false;

  function createFragment(endIndex: number, unclosedNames: string[]): GpxFragment {
    const startTags = reopenedNames.map((name) => `<${name}>`);
    const endTags = unclosedNames.map((name) => `</${name}>`).reverse();
    return {
      xml: startTags.join('') + text.slice(startIndex, endIndex) + endTags.join(''),
      startIndex,
      endIndex,
      continuesSegment: SEGMENT_PATH_PATTERN.test(reopenedNames.join('/')),
    };
  }

  for (const { 0: markup, 1: slash, 2: name, index } of text.matchAll(MARKUP_PATTERN)) {
    if (name === undefined) continue;
    if (slash) {
      openNames.pop();
      hasRootEndTag = ROOT_NAME_PATTERN.test(name);
      continue;
    }
    if (!hasRoot && !ROOT_NAME_PATTERN.test(name)) throw new GpxError('not_gpx', `root element is <${name}>`);
    hasRoot = true;
    if (index - startIndex >= FRAGMENT_LENGTH && canSplitInside(openNames)) {
      yield createFragment(index, openNames);
      reopenedNames = [...openNames];
      startIndex = index;
    }
    if (!markup.endsWith('/>')) openNames.push(name);
    else if (openNames.length === 0) hasRootEndTag = true;
  }
  if (!hasRootEndTag) throw new GpxError('truncated', 'text ends before </gpx>');
  // Loggers pad their files with NUL bytes, and DOS tools add a Ctrl-Z.
  yield { ...createFragment(text.lastIndexOf('>') + 1, []), endIndex: text.length };
}
