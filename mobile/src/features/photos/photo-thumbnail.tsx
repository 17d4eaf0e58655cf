import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePhoto, useQueuedUploadCount, useUploadProgress } from '@/api/photos';
import { Icon } from '@/components/icon';
import { ProgressBar } from '@/components/progress-bar';
import { TouchTarget } from '@/components/touch-target';
import { useHiddenContent } from '@/features/reports/use-hidden-content';
import type { PhotoReference } from '@/sync/photos/photo-cache';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SPACE } from '@/theme/tokens';

import { getPhotoPlaceholder } from './photo-placeholders';

interface PhotoThumbnailProps extends PhotoReference {
  label: string;
  size: number;
  onPress(): void;
}

export function PhotoThumbnail({ planId, photoKey, label, size, onPress }: PhotoThumbnailProps): ReactNode {
  const styles = useStyles();
  const query = usePhoto({ planId, photoKey }, 'thumbnail');
  const placeholder = getPhotoPlaceholder(query, useHiddenContent().isHidden('photo', photoKey));
  const isQueued = useQueuedUploadCount([photoKey]) > 0;
  const sentFraction = useUploadProgress(photoKey);
  const uri = placeholder ? undefined : query.data?.uri;
  const statusText = isQueued ? 'Waiting to upload' : placeholder?.title;
  return (
    <View>
      <TouchTarget
        aria-label={statusText ? `${label}. ${statusText}` : label}
        onPress={onPress}
        style={[styles.tile, { width: size, height: size }]}
      >
        {uri ? (
          // A disk cache would keep a copy after the plan's photos are erased.
          <Image accessibilityLabel="" source={uri} cachePolicy="memory" style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name={placeholder?.icon ?? 'image'} size={18} color="textSecondary" />
        )}
      </TouchTarget>
      {sentFraction !== undefined ? (
        <View style={styles.progress}>
          <ProgressBar label={`Uploading ${label}`} fraction={sentFraction} />
        </View>
      ) : (
        isQueued && (
          <View style={styles.badge}>
            <Icon name="upload-cloud" size={12} color="warning" />
          </View>
        )
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceVariant,
  },
  progress: { position: 'absolute', left: SPACE[4], right: SPACE[4], bottom: SPACE[4], pointerEvents: 'none' },
  badge: {
    position: 'absolute',
    left: SPACE[4],
    bottom: SPACE[4],
    padding: SPACE[4],
    borderRadius: RADIUS.round,
    backgroundColor: colors.warningContainer,
    pointerEvents: 'none',
  },
}));
