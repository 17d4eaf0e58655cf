import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/theme/styles';
import { type ColorName, RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Column, Row } from './stack';

const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceVariant', icon: 'info' },
  primary: { foreground: 'primary', background: 'primaryContainer', icon: 'info' },
  warning: { foreground: 'warning', background: 'warningContainer', icon: 'alert-triangle' },
  error: { foreground: 'error', background: 'errorContainer', icon: 'alert-circle' },
} satisfies Record<string, { foreground: ColorName; background: ColorName; icon: IconName }>;

type Tone = keyof typeof TONES;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** A compact text button or an icon button. */
  action?: ReactNode;
}

export function Notice({ message, title, tone = 'neutral', icon, action }: NoticeProps): ReactNode {
  const colors = useColors();
  const { foreground, background, icon: defaultIcon } = TONES[tone];
  return (
    <Row
      role={tone === 'error' ? 'alert' : 'status'}
      gap={12}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? defaultIcon} size={18} color={foreground} />
      <Column isFlexible style={styles.noticeText}>
        {title ? (
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="secondary" color={foreground}>
          {message}
        </AppText>
      </Column>
      {action && <Column style={styles.action}>{action}</Column>}
    </Row>
  );
}

export function Pill({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap={4} style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <AppText variant="caption" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACE[12], borderRadius: RADIUS.control },
  // Offsets the button's own padding, which leaves the text more width.
  action: { marginHorizontal: -SPACE[8] },
  noticeText: { paddingVertical: SPACE[12] },
  pill: { paddingHorizontal: SPACE[8], paddingVertical: SPACE[4], borderRadius: RADIUS.round },
});
