import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { createThemedStyles } from '@/theme/styles';
import { SIZE, SPACE } from '@/theme/tokens';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { TouchTarget } from './touch-target';

/** Shown on every tab while a recording or a group trip is in progress; leads back to it. */
export function ActivityBar({ icon, label, href }: { icon: IconName; label: string; href: Href }): ReactNode {
  const styles = useStyles();
  return (
    <TouchTarget onPress={() => router.push(href)} style={styles.bar}>
      <Icon name={icon} size={18} color="onPrimary" />
      <AppText variant="label" color="onPrimary" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-right" size={18} color="onPrimary" />
    </TouchTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE[12],
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACE.gutter,
    backgroundColor: colors.primary,
  },
  label: { flex: 1, fontVariant: ['tabular-nums'] },
}));
