import React from 'react';
import {useWindowDimensions, type TextProps} from 'react-native';
import {useDisplay} from '../../contexts/DisplayContext';
import {useTheme} from '../../contexts/ThemeContext';
import type {ColorName} from '../../theme/colors';
import {
  getTextStyle,
  getWholeWordFontScale,
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  type TextVariant,
} from '../../theme/typography';

// React Native swaps `left` and `right` in a right-to-left layout.
const TEXT_ALIGNMENTS = {
  start: 'left',
  center: 'center',
  end: 'right',
} as const;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: keyof typeof TEXT_ALIGNMENTS;
  /** Replaces the variant's size, for text that is fitted to a shape. */
  fontSize?: number;
  /** Limits scaling, for text in a control of fixed size. */
  isCompact?: boolean;
}

const AppText: React.FC<AppTextProps> = ({
  variant = 'body',
  color = 'text',
  align = 'start',
  fontSize,
  isCompact = false,
  style,
  ...textProps
}) => {
  const {Text} = useDisplay();
  const {colors, language, direction} = useTheme();
  const {width} = useWindowDimensions();
  const textStyle = getTextStyle(variant, language, fontSize);
  const text = typeof textProps.children === 'string' ? textProps.children : '';
  const maxFontScale = Math.min(
    isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE,
    getWholeWordFontScale(text, textStyle.fontSize, width),
  );
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        textStyle,
        {
          color: colors[color],
          textAlign: TEXT_ALIGNMENTS[align],
          writingDirection: direction,
        },
        style,
      ]}
      {...textProps}
    />
  );
};

export default AppText;
