import {STEP_ADVANCE_DELAY_MS} from '../src/model/routine/sequence';
import {createDevice} from './createDevice';
import {launchApp, type LaunchedApp} from './launchApp';

// These flows use the English interface.

/** `time` is a local time in Istanbul, such as `2027-01-10T07:20`. */
export function launchAt(time: string) {
  return launchApp(createDevice({time: `${time}+03:00`}));
}

export async function launchRoutine(
  routineId: string,
  time = '2027-01-10T08:00',
) {
  const app = await launchAt(time);
  await app.openLink(`dhakir://sequence/${routineId}`);
  return app;
}

/** Presses "I said it" on `stepCount` steps. */
export async function creditSteps(app: LaunchedApp, stepCount: number) {
  for (let index = 0; index < stepCount; index++) {
    await app.press('I said it');
    await app.advanceTime(STEP_ADVANCE_DELAY_MS);
  }
}

export async function skipSteps(app: LaunchedApp, stepCount: number) {
  for (let index = 0; index < stepCount; index++) {
    await app.press('Skip');
  }
}

export async function selectStep(app: LaunchedApp, title: RegExp) {
  await app.pressTestId('progress-line');
  await app.press(title);
}

/** `position` is the text of the progress line, such as "2 of 21". */
export function expectStep(app: LaunchedApp, position: string, count = 0) {
  expect(app.getByTestId('progress-line')).toHaveTextContent(
    new RegExp(`^${position}\\D*$`),
  );
  expect(app.getByTestId('count-value')).toHaveTextContent(String(count));
}

export function getTotal(app: LaunchedApp) {
  return app.device.database.selectValue('SELECT TOTAL(count) FROM tallies');
}
