import type { PublicUser } from '@waypact/core';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useServices } from '@/platform/services';
import { FONTS, RADIUS, USER_COLORS } from '@/theme/tokens';

export type AvatarUser = Pick<PublicUser, 'userId' | 'displayName' | 'avatarUrl'>;

/** A smaller disc has room for one initial only. */
const MIN_TWO_INITIALS_SIZE = 32;

/** The same colour on every device. */
function getUserColor(userId: string): string {
  return USER_COLORS[parseInt(userId.slice(0, 8), 16) % USER_COLORS.length]!;
}

function getInitials(displayName: string, maxCount: number): string {
  return displayName
    .split(/\s+/, maxCount)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** Decorative: the name stands beside it or in the label of the control around it. */
export function UserAvatar({ user, size = 40 }: { user: AvatarUser; size?: number }): ReactNode {
  const { serverOrigin } = useServices();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: getUserColor(user.userId) }]}>
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.4 }]}>
        {getInitials(user.displayName, size < MIN_TWO_INITIALS_SIZE ? 1 : 2)}
      </Text>
      {user.avatarUrl ? (
        <Image accessibilityLabel="" source={serverOrigin + user.avatarUrl} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: RADIUS.round },
  initials: { color: 'white', fontFamily: FONTS.semibold },
});
