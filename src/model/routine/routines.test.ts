import {CATALOGUE} from '../collection/catalogue';
import {listOccasions} from '../collection/dhikr';
import {DAILY_ROUTINE_IDS, listRoutineSteps} from './routines';

it.each(DAILY_ROUTINE_IDS)(
  '%s has every occasion of its category that follows no prayer',
  routineId => {
    const expectedIds = CATALOGUE.flatMap(listOccasions)
      .filter(
        occasion =>
          occasion.categories.includes(routineId) && !occasion.onlyAfterPrayer,
      )
      .map(occasion => occasion.id);

    const steps = listRoutineSteps(routineId, 'none');

    expect(steps.map(step => step.occasion.id).sort()).toEqual(
      expectedIds.sort(),
    );
  },
);

it('has 33, 33 and 34 in the post-prayer sequence', () => {
  const steps = listRoutineSteps('post-prayer', 'none');

  expect(steps.map(step => [step.dhikr.id, step.target])).toEqual([
    ['subhanallah', 33],
    ['alhamdulillah', 33],
    ['allahu-akbar', 34],
  ]);
});

it('cites Muslim 597 for the hundred of the full form', () => {
  const steps = listRoutineSteps('post-prayer-full', 'none').filter(
    step => step.occasion.source.number === '597',
  );

  expect(steps.map(step => step.target)).toEqual([33, 33, 33, 1]);
});
