import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {getTransliteration} from '../../i18n/titles';
import {getRecitationText} from '../../model/collection/arabicText';
import {
  isLongDhikr,
  type Dhikr,
  type Occasion,
} from '../../model/collection/dhikr';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import ArabicText from '../common/ArabicText';
import Card from '../common/Card';
import EnterAnimation from '../common/EnterAnimation';
import OccasionEvidence from '../collection/OccasionEvidence';
import ReadingScrollView from './ReadingScrollView';

interface DhikrReadingProps {
  dhikr: Dhikr;
  /** Adds the virtue and the source below the meaning. */
  occasion?: Occasion;
}

/** The text that the user recites. It scrolls when it overflows. */
const DhikrReading: React.FC<DhikrReadingProps> = ({dhikr, occasion}) => {
  const {language} = useTheme();
  const transliteration = getTransliteration(dhikr, language);
  return (
    <EnterAnimation style={styles.reading}>
      <ReadingScrollView>
        <View style={styles.texts}>
          <ArabicText>{getRecitationText(dhikr)}</ArabicText>
          {transliteration !== null && (
            <AppText
              variant={isLongDhikr(dhikr) ? 'body' : 'bodyStrong'}
              align="center">
              {transliteration}
            </AppText>
          )}
          <AppText color="textSecondary" align="center">
            {dhikr.translations[language]}
          </AppText>
        </View>
        {occasion && (
          <Card>
            <OccasionEvidence occasion={occasion} />
          </Card>
        )}
      </ReadingScrollView>
    </EnterAnimation>
  );
};

const styles = StyleSheet.create({
  reading: {flexShrink: 1},
  texts: {gap: spacing.sm, paddingHorizontal: spacing.xs},
});

export default React.memo(DhikrReading);
