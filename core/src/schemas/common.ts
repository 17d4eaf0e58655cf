import * as z from 'zod';

/** Lower-cased, because PostgreSQL returns UUIDs in lower case and identifiers are compared as strings. */
export const idSchema = z.guid().toLowerCase();
/** PostgreSQL has no year 0, and does not read the six-digit years that `toISOString` writes after 9999. */
export const timestampSchema = z.iso.datetime({ offset: true }).refine((text) => {
  const year = new Date(text).getUTCFullYear();
  return year >= 1 && year <= 9999;
}, 'year must be between 1 and 9999');
/** Bounded by PostgreSQL's `integer`. */
export const versionSchema = z.int32().min(1);

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const travelModeSchema = z.enum(['drive', 'walk']);
export type TravelMode = z.infer<typeof travelModeSchema>;

export const unitSystemSchema = z.enum(['metric', 'imperial']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

// With the `u` flag a surrogate pair is one code point, so the range matches lone surrogates only.
export const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

/** Text that PostgreSQL can store. Every free-text input derives from this schema. */
export const textSchema = z
  .string()
  .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'must not contain NUL or a lone surrogate');

/** Trimmed, non-empty text of at most `maxLength` characters. */
export function createNameSchema(maxLength: number): z.ZodString {
  return textSchema.trim().min(1).max(maxLength);
}

export interface ItemList<Item> {
  items: Item[];
  nextCursor?: string | null;
}

export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<ItemList<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullish() });
}
