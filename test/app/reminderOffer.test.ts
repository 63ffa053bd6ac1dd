import {launchApp, type LaunchedApp} from '../launchApp';
import {listPracticeTimes} from '../reminderFlows';
import {creditSteps} from '../routineFlows';
import {completeSequence, countSteps} from '../userFlows';

const WAKING_STEP_COUNT = 4;
const OFFER_TITLE = 'A reminder for next time?';

describe('the offer on a routine’s summary', () => {
  async function finishWaking(app: LaunchedApp) {
    await app.openLink('dhakir://sequence/waking');
    await creditSteps(app, WAKING_STEP_COUNT);
  }

  it('adds that routine’s reminder', async () => {
    const app = await launchApp();
    await finishWaking(app);

    await app.press('Add a reminder');
    await app.press('Save');

    expect(listPracticeTimes(app.device)[0]).toBe('01-11 06:00');
    expect(app.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('does not return after it was ignored', async () => {
    const firstLaunch = await launchApp();
    await finishWaking(firstLaunch);
    expect(firstLaunch.getByText(OFFER_TITLE)).toBeOnTheScreen();
    const app = await firstLaunch.relaunch();
    await app.returnAt('2027-01-11T08:00:00+03:00');

    await finishWaking(app);

    expect(app.getByTestId('sequence-summary')).toBeOnTheScreen();
    expect(app.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('is made once for all five prayers', async () => {
    const app = await launchApp();
    await completeSequence(app);

    await app.openLink('dhakir://after-prayer/asr');
    await countSteps(app, [33, 33, 34]);

    expect(app.getByTestId('sequence-summary')).toBeOnTheScreen();
    expect(app.queryByText(OFFER_TITLE)).toBeNull();
  });
});
