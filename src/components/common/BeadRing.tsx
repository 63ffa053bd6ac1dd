import React, {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';
import {useDisplay} from '../../contexts/DisplayContext';
import {useTheme} from '../../contexts/ThemeContext';
import {BEAD_COUNT, getBeadProgress} from '../../model/counter/beads';
import type {ColorName} from '../../theme/colors';

const LATEST_BEAD_SCALE = 1.3;
const EMPTY_BEAD_SCALE = 1;
/** A ring with fewer beads shows mostly its thread, so both are drawn thicker. */
const SPARSE_BEAD_COUNT = 10;

interface RingGeometry {
  size: number;
  beadCount: number;
}

function getBeadRadius({size, beadCount}: RingGeometry): number {
  if (beadCount < SPARSE_BEAD_COUNT) {
    return size * 0.07;
  }
  return size * (beadCount >= BEAD_COUNT ? 0.035 : 0.055 - beadCount * 0.0006);
}

function getThreadRadius(geometry: RingGeometry): number {
  return geometry.size / 2 - getBeadRadius(geometry) * LATEST_BEAD_SCALE;
}

/** Bead 0 follows the top of the ring, and indexes increase clockwise. */
function getBeadCenter(
  geometry: RingGeometry,
  index: number,
): {cx: number; cy: number} {
  const angle = (2 * Math.PI * (index + 0.5)) / geometry.beadCount;
  return {
    cx: geometry.size / 2 + getThreadRadius(geometry) * Math.sin(angle),
    cy: geometry.size / 2 - getThreadRadius(geometry) * Math.cos(angle),
  };
}

/** Returns one path for the first `count` beads, so that a tap updates one node. */
function buildBeadsPath(geometry: RingGeometry, count: number): string {
  const r = getBeadRadius(geometry);
  return Array.from({length: count}, (_, index) => {
    const {cx, cy} = getBeadCenter(geometry, index);
    const arc = `A${r} ${r} 0 1 0`;
    return `M${cx - r} ${cy}${arc} ${cx + r} ${cy}${arc} ${cx - r} ${cy}Z`;
  }).join('');
}

interface TrackProps extends RingGeometry {
  trackColor: ColorName;
}

const EmptyBeads = React.memo<TrackProps>(({trackColor, ...geometry}) => {
  const {colors} = useTheme();
  const {size, beadCount} = geometry;
  return (
    <>
      <Circle
        cx={size / 2}
        cy={size / 2}
        r={getThreadRadius(geometry)}
        fill="none"
        stroke={colors[trackColor]}
        strokeWidth={beadCount < SPARSE_BEAD_COUNT ? 4 : 1.5}
      />
      <Path d={buildBeadsPath(geometry, beadCount)} fill={colors[trackColor]} />
    </>
  );
});

const Beads = React.memo<TrackProps & {latestIndex: number}>(
  ({latestIndex, ...geometry}) => {
    const {colors} = useTheme();
    return (
      <Svg width={geometry.size} height={geometry.size}>
        <EmptyBeads {...geometry} />
        {latestIndex > 0 && (
          <Path
            d={buildBeadsPath(geometry, latestIndex)}
            fill={colors.primary}
          />
        )}
      </Svg>
    );
  },
);

/** The gold bead. Its scale follows its fill, and animates after each change. */
const LatestBead: React.FC<RingGeometry & {filledBeadCount: number}> = ({
  filledBeadCount,
  ...geometry
}) => {
  const {colors} = useTheme();
  const index = Math.ceil(filledBeadCount) - 1;
  const restingScale =
    EMPTY_BEAD_SCALE +
    (LATEST_BEAD_SCALE - EMPTY_BEAD_SCALE) * (filledBeadCount - index);
  const scale = useSharedValue(restingScale);
  useEffect(() => {
    scale.value = withSequence(
      withTiming(restingScale + 0.3, {duration: 70}),
      withTiming(restingScale, {duration: 220}),
    );
  }, [scale, restingScale, index]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.value}],
  }));

  const beadRadius = getBeadRadius(geometry);
  const {cx, cy} = getBeadCenter(geometry, index);
  const shape = {
    left: cx - beadRadius,
    top: cy - beadRadius,
    width: beadRadius * 2,
    height: beadRadius * 2,
    borderRadius: beadRadius,
    backgroundColor: colors.highlight,
  };
  return <Animated.View style={[styles.latestBead, shape, animatedStyle]} />;
};

interface BeadRingProps extends React.PropsWithChildren {
  size: number;
  count: number;
  target: number;
  /** The colour of the thread and the empty beads. */
  trackColor?: ColorName;
}

/** Shows `count` out of `target`, clockwise in every language. */
const BeadRing: React.FC<BeadRingProps> = ({
  size,
  count,
  target,
  trackColor = 'track',
  children,
}) => {
  const {DirectionView} = useDisplay();
  const {beadCount, filledBeadCount} = getBeadProgress(count, target);
  const geometry = {size, beadCount};
  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <DirectionView aria-hidden direction="ltr" style={styles.beads}>
        <Beads
          {...geometry}
          trackColor={trackColor}
          latestIndex={Math.ceil(filledBeadCount) - 1}
        />
        {count > 0 && (
          <LatestBead {...geometry} filledBeadCount={filledBeadCount} />
        )}
      </DirectionView>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
  beads: {position: 'absolute', width: '100%', height: '100%'},
  latestBead: {position: 'absolute'},
});

export default BeadRing;
