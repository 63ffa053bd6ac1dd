import React from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useTheme} from '../../contexts/ThemeContext';
import {radius} from '../../theme/spacing';

const THUMB_SIZE = 26;
const MAX_THUMB_OFFSET = 20;
const TRACK_PADDING = 2;

interface SwitchIndicatorProps {
  isOn: boolean;
}

/** Draws a switch; the enclosing control has the role and the press. */
const SwitchIndicator: React.FC<SwitchIndicatorProps> = ({isOn}) => {
  const {colors, direction} = useTheme();
  const thumbOffset =
    direction === 'rtl' ? -MAX_THUMB_OFFSET : MAX_THUMB_OFFSET;
  const translateX = isOn ? thumbOffset : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(translateX, {duration: 160})}],
  }));
  const trackColor = isOn ? colors.primary : colors.switchTrack;
  return (
    <View style={[styles.track, {backgroundColor: trackColor}]}>
      <Animated.View
        style={[
          styles.thumb,
          {backgroundColor: colors.switchThumb},
          thumbStyle,
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + MAX_THUMB_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.full,
  },
  thumb: {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.full},
});

export default SwitchIndicator;
