import {
  ACHIEVEMENT_LAYOUT,
  formatAchievementFigures,
  MAP_ATTRIBUTION,
  type TrackFrame,
  type TrackSegments,
  type TripSummary,
} from '@waypact/core';
import type { ReactNode, Ref } from 'react';
import { PixelRatio, StyleSheet, Text, type TextProps, type TextStyle, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { usePreference } from '@/platform/preferences';
import { MAP_COLORS_BY_SCHEME } from '@/theme/map-colors';
import { COLORS_BY_SCHEME, FONTS } from '@/theme/tokens';

/** Points per pixel, so that the captured image has the same size on every screen. */
export const CARD_SCALE = 1 / PixelRatio.get();

// The image is for other people, so it does not follow the user's theme.
const colors = COLORS_BY_SCHEME.light;
const mapColors = MAP_COLORS_BY_SCHEME.light;
const { size, mapHeight, margin, lineWidth, fontSizes } = ACHIEVEMENT_LAYOUT;

interface AchievementCardProps {
  trip: TripSummary;
  segments: TrackSegments;
  frame: TrackFrame;
  /** The map tiles. */
  children: ReactNode;
  ref: Ref<View>;
}

function CardText(props: TextProps): ReactNode {
  return <Text allowFontScaling={false} {...props} />;
}

export function AchievementCard({ trip, segments, frame, children, ref }: AchievementCardProps): ReactNode {
  const [units] = usePreference('units');
  const lines = segments.map((segment) => segment.map(frame.projectPoint));
  const path = lines.map((line) => `M${line.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`).join('');
  const pathProps = { d: path, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  const discProps = { r: lineWidth * 1.5, stroke: mapColors.casing, strokeWidth: lineWidth / 2 };
  const [[startX, startY], [finishX, finishY]] = [lines[0]![0]!, lines.at(-1)!.at(-1)!];

  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <View style={styles.map}>
        {children}
        <View style={StyleSheet.absoluteFill}>
          <Svg width={size * CARD_SCALE} height={mapHeight * CARD_SCALE} viewBox={`0 0 ${size} ${mapHeight}`}>
            <Path {...pathProps} stroke={mapColors.casing} strokeWidth={lineWidth * 1.7} />
            <Path {...pathProps} stroke={mapColors.track} strokeWidth={lineWidth} />
            <Circle {...discProps} cx={startX} cy={startY} fill={colors.primary} />
            <Circle {...discProps} cx={finishX} cy={finishY} fill={colors.textPrimary} />
          </Svg>
        </View>
        <CardText style={styles.attribution}>{MAP_ATTRIBUTION}</CardText>
      </View>
      <View style={styles.caption}>
        <CardText style={styles.name}>{trip.name}</CardText>
        <View style={styles.figureRow}>
          <CardText style={styles.figures}>{formatAchievementFigures(trip, units)}</CardText>
          <CardText style={styles.brand}>Waypact</CardText>
        </View>
      </View>
    </View>
  );
}

function createTextStyle(fontSize: number, color: string): TextStyle {
  return {
    fontFamily: FONTS.semibold,
    fontSize: fontSize * CARD_SCALE,
    lineHeight: 1.25 * fontSize * CARD_SCALE,
    color,
  };
}

const styles = StyleSheet.create({
  card: { width: size * CARD_SCALE, height: size * CARD_SCALE, backgroundColor: colors.primary },
  // A name of several lines takes its room from the map's padding.
  map: { flexShrink: 1, height: mapHeight * CARD_SCALE, overflow: 'hidden', backgroundColor: mapColors.land },
  attribution: {
    ...createTextStyle(fontSizes.attribution, colors.textSecondary),
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: (margin / 8) * CARD_SCALE,
    backgroundColor: colors.surfaceTranslucent,
  },
  caption: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: margin * CARD_SCALE,
    paddingVertical: (margin / 2) * CARD_SCALE,
  },
  name: createTextStyle(fontSizes.name, colors.primaryContainer),
  figureRow: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  figures: createTextStyle(fontSizes.figures, colors.onPrimary),
  brand: createTextStyle(fontSizes.brand, colors.primaryContainer),
});
