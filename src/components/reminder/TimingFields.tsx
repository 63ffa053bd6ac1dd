import React from 'react';
import {useTranslation} from 'react-i18next';
import type {TimingForm} from '../../hooks/reminder/useTimingForm';
import {COMMON_OFFSETS} from '../../model/reminder/practiceReminders';
import {PRAYERS} from '../../model/routine/prayers';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import NumberField from '../common/NumberField';
import TimeField from './TimeField';

const TIMING_KINDS = ['prayer', 'clock'] as const;

interface TimingFieldsProps {
  form: TimingForm;
}

const TimingFields: React.FC<TimingFieldsProps> = ({
  form: {values, setValues, offsetField},
}) => {
  const {t} = useTranslation();
  return (
    <>
      <ChipGroup>
        {TIMING_KINDS.map(timingKind => (
          <Chip
            key={timingKind}
            isStretched
            title={t(`reminders.practice.timingKinds.${timingKind}`)}
            isSelected={timingKind === values.timingKind}
            onPress={() => setValues({timingKind})}
          />
        ))}
      </ChipGroup>
      {values.timingKind === 'clock' ? (
        <TimeField time={values.time} onChange={time => setValues({time})} />
      ) : (
        <>
          <ChipGroup>
            {PRAYERS.map(prayer => (
              <Chip
                key={prayer}
                isStretched
                title={t(`common.prayers.${prayer}`)}
                isSelected={prayer === values.prayer}
                onPress={() => setValues({prayer})}
              />
            ))}
          </ChipGroup>
          <NumberField
            label={t('reminders.practice.offset')}
            presets={COMMON_OFFSETS}
            {...offsetField.fieldProps}
          />
        </>
      )}
    </>
  );
};

export default TimingFields;
