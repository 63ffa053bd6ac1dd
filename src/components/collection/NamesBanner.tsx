import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import {SKY_COLORS} from '../../theme/sky';
import {radius, spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import ArabicText from '../common/ArabicText';
import Touchable from '../common/Touchable';

const ARABIC_TITLE = 'الْأَسْمَاءُ الْحُسْنَى';

const NamesBanner: React.FC = () => {
  const {t} = useTranslation();
  const {colorScheme, direction} = useTheme();
  const sky = SKY_COLORS[colorScheme].day;
  const navigation = useNavigation();
  const [startX, endX] = direction === 'rtl' ? [1, 0] : [0, 1];
  return (
    <Touchable
      aria-label={t('collection.names.title')}
      onPress={() => navigation.navigate('NamesOfAllah')}
      style={styles.banner}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="names" x1={startX} y1={0} x2={endX} y2={0}>
              <Stop offset="0" stopColor={sky.top} />
              <Stop offset="1" stopColor={sky.bottom} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#names)" />
        </Svg>
      </View>
      <AppText variant="bodyStrong" color="onHeader" style={styles.title}>
        {t('collection.names.title')}
      </AppText>
      <ArabicText fontSize={23} style={{color: sky.light}}>
        {ARABIC_TITLE}
      </ArabicText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  title: {flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs},
});

export default NamesBanner;
