import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Column, Row } from '@/components/stack';

/** Labelled values side by side. They wrap at large text sizes. */
export function TripFigures({ valuesByLabel }: { valuesByLabel: Record<string, string | false> }): ReactNode {
  return (
    <Row gap={12} canWrap>
      {Object.entries(valuesByLabel).map(
        ([label, value]) =>
          value && (
            <Column key={label} role="group" aria-label={label} style={styles.figure}>
              <AppText variant="overline">{label}</AppText>
              <AppText variant="section" maxFontSizeMultiplier={1.4} style={styles.value}>
                {value}
              </AppText>
            </Column>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The minimum keeps the columns still while a live value changes length.
  figure: { flexGrow: 1, minWidth: '28%' },
  value: { fontVariant: ['tabular-nums'] },
});
