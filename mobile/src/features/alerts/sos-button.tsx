import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/app-text';
import { ConfirmDialog } from '@/components/dialog';
import { Icon } from '@/components/icon';
import { Column } from '@/components/stack';
import { useCurrentTime } from '@/components/use-current-time';
import { playLightHaptic } from '@/platform/haptics';
import { playSosHaptic } from '@/platform/sos-haptics';
import { DELIVERY_NOTICE, EMERGENCY_SERVICES_NOTICE } from '@/sync/group-trips/alert-wording';
import { useColors } from '@/theme/styles';

const HOLD_DURATION_MS = 2000;
const HINT_DURATION_MS = 1500;
/** A finger moves on a rough road. */
const MAX_FINGER_TRAVEL = 80;
const RING_SIZE = 44;
const RING_WIDTH = 4;
const RING_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: (RING_SIZE - RING_WIDTH) / 2,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};
const RING_LENGTH = 2 * Math.PI * RING_PROPS.r;
const RING_FRAME_INTERVAL_MS = 25;

const HINT_BY_PHASE = {
  idle: 'Hold for 2 s',
  holding: 'Keep holding',
  cancelled: 'Hold longer',
  completed: 'Let go',
  released: 'Hold for 2 s',
};
type HoldPhase = keyof typeof HINT_BY_PHASE;
const PHASE_AFTER_RELEASE: Partial<Record<HoldPhase, HoldPhase>> = { holding: 'cancelled', completed: 'released' };

function ProgressArc(): ReactNode {
  const [startTime] = useState(Date.now);
  const fraction = Math.max(0, useCurrentTime(RING_FRAME_INTERVAL_MS) - startTime) / HOLD_DURATION_MS;
  return (
    <Circle {...RING_PROPS} stroke={useColors().onEmergency} strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]} />
  );
}

/** The equivalent of holding the button. */
export function SosDialog({ onSend, onClose }: { onSend(): unknown; onClose(): void }): ReactNode {
  return (
    <ConfirmDialog
      title="Send SOS to your group?"
      message={`Everyone in this plan sees it, with your position. ${EMERGENCY_SERVICES_NOTICE} ${DELIVERY_NOTICE}`}
      confirmLabel="Send SOS"
      isDestructive
      onConfirm={onSend}
      onClose={onClose}
    />
  );
}

/** Sends after a hold. Activated by a keyboard or a screen reader, it asks for confirmation instead. */
export function SosButton({ onSend, style }: { onSend(): unknown; style: StyleProp<ViewStyle> }): ReactNode {
  const colors = useColors();
  const [phase, setPhase] = useState<HoldPhase>('idle');
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  useEffect(() => {
    if (phase !== 'cancelled' && phase !== 'released') return;
    const timer = setTimeout(() => setPhase('idle'), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  // On web, the gesture also reports Enter and Space as a pointer.
  const holdGesture = Gesture.LongPress()
    .withTestId('sos-hold')
    .runOnJS(true)
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_FINGER_TRAVEL)
    .shouldCancelWhenOutside(false)
    .onBegin(({ pointerType }) => {
      if (pointerType === PointerType.KEY) return;
      setPhase('holding');
      playLightHaptic();
    })
    .onStart(({ pointerType }) => {
      if (pointerType === PointerType.KEY) return;
      setPhase('completed');
      playSosHaptic();
      onSend();
    })
    .onFinalize(() => setPhase((currentPhase) => PHASE_AFTER_RELEASE[currentPhase] ?? currentPhase));

  return (
    <>
      <GestureDetector gesture={holdGesture}>
        <View collapsable={false} style={styles.frame}>
          {/* The ring is the press feedback; `TouchTarget` would dim it. */}
          <Pressable
            role="button"
            aria-label="SOS"
            accessibilityHint="Asks before it alerts your group"
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={() => setIsDialogOpen(true)}
            onAccessibilityTap={() => setIsDialogOpen(true)}
            // A pointer has changed `phase` by the time its press ends.
            onPress={() => phase === 'idle' && setIsDialogOpen(true)}
            style={[style, { backgroundColor: colors.emergency }]}
          >
            <View style={styles.ring}>
              <Svg width={RING_SIZE} height={RING_SIZE} style={styles.arcs}>
                <Circle {...RING_PROPS} stroke={colors.onEmergency} strokeOpacity={0.3} />
                {phase === 'holding' && <ProgressArc />}
              </Svg>
              <Icon name="alert-triangle" size={18} color="onEmergency" />
            </View>
            <Column style={styles.labels}>
              <AppText variant="header" color="onEmergency" maxFontSizeMultiplier={1.2}>
                SOS
              </AppText>
              <AppText variant="caption" color="onEmergency" maxFontSizeMultiplier={1.2}>
                {HINT_BY_PHASE[phase]}
              </AppText>
            </Column>
          </Pressable>
        </View>
      </GestureDetector>
      {isDialogOpen && <SosDialog onSend={onSend} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

/** Fits the longest hint, so that the ring does not move under the finger. */
const LABEL_WIDTH = 78;

const styles = StyleSheet.create({
  frame: { flex: 3 },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  labels: { minWidth: LABEL_WIDTH },
});
