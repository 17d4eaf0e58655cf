import { useMutation } from '@tanstack/react-query';
import { lazy, type ReactNode, Suspense, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Column } from '@/components/stack';
import { Button } from '@/components/button';
import { EmptyState, Spinner } from '@/components/states';
import { useServices } from '@/platform/services';
import { openSystemSettings } from '@/platform/system-settings';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SIZE } from '@/theme/tokens';

const CameraView = lazy(async () => ({ default: (await import('expo-camera')).CameraView }));

interface ViewfinderProps {
  /** Releases the camera. */
  isPaused: boolean;
  onResume(): void;
  /** Called repeatedly while a QR code is in view. */
  onScanned(text: string): void;
}

export function Viewfinder({ isPaused, onResume, onScanned }: ViewfinderProps): ReactNode {
  const styles = useStyles();
  const { qrScanner } = useServices();
  const [hasMountError, setHasMountError] = useState(false);
  // A query would run again on each return to the foreground, which Android's permission prompt itself causes.
  const {
    data: cameraAccess,
    isError,
    mutate: prepareScanner,
  } = useMutation({ mutationFn: () => qrScanner.prepareScanner(), onMutate: () => setHasMountError(false) });
  useEffect(() => prepareScanner(), [prepareScanner]);
  const retryAction = { label: 'Retry', onPress: () => prepareScanner() };

  if (cameraAccess === 'denied') {
    const isWeb = Platform.OS === 'web';
    return (
      <Column>
        <EmptyState
          icon="camera-off"
          title="Camera access is off"
          message={`Waypact needs the camera to read the QR code. Allow it in ${isWeb ? "your browser's site settings" : 'Settings'}, then retry.`}
          action={retryAction}
        />
        {!isWeb && <Button label="Open settings" variant="outlined" onPress={openSystemSettings} />}
      </Column>
    );
  }
  if (cameraAccess === 'unavailable' || isError || hasMountError) {
    return (
      <EmptyState
        icon="camera-off"
        title="The camera didn't start"
        message="Check that this device has a camera, and that no other app is using it."
        action={retryAction}
      />
    );
  }
  return (
    <View style={styles.viewfinder}>
      {isPaused && <Button label="Scan again" icon="maximize" onPress={onResume} />}
      {!isPaused && !cameraAccess && <Spinner label="Starting the camera" />}
      {!isPaused && cameraAccess && (
        <Suspense>
          <CameraView
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={({ data }) => onScanned(data)}
            onMountError={() => setHasMountError(true)}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.scanArea} />
        </Suspense>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.hero,
    backgroundColor: colors.surfaceVariant,
  },
  scanArea: {
    width: '70%',
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: colors.onEmergency,
    borderRadius: RADIUS.hero,
    // The spread dims the picture outside the scan area.
    boxShadow: `0 0 0 ${SIZE.formWidth}px ${colors.scrim}`,
  },
}));
