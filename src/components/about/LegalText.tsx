import React from 'react';
import type {TextStyle} from 'react-native';
import {getTextStyle, type TextVariant} from '../../theme/typography';
import AppText from '../common/AppText';

const LEFT_TO_RIGHT_STYLE: TextStyle = {
  direction: 'ltr',
  writingDirection: 'ltr',
};

interface LegalTextProps {
  children: string;
  variant?: TextVariant;
}

/** Untranslated English text, left-to-right in every language. */
const LegalText: React.FC<LegalTextProps> = ({
  children,
  variant = 'caption',
}) => (
  <AppText
    selectable
    accessibilityLanguage="en"
    style={[getTextStyle(variant, 'en'), LEFT_TO_RIGHT_STYLE]}>
    {children}
  </AppText>
);

export default LegalText;
