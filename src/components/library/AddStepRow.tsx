import React from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useDhikrPicker} from '../../hooks/library/useDhikrPicker';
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
  const {generateId} = useServices().dependencies;
  const picker = useDhikrPicker(({id: dhikrId, defaultTarget}) =>
    onAdd(createStep({dhikrId, target: defaultTarget ?? 1}, generateId())),
  );
  return (
    <>
      <ListRow
        icon="plus"
        title={t('library.steps.add')}
        onPress={picker.openPicker}
      />
      {picker.isOpen && <DhikrPickerSheet {...picker.sheetProps} />}
    </>
  );
};

export default AddStepRow;
