import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {GroupId} from '../model/collection/groups';
import type {StepContent} from '../model/library/customRoutines';
import type {PrayerChoice} from '../model/routine/prayers';
import type {LongTermGoal} from '../model/sync/longTermGoal';
import type {LocalDate} from '../utils/dates';

export type TabParamList = {
  Home: undefined;
  Collection: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Counter: {dhikrId: string; occasionTarget?: number; goalId?: string};
  /** Without parameters, reopens the chosen general counter. */
  GeneralCounter: {label: string | null} | undefined;
  Sequence: {routineId: string; prayer?: PrayerChoice};
  DhikrGroup: {groupId: GroupId};
  NamesOfAllah: undefined;
  /** With `occasionId`, the screen leads with that occasion and its count. */
  DhikrDetail: {dhikrId: string; occasionId?: string};
  DayDetail: {date: LocalDate};
  LongTermGoal: {goalId: string};
  /** Without `editedGoal`, creates a goal, of `dhikrId` if that is given. */
  LongTermGoalForm: {editedGoal?: LongTermGoal; dhikrId?: string} | undefined;
  CustomLibrary: undefined;
  /** Edits or creates `dhikrId`. Without it, a save opens the new dhikr. */
  DhikrForm: {dhikrId?: string; name?: string} | undefined;
  /** Without `routineId`, creates a routine, from `template` if that is given. */
  RoutineForm:
    | {routineId?: string; template?: {name: string; steps: StepContent[]}}
    | undefined;
  Reminders: undefined;
  Sync: undefined;
  Backup: undefined;
  About: undefined;
};

/** The screens that can refill an empty database. */
export type RestoreRouteName = 'Sync' | 'Backup';

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
