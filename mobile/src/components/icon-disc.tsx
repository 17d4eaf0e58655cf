import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/styles';
import { RADIUS } from '@/theme/tokens';

import { Icon, type IconName } from './icon';

const ICON_SIZE_FRACTION = 0.44;

export function IconDisc({ icon, size }: { icon: IconName; size: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size * ICON_SIZE_FRACTION)} color="primary" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.primaryContainer,
  },
}));
