import { type Coordinates, coordinatesSchema } from '@waypact/core';
import { type Href, Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import * as z from 'zod';

export interface Destination extends Coordinates {
  name: string;
}

const degreesSchema = z.string().trim().min(1).transform(Number);
const destinationParamsSchema = z.object({
  name: z.string().trim().min(1).catch('your destination'),
  lat: degreesSchema.pipe(coordinatesSchema.shape.lat),
  lon: degreesSchema.pipe(coordinatesSchema.shape.lon),
});

export function getDestinationHref(pathname: '/directions' | '/navigation', { name, lat, lon }: Destination): Href {
  return { pathname, params: { name, lat: lat.toFixed(6), lon: lon.toFixed(6) } };
}

/** Reads the destination from the address. An address without valid coordinates leads to the map. */
export function DestinationFromParams({ children }: { children(destination: Destination): ReactNode }): ReactNode {
  const { name, lat, lon } = useLocalSearchParams();
  const destination = destinationParamsSchema.safeParse({ name, lat, lon }).data;
  return destination ? children(destination) : <Redirect href="/" />;
}
