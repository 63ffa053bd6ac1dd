import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelectForm} from '../../hooks/routine/useSelectForm';
import {
  useSequence,
  useSequenceDispatch,
} from '../../hooks/routine/useSequence';
import {PRAYERS, type PrayerChoice} from '../../model/routine/prayers';
import {
  AFTER_PRAYER_ROUTINE_IDS,
  type AfterPrayerRoutineId,
} from '../../model/routine/routines';
import {isRunFinished, isStepUsed} from '../../model/routine/sequence';
import {spacing} from '../../theme/spacing';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import ListGroup from '../common/ListGroup';
import OptionRow from '../common/OptionRow';
import SectionTitle from '../common/SectionTitle';
import Sheet from '../common/Sheet';
import RestartPrompt from './RestartPrompt';

const PRAYER_CHOICES: PrayerChoice[] = [...PRAYERS, 'none'];

interface AfterPrayerSheetProps {
  onClose: () => void;
}

/** Chooses the prayer that the run follows, and the form that Home opens. */
const AfterPrayerSheet: React.FC<AfterPrayerSheetProps> = ({onClose}) => {
  const {t} = useTranslation();
  const sequence = useSequence(state => state.sequence);
  const dispatchAction = useSequenceDispatch();
  const selectForm = useSelectForm();
  const [pendingRoutineId, setPendingRoutineId] =
    useState<AfterPrayerRoutineId>();

  const choosePrayer = (prayer: PrayerChoice): void => {
    dispatchAction({type: 'setPrayer', prayer});
    onClose();
  };
  const openForm = (routineId: AfterPrayerRoutineId): void => {
    selectForm(routineId);
    onClose();
  };
  const chooseForm = (routineId: AfterPrayerRoutineId): void => {
    if (routineId === sequence.routine.id) {
      onClose();
    } else if (sequence.steps.some(isStepUsed)) {
      setPendingRoutineId(routineId);
    } else {
      openForm(routineId);
    }
  };

  if (pendingRoutineId) {
    return (
      <Sheet title={t('sequence.restart.formTitle')} onClose={onClose}>
        <RestartPrompt
          confirmTitle={t('sequence.restart.changeForm')}
          onConfirm={() => openForm(pendingRoutineId)}
          onCancel={() => setPendingRoutineId(undefined)}
        />
      </Sheet>
    );
  }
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
      {!isRunFinished(sequence.run) && (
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
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
});

export default AfterPrayerSheet;
