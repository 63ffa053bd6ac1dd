import {useNavigation} from '@react-navigation/native';
import React, {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useLibrary} from '../../hooks/library/useLibrary';
import {createStep} from '../../model/library/customRoutines';
import type {CustomStep} from '../../model/sync/customRoutine';
import DhikrPickerSheet from '../collection/DhikrPickerSheet';
import ListRow from '../common/ListRow';

interface AddStepRowProps {
  onAdd: (step: CustomStep) => void;
}

/** Adds a step of a dhikr that the user picks, or writes in the dhikr form. */
const AddStepRow: React.FC<AddStepRowProps> = ({onAdd}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {generateId} = useServices().dependencies;
  const [isPicking, setIsPicking] = useState(false);
  const [chosenId, setChosenId] = useState<string | null>(null);
  // Undefined for a new dhikr until its form is saved.
  const chosenDhikr = useLibrary().findDhikr(chosenId);

  useEffect(() => {
    if (chosenDhikr) {
      const {id: dhikrId, defaultTarget} = chosenDhikr;
      setChosenId(null);
      onAdd(createStep({dhikrId, target: defaultTarget ?? 1}, generateId()));
    }
  }, [chosenDhikr, generateId, onAdd]);

  const chooseDhikr = (dhikrId: string): void => {
    setIsPicking(false);
    setChosenId(dhikrId);
  };
  return (
    <>
      <ListRow
        icon="plus"
        title={t('library.steps.add')}
        accessory={null}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DhikrPickerSheet
          onSelect={chooseDhikr}
          onRequestNewDhikr={name => {
            const dhikrId = generateId();
            chooseDhikr(dhikrId);
            navigation.navigate('DhikrForm', {dhikrId, name});
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
};

export default AddStepRow;
