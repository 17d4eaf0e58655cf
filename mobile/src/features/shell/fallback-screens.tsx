import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Page } from '@/components/page';
import { EmptyState } from '@/components/states';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Page>
      <EmptyState
        icon="alert-circle"
        title="Something went wrong"
        message="This screen couldn't be shown. Anything you saved is still on this device."
        action={{ label: 'Retry', onPress: retry }}
      />
    </Page>
  );
}

export function NotFoundScreen(): ReactNode {
  return (
    <Page>
      <EmptyState
        icon="compass"
        title="Page not found"
        message="This link doesn't lead anywhere in Waypact."
        action={{ label: 'Go to the map', onPress: () => router.replace('/') }}
      />
    </Page>
  );
}
