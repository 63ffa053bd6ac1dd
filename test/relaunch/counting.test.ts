import {STEP_ADVANCE_DELAY_MS} from '../../src/model/routine/sequence';
import {saveCount} from '../historyFlows';
import type {LaunchedApp} from '../launchApp';
import {createCustomRoutineRecord} from '../libraryRecords';
import {
  expectSameOutcomeAfterKills,
  FLOW_TIMEOUT_MS,
  type Flow,
} from './interruptions';

const ROUTINE = createCustomRoutineRecord([
  {dhikrId: 'astaghfirullah', target: 2},
  {dhikrId: 'subhanallah', target: 1},
]);

function readCount(app: LaunchedApp) {
  return Number(app.getByTestId('count-value').children.join(''));
}

/** Makes the taps that the counter does not show yet. */
async function countToThree(app: LaunchedApp) {
  await app.pressTestId('shortcut-general-counter');
  for (let count = readCount(app); count < 3; count++) {
    await app.tap();
  }
  await app.press('Back');
}

/** Continues the routine from the step at which it opens, up to its summary. */
function createRoutineFlow(
  pressControl: (app: LaunchedApp) => Promise<unknown>,
): Flow {
  const run = async (app: LaunchedApp) => {
    await app.openLink(`dhakir://sequence/${ROUTINE.id}`);
    await app.advanceTime(STEP_ADVANCE_DELAY_MS);
    for (let index = 0; index < 3 && app.queryByTestId('tap-area'); index++) {
      await pressControl(app);
      await app.advanceTime(STEP_ADVANCE_DELAY_MS);
    }
    await app.press('Done');
  };
  const resume = async (app: LaunchedApp) => {
    if (!app.queryByText('Done')) {
      await run(app);
    }
  };
  return {records: [ROUTINE], run, resume};
}

const FLOWS: Record<string, Flow> = {
  'counting on a counter': {
    prepare: client => client.signIn(),
    run: countToThree,
    resume: countToThree,
  },
  'an undo': {
    prepare: client => client.tap(5),
    run: async app => {
      await app.pressTestId('shortcut-general-counter');
      await app.press('Undo');
      await app.press('Back');
    },
  },
  'a reset': {
    prepare: client => client.tap(5),
    run: async app => {
      await app.pressTestId('shortcut-general-counter');
      await app.press('Reset');
      await app.pressElement(app.getAllByRole('button', {name: 'Reset'})[0]);
    },
  },
  'adding from beads': {
    run: async app => {
      await app.openLink('dhakir://counter/astaghfirullah');
      await app.press('More options');
      await app.press(/^Add from beads/);
      await saveCount(app, '500');
      await app.press('Back');
    },
  },
  'tapping through a routine': createRoutineFlow(app => app.tap()),
  '"I said it" through a routine': createRoutineFlow(app =>
    app.press('I said it'),
  ),
  'skipping a step of a routine': createRoutineFlow(app =>
    app.queryByText(/^1 of 2/) ? app.press('Skip') : app.tap(),
  ),
};

it.each(Object.entries(FLOWS))(
  'loses and doubles nothing after a kill during %s',
  (_name, flow) => expectSameOutcomeAfterKills(flow),
  FLOW_TIMEOUT_MS,
);
