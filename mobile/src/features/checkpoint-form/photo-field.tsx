import { formatCount, joinMetadata, MAX_CHECKPOINT_PHOTO_COUNT, type Plan } from '@waypact/core';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useQueuedUploadCount } from '@/api/photos';
import { AppText } from '@/components/app-text';
import { FieldError } from '@/components/form-field';
import { Icon, type IconName } from '@/components/icon';
import { Column } from '@/components/stack';
import { Spinner } from '@/components/states';
import { TouchTarget } from '@/components/touch-target';
import { PhotoGallery } from '@/features/photos/photo-gallery';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SPACE } from '@/theme/tokens';

import { PHOTO_LIMIT_MESSAGE, type PhotoEditor } from './use-photo-editor';

const TILE_SIZE = 80;

interface PhotoFieldProps {
  plan: Plan;
  checkpointName: string;
  photoKeys: string[];
  /** Absent while the form is read-only. */
  editor?: PhotoEditor;
}

export function PhotoField({ plan, checkpointName, photoKeys, editor }: PhotoFieldProps): ReactNode {
  const styles = useStyles();
  const queuedCount = useQueuedUploadCount(photoKeys);
  const freeCount = MAX_CHECKPOINT_PHOTO_COUNT - photoKeys.length;
  if (!editor && photoKeys.length === 0) return null;
  return (
    <Column gap={8}>
      <AppText variant="label">Photos</AppText>
      {/* Below the tiles, the message would be out of view on a small phone. */}
      <FieldError
        message={freeCount < 0 ? `${PHOTO_LIMIT_MESSAGE} Remove ${-freeCount} to continue.` : editor?.errorMessage}
      />
      <PhotoGallery
        plan={plan}
        checkpointName={checkpointName}
        photoKeys={photoKeys}
        thumbnailSize={TILE_SIZE}
        gap={8}
        onRemove={editor?.removePhoto}
      >
        {editor?.isPreparing && (
          <View style={styles.tile}>
            <Spinner label="Preparing photos" />
          </View>
        )}
        {editor && !editor.isPreparing && freeCount > 0 && (
          <>
            <SourceTile icon="image" label="Add photos" onPress={() => editor.addPhotos('library', freeCount)} />
            {/* A phone browser's file chooser offers the camera itself. */}
            {Platform.OS !== 'web' && (
              <SourceTile icon="camera" label="Take photo" onPress={() => editor.addPhotos('camera', freeCount)} />
            )}
          </>
        )}
      </PhotoGallery>
      {editor && (
        <AppText variant="secondary">
          {joinMetadata(
            `${photoKeys.length} of ${MAX_CHECKPOINT_PHOTO_COUNT}`,
            queuedCount > 0 && `${formatCount(queuedCount, 'photo')} will upload in the background`,
          )}
        </AppText>
      )}
    </Column>
  );
}

function SourceTile({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }): ReactNode {
  const styles = useStyles();
  return (
    <TouchTarget onPress={onPress} style={styles.tile}>
      <Icon name={icon} color="primary" />
      <AppText variant="caption" color="primary">
        {label}
      </AppText>
    </TouchTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE[4],
    padding: SPACE[4],
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: RADIUS.input,
  },
}));
