import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTitles} from '../../hooks/library/useTitles';
import {useSequence} from '../../hooks/routine/useSequence';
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
  const {getSequenceTitle} = useTitles();
  const routine = useSequence(state => state.sequence.routine);
  const prayer = useSequence(state => state.sequence.prayer);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <StackScreen
      title={getSequenceTitle({routine, prayer})}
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
