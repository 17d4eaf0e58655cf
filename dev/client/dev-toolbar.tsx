import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { useSessionController } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { TouchTarget } from '@/components/touch-target';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { PositionTools } from './position-tools';
import { SignInTools } from './sign-in-tools';
import type { SimulatedLocationSource } from './simulated-location-source';

export function DevToolbar({ location }: { location: SimulatedLocationSource }): ReactNode {
  const styles = useStyles();
  const account = useStore(useSessionController().store, (state) => state.account);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.frame}>
      <TouchTarget aria-expanded={isExpanded} style={styles.handle} onPress={() => setIsExpanded(!isExpanded)}>
        <AppText variant="overline" color="warning" style={styles.handleLabel}>
          Dev
        </AppText>
      </TouchTarget>
      {isExpanded && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <SignInTools onSignedIn={() => setIsExpanded(false)} />
          {account && <PositionTools account={account} location={location} />}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    position: 'absolute',
    top: '28%',
    right: 0,
    bottom: SPACE[16],
    left: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  // Narrower than the page gutter, so that it covers none of the app's controls.
  handle: {
    width: SPACE[16],
    height: SIZE.touchTarget + SPACE[16],
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS.input,
    borderBottomLeftRadius: RADIUS.input,
    backgroundColor: colors.warningContainer,
  },
  handleLabel: { width: SIZE.touchTarget, textAlign: 'center', transform: [{ rotate: '-90deg' }] },
  panel: {
    maxWidth: SIZE.mapOverlayWidth,
    maxHeight: '100%',
    borderBottomLeftRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: colors.floatingShadow,
  },
  content: { gap: SPACE[8], padding: SPACE[16] },
}));
