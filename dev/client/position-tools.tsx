import {
  type Coordinates,
  decodePolyline,
  type ItemList,
  type Place,
  type Plan,
  type Route,
  type TravelMode,
} from '@waypact/core';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/app-text';
import { FormField } from '@/components/form-field';
import type { Account } from '@/sync/account';
import { planModule } from '@/sync/plans/plan-module';

import { devApi } from './dev-api';
import type { SimulatedLocationSource } from './simulated-location-source';
import { ToolbarActions } from './toolbar-actions';

const SPEED_MPS_BY_MODE: Record<TravelMode, number> = { walk: 2, drive: 14 };

interface PositionToolsProps {
  account: Account;
  location: SimulatedLocationSource;
}

export function PositionTools({ account, location }: PositionToolsProps): ReactNode {
  const [query, setQuery] = useState('');

  async function findPlace(): Promise<Place> {
    if (!query.trim()) throw new Error('Type a place name or coordinates first.');
    const params = { q: query, ...location.getPosition() };
    const [place] = (await account.api.get<ItemList<Place>>('/search', { params })).data.items;
    if (!place) throw new Error(`No place matches "${query}".`);
    return place;
  }

  function getActivePlan(): Plan {
    const { plans } = account.getModule(planModule).store.getState();
    const [plan] = Object.values(plans)
      .filter(({ status }) => status === 'active')
      .sort((first, second) => second.startedAt!.localeCompare(first.startedAt!));
    if (!plan) throw new Error('Start a group trip first.');
    return plan;
  }

  async function travelThrough(stops: Coordinates[], mode: TravelMode): Promise<void> {
    const path = [location.getPosition()!];
    for (const { lat, lon } of stops) {
      const from = path.at(-1)!;
      const params = { mode, from: `${from.lat},${from.lon}`, to: `${lat},${lon}` };
      path.push(...decodePolyline((await account.api.get<Route>('/route', { params })).data.polyline), { lat, lon });
    }
    location.followPath(path, SPEED_MPS_BY_MODE[mode]);
  }

  async function moveOtherMembers(): Promise<void> {
    const { id: planId, members } = getActivePlan();
    const userIds = members.map(({ userId }) => userId).filter((userId) => userId !== account.userId);
    await devApi.put('/member-simulation', { planId, userIds });
  }

  return (
    <>
      <FormField
        label="Simulated position"
        placeholder="Place name or lat, lon"
        value={query}
        onChangeText={setQuery}
      />
      <ToolbarActions
        actions={{
          Jump: async () => location.setPosition(await findPlace()),
          Walk: async () => travelThrough([await findPlace()], 'walk'),
          Drive: async () => travelThrough([await findPlace()], 'drive'),
          Halt: async () => location.followPath([], 0),
        }}
      />
      <AppText variant="label">Along the group trip</AppText>
      <ToolbarActions
        actions={{
          'Move me': async () =>
            travelThrough(getActivePlan().checkpoints, account.preferences.store.getState().travelMode),
          'Move others': moveOtherMembers,
          'Stop others': () => devApi.put('/member-simulation', { userIds: [] }),
        }}
      />
    </>
  );
}
