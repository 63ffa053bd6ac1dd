import type {RoutineStep} from '../routine/routines';
import type {CustomStep} from '../sync/customRoutine';

export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];
export const COMMON_TARGETS = [3, 7, 11, 33, 100];

const RANDOM_HEX_DIGIT_COUNT = 12;

export type StepContent = Pick<
  RoutineStep,
  'dhikrId' | 'occasionId' | 'target'
>;

/**
 * The number is the last 48 bits of the random `uuid`, so it differs from that
 * of a removed step and from one that another device adds. It is never 0, which
 * is the step of a counter session.
 */
export function createStep(
  {dhikrId, occasionId, target}: StepContent,
  uuid: string,
): CustomStep {
  const number = parseInt(uuid.slice(-RANDOM_HEX_DIGIT_COUNT), 16) + 1;
  return {number, dhikrId, occasionId, target};
}
