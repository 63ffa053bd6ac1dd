import React, {useEffect} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 260;

interface EnterAnimationProps extends ViewProps {
  /** How far the content rises while it fades in, in points. */
  distance?: number;
}

/** Fades its children in on mount. `withTiming` obeys Reduce Motion. */
const EnterAnimation: React.FC<EnterAnimationProps> = ({
  distance = 12,
  style,
  ...viewProps
}) => {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withTiming(1, {
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
    });
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{translateY: (1 - progress.value) * distance}],
  }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
};

export default EnterAnimation;
