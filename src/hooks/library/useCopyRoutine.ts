import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {PrayerChoice} from '../../model/routine/prayers';
import {
  isStepEnabled,
  isStepForPrayer,
  type Routine,
} from '../../model/routine/routines';
import {useTitles} from './useTitles';

/** Returns the function that opens the form with the steps that a run would have. */
export function useCopyRoutine(): (
  routine: Routine,
  prayer: PrayerChoice,
) => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {getRunTitle} = useTitles();
  return (routine, prayer) =>
    navigation.navigate('RoutineForm', {
      template: {
        name: t('library.routine.copyName', {
          title: getRunTitle({routineId: routine.id, prayer}),
        }),
        steps: routine.steps.filter(
          step => isStepEnabled(routine, step) && isStepForPrayer(step, prayer),
        ),
      },
    });
}
