import {
  type Bounds,
  computeAreaKm2,
  formatArea,
  intersectBounds,
  joinMetadata,
  MAX_OFFLINE_AREA_KM2,
  type Region,
} from '@waypact/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useAreaEstimate, useOfflineAreas } from '@/api/offline-areas';
import { useAccountModule } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { ButtonRow } from '@/components/button';
import { MapCard } from '@/components/map/map-screen-layout';
import { NameDialog } from '@/components/name-dialog';
import { Notice } from '@/components/notice';
import { Column } from '@/components/stack';
import { ErrorNotice } from '@/components/states';
import { usePreference } from '@/platform/preferences';
import { RESERVED_DISK_BYTES } from '@/sync/offline-maps/area-download';
import { computeTotalBytes, MAX_OFFLINE_TOTAL_BYTES, offlineAreaModule } from '@/sync/offline-maps/offline-area-module';

import { DOWNLOAD_ERROR_MESSAGES, formatBytes, MESSAGE_BY_FAILURE } from './area-text';

interface SelectionCardProps {
  selection: Bounds;
  region: Region;
  initialName: string;
  onClear(): void;
}

/** The selected rectangle's area and size, and the reason if it cannot be downloaded. */
export function SelectionCard({ selection, region, initialName, onClear }: SelectionCardProps): ReactNode {
  const controller = useAccountModule(offlineAreaModule);
  const [units] = usePreference('units');
  const usedBytes = computeTotalBytes(useOfflineAreas());
  const [isNaming, setIsNaming] = useState(false);
  const bounds = intersectBounds(selection, region.bounds);
  const areaKm2 = computeAreaKm2(selection);
  const isTooLarge = areaKm2 > MAX_OFFLINE_AREA_KM2;
  const { data: estimate, error, isLoading, refetch } = useAreaEstimate(isTooLarge ? undefined : bounds);
  const summary = joinMetadata(formatArea(areaKm2, units), estimate && `about ${formatBytes(estimate.sizeBytes)}`);

  function findProblem(): string | undefined {
    if (isTooLarge) return `An area can be at most ${formatArea(MAX_OFFLINE_AREA_KM2, units)}. Choose a smaller one.`;
    if (!bounds) return 'Waypact has no detailed map of this area, so there is nothing to download.';
    if (!estimate) return undefined;
    if (usedBytes + estimate.sizeBytes > MAX_OFFLINE_TOTAL_BYTES) return MESSAGE_BY_FAILURE['total-limit'];
    return estimate.sizeBytes > estimate.freeBytes - RESERVED_DISK_BYTES
      ? MESSAGE_BY_FAILURE['storage-full']
      : undefined;
  }

  async function startDownload(name: string): Promise<void> {
    await controller.addArea(name, bounds!, region.id);
    setIsNaming(false);
    router.dismissTo('/offline-maps');
  }

  const problem = findProblem();
  return (
    <MapCard
      footer={
        <ButtonRow
          actions={[
            { label: 'Redraw', variant: 'outlined', onPress: onClear },
            {
              label: 'Continue',
              isBusy: isLoading,
              disabled: !estimate || problem !== undefined,
              onPress: () => setIsNaming(true),
            },
          ]}
        />
      }
    >
      <Column aria-live="polite">
        <AppText variant="overline">Selected area</AppText>
        <AppText variant="header">{summary}</AppText>
        {!problem && bounds && computeAreaKm2(bounds) < areaKm2 && (
          <AppText variant="secondary">Part of it has no detailed map, and is left out.</AppText>
        )}
      </Column>
      {problem && <Notice tone="warning" message={problem} />}
      <ErrorNotice error={error} messages={DOWNLOAD_ERROR_MESSAGES} onRetry={refetch} />
      {isNaming && (
        <NameDialog
          title="Name this area"
          label="Name"
          submitLabel="Download"
          initialName={initialName}
          hint={summary}
          onSubmit={startDownload}
          onClose={() => setIsNaming(false)}
        />
      )}
    </MapCard>
  );
}
