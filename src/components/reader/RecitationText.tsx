import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useSettings} from '../../hooks/settings/useSettings';
import {getTransliteration} from '../../i18n/titles';
import {isLongDhikr, type Dhikr} from '../../model/collection/dhikr';
import {
  alignWithPassages,
  listPassages,
} from '../../model/collection/recitation';
import type {TextPart} from '../../model/settings/settings';
import {spacing} from '../../theme/spacing';
import {READING_FONT_SIZES} from '../../theme/typography';
import AppText from '../common/AppText';
import ArabicText from '../common/ArabicText';

const VERSE_FONT_SIZE = 27;
const BASMALA_FONT_SIZE = 23;
/** A longer pronunciation is tiring to read in bold. */
const MAX_BOLD_LENGTH = 130;

interface RecitationTextProps {
  dhikr: Dhikr;
  parts: readonly TextPart[];
  selectable?: boolean;
}

/**
 * A dhikr's text. Qur'an passages go verse by verse, with their numbers. The
 * meaning follows the last verse, so a short surah needs no scrolling.
 */
const RecitationText: React.FC<RecitationTextProps> = ({
  dhikr,
  parts,
  selectable,
}) => {
  const {t} = useTranslation();
  const {language} = useTheme();
  const textSize = useSettings(state => state.device.arabicTextSize);
  const passages = listPassages(dhikr);
  const isQuran = dhikr.source?.collection === 'quran';
  const transliteration = getTransliteration(dhikr, language);
  const pronunciations =
    parts.includes('pronunciation') && transliteration !== null
      ? alignWithPassages(transliteration, passages)
      : undefined;
  const isBold = !isQuran && dhikr.transliteration.length <= MAX_BOLD_LENGTH;
  const meaning = parts.includes('meaning') && dhikr.translations[language];
  const textProps = {
    align: 'center',
    fontSize: READING_FONT_SIZES[textSize],
    selectable,
  } as const;

  return (
    <View style={styles.passages}>
      {passages.map(({arabic, verseNumber, isBasmala}, index) => (
        <View key={index} style={!isQuran && styles.passages}>
          {parts.includes('arabic') && (
            <ArabicText
              selectable={selectable}
              verseNumber={verseNumber}
              color={isBasmala ? 'textSecondary' : 'text'}
              fontSize={
                isBasmala
                  ? BASMALA_FONT_SIZE
                  : isQuran
                  ? VERSE_FONT_SIZE
                  : undefined
              }>
              {arabic}
            </ArabicText>
          )}
          {pronunciations && (
            <AppText variant={isBold ? 'bodyStrong' : 'body'} {...textProps}>
              {pronunciations[index]}
            </AppText>
          )}
        </View>
      ))}
      {meaning && (
        <View
          style={[styles.passages, isLongDhikr(dhikr) && styles.longMeaning]}>
          {dhikr.isSummary && (
            <AppText
              role="heading"
              variant="label"
              color="primary"
              align="center">
              {t('sources.summary')}
            </AppText>
          )}
          <AppText color="textSecondary" {...textProps}>
            {meaning.replace(/\n/g, ' ')}
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  passages: {gap: spacing.sm},
  longMeaning: {marginTop: spacing.sm},
});

export default RecitationText;
