import React from 'react';
import type {ColorName} from '../../theme/colors';
import {MIN_TOUCH_SIZE} from '../../theme/spacing';
import type {IconName} from './Icon';
import IconBadge from './IconBadge';
import Touchable, {type TouchableProps} from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  backgroundColor?: ColorName;
}

const IconButton: React.FC<IconButtonProps> = ({
  icon,
  label,
  color = 'text',
  backgroundColor = 'surface',
  ...touchableProps
}) => (
  <Touchable aria-label={label} {...touchableProps}>
    <IconBadge
      name={icon}
      size={MIN_TOUCH_SIZE}
      isRound
      color={color}
      backgroundColor={backgroundColor}
    />
  </Touchable>
);

export default IconButton;
