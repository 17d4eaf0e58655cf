import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Logo } from '@/components/logo';
import { Page } from '@/components/page';
import { RouteBanner } from '@/components/route-banner';
import { Column } from '@/components/stack';
import { useBreakpoint } from '@/theme/breakpoints';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SPACE } from '@/theme/tokens';

/** A trail that winds north, as artwork. */
const ARTWORK_LINES = [
  Array.from({ length: 120 }, (_, index) => {
    const progress = index / 120;
    return {
      lat: progress + 0.03 * Math.sin(21 * progress),
      lon: 0.45 * progress + 0.16 * Math.sin(10 * progress) + 0.03 * Math.cos(27 * progress),
    };
  }),
];

export function SignInFrame({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const isDesktop = useBreakpoint('desktop');
  return (
    <View style={styles.frame}>
      <Page width="form">
        <Column gap={32} style={styles.content}>
          <Column gap={12}>
            <Logo size={56} />
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
          </Column>
          <Column gap={16}>{children}</Column>
        </Column>
      </Page>
      {isDesktop && <RouteBanner lines={ARTWORK_LINES} style={styles.artwork} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE[24] },
  artwork: { flex: 1, height: 'auto', margin: SPACE[16], borderRadius: RADIUS.sheet },
}));
