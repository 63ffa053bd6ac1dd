import React from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Icon, {type IconName} from '../common/Icon';
import Touchable, {type TouchableProps} from '../common/Touchable';

interface ControlButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  title: string;
}

/** One button of the bar below a tap area. */
const ControlButton: React.FC<ControlButtonProps> = ({
  icon,
  title,
  ...touchableProps
}) => (
  <Touchable style={styles.button} {...touchableProps}>
    <Icon name={icon} />
    <AppText variant="small" color="textSecondary" align="center" isCompact>
      {title}
    </AppText>
  </Touchable>
);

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
