import {
  type Coordinates,
  getTileRanges,
  type ItemList,
  type Place,
  type Route,
  type TileAddress,
  type TileTheme,
  type TravelMode,
} from '@waypact/core';

import type { ApiClient } from './test-users';

export function formatQuery(parameters: object): string {
  return new URLSearchParams(Object.entries(parameters)).toString();
}

export function formatRoutePath(mode: TravelMode, from: Coordinates, to: Coordinates): string {
  return `/route?mode=${mode}&from=${from.lat},${from.lon}&to=${to.lat},${to.lon}`;
}

export function formatTilePath({ z, x, y }: TileAddress, theme: TileTheme = 'light'): string {
  return `/tiles/${theme}/${z}/${x}/${y}.png`;
}

export function getTileAt({ lat, lon }: Coordinates, z: number): TileAddress {
  const { maxX, maxY } = getTileRanges({ north: lat, south: lat, east: lon, west: lon }, z)[0]!;
  return { z, x: maxX, y: maxY };
}

export function fetchRoute(client: ApiClient, mode: TravelMode, from: Coordinates, to: Coordinates): Promise<Route> {
  return client.requestBody('GET', formatRoutePath(mode, from, to));
}

export async function fetchPlaces(client: ApiClient, q: string, origin?: Coordinates): Promise<Place[]> {
  const query = formatQuery({ q, ...(origin && { lat: origin.lat, lon: origin.lon }) });
  return (await client.requestBody<ItemList<Place>>('GET', `/search?${query}`)).items;
}
