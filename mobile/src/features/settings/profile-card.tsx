import { formatPublicId } from '@waypact/core';
import { type ReactNode, useState } from 'react';

import { useProfile } from '@/api/profile';
import { AppText } from '@/components/app-text';
import { Button, IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { copyPublicId } from '@/components/copy-public-id';
import { Column, Row } from '@/components/stack';
import { UserAvatar } from '@/components/user-avatar';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SPACE } from '@/theme/tokens';

import { ProfileDialog } from './profile-dialog';

export function ProfileCard(): ReactNode {
  const styles = useStyles();
  const profile = useProfile();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card style={styles.card}>
      <Row gap={16}>
        <UserAvatar user={{ ...profile, userId: profile.id }} size={56} />
        <Column isFlexible>
          <AppText variant="section">{profile.displayName}</AppText>
          <AppText variant="secondary">Friends invite you by ID</AppText>
        </Column>
        <IconButton icon="edit-2" label="Edit profile" variant="tonal" onPress={() => setIsEditing(true)} />
      </Row>
      <Row gap={8} canWrap style={styles.idPanel}>
        <Column>
          <AppText variant="overline" color="primary">
            Your ID
          </AppText>
          <AppText variant="header" selectable style={styles.publicId}>
            {formatPublicId(profile.publicId)}
          </AppText>
        </Column>
        <Button label="Copy" icon="copy" variant="text" onPress={() => copyPublicId(profile.publicId)} />
      </Row>
      {isEditing && <ProfileDialog onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACE[16], borderRadius: RADIUS.hero },
  idPanel: {
    justifyContent: 'space-between',
    paddingVertical: SPACE[12],
    paddingLeft: SPACE[16],
    paddingRight: SPACE[8],
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryContainer,
  },
  publicId: { letterSpacing: 1.5 },
}));
