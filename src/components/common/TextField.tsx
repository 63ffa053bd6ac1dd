import React, {useState} from 'react';
import {StyleSheet, View, type TextInputProps} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useAnnouncement} from '../../hooks/common/useAnnouncement';
import {radius, spacing} from '../../theme/spacing';
import AppText from './AppText';
import AppTextInput from './AppTextInput';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
}

const TextField: React.FC<TextFieldProps> = ({
  label,
  hint,
  errorMessage,
  style,
  ...inputProps
}) => {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.primary : colors.track;
  const borderColor = errorMessage ? colors.danger : idleBorderColor;
  const caption = errorMessage ?? hint;

  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <AppText
        aria-hidden
        variant="label"
        color="primary"
        style={styles.caption}>
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        accessibilityHint={caption}
        returnKeyType="done"
        submitBehavior="submit"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {borderColor, backgroundColor: colors.surface},
          style,
        ]}
        {...inputProps}
      />
      {caption !== undefined && (
        <AppText
          variant="caption"
          color={errorMessage ? 'danger' : 'textSecondary'}
          style={styles.caption}>
          {caption}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  caption: {paddingHorizontal: spacing.xs},
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderRadius: radius.md,
  },
});

export default TextField;
