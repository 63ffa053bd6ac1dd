import React from 'react';
import {StyleSheet} from 'react-native';
import {getTextStyle, type TextVariant} from '../../theme/typography';
import AppText from '../common/AppText';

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
    style={[getTextStyle(variant, 'en'), styles.text]}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  text: {direction: 'ltr', writingDirection: 'ltr'},
});

export default LegalText;
