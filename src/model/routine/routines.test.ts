import {findDhikr, findOccasion} from '../collection/catalogue';
import {
  AFTER_PRAYER_ROUTINE_IDS,
  DAILY_ROUTINE_IDS,
  getBuiltInRoutine,
} from './routines';

describe.each([...AFTER_PRAYER_ROUTINE_IDS, ...DAILY_ROUTINE_IDS])(
  '%s',
  routineId => {
    const {steps} = getBuiltInRoutine(routineId);

    it('uses each step number once', () => {
      expect(new Set(steps.map(step => step.number)).size).toBe(steps.length);
    });

    it('names only dhikrs and occasions of the catalogue', () => {
      expect(
        steps.filter(
          step => !findDhikr(step.dhikrId) || !findOccasion(step.occasionId),
        ),
      ).toEqual([]);
    });
  },
);

it('has 33, 33 and 34 in the post-prayer sequence', () => {
  const {steps} = getBuiltInRoutine('post-prayer');

  expect(steps.map(step => [step.dhikrId, step.target])).toEqual([
    ['subhanallah', 33],
    ['alhamdulillah', 33],
    ['allahu-akbar', 34],
  ]);
});

it('cites Muslim 597 for the hundred of the full form', () => {
  const steps = getBuiltInRoutine('post-prayer-full').steps.filter(
    step => findOccasion(step.occasionId).occasion.source.number === '597',
  );

  expect(steps.map(step => step.target)).toEqual([33, 33, 33, 1]);
});
