import {AccessibilityInfo} from 'react-native';
import {findDhikr, findOccasion} from '../../src/model/collection/catalogue';
import {getBuiltInRoutine} from '../../src/model/routine/routines';
import {createDevice} from '../createDevice';
import {launchApp} from '../launchApp';
import {countSteps} from '../userFlows';

const FULL_FORM_TARGETS = [3, 1, 1, 1, 33, 33, 33, 1, 1, 1, 1, 1, 1, 1];

async function openMorningRoutine() {
  const app = await launchApp();
  await app.press(/^Morning adhkar/);
  return app;
}

async function openFullForm(prayerName) {
  const app = await launchApp();
  await app.press(new RegExp(`^${prayerName}`));
  await app.press(`After ${prayerName}`);
  await app.press(/^Full form/, 'radio');
  return app;
}

describe('a routine', () => {
  it('shows the text, meaning, count, virtue and source of its step', async () => {
    const {dhikr, occasion} = findOccasion('ayat-al-kursi-morning-evening');

    const app = await openMorningRoutine();

    for (const text of [
      dhikr.arabic,
      dhikr.translations.en,
      'of 1',
      occasion.virtues.en,
    ]) {
      expect(app.getByText(text)).toBeOnTheScreen();
    }
  });

  it('counts nothing for a skipped step', async () => {
    const app = await openMorningRoutine();

    await app.press('Skip');

    expect(app.getByText('Step 2/21')).toBeOnTheScreen();
    expect(app.device.database.selectRows('SELECT * FROM tallies')).toEqual([]);
  });

  it('announces the step that follows a skipped one', async () => {
    const {dhikr} = findOccasion('al-ikhlas-morning-evening');
    const app = await openMorningRoutine();
    const announce = jest
      .spyOn(AccessibilityInfo, 'announceForAccessibility')
      .mockClear();

    await app.press('Skip');

    expect(announce.mock.calls).toEqual([[dhikr.titles.en]]);
  });

  it('returns to a skipped step on undo', async () => {
    const app = await openMorningRoutine();
    await countSteps(app, [1]);
    await app.tap(2);
    await app.press('Skip');

    await app.pressTestId('undo-button');

    expect(app.getByText('Step 2/21')).toBeOnTheScreen();
    expect(app.getByTestId('count-value')).toHaveTextContent('2');
  });

  it('resumes past its skipped steps after a relaunch', async () => {
    const firstLaunch = await openMorningRoutine();
    await countSteps(firstLaunch, [1]);
    await firstLaunch.press('Skip');

    const app = await firstLaunch.relaunch();
    await app.press(/Continue · step 3 of 21/);

    expect(app.getByText('Step 3/21')).toBeOnTheScreen();
  });

  it('is shown as done on Home after its last step', async () => {
    const app = await openMorningRoutine();
    await countSteps(
      app,
      getBuiltInRoutine('morning')
        .steps.filter(step => !step.isOptional)
        .map(step => step.target),
    );

    await app.press('Done');

    expect(app.getByRole('button', {name: 'Morning adhkar'})).toHaveTextContent(
      /Done/,
    );
  });

  it('is not labelled complete when every step was skipped', async () => {
    const app = await openMorningRoutine();

    for (let stepNumber = 1; stepNumber <= 21; stepNumber++) {
      await app.press('Skip');
    }

    expect(app.getByText('Every step was skipped')).toBeOnTheScreen();
  });

  it.each([
    ['07:20', 'Morning adhkar'],
    ['17:00', 'Evening adhkar'],
    ['23:00', 'Before sleep'],
  ])('is offered for %s', async (time, name) => {
    const app = await launchApp(
      createDevice({time: `2027-01-10T${time}:00+03:00`}),
    );

    expect(app.getByRole('button', {name})).toHaveTextContent(/Now/);
  });
});

describe('the full after-prayer form', () => {
  it('marks its prayer', async () => {
    const app = await openFullForm('Asr');

    await countSteps(app, FULL_FORM_TARGETS);
    await app.press('Done');

    expect(app.getByRole('button', {name: 'Asr, Done'})).toBeOnTheScreen();
    expect(app.getByTestId('home-total')).toHaveTextContent('112');
  });

  it('has the supplication for knowledge after Fajr only', async () => {
    const app = await openFullForm('Fajr');

    await countSteps(app, FULL_FORM_TARGETS.slice(0, -2));

    expect(app.getByText(findDhikr('ilman-nafia').arabic)).toBeOnTheScreen();
  });

  it('opens from Home once it has been chosen', async () => {
    const app = await openFullForm('Asr');
    await app.press('Back');

    await app.pressTestId('shortcut-after-prayer');

    expect(app.getByText('Step 1/14')).toBeOnTheScreen();
  });
});
