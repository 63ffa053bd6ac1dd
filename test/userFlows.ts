import {STEP_ADVANCE_DELAY_MS} from '../src/model/routine/sequence';
import {launchApp, type LaunchedApp} from './launchApp';

export async function launchGeneralCounter() {
  const app = await launchApp();
  await app.pressTestId('shortcut-general-counter');
  return app;
}

// The flows below use the English interface, and start and end on the tabs.

export async function countOnGeneralCounter(
  app: LaunchedApp,
  tapCount: number,
) {
  await app.pressTestId('tab-home');
  await app.pressTestId('shortcut-general-counter');
  await app.tap(tapCount);
  await app.press('Back');
}

export async function setDailyGoal(app: LaunchedApp, goalText: string) {
  await app.pressTestId('tab-settings');
  await app.press(/^Daily goal/);
  await app.typeText('Dhikr each day', goalText);
  await app.press('Save');
}

export async function setDayStart(app: LaunchedApp, hourTitle: string) {
  await app.pressTestId('tab-settings');
  await app.press(/^My day starts at/);
  await app.press(hourTitle, 'radio');
  await app.pressTestId('tab-home');
}

export async function chooseLanguage(app: LaunchedApp, languageName: string) {
  await app.pressTestId('tab-settings');
  await app.press(/^Language/);
  await app.press(languageName, 'radio');
}

/** Counts steps of `targets` taps on the open sequence screen. */
export async function countSteps(app: LaunchedApp, targets: number[]) {
  for (const target of targets) {
    await app.tap(target);
    await app.advanceTime(STEP_ADVANCE_DELAY_MS);
  }
}

export async function completeSequence(app: LaunchedApp) {
  await app.pressTestId('tab-home');
  await app.pressTestId('shortcut-after-prayer');
  await countSteps(app, [33, 33, 34]);
  await app.press('Done');
}
