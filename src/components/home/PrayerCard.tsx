import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useDeviceSetting} from '../../hooks/settings/useSettings';
import {
  PRAYERS,
  type Prayer,
  type PrayerChoice,
} from '../../model/routine/prayers';
import {radius, spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Card from '../common/Card';
import type {IconName} from '../common/Icon';
import IconBadge from '../common/IconBadge';
import Touchable from '../common/Touchable';

const PRAYER_ICONS: Record<Prayer, IconName> = {
  fajr: 'weather-sunset-up',
  dhuhr: 'white-balance-sunny',
  asr: 'weather-partly-cloudy',
  maghrib: 'weather-sunset-down',
  isha: 'weather-night',
};

interface PrayerCardProps {
  completedPrayers: Prayer[];
  suggestedPrayer: PrayerChoice;
}

const PrayerCard: React.FC<PrayerCardProps> = ({
  completedPrayers,
  suggestedPrayer,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const [routineId] = useDeviceSetting('afterPrayerRoutineId');
  return (
    <Card isTinted style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {t('home.afterPrayerToday')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('common.countOfTotal', {
            value: completedPrayers.length,
            total: PRAYERS.length,
          })}
        </AppText>
      </View>
      <View style={styles.marks}>
        {PRAYERS.map(prayer => {
          const isCompleted = completedPrayers.includes(prayer);
          const name = t(`common.prayers.${prayer}`);
          return (
            <Touchable
              key={prayer}
              aria-label={`${name}, ${t(
                isCompleted ? 'home.completed' : 'home.notCompleted',
              )}`}
              onPress={() =>
                navigation.navigate('Sequence', {routineId, prayer})
              }
              style={styles.mark}>
              <View>
                <IconBadge
                  name={isCompleted ? 'check' : PRAYER_ICONS[prayer]}
                  size={44}
                  isRound
                  color={isCompleted ? 'onPrimary' : 'textSecondary'}
                  backgroundColor={isCompleted ? 'primary' : 'surface'}
                />
                {prayer === suggestedPrayer && (
                  <View
                    style={[
                      StyleSheet.absoluteFill,
                      styles.suggestion,
                      {borderColor: colors.highlight},
                    ]}
                  />
                )}
              </View>
              <AppText
                variant="small"
                isCompact
                numberOfLines={1}
                adjustsFontSizeToFit>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
  marks: {flexDirection: 'row', marginHorizontal: -spacing.sm},
  mark: {flex: 1, alignItems: 'center', gap: spacing.xs},
  suggestion: {borderWidth: 2, borderRadius: radius.full},
});

export default PrayerCard;
