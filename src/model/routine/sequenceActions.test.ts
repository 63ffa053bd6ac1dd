import {EMPTY_RECORDS} from '../counter/countingChanges';
import {createSchedule} from '../schedule/schedule';
import type {Routine} from './routines';
import {deriveSequence} from './sequence';
import {applySequenceAction, type SequenceAction} from './sequenceActions';
import type {SequenceContext, SequenceState} from './sequenceState';

const OWN_ROUTINE: Routine = {
  id: '3f0c1b52-7d0e-4c5a-9a57-0d6f6f1f2b11',
  name: 'Friday',
  steps: [
    {number: 7, dhikrId: 'salawat-short', target: 2},
    {number: 0, dhikrId: 'subhanallah', target: 3},
  ],
};

const CONTEXT: SequenceContext = {
  now: Date.parse('2027-01-10T10:00Z'),
  schedule: createSchedule(
    {latitude: 0, longitude: 0},
    {getUtcOffset: () => 0},
  ),
  deviceId: 'phone',
  generateId: () => 'run',
  createTaps: (run, {number, dhikrId}, count) => ({
    kind: 'addTaps',
    parent: {kind: 'saveRun', run},
    tally: {
      parentId: run.id,
      stepIndex: number,
      dhikrId,
      deviceId: 'phone',
      date: '2027-01-10',
      count,
      lastTapAt: CONTEXT.now,
    },
  }),
};

const INITIAL_STATE: SequenceState = {
  records: EMPTY_RECORDS,
  sequence: deriveSequence(OWN_ROUTINE, 'none', undefined, EMPTY_RECORDS),
  selectedAt: CONTEXT.now,
  completedStepIndex: null,
  changedStepNumber: null,
};

function applyActions(actions: SequenceAction[]): SequenceState {
  return actions.reduce(
    (state, action) => applySequenceAction(state, action, CONTEXT).state,
    INITIAL_STATE,
  );
}

it('stores the step’s number, not its index, in a tally', () => {
  const {records} = applyActions([{type: 'addTap'}]);

  expect(records.tallies).toMatchObject([{stepIndex: 7, count: 1}]);
});

it('keeps each count with its step when steps are inserted and reordered', () => {
  const [first, second] = OWN_ROUTINE.steps;
  const inserted = {number: 8, dhikrId: 'alhamdulillah', target: 1};

  const {sequence} = applyActions([
    {type: 'addTap'},
    {
      type: 'replaceRoutine',
      routine: {...OWN_ROUTINE, steps: [inserted, second, first]},
    },
  ]);

  expect(sequence.steps.map(step => step.count)).toEqual([0, 0, 1]);
});

it('returns the last taps and the run’s completion as one list of changes', () => {
  const state = applyActions([{type: 'creditStep'}, {type: 'advanceStep'}]);

  const {changes} = applySequenceAction(state, {type: 'creditStep'}, CONTEXT);

  expect(changes).toMatchObject([
    {kind: 'addTaps', tally: {stepIndex: 0, count: 3}},
    {kind: 'markStep'},
    {kind: 'saveRun', run: {routineId: OWN_ROUTINE.id, status: 'completed'}},
  ]);
});

it.each([
  ['2027-01-11T04:00Z', 1],
  ['2027-01-11T05:00Z', 0],
])('at %s leaves %i of a run that lasts until Fajr', (time, expectedCount) => {
  const context = {...CONTEXT, now: Date.parse(time)};

  const {state} = applySequenceAction(
    applyActions([{type: 'addTap'}]),
    {type: 'expireRuns'},
    context,
  );

  expect(state.sequence.count).toBe(expectedCount);
});

describe('undoing a credit', () => {
  const createRoutine = (target: number): Routine => ({
    ...OWN_ROUTINE,
    steps: [{...OWN_ROUTINE.steps[0], target}, OWN_ROUTINE.steps[1]],
  });

  it('removes 99,999 taps in one change', () => {
    const state = applyActions([
      {type: 'replaceRoutine', routine: createRoutine(100_000)},
      {type: 'addTap'},
      {type: 'creditStep'},
    ]);

    const {changes} = applySequenceAction(state, {type: 'undo'}, CONTEXT);

    expect(changes).toMatchObject([
      {kind: 'unmarkStep'},
      {kind: 'removeTaps', count: 99_999},
    ]);
  });

  it('removes only the tap that followed it, once the target has grown', () => {
    const {sequence} = applyActions([
      {type: 'creditStep'},
      {type: 'replaceRoutine', routine: createRoutine(10)},
      {type: 'selectStep', stepNumber: 7},
      {type: 'addTap'},
      {type: 'undo'},
    ]);

    expect(sequence.count).toBe(2);
  });
});
