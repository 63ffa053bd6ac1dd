import React from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';

const STARS = [
  {cx: 10, cy: 14, r: 1.3},
  {cx: 47, cy: 7, r: 0.9},
  {cx: 47, cy: 35, r: 0.9},
  {cx: 111, cy: 39, r: 1.4},
];

// One outline, so that the translucent fill has no darker overlaps.
const MOSQUE_PATH = [
  'M19 104V64h-2v-3h3V44q1-7 4-11q3 4 4 11v17h3v3h-2v22h10V83h5',
  'C36 62 54 52 67 45v-9h2v9c13 7 31 17 23 38h5v3h10V72h-2v-3h3V56',
  'q1-6 4-10q3 4 4 10v13h3v3h-2v32z',
].join('');

/** A mosque under a crescent; it mirrors with the layout. */
const HeaderArtwork: React.FC = () => {
  const {colors, direction} = useTheme();
  // On a narrow phone it shrinks to stay clear of the greeting.
  const scale = useWindowDimensions().width < 360 ? 0.7 : 1;
  return (
    <View
      aria-hidden
      style={[styles.artwork, direction === 'rtl' && styles.mirrored]}>
      <Svg width={124 * scale} height={104 * scale} viewBox="0 0 124 104">
        <Path
          d="M87 3a11 11 0 1 0 10 15A9.5 9.5 0 0 1 87 3z"
          fill={colors.moon}
        />
        <G fill={colors.onHeader}>
          {STARS.map(star => (
            <Circle key={`${star.cx},${star.cy}`} {...star} opacity={0.7} />
          ))}
          <Path d={MOSQUE_PATH} opacity={0.18} />
        </G>
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  artwork: {position: 'absolute', end: 16, bottom: -10},
  mirrored: {transform: [{scaleX: -1}]},
});

export default HeaderArtwork;
