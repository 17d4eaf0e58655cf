import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAccount } from '@/auth/hooks';
import { IconButton } from '@/components/button';
import { Notice } from '@/components/notice';
import { useColors } from '@/theme/styles';

/** Tells the user about a queued write that the server refused, until they dismiss it. */
export function DeadLetterBanner(): ReactNode {
  const colors = useColors();
  const { outbox } = useAccount();
  const message = useStore(
    outbox.store,
    ({ entries }) => entries.find((entry) => entry.failureMessage)?.failureMessage,
  );
  if (!message) return null;
  return (
    <SafeAreaView edges={['top']} style={{ backgroundColor: colors.errorContainer }}>
      <Notice
        tone="error"
        message={message}
        action={
          <IconButton
            icon="x"
            label="Dismiss"
            color="error"
            onPress={() => outbox.removeEntries((entry) => entry.failureMessage === message)}
          />
        }
      />
    </SafeAreaView>
  );
}
