import {fireEvent} from '@testing-library/react-native';
import {ar} from '../../src/i18n/ar';
import {findDhikr, findOccasion} from '../../src/model/collection/catalogue';
import {createTouchEvent, launchApp, type LaunchedApp} from '../launchApp';
import {getTotal, launchRoutine, selectStep, skipSteps} from '../routineFlows';
import {chooseLanguage} from '../userFlows';

const ON_WAKING = findDhikr('on-waking');

async function switchPartsOff(app: LaunchedApp, partNames: string[]) {
  await app.press('Text options');
  for (const name of partNames) {
    await app.press(name, 'switch');
  }
}

it('shows the Arabic, the pronunciation and the meaning of a step', async () => {
  const app = await launchRoutine('waking');

  for (const text of [
    ON_WAKING.arabic,
    ON_WAKING.transliteration,
    ON_WAKING.translations.en,
  ]) {
    expect(app.getByText(text)).toBeOnTheScreen();
  }
});

it('shows each verse with its number and its pronunciation', async () => {
  const dhikr = findDhikr('al-ikhlas');
  const app = await launchRoutine('morning');

  await skipSteps(app, 1);

  expect(
    app.getByText(`${dhikr.arabic.split('\n')[1]} \u06dd٢`),
  ).toBeOnTheScreen();
  expect(app.getByText('Allahus-samad.')).toBeOnTheScreen();
});

it('shows the meaning of a surah in one piece', async () => {
  const app = await launchRoutine('morning');

  await skipSteps(app, 1);

  expect(
    app.getByText(findDhikr('al-ikhlas').translations.en),
  ).toBeOnTheScreen();
});

describe('the virtue and source', () => {
  const {occasion} = findOccasion('al-ikhlas-morning-evening');

  async function openEvidence() {
    const app = await launchRoutine('morning');
    await skipSteps(app, 1);
    await app.press('Virtue and source');
    return app;
  }

  it('are those of the step’s occasion', async () => {
    const app = await openEvidence();

    expect(app.getByText(occasion.virtues.en)).toBeOnTheScreen();
    expect(app.getByText('Qur’an 112:1-4')).toBeOnTheScreen();
  });

  it('keep a touch on their sheet from the tap area', async () => {
    const app = await openEvidence();
    const virtue = app.getByText(occasion.virtues.en);
    const stopPropagation = jest.fn();

    fireEvent(virtue, 'touchStart', createTouchEvent());
    fireEvent(virtue, 'touchEnd', {...createTouchEvent(), stopPropagation});

    expect(stopPropagation).toHaveBeenCalled();
    expect(getTotal(app)).toBe(0);
  });
});

describe('the text options', () => {
  it('hide a part on a counter too', async () => {
    const firstLaunch = await launchRoutine('morning');
    await switchPartsOff(firstLaunch, ['Meaning']);

    const app = await firstLaunch.relaunch();
    await app.openLink('dhakir://counter/on-waking');

    expect(app.getByText(ON_WAKING.transliteration)).toBeOnTheScreen();
    expect(app.queryByText(ON_WAKING.translations.en)).toBeNull();
  });

  it('keep the last part on', async () => {
    const app = await launchRoutine('waking');

    await switchPartsOff(app, ['Arabic', 'Meaning']);

    expect(app.getByRole('switch', {name: 'Pronunciation'})).toBeDisabled();
  });

  it('show the Arabic when the interface has no pronunciation', async () => {
    const firstLaunch = await launchRoutine('waking');
    await switchPartsOff(firstLaunch, ['Arabic', 'Meaning']);
    const app = await firstLaunch.relaunch();
    await chooseLanguage(app, 'العربية');

    await app.openLink('dhakir://sequence/waking');
    await app.press(ar.reader.textOptions);

    expect(
      app.getByRole('switch', {name: ar.reader.parts.arabic}),
    ).toBeChecked();
  });

  it('enlarge the pronunciation with the Arabic', async () => {
    const app = await launchRoutine('waking');
    await app.press('Text options');

    await app.press('Larger text');

    expect(app.getByText(ON_WAKING.arabic)).toHaveStyle({fontSize: 36});
    expect(app.getByText(ON_WAKING.transliteration)).toHaveStyle({
      fontSize: 17,
    });
  });
});

describe('the large ring', () => {
  it('stays for a short phrase with a high count', async () => {
    const app = await launchRoutine('sleep');

    await selectStep(app, /Subhanallah/);

    expect(app.queryByTestId('count-strip')).toBeNull();
  });

  it('gives way to the reader on a counter whose text overflows', async () => {
    const app = await launchApp();
    await app.openLink('dhakir://counter/tahlil-hundred');
    await app.tap(2);
    expect(app.queryByTestId('count-strip')).toBeNull();
    const scrollView = app.getByTestId('dhikr-reading');

    fireEvent(scrollView, 'layout', {nativeEvent: {layout: {height: 200}}});
    fireEvent(scrollView, 'contentSizeChange', 320, 400);

    expect(app.getByTestId('count-strip')).toHaveTextContent('2of 100');
  });

  it('is not replaced by a source button when a short phrase overflows', async () => {
    const app = await launchRoutine('post-prayer');
    const scrollView = app.getByTestId('dhikr-reading');

    fireEvent(scrollView, 'layout', {nativeEvent: {layout: {height: 200}}});
    fireEvent(scrollView, 'contentSizeChange', 320, 400);

    expect(app.getByTestId('count-strip')).toBeOnTheScreen();
    expect(app.queryByRole('button', {name: /source/i})).toBeNull();
  });
});
