import React from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import {useDisplay} from '../../contexts/DisplayContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useSky} from '../../hooks/home/useSky';
import {GLOW_OPACITY, type SkyPhase} from '../../theme/sky';

const WIDTH = 400;
const HEIGHT = 88;
/** The glow continues this far past the end of the content column. */
const OVERHANG = 100;

const LIGHT_CENTERS: Record<SkyPhase, {cx: number; cy: number}> = {
  morning: {cx: 226, cy: 30},
  day: {cx: 250, cy: 17},
  evening: {cx: 186, cy: 72},
  night: {cx: 262, cy: 18},
};
/** Enlarged text runs across the sky, and would lose its contrast on the sun. */
const CORNER_CENTER = {cx: 282, cy: 16};

const STARS = [
  {cx: 140, cy: 10, r: 0.9},
  {cx: 186, cy: 44, r: 1.3},
  {cx: 200, cy: 9, r: 0.9},
  {cx: 228, cy: 22, r: 1.2},
  {cx: 292, cy: 38, r: 1.3},
];

const MOON_PATH = 'M2-11a11 11 0 1 0 10 15A9.5 9.5 0 0 1 2-11z';

const MOSQUE_PATH = [
  'M19 104V64h-2v-3h3V44q1-7 4-11q3 4 4 11v17h3v3h-2v22h10V83h5',
  'C36 62 54 52 67 45v-9h2v9c13 7 31 17 23 38h5v3h10V72h-2v-3h3V56',
  'q1-6 4-10q3 4 4 10v13h3v3h-2v32z',
].join('');

/** A mosque under the sun or the moon; it mirrors with the layout. */
const HeaderArtwork: React.FC = () => {
  const {colors, direction} = useTheme();
  const {phase, top, light} = useSky();
  const {useFontScale} = useDisplay();
  const {cx, cy} = useFontScale() > 1 ? CORNER_CENTER : LIGHT_CENTERS[phase];
  // On a narrow phone it shrinks to avoid overlapping the greeting.
  const scale = useWindowDimensions().width < 360 ? 0.7 : 1;
  return (
    <View
      aria-hidden
      style={[
        styles.artwork,
        {end: -OVERHANG * scale},
        direction === 'rtl' && styles.mirrored,
      ]}>
      <Svg
        width={WIDTH * scale}
        height={HEIGHT * scale}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <RadialGradient id="glow">
            <Stop
              offset="0"
              stopColor={light}
              stopOpacity={phase === 'night' ? GLOW_OPACITY / 3 : GLOW_OPACITY}
            />
            <Stop offset="1" stopColor={light} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx={cx} cy={64} rx={130} ry={64} fill="url(#glow)" />
        {phase === 'night' ? (
          <>
            <Path
              d={MOON_PATH}
              fill={light}
              transform={`translate(${cx} ${cy})`}
            />
            <G fill={colors.onHeader} opacity={0.7}>
              {STARS.map(star => (
                <Circle key={star.cx} {...star} />
              ))}
            </G>
          </>
        ) : (
          <Circle cx={cx} cy={cy} r={14} fill={light} />
        )}
        <Path
          d={MOSQUE_PATH}
          fill={top}
          transform="translate(185 0) scale(0.85)"
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  artwork: {position: 'absolute', bottom: 0},
  mirrored: {transform: [{scaleX: -1}]},
});

export default HeaderArtwork;
