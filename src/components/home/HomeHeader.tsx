import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import {useLargeText} from '../../hooks/common/useLargeText';
import {useIslamicDay} from '../../hooks/home/useIslamicDay';
import {useSky} from '../../hooks/home/useSky';
import {useSettings} from '../../hooks/settings/useSettings';
import {formatHijriDate, formatShortDate} from '../../i18n/formatDate';
import {joinPhrases} from '../../i18n/joinPhrases';
import {isFriday} from '../../model/schedule/islamicDay';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Column from '../common/Column';
import HeaderArtwork from './HeaderArtwork';

/** The header background's overlap with the first card, in points. */
const CARD_OVERLAP = 52;
const OVERSCROLL_HEIGHT = 1000;
const HILL_HEIGHT = 8;

const SKY_PATH = 'M0 0H100V100H0z';
const GROUND_PATH = 'M0 5Q20 -2 50 3T100 2V100H0z';

interface GradientProps {
  id: string;
  /** In a 100 × 100 box, which stretches to the parent. */
  path: string;
}

const SkyGradient: React.FC<GradientProps> = ({id, path}) => {
  const {top, bottom} = useSky();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={top} />
            <Stop offset="1" stopColor={bottom} />
          </LinearGradient>
        </Defs>
        <Path d={path} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};

/** The sky with the date and the greeting, and `children` on the ground. */
const HomeHeader: React.FC<React.PropsWithChildren> = ({children}) => {
  const {t} = useTranslation();
  const {language, locale} = useTheme();
  const hijriAdjustment = useSettings(state => state.hijriAdjustment);
  const {top} = useSky();
  const isLargeText = useLargeText();
  const islamicDay = useIslamicDay();
  const {date, isNight} = islamicDay;
  const hijriDate = formatHijriDate(date, locale, hijriAdjustment);
  return (
    <View style={styles.header}>
      <View style={[styles.overscroll, {backgroundColor: top}]} />
      <SkyGradient id="sky" path={SKY_PATH} />
      <View style={styles.sky}>
        <Column style={styles.titles}>
          <HeaderArtwork />
          <AppText
            variant="caption"
            color="onHeader"
            isCompact
            style={isLargeText ? styles.largeDate : styles.date}>
            {isNight
              ? t('home.nightOf', {date: hijriDate})
              : joinPhrases(
                  [hijriDate, formatShortDate(date, locale)],
                  language,
                )}
          </AppText>
          <AppText role="heading" variant="title" color="onHeader" isCompact>
            {t(isFriday(islamicDay) ? 'home.fridayGreeting' : 'home.greeting')}
          </AppText>
        </Column>
      </View>
      <View style={styles.ground}>
        <SkyGradient id="ground" path={GROUND_PATH} />
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {marginBottom: -CARD_OVERLAP},
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    width: '100%',
    height: OVERSCROLL_HEIGHT + 1,
  },
  sky: {overflow: 'hidden'},
  titles: {
    gap: 2,
    minHeight: 88,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm + HILL_HEIGHT,
  },
  date: {marginEnd: 60},
  largeDate: {marginEnd: spacing.lg},
  ground: {
    marginTop: -HILL_HEIGHT,
    paddingTop: spacing.lg,
    paddingBottom: CARD_OVERLAP + spacing.md,
  },
});

export default HomeHeader;
