import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/theme/tokens';

import { AppText } from './app-text';
import { Card } from './card';
import { Divider } from './divider';
import { Icon, type IconName } from './icon';
import { Column } from './stack';
import { TouchTarget } from './touch-target';

/** Rows in one card, with dividers between them. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <Column gap={8}>
      {title ? (
        <AppText role="heading" aria-level={2} variant="overline" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <Card style={styles.group}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))}
      </Card>
    </Column>
  );
}

export interface ListRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron on a row with `onPress`. A row with `onPress` must not hold another control. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  label,
  description,
  icon,
  leading,
  trailing,
  isDestructive,
  disabled,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon ? <Icon name={icon} color={isDestructive ? 'error' : 'textSecondary'} /> : leading}
      <Column isFlexible style={styles.text}>
        <AppText color={isDestructive ? 'error' : undefined}>{label}</AppText>
        {description ? <AppText variant="secondary">{description}</AppText> : null}
      </Column>
      {trailing === undefined && onPress ? <Icon name="chevron-right" size={18} color="textSecondary" /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <TouchTarget disabled={disabled} onPress={onPress} style={styles.row}>
      {content}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACE[8], paddingHorizontal: SPACE[4] },
  group: { gap: 0, paddingVertical: SPACE[4] },
  text: { paddingVertical: SPACE[4] },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE[12],
    minHeight: SIZE.control,
    paddingVertical: SPACE[8],
  },
});
