import { type Coordinates, formatCoordinates, type Place } from '@waypact/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '@/api/client';
import { useAddress } from '@/api/places';
import { useIsOffline } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Column, Row } from '@/components/stack';

import { formatCategory } from './place-text';

/** A search result, or a point that the user chose on the map. */
export type Pin = Place | Coordinates;

interface PinDescription {
  name: string;
  overline: string;
  /** The address, or the reason that there is none. */
  addressLine: string | null;
  coordinates: Coordinates;
}

export function usePinDescription(pin: Pin): PinDescription {
  const isOffline = useIsOffline();
  const { data: address, error, isPending } = useAddress(pin, !('name' in pin));
  const coordinates = { lat: pin.lat, lon: pin.lon };
  if ('name' in pin) {
    const overline = formatCategory(pin.category);
    return { name: pin.name, overline, addressLine: pin.address ?? pin.locality, coordinates };
  }
  if (address) return { name: address.split(',')[0]!, overline: 'Dropped pin', addressLine: address, coordinates };

  let addressLine = 'No address found here';
  if (hasErrorCode(error, 'unreachable') || (isPending && isOffline)) addressLine = 'Addresses need internet';
  else if (isPending) addressLine = 'Finding the address…';
  return { name: 'Pinned location', overline: 'Dropped pin', addressLine, coordinates };
}

export function PinDetails({ description, action }: { description: PinDescription; action?: ReactNode }): ReactNode {
  const { name, overline, addressLine, coordinates } = description;
  return (
    <Row gap={8} style={styles.details}>
      <Column aria-live="polite" isFlexible>
        <AppText variant="overline">{overline}</AppText>
        <AppText role="heading" aria-level={2} variant="header" maxFontSizeMultiplier={1.4}>
          {name}
        </AppText>
        {addressLine ? <AppText variant="secondary">{addressLine}</AppText> : null}
        <AppText variant="secondary" selectable>
          {formatCoordinates(coordinates)}
        </AppText>
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ details: { alignItems: 'flex-start' } });
