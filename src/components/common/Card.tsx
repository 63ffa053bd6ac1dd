import React from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {radius, spacing} from '../../theme/spacing';
import Touchable from './Touchable';

interface CardProps extends ViewProps {
  children: React.ReactNode;
  isTinted?: boolean;
  /** Makes the whole card a button. */
  onPress?: () => void;
}

const Card: React.FC<CardProps> = ({
  isTinted = false,
  onPress,
  style,
  ...viewProps
}) => {
  const {colors} = useTheme();
  const cardStyle = [
    styles.card,
    isTinted
      ? {backgroundColor: colors.surfaceTinted}
      : {
          backgroundColor: colors.surface,
          boxShadow: `0 2px 8px ${colors.shadow}`,
        },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
};

const styles = StyleSheet.create({
  card: {padding: spacing.lg, borderRadius: radius.lg},
});

export default Card;
