import React from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useLargeText} from '../../hooks/common/useLargeText';
import type {ColorName} from '../../theme/colors';
import {radius, spacing} from '../../theme/spacing';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Touchable, {type TouchableProps} from './Touchable';

const VARIANT_COLORS = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  secondary: {foreground: 'primary', background: 'surfaceTinted'},
  danger: {foreground: 'danger', background: 'dangerSurface'},
  plain: {foreground: 'primary', background: undefined},
} satisfies Record<string, {foreground: ColorName; background?: ColorName}>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  title: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isBusy?: boolean;
}

const Button: React.FC<ButtonProps> = ({
  title,
  variant = 'primary',
  icon,
  isBusy = false,
  style,
  ...touchableProps
}) => {
  const {colors} = useTheme();
  const isLargeText = useLargeText();
  const {foreground, background} = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      style={[
        styles.button,
        background && [styles.filled, {backgroundColor: colors[background]}],
        style,
      ]}
      {...touchableProps}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && !isLargeText && (
        <Icon name={icon} size={20} color={foreground} />
      )}
      <AppText
        variant="bodyStrong"
        color={foreground}
        align="center"
        style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  filled: {minHeight: 52},
  title: {flexShrink: 1},
});

export default Button;
