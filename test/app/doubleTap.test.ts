import {fireEvent} from '@testing-library/react-native';
import {DOUBLE_TAP_TIMEOUT_MS} from '../../src/model/limits';
import {actAndFlush, launchApp} from '../launchApp';
import {countOnGeneralCounter, launchGeneralCounter} from '../userFlows';

const SECOND_TAP = {timeStamp: 120};

function createEvent({timeStamp = 0, pageY = 400} = {}) {
  const touch = {identifier: 0, pageX: 200, pageY};
  const touches = [touch];
  return {timeStamp, nativeEvent: {...touch, touches, changedTouches: touches}};
}

async function touchControl(element, options?) {
  fireEvent(element, 'pressIn', createEvent(options));
  fireEvent.press(element, createEvent(options));
  await actAndFlush();
  await actAndFlush();
}

function touchButton(app, name, options?) {
  return touchControl(app.getAllByRole('button', {name})[0], options);
}

function touchTapArea(app, options) {
  const {onTouchStart, onTouchEnd} = app.getByTestId('tap-area').props;
  return actAndFlush(() => {
    onTouchStart(createEvent(options));
    onTouchEnd(createEvent(options));
  });
}

function getStoredTotal(app) {
  return app.device.database.selectValue('SELECT TOTAL(count) FROM tallies');
}

describe('after the press that opens "Delete all my data"', () => {
  async function launchDeletionDialog() {
    const app = await launchApp();
    await countOnGeneralCounter(app, 5);
    await app.pressTestId('tab-settings');
    await touchControl(app.getByTestId('delete-data-row'));
    return app;
  }

  it('deletes nothing on a second tap', async () => {
    const app = await launchDeletionDialog();

    await touchButton(app, 'Delete everything', SECOND_TAP);

    expect(getStoredTotal(app)).toBe(5);
  });

  it('stays open on a second tap that lands on the backdrop', async () => {
    const app = await launchDeletionDialog();

    await touchControl(
      app.getByTestId('backdrop', {includeHiddenElements: true}),
      SECOND_TAP,
    );

    expect(app.getByText('Delete everything')).toBeOnTheScreen();
  });

  it('accepts a press once the transition has ended', async () => {
    const app = await launchDeletionDialog();

    await touchButton(app, 'Delete everything', {
      timeStamp: DOUBLE_TAP_TIMEOUT_MS,
    });

    expect(getStoredTotal(app)).toBe(0);
  });
});

describe('after the press that opens a counter', () => {
  it.each([
    ['ignores a second tap', SECOND_TAP, 0],
    ['counts a tap at another position', {...SECOND_TAP, pageY: 500}, 1],
    [
      'counts a tap after the transition',
      {timeStamp: DOUBLE_TAP_TIMEOUT_MS},
      1,
    ],
  ])('%s', async (_name, options, expectedTotal) => {
    const app = await launchApp();
    await touchControl(app.getByTestId('shortcut-general-counter'));

    await touchTapArea(app, options);

    expect(getStoredTotal(app)).toBe(expectedTotal);
  });
});

it.each([
  ['a dialog', 'Reset', 'Cancel'],
  ['a sheet', 'More options', 'Close'],
])(
  'ignores the second tap of the press that closes %s',
  async (_name, openTitle, closeTitle) => {
    const app = await launchGeneralCounter();
    await app.tap();
    await app.press(openTitle);
    await touchButton(app, closeTitle);

    await touchTapArea(app, SECOND_TAP);

    expect(getStoredTotal(app)).toBe(1);
  },
);

it('ignores the second tap of the press that closes a screen', async () => {
  const app = await launchGeneralCounter();
  await touchButton(app, 'Back');

  await touchControl(app.getByTestId('shortcut-after-prayer'), SECOND_TAP);

  expect(app.queryByTestId('tap-area')).toBeNull();
});

it('closes only one page of a sheet', async () => {
  const app = await launchApp();
  await app.pressTestId('tab-history');
  await app.press('Add a count');
  await app.press(/Choose a dhikr/);
  await touchButton(app, 'Close');

  await touchButton(app, 'Close', SECOND_TAP);

  expect(app.getByLabelText('How many')).toBeOnTheScreen();
});

it('counts both taps of a double tap on the tap area', async () => {
  const app = await launchGeneralCounter();
  await touchTapArea(app, {});

  await touchTapArea(app, SECOND_TAP);

  expect(getStoredTotal(app)).toBe(2);
});

it('accepts both presses of a double tap on Undo', async () => {
  const app = await launchGeneralCounter();
  await app.tap(5);
  await touchButton(app, 'Undo');

  await touchButton(app, 'Undo', SECOND_TAP);

  expect(getStoredTotal(app)).toBe(3);
});

describe('without a transition', () => {
  async function launchWithFiveTaps() {
    const app = await launchGeneralCounter();
    await app.tap(5);
    return app;
  }

  it('counts a tap beside Undo just after a press on it', async () => {
    const app = await launchWithFiveTaps();
    await touchButton(app, 'Undo');

    await touchTapArea(app, {...SECOND_TAP, pageY: 380});

    expect(getStoredTotal(app)).toBe(5);
  });

  it('accepts a press on Undo just after a tap beside it', async () => {
    const app = await launchWithFiveTaps();
    await touchTapArea(app, {pageY: 380});

    await touchButton(app, 'Undo', SECOND_TAP);

    expect(getStoredTotal(app)).toBe(5);
  });
});

it("accepts a screen reader's press on a control whose earlier touch was cancelled", async () => {
  const app = await launchGeneralCounter();
  await app.tap(5);
  fireEvent(app.getByRole('button', {name: 'Undo'}), 'pressIn', createEvent());
  await touchButton(app, 'Reset', {timeStamp: 5000});
  await app.press('Cancel');

  await actAndFlush(() =>
    fireEvent.press(
      app.getByRole('button', {name: 'Undo'}),
      createEvent({timeStamp: 9000}),
    ),
  );

  expect(getStoredTotal(app)).toBe(4);
});
