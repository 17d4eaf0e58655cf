import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/theme/styles';

/** An invisible divider keeps its height, so that showing it changes no layout. */
export function Divider({ isVisible = true }: { isVisible?: boolean }): ReactNode {
  const { divider } = useColors();
  return <View style={{ height: 1, backgroundColor: isVisible ? divider : undefined }} />;
}
