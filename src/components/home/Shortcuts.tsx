import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLargeText} from '../../hooks/common/useLargeText';
import {useDeviceSetting} from '../../hooks/settings/useSettings';
import {radius, spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

const Shortcuts: React.FC = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useLargeText();
  const [routineId] = useDeviceSetting('afterPrayerRoutineId');
  const shortcuts = [
    {
      testID: 'shortcut-general-counter',
      icon: 'gesture-tap',
      title: t('home.generalCounter'),
      onPress: () => navigation.navigate('GeneralCounter'),
    },
    {
      testID: 'shortcut-after-prayer',
      icon: 'mosque',
      title: t('home.afterPrayer'),
      onPress: () => navigation.navigate('Sequence', {routineId}),
    },
    {
      testID: 'shortcut-collection',
      icon: 'book-open-page-variant',
      title: t('home.collection'),
      onPress: () => navigation.navigate('Tabs', {screen: 'Collection'}),
    },
  ] as const;

  return (
    <View style={[styles.shortcuts, !isLargeText && styles.row]}>
      {shortcuts.map(({testID, icon, title, onPress}) => (
        <Card
          key={testID}
          testID={testID}
          onPress={onPress}
          style={[styles.shortcut, isLargeText ? styles.row : styles.tile]}>
          <Icon name={icon} color="primary" />
          <AppText variant="smallStrong" align="center" style={styles.title}>
            {title}
          </AppText>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  shortcuts: {gap: spacing.sm},
  row: {flexDirection: 'row'},
  shortcut: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  tile: {flex: 1, gap: 2, paddingHorizontal: spacing.xs},
  title: {flexShrink: 1},
});

export default Shortcuts;
