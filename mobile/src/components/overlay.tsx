import { createContext, type ReactNode, use, useId, useLayoutEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';

/** What must stay visible above every screen. A modal covers the app's window, so each one renders it again. */
export const PriorityBannerContext = createContext<ReactNode>(null);

/** UIKit completes a dismissal asynchronously, even without an animation. */
const DISMISSAL_DURATION_MS = 50;

/**
 * iOS refuses a modal beside a presented one, and leaves a modal on screen if it closes together with a nested one.
 * Either freezes the app, so there the first modal hosts every later overlay as a layer.
 */
const presentationStore = createStore<{ hostId?: string; layersById: Record<string, ReactNode> }>(() => ({
  layersById: {},
}));

interface OverlayProps {
  label: string;
  /** Called for Escape and Android's back button. */
  onClose(): void;
  /** On iOS, they see the React contexts of the first open overlay. */
  children: ReactNode;
}

/** A full-window modal layer, open while it is mounted. */
export function Overlay(props: OverlayProps): ReactNode {
  const id = useId();
  const isLayer = useStore(presentationStore, ({ hostId = id }) => hostId !== id);
  return isLayer ? <LayerPortal id={id}>{props.children}</LayerPortal> : <ModalHost id={id} {...props} />;
}

function ModalHost({ id, label, onClose, children }: OverlayProps & { id: string }): ReactNode {
  useLayoutEffect(
    () => () => {
      if (presentationStore.getState().hostId !== id) return;
      setTimeout(() => presentationStore.setState({ hostId: undefined }), DISMISSAL_DURATION_MS);
    },
    [id],
  );
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={Platform.OS === 'android' ? 'fade' : 'none'}
      // Not on mount: the modal of a covered screen is presented only when that screen shows again.
      onShow={Platform.OS === 'ios' ? () => presentationStore.setState({ hostId: id }) : undefined}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        {/* The app's provider is in another native hierarchy, where the banner's `SafeAreaView` cannot find it. */}
        <SafeAreaProvider>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            {use(PriorityBannerContext)}
            <SafeAreaProvider>
              {children}
              <HostedLayers />
            </SafeAreaProvider>
          </KeyboardAvoidingView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

function HostedLayers(): ReactNode {
  return Object.entries(useStore(presentationStore, (state) => state.layersById)).map(([id, content]) => (
    <View key={id} aria-modal style={StyleSheet.absoluteFill}>
      {content}
    </View>
  ));
}

function LayerPortal({ id, children }: { id: string; children: ReactNode }): ReactNode {
  useLayoutEffect(() => {
    presentationStore.setState(({ layersById }) => ({ layersById: { ...layersById, [id]: children } }));
  }, [id, children]);
  useLayoutEffect(() => {
    // The focused field is now covered.
    Keyboard.dismiss();
    return () => presentationStore.setState(({ layersById: { [id]: _content, ...layersById } }) => ({ layersById }));
  }, [id]);
  return null;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
