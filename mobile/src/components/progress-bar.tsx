import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SPACE } from '@/theme/tokens';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: SPACE[8], overflow: 'hidden', borderRadius: RADIUS.round, backgroundColor: colors.surfaceVariant },
  fill: { height: '100%', borderRadius: RADIUS.round, backgroundColor: colors.primary },
}));
