import React from 'react';
import {useTheme} from '../../contexts/ThemeContext';
import {formatNumber} from '../../i18n/formatNumber';
import AppText, {type AppTextProps} from './AppText';

// `maxSize` is a fraction of the ring's size; the widest digit and the vertical
// margin are fractions of the font size. Arabic-Indic digits are small in a tall line.
const LATIN_METRICS = {maxSize: 0.27, digitWidth: 0.72, margin: 0};
const ARABIC_METRICS = {maxSize: 0.3, digitWidth: 0.62, margin: -0.18};

interface RingNumberProps extends Omit<AppTextProps, 'style'> {
  value: number;
  ringSize: number;
}

/** A number of any length, sized to fit inside a `BeadRing`. */
const RingNumber: React.FC<RingNumberProps> = ({
  value,
  ringSize,
  ...textProps
}) => {
  const {locale} = useTheme();
  const text = formatNumber(value, locale);
  const {maxSize, digitWidth, margin} =
    locale.numberingSystem === 'arab' ? ARABIC_METRICS : LATIN_METRICS;
  const fontSize = Math.min(
    ringSize * maxSize,
    (ringSize * 0.7) / (text.length * digitWidth),
  );
  return (
    <AppText
      variant="largeTitle"
      align="center"
      fontSize={Math.floor(fontSize)}
      style={{marginVertical: fontSize * margin}}
      allowFontScaling={false}
      {...textProps}>
      {text}
    </AppText>
  );
};

export default RingNumber;
