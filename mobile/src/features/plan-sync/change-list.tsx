import { formatCount } from '@waypact/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { TYPOGRAPHY } from '@/theme/tokens';

import type { ChangeDescription } from './use-change-describer';

const ICON_BY_KIND: Record<ChangeDescription['kind'], IconName> = {
  retitled: 'type',
  added: 'plus-circle',
  moved: 'shuffle',
  removed: 'minus-circle',
  edited: 'edit-2',
};

interface ChangeListProps {
  changes: ChangeDescription[];
  /** The changes beyond this number are only counted. */
  maxCount?: number;
}

export function ChangeList({ changes, maxCount = 200 }: ChangeListProps): ReactNode {
  return (
    <Column gap={8}>
      {changes.slice(0, maxCount).map(({ kind, text }, index) => (
        <Row key={index} gap={8} style={styles.row}>
          <View style={styles.icon}>
            <Icon name={ICON_BY_KIND[kind]} size={16} color="primary" />
          </View>
          <Column isFlexible>
            <AppText variant="secondary" color="textPrimary">
              {text}
            </AppText>
          </Column>
        </Row>
      ))}
      {changes.length > maxCount && (
        <AppText variant="secondary">{`and ${formatCount(changes.length - maxCount, 'more change')}`}</AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  icon: { minHeight: TYPOGRAPHY.secondary.lineHeight, justifyContent: 'center' },
});
