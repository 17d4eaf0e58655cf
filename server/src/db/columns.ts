import { customType } from 'drizzle-orm/pg-core';

/** Options for `timestamp()` columns. Millisecond precision round-trips through `Date`. */
export const UTC_MILLISECONDS = { withTimezone: true, precision: 3 } as const;

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
