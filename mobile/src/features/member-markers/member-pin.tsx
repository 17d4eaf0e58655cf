import { joinMetadata } from '@waypact/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { type AvatarUser, UserAvatar } from '@/components/user-avatar';
import { createThemedStyles } from '@/theme/styles';
import { FONTS, RADIUS, SPACE } from '@/theme/tokens';

export interface MemberPinProps extends AvatarUser {
  name: string;
  statusLabel: string;
  isOffline: boolean;
  hasOpenSos: boolean;
}

const AVATAR_SIZE = 34;
const RING_WIDTH = 3;
const MAX_LABEL_WIDTH = 160;

/** An avatar with a label above it and a tip that points at the position. */
export function MemberPin({ name, statusLabel, isOffline, hasOpenSos, ...user }: MemberPinProps): ReactNode {
  const styles = useStyles();
  const ringStyle = hasOpenSos ? styles.sos : isOffline && styles.offline;
  return (
    <View style={styles.pin}>
      <View style={[styles.label, hasOpenSos && styles.sos]}>
        <AppText
          variant="caption"
          color={hasOpenSos ? 'onEmergency' : 'textPrimary'}
          numberOfLines={1}
          allowFontScaling={false}
          isCentered
          style={styles.name}
        >
          {joinMetadata(hasOpenSos && 'SOS', name)}
        </AppText>
        <AppText
          variant="caption"
          color={hasOpenSos ? 'onEmergency' : isOffline ? 'warning' : 'textSecondary'}
          numberOfLines={1}
          allowFontScaling={false}
          isCentered
        >
          {statusLabel}
        </AppText>
      </View>
      <View style={[styles.ring, ringStyle]}>
        <View style={[styles.tip, ringStyle]} />
        <UserAvatar user={user} size={AVATAR_SIZE} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The padding holds the tip, and gives the shadows room within the marker's bitmap on Android.
  pin: { alignItems: 'center', gap: 2, padding: SPACE[4], paddingBottom: SPACE[8] },
  label: {
    maxWidth: MAX_LABEL_WIDTH,
    paddingHorizontal: SPACE[8],
    paddingVertical: 2,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
    boxShadow: colors.floatingShadow,
  },
  name: { fontFamily: FONTS.semibold },
  ring: {
    alignItems: 'center',
    padding: RING_WIDTH,
    borderRadius: RADIUS.round,
    backgroundColor: colors.onEmergency,
    boxShadow: colors.floatingShadow,
  },
  tip: {
    position: 'absolute',
    bottom: -SPACE[4],
    width: SPACE[12],
    height: SPACE[12],
    backgroundColor: colors.onEmergency,
    transform: [{ rotate: '45deg' }],
  },
  offline: { backgroundColor: colors.outline },
  sos: { backgroundColor: colors.emergency },
}));
