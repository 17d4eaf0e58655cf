import { type Coordinates, RADIANS_PER_DEGREE, wrapLongitude } from '@waypact/core';
import { Fragment, type ReactNode, useState } from 'react';
import { type LayoutRectangle, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { createThemedStyles, useColors } from '@/theme/styles';

import { Icon } from './icon';

type Point = [x: number, y: number];

const DEFAULT_HEIGHT = 112;
/** The margin around the route, as a fraction of the shorter side. */
const MARGIN_FRACTION = 0.2;
/** Each contour is the outline of the route stroked at one of these widths, in descending order. */
const CONTOUR_WIDTHS = [420, 320, 236, 166, 110, 66, 32];

/** Projects `lines` equirectangularly and centres them in the frame. */
function projectLines(lines: readonly (readonly Coordinates[])[], { width, height }: LayoutRectangle): Point[][] {
  const origin = lines.flat()[0]!;
  const longitudeScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const planarLines = lines.map((line) =>
    line.map(({ lat, lon }): Point => [wrapLongitude(lon - origin.lon) * longitudeScale, origin.lat - lat]),
  );
  let [minX, maxX, minY, maxY] = [0, 0, 0, 0];
  for (const [x, y] of planarLines.flat()) {
    [minX, maxX, minY, maxY] = [Math.min(minX, x), Math.max(maxX, x), Math.min(minY, y), Math.max(maxY, y)];
  }
  const margins = 2 * MARGIN_FRACTION * Math.min(width, height);
  const scale = Math.min(
    (width - margins) / Math.max(maxX - minX, Number.EPSILON),
    (height - margins) / Math.max(maxY - minY, Number.EPSILON),
  );
  return planarLines.map((line) =>
    line.map(([x, y]) => [width / 2 + (x - (minX + maxX) / 2) * scale, height / 2 + (y - (minY + maxY) / 2) * scale]),
  );
}

interface RouteBannerProps {
  /** A plan's checkpoints or a track's segments, downsampled to a few hundred points. */
  lines: readonly (readonly Coordinates[])[];
  /** Marks every point, as for checkpoints. Otherwise only the start and the end are marked. */
  hasPointMarkers?: boolean;
  /** Sets the size and the corner radii. */
  style?: StyleProp<ViewStyle>;
}

/** Decorative artwork drawn from a route's own shape. */
export function RouteBanner({ lines, hasPointMarkers, style }: RouteBannerProps): ReactNode {
  const styles = useStyles();
  const [frame, setFrame] = useState<LayoutRectangle>();
  const nonEmptyLines = lines.filter((line) => line.length > 0);
  return (
    <View aria-hidden style={[styles.banner, style]} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      {nonEmptyLines.length === 0 ? (
        <Icon name="map" size={24} color="primary" />
      ) : (
        frame && (
          <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
            <RouteShape lines={projectLines(nonEmptyLines, frame)} hasPointMarkers={hasPointMarkers} />
          </Svg>
        )
      )}
    </View>
  );
}

/** More markers than this would cover the line. */
const MAX_MARKER_COUNT = 12;

function RouteShape({ lines, hasPointMarkers }: { lines: Point[][]; hasPointMarkers?: boolean }): ReactNode {
  const { primary, primaryContainer, surface } = useColors();
  // Repeating the first point gives a one-point line a round cap to draw.
  const path = lines
    .map((line) => `M${[line[0]!, ...line].map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
    .join('');
  const points = lines.flat();
  const markers = hasPointMarkers && points.length <= MAX_MARKER_COUNT ? points : [points[0]!, points.at(-1)!];
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {CONTOUR_WIDTHS.map((width) => (
        <Fragment key={width}>
          <Path d={path} stroke={primary} strokeOpacity={0.16} strokeWidth={width} />
          <Path d={path} stroke={primaryContainer} strokeWidth={width - 2} />
        </Fragment>
      ))}
      <Path d={path} stroke={primary} strokeWidth={3} />
      {markers.map(([x, y], index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={4}
          fill={index === markers.length - 1 ? primary : surface}
          stroke={primary}
          strokeWidth={2}
        />
      ))}
    </G>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    height: DEFAULT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.primaryContainer,
  },
}));
