import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useSettings} from '../../hooks/settings/useSettings';
import {isolateLines} from '../../i18n/textDirection';
import type {Dhikr} from '../../model/collection/dhikr';
import {TEXT_PARTS, type TextPart} from '../../model/settings/settings';
import {spacing} from '../../theme/spacing';
import {READING_FONT_SIZES} from '../../theme/typography';
import AppText from '../common/AppText';
import ArabicText from '../common/ArabicText';

interface CustomDhikrTextProps {
  dhikr: Dhikr;
  /** Ignored when the dhikr has none of them. */
  parts?: readonly TextPart[];
  selectable?: boolean;
}

/** The user's texts as they were written; without any, the dhikr's name. */
const CustomDhikrText: React.FC<CustomDhikrTextProps> = ({
  dhikr,
  parts = TEXT_PARTS,
  selectable,
}) => {
  const {language} = useTheme();
  const textSize = useSettings(state => state.device.arabicTextSize);
  const texts: Record<TextPart, string> = {
    arabic: dhikr.arabic,
    pronunciation: dhikr.transliteration,
    meaning: dhikr.translations[language],
  };
  const writtenParts = TEXT_PARTS.filter(part => texts[part] !== '');
  const chosenParts = writtenParts.filter(part => parts.includes(part));
  const shownParts = chosenParts.length > 0 ? chosenParts : writtenParts;

  if (shownParts.length === 0) {
    return (
      <AppText variant="heading" align="center">
        {isolateLines(dhikr.titles[language], language)}
      </AppText>
    );
  }
  return (
    <View style={styles.parts}>
      {shownParts.map(part =>
        part === 'arabic' ? (
          <ArabicText key={part} selectable={selectable}>
            {isolateLines(texts.arabic, 'ar')}
          </ArabicText>
        ) : (
          <AppText
            key={part}
            align="center"
            color={part === 'meaning' ? 'textSecondary' : 'text'}
            fontSize={READING_FONT_SIZES[textSize]}
            selectable={selectable}>
            {isolateLines(texts[part], language)}
          </AppText>
        ),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  parts: {gap: spacing.sm},
});

export default CustomDhikrText;
