import {listGoalSegments} from './chart';

function createDays(goals: (number | undefined)[]) {
  return goals.map((goal, index) => ({
    date: `2027-01-0${index + 1}`,
    total: 0,
    goal,
  }));
}

it('starts a goal segment at each change of the goal', () => {
  expect(listGoalSegments(createDays([100, 100, 300, 100]))).toEqual([
    {goal: 100, startIndex: 0, dayCount: 2},
    {goal: 300, startIndex: 2, dayCount: 1},
    {goal: 100, startIndex: 3, dayCount: 1},
  ]);
});

it('has no goal segment over a day without a goal', () => {
  expect(listGoalSegments(createDays([100, undefined, 100]))).toEqual([
    {goal: 100, startIndex: 0, dayCount: 1},
    {goal: 100, startIndex: 2, dayCount: 1},
  ]);
});
