import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';

import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { AppText } from './app-text';
import { Row } from './stack';
import { TouchTarget } from './touch-target';

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;
/** Clears a screen's footer. */
const MIN_BOTTOM_OFFSET = 88;
const toastStore = createStore<{ toast?: Toast; anchorHeight: number }>(() => ({ anchorHeight: 0 }));

/** Shows a brief confirmation. An open dialog covers it, so dialogs report inline. */
export function showToast(message: string, action?: Toast['action']): void {
  toastStore.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

function hideToast(): void {
  toastStore.setState({ toast: undefined });
}

/** Wraps the bars at a screen's bottom edge. While the screen has focus, toasts appear above them. */
export function ToastAnchor({ children }: { children: ReactNode }): ReactNode {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      toastStore.setState({ anchorHeight: height });
      return () => toastStore.setState({ anchorHeight: 0 });
    }, [height]),
  );
  return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>;
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, anchorHeight } = useStore(toastStore);
  const bottom = Math.max(insets.bottom + MIN_BOTTOM_OFFSET, anchorHeight + SPACE[12]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  // The next account must not see this account's last message.
  useEffect(() => hideToast, []);

  return (
    <View role="status" style={[styles.host, { bottom }, !toast?.action && styles.inert]}>
      {toast && (
        <Row gap={16} style={styles.toast}>
          <AppText variant="secondary" color="background" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.action && (
            <TouchTarget
              style={styles.action}
              onPress={() => {
                hideToast();
                toast.action?.onPress();
              }}
            >
              <AppText variant="label" color="primaryContainer">
                {toast.action.label}
              </AppText>
            </TouchTarget>
          )}
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: SPACE[12],
    right: SPACE[12],
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  // Presses reach the control under the toast, which can be the SOS button.
  inert: { pointerEvents: 'none' },
  toast: {
    flexShrink: 1,
    maxWidth: SIZE.formWidth,
    paddingHorizontal: SPACE[16],
    borderRadius: RADIUS.control,
    backgroundColor: colors.textPrimary,
    boxShadow: colors.floatingShadow,
  },
  message: { flexShrink: 1, paddingVertical: SPACE[12] },
  action: { alignItems: 'center', justifyContent: 'center', minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget },
}));
