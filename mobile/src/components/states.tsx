import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { hasErrorCode } from '@/api/client';
import { describeError, type ErrorMessages } from '@/api/error-messages';
import { createThemedStyles, useColors } from '@/theme/styles';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { AppText } from './app-text';
import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { IconDisc } from './icon-disc';
import { Notice } from './notice';
import { Column } from './stack';

export function Spinner({ label = 'Loading' }: { label?: string }): ReactNode {
  return <ActivityIndicator aria-label={label} color={useColors().primary} />;
}

export function Skeleton({ rowCount = 3, rowHeight = 88 }: { rowCount?: number; rowHeight?: number }): ReactNode {
  const styles = useStyles();
  return (
    <Column role="progressbar" aria-label="Loading" gap={12}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.skeletonRow, { height: rowHeight }]} />
      ))}
    </Column>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={16} style={styles.emptyState}>
      <IconDisc icon={icon} size={64} />
      <Column gap={4} style={styles.emptyStateText}>
        <AppText role="heading" aria-level={2} variant="section" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </Column>
      {action && <Button style={styles.emptyStateAction} {...action} />}
    </Column>
  );
}

interface ErrorProps {
  error: unknown;
  messages?: ErrorMessages;
  onRetry?(): unknown;
}

/** Fills a screen that has nothing else to show. */
export function ErrorState({ error, messages, onRetry }: ErrorProps): ReactNode {
  const isOffline = hasErrorCode(error, 'unreachable');
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'alert-circle'}
      title={isOffline ? "You're offline" : "This didn't load"}
      message={describeError(error, messages)}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}

/** An inline failure. Renders nothing without an `error`. */
export function ErrorNotice({ error, messages, onRetry }: ErrorProps): ReactNode {
  if (!error) return null;
  return (
    <Notice
      tone="error"
      message={describeError(error, messages)}
      action={onRetry && <Button label="Retry" variant="text" size="compact" onPress={onRetry} />}
    />
  );
}

/** Fills a screen whose data has not loaded: a skeleton until there is an `error`. */
export function LoadingState({ error, onRetry }: Omit<ErrorProps, 'messages'>): ReactNode {
  return error ? <ErrorState error={error} onRetry={onRetry} /> : <Skeleton />;
}

/** Renders a query's data, cached or new. Without data, renders a skeleton or the error. */
export function QueryContent<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return <LoadingState error={query.error} onRetry={query.refetch} />;
}

const useStyles = createThemedStyles((colors) => ({
  skeletonRow: { borderRadius: RADIUS.card, backgroundColor: colors.surfaceVariant },
  emptyState: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.mapOverlayWidth,
    paddingVertical: SPACE[32],
  },
  emptyStateText: { alignSelf: 'stretch', paddingHorizontal: SPACE[16] },
  emptyStateAction: { minWidth: '50%', marginTop: SPACE[8] },
}));
