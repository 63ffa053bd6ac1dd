import React from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {getTransliteration} from '../../i18n/titles';
import {getRecitationText} from '../../model/collection/arabicText';
import {isLongDhikr, type Dhikr} from '../../model/collection/dhikr';
import {spacing} from '../../theme/spacing';
import ArabicText from '../common/ArabicText';
import Card from '../common/Card';
import VerseText from './VerseText';

interface RecitationCardProps {
  dhikr: Dhikr;
}

const RecitationCard: React.FC<RecitationCardProps> = ({dhikr}) => {
  const {language} = useTheme();
  const transliteration = getTransliteration(dhikr, language);
  return (
    <Card isTinted style={styles.card}>
      <ArabicText selectable>{getRecitationText(dhikr)}</ArabicText>
      {transliteration !== null && (
        <VerseText
          variant={isLongDhikr(dhikr) ? 'body' : 'bodyStrong'}
          align="center">
          {transliteration}
        </VerseText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingVertical: spacing.xl},
});

export default RecitationCard;
