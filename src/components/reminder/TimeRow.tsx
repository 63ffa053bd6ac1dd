import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import IconBadge from '../common/IconBadge';
import SwitchIndicator from '../common/SwitchIndicator';
import Touchable from '../common/Touchable';

interface TimeRowProps {
  timeText: string;
  isOn: boolean;
  isSwitchDisabled: boolean;
  onEdit: () => void;
  onSwitch: (isOn: boolean) => void;
}

/** A `ListGroup` row with two controls: the time itself, and its switch. */
const TimeRow: React.FC<TimeRowProps> = ({
  timeText,
  isOn,
  isSwitchDisabled,
  onEdit,
  onSwitch,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={[styles.row, {borderTopColor: colors.divider}]}>
      <Touchable
        aria-label={t('reminders.times.editTime', {time: timeText})}
        onPress={onEdit}
        style={styles.editButton}>
        <IconBadge
          name="pencil-outline"
          color="primary"
          backgroundColor="surfaceTinted"
        />
        <AppText
          variant="heading"
          color={isOn ? 'text' : 'textSecondary'}
          style={styles.time}>
          {timeText}
        </AppText>
      </Touchable>
      <Touchable
        role="switch"
        aria-label={t('reminders.times.switch', {time: timeText})}
        aria-checked={isOn}
        disabled={isSwitchDisabled}
        onPress={() => onSwitch(!isOn)}
        style={styles.switch}>
        <SwitchIndicator isOn={isOn} />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, borderTopWidth: 1},
  editButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  time: {flexShrink: 1},
  switch: {justifyContent: 'center'},
});

export default TimeRow;
