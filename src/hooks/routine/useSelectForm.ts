import {useNavigation} from '@react-navigation/native';
import type {AfterPrayerRoutineId} from '../../model/routine/routines';
import type {RootScreenProps} from '../../navigation/routes';
import {useDeviceSetting} from '../settings/useSettings';
import {useSequence, useSequenceDispatch} from './useSequence';

/** Returns the function that ends the open run and opens another form. */
export function useSelectForm(): (routineId: AfterPrayerRoutineId) => void {
  const navigation = useNavigation<RootScreenProps<'Sequence'>['navigation']>();
  const prayer = useSequence(state => state.sequence.prayer);
  const dispatchAction = useSequenceDispatch();
  const [, setPreferredRoutineId] = useDeviceSetting('afterPrayerRoutineId');
  return routineId => {
    dispatchAction({type: 'startOver'});
    setPreferredRoutineId(routineId);
    navigation.setParams({routineId, prayer});
  };
}
