import type pg from 'pg';

import type { Queryable } from './client';

/** Declares a prepared statement for a hot path: PostgreSQL parses `text` once per connection. */
export function defineStatement<Values extends unknown[], Row extends pg.QueryResultRow>(
  name: string,
  text: string,
): (db: Queryable, ...values: Values) => Promise<Row[]> {
  return async (db, ...values) => (await db.$client.query<Row>({ name, text, values })).rows;
}

/** Returns an SQL expression that formats the timestamp `column` as ISO 8601 in UTC. */
export function formatSqlTimestamp(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
