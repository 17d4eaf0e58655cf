import type { Coordinates } from '@waypact/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/theme/styles';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import { useMapColors } from './map-style';
import type { MapMarker } from './types';

type CheckpointState = 'upcoming' | 'selected' | 'reached';

const Z_INDEX = { endpoint: 1, reached: 1, upcoming: 2, selected: 3, pin: 4, ownPosition: 5 };
const DISC_SIZE = 30;
const SELECTED_DISC_SIZE = 38;
/** Rounding spares Android from drawing the marker's bitmap again for each small change of heading. */
const HEADING_STEP_DEGREES = 10;

interface MarkerDiscProps {
  color: string;
  size?: number;
  children?: ReactNode;
}

/** The frame is the touch target, and gives the shadow room within the marker's bitmap on Android. */
function MarkerDisc({ color, size = DISC_SIZE, children }: MarkerDiscProps): ReactNode {
  const { casing, markerShadow } = useMapColors();
  return (
    <View style={styles.frame}>
      <View
        style={[
          styles.disc,
          { minWidth: size, height: size, backgroundColor: color, borderColor: casing, boxShadow: markerShadow },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

function CheckpointPin({ number, state }: { number: number; state: CheckpointState }): ReactNode {
  const colors = useColors();
  return (
    <MarkerDisc
      color={state === 'reached' ? colors.textSecondary : colors.primary}
      size={state === 'selected' ? SELECTED_DISC_SIZE : DISC_SIZE}
    >
      <AppText variant={state === 'selected' ? 'bodyStrong' : 'label'} color="onPrimary" allowFontScaling={false}>
        {number}
      </AppText>
    </MarkerDisc>
  );
}

function EndpointPin({ kind }: { kind: 'start' | 'finish' }): ReactNode {
  const colors = useColors();
  if (kind === 'start') return <MarkerDisc color={colors.primary} size={18} />;
  return (
    <MarkerDisc color={colors.textPrimary}>
      <Icon name="flag" size={14} color="surface" />
    </MarkerDisc>
  );
}

function OwnPositionDot({ heading }: { heading?: number }): ReactNode {
  const { ownPosition, ownPositionHalo } = useMapColors();
  const { onEmergency: ringColor } = useColors();
  return (
    <Svg width={44} height={44} viewBox="-22 -22 44 44">
      <Circle r={21} fill={ownPositionHalo} />
      {heading !== undefined && (
        <Path d="M0 -20 L7 -10 Q0 -14 -7 -10 Z" fill={ownPosition} transform={`rotate(${heading})`} />
      )}
      <Circle r={8.5} fill={ownPosition} stroke={ringColor} strokeWidth={3} />
    </Svg>
  );
}

function DroppedPin(): ReactNode {
  const { primary, onPrimary } = useColors();
  const { casing } = useMapColors();
  return (
    <Svg width={34} height={44} viewBox="0 0 34 44">
      <Path
        d="M17 42.5 C13 34 2 27 2 17 a15 15 0 0 1 30 0 C32 27 21 34 17 42.5 Z"
        fill={primary}
        stroke={casing}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Circle cx={17} cy={17} r={5} fill={onPrimary} />
    </Svg>
  );
}

const DROPPED_PIN = <DroppedPin />;
const STATIONARY_DOT = <OwnPositionDot />;
const DOTS_BY_HEADING_STEP = Array.from({ length: 360 / HEADING_STEP_DEGREES + 1 }, (_, step) => (
  <OwnPositionDot key="dot" heading={step * HEADING_STEP_DEGREES} />
));

export function createCheckpointMarker(
  { id, name, lat, lon }: Coordinates & { id: string; name: string },
  index: number,
  { state = 'upcoming', onPress }: { state?: CheckpointState; onPress?(): void } = {},
): MapMarker {
  return {
    id: `checkpoint/${id}`,
    coordinates: { lat, lon },
    label: `Checkpoint ${index + 1}: ${name}${state === 'reached' ? ', reached' : ''}`,
    content: <CheckpointPin number={index + 1} state={state} />,
    zIndex: Z_INDEX[state],
    onPress,
  };
}

export function createOwnPositionMarker(
  { lat, lon, heading }: Coordinates & { heading?: number },
  label = 'Your position',
): MapMarker {
  const headingDot = heading !== undefined && DOTS_BY_HEADING_STEP[Math.round(heading / HEADING_STEP_DEGREES)];
  return {
    id: 'own-position',
    coordinates: { lat, lon },
    label,
    content: headingDot || STATIONARY_DOT,
    zIndex: Z_INDEX.ownPosition,
  };
}

export function createPinMarker(coordinates: Coordinates, label: string): MapMarker {
  return { id: 'pin', coordinates, label, content: DROPPED_PIN, anchor: 'bottom', zIndex: Z_INDEX.pin };
}

export function createEndpointMarker(kind: 'start' | 'finish', coordinates: Coordinates): MapMarker {
  return {
    id: kind,
    coordinates,
    label: kind === 'start' ? 'Start' : 'Finish',
    content: <EndpointPin kind={kind} />,
    zIndex: Z_INDEX.endpoint,
  };
}

const styles = StyleSheet.create({
  frame: { minWidth: SIZE.touchTarget, height: SIZE.touchTarget, alignItems: 'center', justifyContent: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE[4],
    borderWidth: 2.5,
    borderRadius: RADIUS.round,
  },
});
