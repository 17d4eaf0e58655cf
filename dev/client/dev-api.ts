import { create } from 'axios';

import { getServerOrigin } from '@/platform/server-origin';

import type { DevState } from '../dev-state';

export const devApi = create({ baseURL: `${getServerOrigin()}/dev` });

export async function fetchDevState(): Promise<DevState> {
  return (await devApi.get<DevState>('/state')).data;
}
