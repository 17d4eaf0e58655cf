import type { ServerContext } from '../context';

export async function checkHealth({ db }: ServerContext): Promise<{ status: 'ok' }> {
  await db.$client.query('select 1');
  return { status: 'ok' };
}
