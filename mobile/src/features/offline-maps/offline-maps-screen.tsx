import { computeAreaKm2, formatArea, joinMetadata } from '@waypact/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useOfflineAreas } from '@/api/offline-areas';
import { useAccountModule } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Button, type ButtonProps, IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { formatDate } from '@/components/date-text';
import { ConfirmDialog } from '@/components/dialog';
import { FadeIn } from '@/components/fade-in';
import { Notice, Pill } from '@/components/notice';
import { OfflineNotice } from '@/components/offline-notice';
import { Page } from '@/components/page';
import { ProgressBar } from '@/components/progress-bar';
import { Column, Row } from '@/components/stack';
import { EmptyState, ErrorNotice } from '@/components/states';
import { useAsyncAction } from '@/components/use-async-action';
import { useKeepScreenAwake } from '@/platform/keep-awake';
import { usePreference } from '@/platform/preferences';
import {
  computeTotalBytes,
  MAX_OFFLINE_TOTAL_BYTES,
  type OfflineArea,
  offlineAreaModule,
} from '@/sync/offline-maps/offline-area-module';

import { formatBytes, MESSAGE_BY_FAILURE } from './area-text';

const NEW_AREA_BUTTON: ButtonProps = {
  label: 'Download an area',
  icon: 'plus',
  onPress: () => router.push('/offline-maps/new'),
};

const PILL_BY_STATE = {
  downloading: { label: 'Downloading', tone: 'neutral', icon: 'download' },
  ready: { label: 'Ready', tone: 'primary', icon: 'check' },
  failed: { label: 'Failed', tone: 'error', icon: 'alert-circle' },
} as const;

export function OfflineMapsScreen(): ReactNode {
  const controller = useAccountModule(offlineAreaModule);
  const areas = useOfflineAreas();
  const [areaToDelete, setAreaToDelete] = useState<OfflineArea>();
  const totalBytes = computeTotalBytes(areas);
  const isCancellation = areaToDelete?.state === 'downloading';

  return (
    <Page
      title="Offline maps"
      subtitle={`${formatBytes(totalBytes)} of ${formatBytes(MAX_OFFLINE_TOTAL_BYTES)} used`}
      backHref="/settings"
      footer={areas.length > 0 && <Button {...NEW_AREA_BUTTON} />}
    >
      <OfflineNotice message="You're offline. New downloads need internet." />
      {areas.length === 0 && (
        <EmptyState
          icon="download-cloud"
          title="No offline maps yet"
          message="Download an area to see its map where there's no signal."
          action={NEW_AREA_BUTTON}
        />
      )}
      {areas.map((area) => (
        <FadeIn key={area.id}>
          <AreaCard area={area} onDelete={() => setAreaToDelete(area)} />
        </FadeIn>
      ))}
      <AppText variant="secondary" isCentered={areas.length === 0}>
        Offline, turn-by-turn driving guidance may be unavailable. Search and new routes need internet.
      </AppText>
      {areaToDelete && (
        <ConfirmDialog
          title={isCancellation ? 'Cancel this download?' : 'Delete this area?'}
          message={`The map of “${areaToDelete.name}” will be removed from this device. Other areas stay complete.`}
          confirmLabel={isCancellation ? 'Cancel download' : 'Delete'}
          cancelLabel="Keep"
          isDestructive
          onConfirm={() => controller.deleteArea(areaToDelete)}
          onClose={() => setAreaToDelete(undefined)}
        />
      )}
    </Page>
  );
}

function AreaCard({ area, onDelete }: { area: OfflineArea; onDelete(): void }): ReactNode {
  const controller = useAccountModule(offlineAreaModule);
  const [units] = usePreference('units');
  const retry = useAsyncAction(() => controller.retryDownload(area.id));
  const { name, state, failure, sizeBytes, downloadedAt } = area;
  const isDownloading = state === 'downloading';
  return (
    <Card role="group" aria-label={name}>
      <Row gap={8}>
        <Column gap={4} isFlexible>
          <Row gap={8} canWrap>
            <AppText variant="bodyStrong">{name}</AppText>
            <Pill {...PILL_BY_STATE[state]} />
          </Row>
          <AppText variant="secondary">
            {joinMetadata(
              formatBytes(sizeBytes),
              formatArea(computeAreaKm2(area), units),
              downloadedAt && formatDate(downloadedAt),
              state !== 'ready' && `${Math.floor((100 * area.storedTileCount) / area.tileCount)}% done`,
            )}
          </AppText>
        </Column>
        <IconButton
          icon={isDownloading ? 'x' : 'trash-2'}
          label={isDownloading ? `Cancel download of ${name}` : `Delete ${name}`}
          color="textSecondary"
          onPress={onDelete}
        />
      </Row>
      {isDownloading && <DownloadProgressBar area={area} />}
      {failure && (
        <Notice
          tone="error"
          message={MESSAGE_BY_FAILURE[failure]}
          action={<Button label="Retry" variant="text" onPress={retry.runAction} />}
        />
      )}
      <ErrorNotice error={retry.error} />
    </Card>
  );
}

function DownloadProgressBar({ area }: { area: OfflineArea }): ReactNode {
  // A phone suspends the app, and with it the download, when its screen locks.
  useKeepScreenAwake();
  return <ProgressBar label={`Download of ${area.name}`} fraction={area.storedTileCount / area.tileCount} />;
}
