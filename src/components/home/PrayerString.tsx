import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useLargeText} from '../../hooks/common/useLargeText';
import {useDeviceSetting} from '../../hooks/settings/useSettings';
import {PRAYERS, type Prayer} from '../../model/routine/prayers';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Column from '../common/Column';
import IconBadge from '../common/IconBadge';
import Touchable from '../common/Touchable';
import {PRAYER_ICONS} from './prayerIcons';

const BEAD_COLORS = {
  completed: {color: 'onCompletedBead', backgroundColor: 'completedBead'},
  due: {color: 'onDueBead', backgroundColor: 'dueBead'},
  notCompleted: {color: 'onHeader', backgroundColor: 'openBead'},
} as const;

const STRING_SAG = 14;
const HALO_WIDTH = 4;
/** Fractions of the distance from one prayer to the next. */
const SPACER_POSITIONS = [0.4, 0.5, 0.6];

/** The string is a parabola; `position` runs from 0 (Fajr) to 4 (Isha). */
function getSag(position: number): number {
  return STRING_SAG * (1 - (position / 2 - 1) ** 2);
}

/** The small beads between the prayer at `index` and the next one. */
const Spacers: React.FC<{index: number; isLit: boolean}> = ({index, isLit}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.spacers, !isLit && styles.dimmed]}>
      {SPACER_POSITIONS.map(fraction => (
        <View
          key={fraction}
          style={[
            styles.spacer,
            {
              marginTop: getSag(index + fraction),
              backgroundColor: colors.onHeader,
            },
          ]}
        />
      ))}
    </View>
  );
};

interface PrayerStringProps {
  completedPrayers: readonly Prayer[];
  duePrayer: Prayer | undefined;
}

const PrayerString: React.FC<PrayerStringProps> = ({
  completedPrayers,
  duePrayer,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const isCurved = !useLargeText();
  const [routineId] = useDeviceSetting('afterPrayerRoutineId');
  return (
    <Column style={styles.string}>
      {PRAYERS.map((prayer, index) => {
        const isCompleted = completedPrayers.includes(prayer);
        const openStatus = prayer === duePrayer ? 'due' : 'notCompleted';
        const status = isCompleted ? 'completed' : openStatus;
        const name = t(`common.prayers.${prayer}`);
        return (
          <View
            key={prayer}
            style={isCurved ? styles.equalCell : styles.fittedCell}>
            {isCurved && index < PRAYERS.length - 1 && (
              <Spacers index={index} isLit={isCompleted} />
            )}
            <Touchable
              aria-label={`${name}, ${t(`home.${status}`)}`}
              onPress={() =>
                navigation.navigate('Sequence', {routineId, prayer})
              }
              style={[styles.prayer, isCurved && {paddingTop: getSag(index)}]}>
              <View
                style={[
                  styles.halo,
                  status === 'due' && {backgroundColor: colors.openBead},
                ]}>
                <IconBadge
                  name={isCompleted ? 'check-bold' : PRAYER_ICONS[prayer]}
                  size={MIN_TOUCH_SIZE - 2}
                  isRound
                  {...BEAD_COLORS[status]}
                />
              </View>
              <AppText
                variant="small"
                color="onHeader"
                isCompact
                numberOfLines={1}
                adjustsFontSizeToFit>
                {name}
              </AppText>
            </Touchable>
          </View>
        );
      })}
    </Column>
  );
};

const styles = StyleSheet.create({
  string: {flexDirection: 'row', gap: 0, paddingHorizontal: spacing.xs},
  equalCell: {flex: 1},
  fittedCell: {flexGrow: 1, flexShrink: 1},
  prayer: {alignItems: 'center'},
  halo: {padding: HALO_WIDTH, borderRadius: radius.full},
  spacers: {
    position: 'absolute',
    top: MIN_TOUCH_SIZE / 2 + 1,
    start: '50%',
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingHorizontal: MIN_TOUCH_SIZE / 2,
    pointerEvents: 'none',
  },
  dimmed: {opacity: 0.35},
  spacer: {width: 4, height: 4, borderRadius: radius.full},
});

export default PrayerString;
