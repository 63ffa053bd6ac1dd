import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useLargeText} from '../../hooks/common/useLargeText';
import {useNextPrayer} from '../../hooks/home/useNextPrayer';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import {dueRowStyle} from './DueButton';

const NothingDue: React.FC = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isLargeText = useLargeText();
  const {prayer, time} = useNextPrayer();
  return (
    <View
      accessible
      style={[dueRowStyle, {backgroundColor: colors.surfaceTinted}]}>
      {!isLargeText && <Icon name="check-circle-outline" color="primary" />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{t('home.nothingDue')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('home.nextPrayer', {prayer: t(`common.prayers.${prayer}`), time})}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  texts: {flex: 1},
});

export default NothingDue;
