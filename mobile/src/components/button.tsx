import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { playLightHaptic } from '@/platform/haptics';
import { createThemedStyles, useColors } from '@/theme/styles';
import { type ColorName, RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { TouchTarget, type TouchTargetProps } from './touch-target';

const LABEL_COLORS = {
  filled: 'onPrimary',
  outlined: 'primary',
  text: 'primary',
  destructive: 'onEmergency',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<TouchTargetProps, 'children' | 'onPress'> {
  label: string;
  onPress(): unknown;
  variant?: keyof typeof LABEL_COLORS;
  /** Text buttons default to `compact`. `dialog` is for dialogs on wide screens only: it is below the touch target size. */
  size?: 'regular' | 'compact' | 'dialog';
  icon?: IconName;
  /** Replaces the icon with a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size: requestedSize,
  icon,
  isBusy,
  style,
  ...targetProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  const size = requestedSize ?? (variant === 'text' ? 'compact' : 'regular');

  function handlePress(): void {
    if (isBusy) return;
    if (variant === 'filled') playLightHaptic();
    onPress();
  }

  return (
    <TouchTarget
      aria-busy={isBusy}
      onPress={handlePress}
      style={[styles.button, styles[size], styles[variant], style]}
      {...targetProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText variant={size === 'regular' ? 'bodyStrong' : 'label'} color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

interface ButtonRowProps {
  /** The main action last. */
  actions: ButtonProps[];
  size?: ButtonProps['size'];
  /** Keeps the buttons still when a label changes. Otherwise they fit their labels, and wrap at large text sizes. */
  hasEqualWidths?: boolean;
}

export function ButtonRow({ actions, size, hasEqualWidths }: ButtonRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={8} canWrap={!hasEqualWidths}>
      {actions.map((action, index) => (
        <Button key={index} size={size} style={hasEqualWidths ? styles.equalWidth : styles.growing} {...action} />
      ))}
    </Row>
  );
}

interface IconButtonProps extends Omit<TouchTargetProps, 'children'> {
  icon: IconName;
  label: string;
  /** `floating` is for buttons over the map. */
  variant?: 'plain' | 'tonal' | 'filled' | 'floating';
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  style,
  ...targetProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <TouchTarget
      aria-label={label}
      style={[styles.iconButton, variant !== 'plain' && styles[variant], style]}
      {...targetProps}
    >
      <Icon name={icon} color={variant === 'filled' ? 'onPrimary' : color} />
    </TouchTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE[8],
    maxWidth: '100%',
    paddingVertical: SPACE[4],
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
  growing: { flexGrow: 1 },
  equalWidth: { flex: 1 },
  regular: { minHeight: SIZE.control, paddingHorizontal: SPACE[16] },
  compact: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACE[16] },
  dialog: { minHeight: SIZE.dialogControl, paddingHorizontal: SPACE[16] },
  filled: { backgroundColor: colors.primary },
  outlined: { borderWidth: 1.5, borderColor: colors.primary },
  text: { minWidth: SIZE.touchTarget, paddingHorizontal: SPACE[8] },
  destructive: { backgroundColor: colors.emergency },
  iconButton: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  tonal: { backgroundColor: colors.surfaceVariant },
  floating: { backgroundColor: colors.surfaceTranslucent, boxShadow: colors.floatingShadow },
}));
