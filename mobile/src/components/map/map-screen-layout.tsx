import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { AppText } from '../app-text';
import { IconButton } from '../button';
import { FloatingCard } from '../card';
import { Divider } from '../divider';
import { navigateBack } from '../page';
import { Column } from '../stack';
import { useScrollOverflow } from '../use-scroll-overflow';
import { MapCanvas } from './map-canvas';
import type { MapCanvasProps } from './types';
import { useMeasuredSize } from './use-measured-size';

const MARGIN = SPACE[12];
/** From this width the map is free beside the overlays, not between them. */
const SIDE_LAYOUT_MIN_WIDTH = 2 * SIZE.mapOverlayWidth;
/** A phone in landscape has no room between the overlays, so it takes the side layout at a smaller width. */
const LANDSCAPE_PHONE = { minWidth: 640, maxHeight: 480 };
/** Keeps the attribution visible between the overlays. */
const MIN_MAP_GAP = 40;

interface MapScreenLayoutProps extends Omit<MapCanvasProps, 'insets' | 'style'> {
  top?: ReactNode;
  bottom?: ReactNode;
  /** Floating buttons at the bottom right of the free part of the map. */
  controls?: ReactNode;
  /** Opens below `top`, such as search results. It hides `bottom` and `controls`, and does not move the camera. */
  dropdown?: ReactNode;
  /** Covers the map, below the overlays. */
  children?: ReactNode;
}

/** A full-bleed map with floating overlays. The camera keeps to the part of the map that they leave free. */
export function MapScreenLayout({
  top,
  bottom,
  controls,
  dropdown,
  children,
  ...mapProps
}: MapScreenLayoutProps): ReactNode {
  const safeArea = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [screenSize, handleScreenLayout] = useMeasuredSize();
  const [topSize, handleTopLayout] = useMeasuredSize();
  const [bottomSize, handleBottomLayout] = useMeasuredSize();

  const { width = 0, height = 0 } = screenSize ?? {};
  const isSideLayout =
    width >= (height <= LANDSCAPE_PHONE.maxHeight ? LANDSCAPE_PHONE.minWidth : SIDE_LAYOUT_MIN_WIDTH);
  const panelWidth = isSideLayout ? Math.min(SIZE.mapOverlayWidth, width / 2) : SIZE.mapOverlayWidth;
  const panelStyle = [styles.panel, { maxWidth: panelWidth }];
  const insets =
    isSideLayout && bottom
      ? { ...safeArea, left: safeArea.left + MARGIN + panelWidth }
      : {
          ...safeArea,
          top: safeArea.top + (topSize?.height ? MARGIN + topSize.height : 0),
          bottom: safeArea.bottom + (bottomSize?.height ? MARGIN + bottomSize.height : 0),
        };
  const overlayMargins = {
    marginTop: safeArea.top + MARGIN,
    marginRight: safeArea.right + MARGIN,
    marginBottom: safeArea.bottom + MARGIN,
    marginLeft: safeArea.left + MARGIN,
  };
  const hiddenStyle = Boolean(dropdown) && styles.hidden;

  return (
    <View style={styles.screen} onLayout={handleScreenLayout}>
      <MapCanvas {...mapProps} insets={insets} />
      {children}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={frame.y} style={styles.overlayFrame}>
        <View style={[styles.overlays, overlayMargins]}>
          <View style={panelStyle} onLayout={handleTopLayout}>
            {top}
          </View>
          {dropdown ? <View style={[panelStyle, styles.shrinking, styles.dropdown]}>{dropdown}</View> : null}
          <View style={[styles.gap, { minHeight: isSideLayout ? SPACE[8] : MIN_MAP_GAP }]} />
          {controls ? (
            <View
              style={[
                styles.controls,
                isSideLayout ? styles.cornerControls : Boolean(bottom) && styles.controlsAboveCard,
                !isSideLayout && hiddenStyle,
              ]}
            >
              {controls}
            </View>
          ) : null}
          <View style={[panelStyle, styles.shrinking, hiddenStyle]} onLayout={handleBottomLayout}>
            {bottom}
          </View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

interface MapHeaderProps {
  title: string;
  subtitle?: string;
  /** Where Back leads on a screen that was opened by its address. */
  backHref: Href;
  actions?: ReactNode;
}

export function MapHeader({ title, subtitle, backHref, actions }: MapHeaderProps): ReactNode {
  return (
    <FloatingCard style={styles.header}>
      <IconButton icon="chevron-left" label="Back" onPress={() => navigateBack(backHref)} />
      <Column isFlexible style={!actions && styles.headerText}>
        <AppText role="heading" variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {actions}
    </FloatingCard>
  );
}

/** The bottom card. `children` scroll where the screen is too short; `footer` stays visible. */
export function MapCard({ children, footer }: { children?: ReactNode; footer?: ReactNode }): ReactNode {
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  return (
    <FloatingCard style={styles.card}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        {...scrollViewProps}
        style={styles.cardScrollArea}
        contentContainerStyle={[styles.cardContent, Boolean(footer) && styles.contentAboveFooter]}
      >
        {children}
      </ScrollView>
      <Divider isVisible={isOverflowing && Boolean(footer)} />
      {footer ? <View style={styles.cardFooter}>{footer}</View> : null}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlayFrame: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  overlays: { flex: 1, pointerEvents: 'box-none' },
  panel: { width: '100%', gap: SPACE[8], pointerEvents: 'box-none' },
  shrinking: { flexShrink: 1 },
  dropdown: { marginTop: SPACE[8] },
  gap: { flexGrow: 1, pointerEvents: 'none' },
  controls: { alignSelf: 'flex-end', alignItems: 'flex-end', gap: SPACE[8], pointerEvents: 'box-none' },
  controlsAboveCard: { marginBottom: MARGIN },
  cornerControls: { position: 'absolute', right: 0, bottom: 0 },
  hidden: { display: 'none' },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE[4], padding: SPACE[4], borderRadius: RADIUS.sheet },
  headerText: { paddingRight: SPACE[12] },
  card: { flexShrink: 1, gap: 0, padding: 0, borderRadius: RADIUS.sheet },
  cardScrollArea: { flexGrow: 0 },
  cardContent: { gap: SPACE[12], padding: SPACE[16] },
  contentAboveFooter: { paddingBottom: SPACE[4] },
  cardFooter: { gap: SPACE[8], padding: SPACE[16], paddingTop: SPACE[8] },
});
