import { collectPhotoKeys, type Plan } from '@waypact/core';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { usePhoto } from '@/api/photos';
import { ActionMenu } from '@/components/action-menu';
import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/button';
import { Pill } from '@/components/notice';
import { Overlay } from '@/components/overlay';
import { Column, Row } from '@/components/stack';
import { EmptyState } from '@/components/states';
import { useReportActions } from '@/features/reports/use-report-actions';
import { createThemedStyles } from '@/theme/styles';
import { SPACE } from '@/theme/tokens';

import { getPhotoPlaceholder } from './photo-placeholders';
import { ZoomableView } from './zoomable-view';

interface PhotoViewerProps {
  plan: Plan;
  checkpointName: string;
  photoKeys: string[];
  /** One of `photoKeys`. */
  photoKey: string;
  onSelect(photoKey: string): void;
  onClose(): void;
}

export function PhotoViewer({
  plan,
  checkpointName,
  photoKeys,
  photoKey,
  onSelect,
  onClose,
}: PhotoViewerProps): ReactNode {
  const styles = useStyles();
  const thumbnailQuery = usePhoto({ planId: plan.id, photoKey }, 'thumbnail');
  const fullQuery = usePhoto({ planId: plan.id, photoKey }, 'full');
  const report = useReportActions('photo', photoKey);
  const placeholder = getPhotoPlaceholder(fullQuery.data ? fullQuery : thumbnailQuery, report.isHidden);
  const index = photoKeys.indexOf(photoKey);

  function selectAdjacentPhoto(step: number): void {
    onSelect(photoKeys[index + step] ?? photoKey);
  }

  return (
    <Overlay label={`Photos of ${checkpointName}`} onClose={onClose}>
      <SafeAreaView style={styles.viewer}>
        <Row gap={12} style={styles.bar}>
          <IconButton icon="x" label="Close photo" variant="tonal" onPress={onClose} />
          <Column isFlexible>
            <AppText role="heading" aria-level={2} variant="bodyStrong">
              {checkpointName}
            </AppText>
          </Column>
          {collectPhotoKeys(plan).includes(photoKey) && (
            <ActionMenu title={`Photo ${index + 1}`} actions={[report.menuAction]} />
          )}
        </Row>
        <Column isFlexible style={styles.centered}>
          {placeholder ? (
            <EmptyState
              {...placeholder}
              action={
                report.isHidden
                  ? { label: 'Show photo', onPress: report.menuAction.onPress }
                  : fullQuery.isError
                    ? { label: 'Retry', onPress: fullQuery.refetch }
                    : undefined
              }
            />
          ) : (
            <>
              <ZoomableView key={photoKey} onSwipe={selectAdjacentPhoto}>
                <Image
                  accessibilityLabel={`Photo ${index + 1} of ${checkpointName}`}
                  source={fullQuery.data?.uri ?? thumbnailQuery.data?.uri}
                  contentFit="contain"
                  cachePolicy="none"
                  allowDownscaling={false}
                  style={StyleSheet.absoluteFill}
                />
              </ZoomableView>
              {!fullQuery.data && (
                <View role="status" style={styles.status}>
                  <Pill
                    icon={fullQuery.isError ? 'cloud-off' : 'download-cloud'}
                    label={fullQuery.isError ? 'Full size needs internet' : 'Loading full size'}
                  />
                </View>
              )}
            </>
          )}
        </Column>
        {photoKeys.length > 1 && (
          <Row gap={24} style={[styles.bar, styles.centered]}>
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              variant="tonal"
              disabled={index === 0}
              onPress={() => selectAdjacentPhoto(-1)}
            />
            <AppText variant="label" aria-live="polite">
              {index + 1} of {photoKeys.length}
            </AppText>
            <IconButton
              icon="chevron-right"
              label="Next photo"
              variant="tonal"
              disabled={index === photoKeys.length - 1}
              onPress={() => selectAdjacentPhoto(1)}
            />
          </Row>
        )}
      </SafeAreaView>
      {report.dialog}
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.background },
  bar: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE[12] },
  centered: { justifyContent: 'center' },
  status: { position: 'absolute', bottom: SPACE[12], alignSelf: 'center' },
}));
