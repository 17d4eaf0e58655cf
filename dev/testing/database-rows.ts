import type { Database } from '@waypact/server/db/client';

/** Returns the rows of each table, in any schema, whose qualified name matches `namePattern`, as text by that name. */
export async function dumpTables({ $client: pool }: Database, namePattern = /./): Promise<Record<string, string>> {
  const { rows: tables } = await pool.query<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const columns = tables
    .filter(({ name }) => namePattern.test(name))
    .map(
      ({ name }) => `(select coalesce(string_agg(r::text, E'\\n' order by r::text), '') from ${name} r) as "${name}"`,
    );
  return (await pool.query(`select ${columns.join(', ')}`)).rows[0];
}

export async function findTablesContaining(db: Database, text: string): Promise<string[]> {
  const entries = Object.entries(await dumpTables(db));
  return entries
    .filter(([, rows]) => rows.includes(text))
    .map(([name]) => name)
    .sort();
}

export async function countBlockedQueries({ $client: pool }: Database): Promise<number> {
  const query = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return (await pool.query(query)).rows.length;
}
