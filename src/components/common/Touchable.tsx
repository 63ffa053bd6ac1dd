import React from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useTouchGuard} from '../../hooks/common/useTouchGuard';
import {MIN_TOUCH_SIZE} from '../../theme/spacing';

export interface TouchableProps
  extends Omit<
    PressableProps,
    'style' | 'children' | 'onPressIn' | 'onTouchStart'
  > {
  style?: StyleProp<ViewStyle>;
  children: React.ReactNode;
}

/** The base of every control: a thumb-sized target that shows its state. */
const Touchable: React.FC<TouchableProps> = ({
  style,
  onPress,
  ...pressableProps
}) => (
  <Pressable
    role="button"
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      pressableProps.disabled && styles.disabled,
    ]}
    {...pressableProps}
    {...useTouchGuard(onPress)}
  />
);

const styles = StyleSheet.create({
  target: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});

export default Touchable;
