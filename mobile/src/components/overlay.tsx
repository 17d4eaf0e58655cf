import { createContext, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

/** What must stay visible above every screen. A modal covers the app's window, so each one renders it again. */
export const PriorityBannerContext = createContext<ReactNode>(null);

interface OverlayProps {
  label: string;
  /** Called for Escape and Android's back button. */
  onClose(): void;
  children: ReactNode;
}

/** A full-window modal layer, open while it is mounted. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      // iOS cannot present a modal while another one animates out, as when a menu item opens a dialog.
      animationType={Platform.OS === 'android' ? 'fade' : 'none'}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {use(PriorityBannerContext)}
          <SafeAreaProvider>{children}</SafeAreaProvider>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
