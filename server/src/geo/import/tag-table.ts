import type { Tags } from './osm-reader';

export interface TagMatch<Entry> {
  entry: Entry;
  key: string;
  value: string;
}

/**
 * Returns a function that finds the first entry of `table` that matches a feature's tags. A table key lists
 * selectors, separated by spaces: `natural=wood,scrub` matches those values, and `shop=*` any value but `no`.
 * An undefined entry excludes its features from the later entries.
 */
export function defineTagTable<Entry>(
  table: Record<string, Entry | undefined>,
): (tags: Tags) => TagMatch<Entry> | undefined {
  const rowsByTag = new Map<string, Map<string, { entry?: Entry; index: number }>>();
  Object.entries(table).forEach(([selectors, entry], index) => {
    for (const selector of selectors.split(' ')) {
      const [key, values] = selector.split('=') as [string, string];
      if (!rowsByTag.has(key)) rowsByTag.set(key, new Map());
      for (const value of values.split(',')) rowsByTag.get(key)!.set(value, { entry, index });
    }
  });

  return (tags) => {
    let match: (Partial<TagMatch<Entry>> & { index: number }) | undefined;
    for (const key in tags) {
      const value = tags[key]!;
      const rows = rowsByTag.get(key);
      const row = rows?.get(value) ?? rows?.get('*');
      if (row && value !== 'no' && (!match || row.index < match.index)) match = { ...row, key, value };
    }
    return match?.entry === undefined ? undefined : (match as TagMatch<Entry>);
  };
}
