import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import {useToday} from '../../hooks/goal/useProgress';
import {formatHijriDate, formatShortDate} from '../../i18n/formatDate';
import {joinPhrases} from '../../i18n/joinPhrases';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Column from '../common/Column';
import HeaderArtwork from './HeaderArtwork';

/** How far the green continues behind the first card. */
const CARD_OVERLAP = 84;
const OVERSCROLL_HEIGHT = 1000;

const HomeHeader: React.FC = () => {
  const {t} = useTranslation();
  const {colors, language, locale} = useTheme();
  const today = useToday();
  const dates = [
    formatHijriDate(today, locale),
    formatShortDate(today, locale),
  ];
  return (
    <View style={styles.header}>
      <View style={[styles.overscroll, {backgroundColor: colors.headerTop}]} />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none">
          <Defs>
            <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.headerTop} />
              <Stop offset="1" stopColor={colors.headerBottom} />
            </LinearGradient>
          </Defs>
          <Rect width="100" height="100" fill="url(#sky)" />
          <Path
            d="M0 54Q18 46 45 54T100 50V100H0z"
            fill={colors.onHeader}
            opacity={0.06}
          />
        </Svg>
      </View>
      <Column style={styles.content}>
        <HeaderArtwork />
        <AppText
          variant="caption"
          color="onHeader"
          isCompact
          style={styles.date}>
          {joinPhrases(dates, language)}
        </AppText>
        <AppText role="heading" variant="title" color="onHeader" isCompact>
          {t('home.greeting')}
        </AppText>
      </Column>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {paddingBottom: CARD_OVERLAP, marginBottom: -CARD_OVERLAP},
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    width: '100%',
    height: OVERSCROLL_HEIGHT + 1,
  },
  content: {
    gap: 2,
    minHeight: 92,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg + spacing.sm,
    paddingVertical: spacing.md,
  },
  date: {marginEnd: 44},
});

export default HomeHeader;
