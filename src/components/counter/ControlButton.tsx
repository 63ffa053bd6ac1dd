import React from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {spacing} from '../../theme/spacing';
import {MAX_COMPACT_FONT_SCALE} from '../../theme/typography';
import AppText from '../common/AppText';
import Icon, {type IconName} from '../common/Icon';
import Touchable, {type TouchableProps} from '../common/Touchable';

/** In a narrower window, five titles fit only at about their normal size. */
const MIN_WIDE_WINDOW_WIDTH = 375;
const NARROW_FONT_SCALE = 1.05;

interface ControlButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  title: string;
}

/** One button of the bar below a tap area. */
const ControlButton: React.FC<ControlButtonProps> = ({
  icon,
  title,
  ...touchableProps
}) => {
  const isNarrow = useWindowDimensions().width < MIN_WIDE_WINDOW_WIDTH;
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Icon name={icon} />
      <AppText
        variant="small"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={
          isNarrow ? NARROW_FONT_SCALE : MAX_COMPACT_FONT_SCALE
        }>
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
});

export default ControlButton;
