import { type ReactNode, useEffect } from 'react';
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
const toastStore = createStore<{ toast?: Toast }>(() => ({}));

/** Shows a brief confirmation. An open dialog covers it, so dialogs report inline. */
export function showToast(message: string, action?: Toast['action']): void {
  toastStore.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

function hideToast(): void {
  toastStore.setState({ toast: undefined });
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast } = useStore(toastStore);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  // The next account must not see this account's last message.
  useEffect(() => hideToast, []);

  return (
    <View role="status" style={[styles.host, { marginBottom: insets.bottom }]}>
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

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: SPACE[12],
    right: SPACE[12],
    bottom: BOTTOM_OFFSET,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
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
