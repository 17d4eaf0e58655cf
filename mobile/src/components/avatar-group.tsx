import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SPACE } from '@/theme/tokens';

import { AppText } from './app-text';
import { Row } from './stack';
import { type AvatarUser, UserAvatar } from './user-avatar';

interface AvatarGroupProps {
  users: AvatarUser[];
  /** The number of discs, including the one that counts the remaining users. */
  maxCount: number;
}

/** Overlapping avatars on a card. Decorative: the text beside it gives the count. */
export function AvatarGroup({ users, maxCount }: AvatarGroupProps): ReactNode {
  const styles = useStyles();
  const visibleUsers = users.length > maxCount ? users.slice(0, maxCount - 1) : users;
  return (
    <Row aria-hidden style={styles.group}>
      {visibleUsers.map((user) => (
        <View key={user.userId} style={styles.ring}>
          <UserAvatar user={user} size={AVATAR_SIZE} />
        </View>
      ))}
      {visibleUsers.length < users.length && (
        <View style={styles.ring}>
          <View style={styles.remainder}>
            <AppText variant="caption" allowFontScaling={false}>
              +{users.length - visibleUsers.length}
            </AppText>
          </View>
        </View>
      )}
    </Row>
  );
}

const AVATAR_SIZE = 28;
const OVERLAP = 5;

const useStyles = createThemedStyles((colors) => ({
  group: { paddingLeft: OVERLAP },
  ring: { marginLeft: -OVERLAP, padding: 2, borderRadius: RADIUS.round, backgroundColor: colors.surface },
  remainder: {
    minWidth: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE[4],
    borderRadius: RADIUS.round,
    backgroundColor: colors.surfaceVariant,
  },
}));
