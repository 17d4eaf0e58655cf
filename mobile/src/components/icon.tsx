import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';

import { useColors } from '@/theme/styles';
import type { ColorName } from '@/theme/tokens';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps): ReactNode {
  return <Feather aria-hidden name={name} size={size} color={useColors()[color]} />;
}
