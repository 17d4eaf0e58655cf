import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { useMemberMarkers } from '@/features/member-markers/use-member-markers';
import type { Pin } from '@/features/place-search/pin-details';
import { SearchableMap } from '@/features/place-search/searchable-map';
import { useRecordAction } from '@/features/trips/use-record-action';
import { useBackButton } from '@/platform/back-button';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SPACE } from '@/theme/tokens';

import { PinSheet } from './pin-sheet';

export function MapScreen(): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const memberMarkers = useMemberMarkers();
  const startRecording = useRecordAction();
  const [pin, setPin] = useState<Pin>();
  useBackButton(isFocused && pin !== undefined, () => setPin(undefined));

  return (
    <SearchableMap
      pin={pin}
      onPinChange={setPin}
      isActive={isFocused}
      markers={memberMarkers}
      fitMarkersLabel="Show everyone"
      controls={!pin && <Button label="Record" icon="disc" style={styles.recordButton} onPress={startRecording} />}
      bottom={pin && <PinSheet pin={pin} onClose={() => setPin(undefined)} />}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  recordButton: {
    marginTop: SPACE[4],
    paddingHorizontal: SPACE.gutter,
    borderRadius: RADIUS.round,
    boxShadow: colors.floatingShadow,
  },
}));
