import type { PublicUser } from '@waypact/core';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useServices } from '@/platform/services';
import { FONTS, RADIUS, USER_COLORS } from '@/theme/tokens';

export type AvatarUser = Pick<PublicUser, 'userId' | 'displayName' | 'avatarUrl'>;

/** The same colour on every device. */
export function getUserColor(userId: string): string {
  return USER_COLORS[parseInt(userId.slice(0, 8), 16) % USER_COLORS.length]!;
}

function getInitials(displayName: string): string {
  return displayName
    .split(/\s+/, 2)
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
        {getInitials(user.displayName)}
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
