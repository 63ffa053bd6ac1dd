import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {useFocusedStore} from '../../hooks/common/useFocusedStore';
import {useDeviceSetting} from '../../hooks/settings/useSettings';
import {PRAYERS, type PrayerChoice} from '../../model/routine/prayers';
import {
  AFTER_PRAYER_ROUTINE_IDS,
  type AfterPrayerRoutineId,
} from '../../model/routine/routines';
import type {RootScreenProps} from '../../navigation/routes';
import {spacing} from '../../theme/spacing';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import ListGroup from '../common/ListGroup';
import OptionRow from '../common/OptionRow';
import SectionTitle from '../common/SectionTitle';
import Sheet from '../common/Sheet';

const PRAYER_CHOICES: PrayerChoice[] = [...PRAYERS, 'none'];

interface AfterPrayerSheetProps {
  onClose: () => void;
}

/** Chooses the prayer that the run follows, and the form that Home opens. */
const AfterPrayerSheet: React.FC<AfterPrayerSheetProps> = ({onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation<RootScreenProps<'Sequence'>['navigation']>();
  const {sequence, dispatchAction} = useFocusedStore(
    useServices().sequenceStore,
    state => state,
  );
  const [, setPreferredRoutineId] = useDeviceSetting('afterPrayerRoutineId');

  const choosePrayer = (prayer: PrayerChoice): void => {
    dispatchAction({type: 'setPrayer', prayer});
    onClose();
  };
  const chooseForm = (routineId: AfterPrayerRoutineId): void => {
    setPreferredRoutineId(routineId);
    navigation.setParams({routineId, prayer: sequence.prayer});
    onClose();
  };
  return (
    <Sheet title={t('sequence.options.title')} onClose={onClose}>
      <View style={styles.section}>
        <SectionTitle title={t('sequence.options.prayer')} />
        <ChipGroup>
          {PRAYER_CHOICES.map(prayer => (
            <Chip
              key={prayer}
              title={t(`common.prayers.${prayer}`)}
              isSelected={prayer === sequence.prayer}
              onPress={() => choosePrayer(prayer)}
            />
          ))}
        </ChipGroup>
      </View>
      <ListGroup title={t('sequence.options.form')}>
        {AFTER_PRAYER_ROUTINE_IDS.map(routineId => (
          <OptionRow
            key={routineId}
            title={t(`sequence.forms.${routineId}`)}
            caption={t(`sequence.formCaptions.${routineId}`)}
            isSelected={routineId === sequence.routine.id}
            onPress={() => chooseForm(routineId)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
});

export default AfterPrayerSheet;
