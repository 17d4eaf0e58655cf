import { decodePolyline, formatDistance, formatMovingTime, joinMetadata } from '@waypact/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { formatDateWithWeekday } from '@/components/date-text';
import { Pill } from '@/components/notice';
import { RouteBanner } from '@/components/route-banner';
import { Column } from '@/components/stack';
import { TouchTarget } from '@/components/touch-target';
import { usePreference } from '@/platform/preferences';
import type { DeviceTrip } from '@/sync/trips/trip-module';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { TripMenu } from './trip-menu';

export function TripCard({ trip }: { trip: DeviceTrip }): ReactNode {
  const [units] = usePreference('units');
  const duration = trip.movingSec > 0 ? formatMovingTime(trip.movingSec) : 'Duration unknown';
  return (
    <Card style={styles.card}>
      <TouchTarget onPress={() => router.push(`/trips/${trip.id}`)}>
        <RouteBanner lines={trip.preview.map(decodePolyline)} style={styles.banner} />
        <Column style={styles.details}>
          <AppText variant="bodyStrong">{trip.name}</AppText>
          <AppText variant="secondary">
            {joinMetadata(formatDateWithWeekday(trip.startedAt), formatDistance(trip.distanceM, units), duration)}
          </AppText>
        </Column>
        {!trip.isUploaded && (
          <View style={styles.uploadStatus}>
            <Pill label="Not uploaded yet" tone="warning" icon="upload-cloud" />
          </View>
        )}
      </TouchTarget>
      <View style={styles.menu}>
        {/* The list recycles cards. Without the key, an open dialog could pass to another trip. */}
        <TripMenu key={trip.id} trip={trip} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  banner: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  details: { paddingVertical: SPACE[12], paddingLeft: SPACE[16], paddingRight: SIZE.touchTarget + SPACE[8] },
  uploadStatus: { position: 'absolute', top: SPACE[8], left: SPACE[8] },
  menu: { position: 'absolute', right: SPACE[4], bottom: SPACE[12] },
});
