import React from 'react';
import type {TextInputProps} from 'react-native';
import {useDisplay} from '../../contexts/DisplayContext';
import {useTheme} from '../../contexts/ThemeContext';
import {getTextDirection} from '../../i18n/textDirection';
import {getTextStyle, MAX_FONT_SCALE} from '../../theme/typography';

/** An unframed input in the theme's style; its text keeps its own direction. */
const AppTextInput: React.FC<TextInputProps> = ({style, ...inputProps}) => {
  const {TextInput} = useDisplay();
  const {colors, colorScheme, language, direction} = useTheme();
  // A line height would misplace the text of a single-line input on iOS.
  const {fontFamily, fontSize} = getTextStyle('body', language, 16);
  // Unlike that of Text, the alignment of an input is physical.
  const textAlign = direction === 'rtl' ? 'right' : 'left';
  const writingDirection = getTextDirection(inputProps.value ?? '');
  return (
    <TextInput
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.primary}
      style={[
        {fontFamily, fontSize, textAlign, writingDirection, color: colors.text},
        style,
      ]}
      {...inputProps}
    />
  );
};

export default AppTextInput;
