import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Logo } from '@/components/logo';
import { Page } from '@/components/page';
import { Column } from '@/components/stack';
import { SPACE } from '@/theme/tokens';

export function SignInFrame({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}): ReactNode {
  return (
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
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE[24] } });
