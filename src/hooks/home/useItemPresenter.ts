import type {MaterialDesignIconsIconName as IconName} from '@react-native-vector-icons/material-design-icons/static';
import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../contexts/ThemeContext';
import {describeGoalProgress} from '../../i18n/goalTexts';
import type {RoutineItem, TodayItem} from '../../model/home/dayPlan';
import {isAfterPrayerRoutine} from '../../model/routine/routines';
import {getRecitedFraction} from '../../model/routine/sequence';
import {useTitles} from '../library/useTitles';
import {useOpenGoalCounter} from '../longTermGoal/useOpenGoalCounter';

export interface ItemPresentation {
  title: string;
  caption: string;
  icon: IconName;
  /** From 0 to 1. */
  progress: number;
  open(): void;
}

const ROUTINE_ICONS: Partial<Record<string, IconName>> = {
  waking: 'weather-sunny',
  morning: 'weather-sunset-up',
  evening: 'weather-sunset-down',
  sleep: 'weather-night',
};

export function getRoutineIcon(routineId: string): IconName {
  return ROUTINE_ICONS[routineId] ?? 'format-list-checks';
}

/** Returns the index of the step at which a run resumes; null without a run. */
function findResumeIndex({sequence}: RoutineItem): number | null {
  const {run, steps, currentStep} = sequence;
  // The query's structural sharing does not keep the steps' identities.
  return run && currentStep
    ? steps.findIndex(step => step.number === currentStep.number)
    : null;
}

function getRoutineCaption(item: RoutineItem, t: TFunction): string {
  const stepCount = item.sequence.steps.length;
  const resumeIndex = findResumeIndex(item);
  if (resumeIndex !== null) {
    return t('home.routines.resume', {step: resumeIndex + 1, total: stepCount});
  }
  if (item.isCompleted) {
    return t('home.completed');
  }
  return isAfterPrayerRoutine(item.routineId)
    ? t('home.routines.begin')
    : t('home.routines.stepCount', {count: stepCount});
}

/** Returns the function that gives an item's texts and its destination. */
export function useItemPresenter(): (item: TodayItem) => ItemPresentation {
  const {t} = useTranslation();
  const {getDhikrName, getRunTitle} = useTitles();
  const navigation = useNavigation();
  const {language} = useTheme();
  const openGoalCounter = useOpenGoalCounter();
  return item => {
    switch (item.kind) {
      case 'goal': {
        const {goal, count, status} = item.progress;
        return {
          title: getDhikrName(goal.dhikrId),
          caption: describeGoalProgress(item.progress, t, language),
          icon: 'flag-outline',
          progress: count / goal.total,
          open: () =>
            status === 'active'
              ? openGoalCounter(goal)
              : navigation.navigate('LongTermGoal', {goalId: goal.id}),
        };
      }
      case 'routine': {
        const {routineId, sequence} = item;
        const {prayer} = sequence;
        return {
          title: getRunTitle({routineId, prayer}),
          caption: getRoutineCaption(item, t),
          icon: getRoutineIcon(routineId),
          progress: sequence.currentStep ? getRecitedFraction(sequence) : 0,
          open: () => navigation.navigate('Sequence', {routineId, prayer}),
        };
      }
    }
  };
}
