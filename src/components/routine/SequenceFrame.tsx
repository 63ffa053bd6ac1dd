import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSequence} from '../../hooks/routine/useSequence';
import {getSequenceTitle} from '../../i18n/titles';
import {isAfterPrayerRoutine} from '../../model/routine/routines';
import StackScreen from '../common/StackScreen';
import AfterPrayerSheet from './AfterPrayerSheet';

type SequenceFrameProps = Omit<
  React.ComponentProps<typeof StackScreen>,
  'title' | 'titleAction'
>;

/** A `StackScreen` whose title names the sequence and opens its choices. */
const SequenceFrame: React.FC<SequenceFrameProps> = ({
  children,
  ...screenProps
}) => {
  const {t} = useTranslation();
  const routine = useSequence(state => state.sequence.routine);
  const prayer = useSequence(state => state.sequence.prayer);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <StackScreen
      title={getSequenceTitle({routine, prayer}, t)}
      titleAction={
        isAfterPrayerRoutine(routine.id)
          ? {
              hint: t('sequence.options.open'),
              onPress: () => setIsSheetOpen(true),
            }
          : undefined
      }
      {...screenProps}>
      {children}
      {isSheetOpen && (
        <AfterPrayerSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </StackScreen>
  );
};

export default SequenceFrame;
