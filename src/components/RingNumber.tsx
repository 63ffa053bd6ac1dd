import React from 'react';
import {useTheme} from '../contexts/ThemeContext';
import {formatNumber} from '../i18n/formatNumber';
import AppText, {type AppTextProps} from './AppText';

// The widest digit of Sora Bold, as a fraction of the font size.
const DIGIT_WIDTH_RATIO = 0.72;

interface RingNumberProps extends AppTextProps {
  value: number;
  ringSize: number;
}

/** A number of any length, sized to fit inside a `BeadRing`. */
const RingNumber: React.FC<RingNumberProps> = ({
  value,
  ringSize,
  ...textProps
}) => {
  const {language} = useTheme();
  const text = formatNumber(value, language);
  const fontSize = Math.min(
    ringSize * 0.27,
    (ringSize * 0.7) / (text.length * DIGIT_WIDTH_RATIO),
  );
  return (
    <AppText
      variant="largeTitle"
      align="center"
      fontSize={Math.floor(fontSize)}
      allowFontScaling={false}
      {...textProps}>
      {text}
    </AppText>
  );
};

export default RingNumber;
