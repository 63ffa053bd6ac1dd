import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import React from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import type {ColorName} from '../../theme/colors';

export type IconName = MaterialDesignIconsIconName;

// These are named for a left-to-right layout, and mirror in Arabic.
const DIRECTIONAL_ICONS: IconName[] = [
  'arrow-right',
  'chevron-left',
  'chevron-right',
  'logout',
  'undo-variant',
  'skip-next-outline',
];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the accessibility label. */
const Icon: React.FC<IconProps> = ({name, size = 22, color = 'text'}) => {
  const {colors, direction} = useTheme();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICONS.includes(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored ? styles.mirrored : undefined}
    />
  );
};

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
});

export default Icon;
