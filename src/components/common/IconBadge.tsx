import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import type {ColorName} from '../../theme/colors';
import Icon, {type IconName} from './Icon';

interface IconBadgeProps {
  name: IconName;
  size?: number;
  isRound?: boolean;
  color?: ColorName;
  backgroundColor?: ColorName;
}

const IconBadge: React.FC<IconBadgeProps> = ({
  name,
  size = 32,
  isRound = false,
  color = 'primary',
  backgroundColor = 'surfaceTinted',
}) => {
  const {colors} = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: size * (isRound ? 0.5 : 0.3),
    backgroundColor: colors[backgroundColor],
  };
  return (
    <View style={[styles.badge, shape]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
});

export default IconBadge;
