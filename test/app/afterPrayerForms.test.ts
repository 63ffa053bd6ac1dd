import {tr} from '../../src/i18n/tr';
import {findDhikr} from '../../src/model/collection/catalogue';
import {launchApp} from '../launchApp';
import {
  creditSteps,
  expectStep,
  getTotal,
  launchRoutine,
  selectStep,
  skipSteps,
} from '../routineFlows';
import {chooseLanguage, countSteps} from '../userFlows';

const FULL_FORM_TARGETS = [3, 1, 1, 1, 33, 33, 33, 1, 1, 1, 1, 1, 1, 1];

async function openForm(prayerName: string, formName = /^Full form/) {
  const app = await launchApp();
  await app.press(new RegExp(`^${prayerName}`));
  await app.press(`After ${prayerName}`);
  await app.press(formName, 'radio');
  return app;
}

describe('the full form', () => {
  it('marks its prayer', async () => {
    const app = await openForm('Asr');

    await countSteps(app, FULL_FORM_TARGETS);
    await app.press('Done');

    expect(app.getByRole('button', {name: 'Asr, Done'})).toBeOnTheScreen();
    expect(app.getByTestId('home-total')).toHaveTextContent('112');
  });

  it('has the supplication for knowledge after Fajr', async () => {
    const app = await openForm('Fajr');

    await skipSteps(app, 12);

    expect(app.getByText(findDhikr('ilman-nafia').arabic)).toBeOnTheScreen();
  });

  it('opens from Home once it has been chosen', async () => {
    const app = await openForm('Asr');
    await app.press('Back');

    await app.pressTestId('shortcut-after-prayer');

    expectStep(app, '1 of 14');
  });

  it('stays on its last step when the prayer changes', async () => {
    const app = await openForm('Fajr');
    await creditSteps(app, 12);
    await selectStep(
      app,
      new RegExp(findDhikr('allahumma-ainni-ala-dhikrika').titles.en),
    );
    await creditSteps(app, 2);

    await app.press('After Fajr');
    await app.press('Asr', 'radio');

    expectStep(app, '13 of 15');
  });
});

describe('changing the form midway', () => {
  async function requestFullForm() {
    const app = await launchRoutine('post-prayer');
    await app.tap(20);
    await app.press('After Fajr');
    await app.press(/^Full form/, 'radio');
    return app;
  }

  it('keeps the run when it is cancelled', async () => {
    const app = await requestFullForm();

    await app.press('Cancel');
    await app.press('Close');

    expect(app.getByTestId('count-value')).toHaveTextContent('20');
  });

  it('starts the other form when it is confirmed, and keeps the counts', async () => {
    const app = await requestFullForm();

    await app.press('Change the form');

    expectStep(app, '1 of 15');
    expect(getTotal(app)).toBe(20);
  });
});

it('changes the prayer from the summary', async () => {
  const app = await launchRoutine('post-prayer');
  await creditSteps(app, 3);

  await app.press('After Fajr');
  await app.press('Dhuhr', 'radio');
  await app.press('Done');

  expect(app.getByRole('button', {name: 'Dhuhr, Done'})).toBeOnTheScreen();
  expect(app.queryByRole('button', {name: 'Fajr, Done'})).toBeNull();
});

describe('the Turkish tesbihat', () => {
  const ACCEPT_TITLE = 'Bu sırayı kullan';

  async function launchInTurkish() {
    const app = await launchApp();
    await chooseLanguage(app, 'Türkçe');
    await app.openLink('dhakir://sequence/post-prayer');
    return app;
  }

  it('marks its prayer', async () => {
    const app = await openForm('Asr', /^Turkish tesbihat/);

    await creditSteps(app, 11);
    await app.press('Done');

    expect(app.getByRole('button', {name: 'Asr, Done'})).toBeOnTheScreen();
    expect(app.getByTestId('home-total')).toHaveTextContent('109');
  });

  it('is offered at first use in Turkish', async () => {
    const app = await launchInTurkish();

    await app.press(ACCEPT_TITLE);

    expectStep(app, '1 / 11');
  });

  it('is not offered again after a dismissal', async () => {
    const firstLaunch = await launchInTurkish();
    await firstLaunch.press(tr.common.dismiss);

    const app = await firstLaunch.relaunch();
    await app.openLink('dhakir://sequence/post-prayer');

    expect(app.queryByText(ACCEPT_TITLE)).toBeNull();
  });

  it('is not offered in English', async () => {
    const app = await launchRoutine('post-prayer');

    expect(app.queryByText('Use this order')).toBeNull();
  });
});
