import { joinMetadata } from '@waypact/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Row } from '@/components/stack';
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
const MAX_NAME_WIDTH = 120;
/** Within the padding that the camera keeps around fitted points. */
const HALF_HEIGHT = 48;

/** The centre lies on the position, with the avatar above it and the label below it. */
export function MemberPin({ name, statusLabel, isOffline, hasOpenSos, ...user }: MemberPinProps): ReactNode {
  const styles = useStyles();
  const ringStyle = hasOpenSos ? styles.sos : isOffline && styles.offline;
  const statusColor = isOffline ? 'warning' : 'textSecondary';
  return (
    <View style={styles.pin}>
      <View style={[styles.ring, ringStyle]}>
        <View style={[styles.tip, ringStyle]} />
        <UserAvatar user={user} size={AVATAR_SIZE} />
      </View>
      <Row gap={4} style={[styles.label, hasOpenSos && styles.sos]}>
        <AppText
          variant="caption"
          color={hasOpenSos ? 'onEmergency' : 'textPrimary'}
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.name}
        >
          {joinMetadata(hasOpenSos && 'SOS', name)}
        </AppText>
        <AppText
          variant="caption"
          color={hasOpenSos ? 'onEmergency' : statusColor}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {statusLabel}
        </AppText>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The padding gives the shadows room within the marker's bitmap on Android.
  pin: { alignItems: 'center', gap: SPACE[16], height: 2 * HALF_HEIGHT, paddingTop: 2, paddingHorizontal: SPACE[4] },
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
  label: {
    paddingHorizontal: SPACE[8],
    paddingVertical: 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.surface,
    boxShadow: colors.floatingShadow,
  },
  name: { maxWidth: MAX_NAME_WIDTH, fontFamily: FONTS.semibold },
  offline: { backgroundColor: colors.outline },
  sos: { backgroundColor: colors.emergency },
}));
