import React from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useLargeText} from '../../hooks/common/useLargeText';
import {radius, spacing} from '../../theme/spacing';
import AppText from './AppText';
import Touchable from './Touchable';

interface ChipProps {
  title: string;
  isSelected: boolean;
  /** Shares the row's free width with the other stretched chips. */
  isStretched?: boolean;
  onPress: () => void;
}

/** One choice among several; it expects the `background` colour behind it. */
const Chip: React.FC<ChipProps> = ({
  title,
  isSelected,
  isStretched = false,
  onPress,
}) => {
  const {colors} = useTheme();
  const isLargeText = useLargeText();
  const backgroundColor = isSelected ? colors.primary : colors.surface;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        isStretched && styles.stretched,
        isLargeText && styles.largeText,
        {backgroundColor},
      ]}>
      <AppText
        variant="label"
        color={isSelected ? 'onPrimary' : 'text'}
        align="center">
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
  },
  stretched: {flexGrow: 1, paddingHorizontal: spacing.xs},
  largeText: {paddingHorizontal: spacing.md, paddingVertical: spacing.xs},
});

export default Chip;
