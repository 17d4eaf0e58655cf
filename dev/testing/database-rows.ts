import type { Database } from '@waypact/server/db/client';

/** Returns the rows of every table in every schema as text, keyed by the table's qualified name. */
export async function dumpTables({ $client: pool }: Database): Promise<Record<string, string>> {
  const { rows: tables } = await pool.query<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const textByTable: Record<string, string> = {};
  for (const { name } of tables) {
    const { rows } = await pool.query(`select string_agg(r::text, E'\\n' order by r::text) as text from ${name} r`);
    textByTable[name] = rows[0].text ?? '';
  }
  return textByTable;
}

export async function findTablesContaining(db: Database, text: string): Promise<string[]> {
  const entries = Object.entries(await dumpTables(db));
  return entries.filter(([, rows]) => rows.includes(text)).map(([name]) => name).sort();
}
