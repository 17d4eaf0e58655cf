import type { Plan } from '@waypact/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Row } from '@/components/stack';
import { TouchTarget } from '@/components/touch-target';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { PhotoThumbnail } from './photo-thumbnail';
import { PhotoViewer } from './photo-viewer';

interface PhotoGalleryProps {
  plan: Plan;
  checkpointName: string;
  photoKeys: string[];
  thumbnailSize: number;
  gap: 4 | 8;
  onRemove?(photoKey: string): void;
  /** Further tiles after the thumbnails. */
  children?: ReactNode;
}

/** A checkpoint's thumbnails. Each opens the full-screen viewer. */
export function PhotoGallery({
  plan,
  checkpointName,
  photoKeys,
  thumbnailSize,
  gap,
  onRemove,
  children,
}: PhotoGalleryProps): ReactNode {
  const styles = useStyles();
  const [openPhotoKey, setOpenPhotoKey] = useState<string>();
  // An incoming version removed the open photo.
  if (openPhotoKey && !photoKeys.includes(openPhotoKey)) setOpenPhotoKey(undefined);
  return (
    <Row gap={gap} canWrap>
      {photoKeys.map((photoKey, index) => (
        <View key={photoKey}>
          <PhotoThumbnail
            planId={plan.id}
            photoKey={photoKey}
            label={`Photo ${index + 1} of ${checkpointName}`}
            size={thumbnailSize}
            onPress={() => setOpenPhotoKey(photoKey)}
          />
          {onRemove && (
            <TouchTarget
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photoKey)}
              style={styles.removeTarget}
            >
              <View style={styles.removeDisc}>
                <Icon name="x" size={14} color="background" />
              </View>
            </TouchTarget>
          )}
        </View>
      ))}
      {children}
      {openPhotoKey && (
        <PhotoViewer
          plan={plan}
          checkpointName={checkpointName}
          photoKeys={photoKeys}
          photoKey={openPhotoKey}
          onSelect={setOpenPhotoKey}
          onClose={() => setOpenPhotoKey(undefined)}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  removeTarget: {
    position: 'absolute',
    top: -SPACE[8],
    right: -SPACE[8],
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeDisc: { padding: SPACE[4], borderRadius: RADIUS.round, backgroundColor: colors.textPrimary },
}));
