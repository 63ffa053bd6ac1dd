import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import {useScrollTouchFilter} from '../../hooks/useScrollTouchFilter';
import {getTransliteration} from '../../i18n/titles';
import type {Dhikr, Occasion} from '../../model/dhikr';
import {spacing} from '../../theme/spacing';
import AppText from '../AppText';
import ArabicText from '../ArabicText';
import Card from '../Card';
import Entrance from '../Entrance';
import OccasionEvidence from '../OccasionEvidence';
import ScrollColumn from '../ScrollColumn';

const SHORT_TEXT_LENGTH = 45;
const FADE_HEIGHT = spacing.lg;

export function isLongDhikr(dhikr: Dhikr): boolean {
  return dhikr.arabic.length > SHORT_TEXT_LENGTH;
}

interface DhikrReadingProps {
  dhikr: Dhikr;
  /** Adds the virtue and the source below the meaning. */
  occasion?: Occasion;
}

/** The text that the user recites. It scrolls when it outgrows its space. */
const DhikrReading: React.FC<DhikrReadingProps> = ({dhikr, occasion}) => {
  const {t} = useTranslation();
  const {colors, language} = useTheme();
  const scrollTouchHandlers = useScrollTouchFilter();
  const transliteration = getTransliteration(dhikr, language);
  return (
    <Entrance style={styles.reading}>
      <ScrollColumn
        testID="dhikr-reading"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        {...scrollTouchHandlers}>
        <View style={styles.texts}>
          <ArabicText>{dhikr.arabic}</ArabicText>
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
            <OccasionEvidence
              heading={t('sources.virtue')}
              occasion={occasion}
            />
          </Card>
        )}
      </ScrollColumn>
      <View aria-hidden style={styles.fade}>
        <Svg width="100%" height={FADE_HEIGHT}>
          <Defs>
            <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
              <Stop offset="1" stopColor={colors.background} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={FADE_HEIGHT} fill="url(#fade)" />
        </Svg>
      </View>
    </Entrance>
  );
};

const styles = StyleSheet.create({
  reading: {flexShrink: 1},
  content: {
    gap: spacing.lg,
    paddingBottom: FADE_HEIGHT,
  },
  texts: {gap: spacing.sm, paddingHorizontal: spacing.xs},
  fade: {position: 'absolute', bottom: 0, width: '100%', pointerEvents: 'none'},
});

export default React.memo(DhikrReading);
