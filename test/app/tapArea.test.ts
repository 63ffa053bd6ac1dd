import {createTouchEvent, launchApp, actAndFlush} from '../launchApp';
import {launchGeneralCounter} from '../userFlows';

/** Sends `[handlerName, identifier, pageX]` events and returns the count. */
async function countTouches(events) {
  const app = await launchGeneralCounter();
  for (const [handlerName, identifier, pageX] of events) {
    await actAndFlush(() =>
      app
        .getByTestId('tap-area')
        .props[handlerName](createTouchEvent(identifier, pageX)),
    );
  }
  return app.device.database.selectValue('SELECT TOTAL(count) FROM tallies');
}

it('counts two overlapping fingers as two', async () => {
  const count = await countTouches([
    ['onTouchStart', 0, 100],
    ['onTouchStart', 1, 300],
    ['onTouchEnd', 0, 100],
    ['onTouchEnd', 1, 300],
  ]);

  expect(count).toBe(2);
});

it('counts a tap while another finger stays down', async () => {
  const count = await countTouches([
    ['onTouchStart', 0, 100],
    ['onTouchStart', 1, 300],
    ['onTouchEnd', 1, 305],
  ]);

  expect(count).toBe(1);
});

it('ignores a finger that lands on another view in the same frame', async () => {
  const app = await launchGeneralCounter();
  const areaTouch = {identifier: 0, pageX: 200, pageY: 400};
  const controlTouch = {identifier: 1, pageX: 40, pageY: 780};
  const event = {
    nativeEvent: {
      changedTouches: [areaTouch, controlTouch],
      targetTouches: [areaTouch],
    },
  };
  const {onTouchStart, onTouchEnd} = app.getByTestId('tap-area').props;

  await actAndFlush(() => {
    onTouchStart(event);
    onTouchEnd(event);
  });

  expect(
    app.device.database.selectValue('SELECT TOTAL(count) FROM tallies'),
  ).toBe(1);
});

it.each([
  ['on the area', 300, 500, 1],
  ['on Undo, below the area', 40, 780, 0],
  ['on the header, above the area', 360, 70, 0],
])(
  'on Android, counts a further finger %s by its position',
  async (_position, pageX, pageY, expectedCount) => {
    const app = await launchGeneralCounter();
    const restingTouch = {identifier: 0, pageX: 100, pageY: 400};
    const furtherTouch = {identifier: 1, pageX, pageY};
    const event = {
      currentTarget: {measure: callback => callback(0, 0, 390, 640, 0, 100)},
      nativeEvent: {
        touches: [restingTouch, furtherTouch],
        changedTouches: [furtherTouch],
      },
    };
    const {onTouchStart, onTouchEnd} = app.getByTestId('tap-area').props;

    await actAndFlush(() => {
      onTouchStart(event);
      onTouchEnd(event);
    });

    expect(
      app.device.database.selectValue('SELECT TOTAL(count) FROM tallies'),
    ).toBe(expectedCount);
  },
);

it('counts a touch once when its end is reported twice', async () => {
  const count = await countTouches([
    ['onTouchStart', 0, 100],
    ['onTouchEnd', 0, 100],
    ['onTouchEnd', 0, 100],
  ]);

  expect(count).toBe(1);
});

it('ignores a swipe that returns to its origin', async () => {
  const count = await countTouches([
    ['onTouchStart', 0, 10],
    ['onTouchMove', 0, 150],
    ['onTouchEnd', 0, 10],
  ]);

  expect(count).toBe(0);
});

it('ignores a touch that the system cancels', async () => {
  const count = await countTouches([
    ['onTouchStart', 0, 100],
    ['onTouchCancel', 0, 100],
    ['onTouchEnd', 0, 100],
  ]);

  expect(count).toBe(0);
});

describe('on a text that scrolls', () => {
  /** Sends `handlerNames` to the text; touches bubble to the tap area. */
  async function countTextEvents(handlerNames) {
    const app = await launchApp();
    await app.openLink('dhakir://counter/last-two-verses-of-al-baqara');
    for (const handlerName of handlerNames) {
      const event = {...createTouchEvent(), stopPropagation: jest.fn()};
      await actAndFlush(() => {
        app.getByTestId('dhikr-reading').props[handlerName]?.(event);
        if (event.stopPropagation.mock.calls.length === 0) {
          app.getByTestId('tap-area').props[handlerName]?.(event);
        }
      });
    }
    return app.device.database.selectValue('SELECT TOTAL(count) FROM tallies');
  }

  const TAP = ['onTouchStart', 'onTouchEnd'];
  const SHORT_DRAG = ['onTouchStart', 'onScrollBeginDrag', 'onTouchEnd'];

  it('ignores a drag shorter than the tap distance', async () => {
    expect(await countTextEvents(SHORT_DRAG)).toBe(0);
  });

  it('counts the tap after a drag', async () => {
    expect(await countTextEvents([...SHORT_DRAG, ...TAP])).toBe(1);
  });

  it('ignores only the touch that stops a fling', async () => {
    const events = ['onMomentumScrollBegin', ...TAP, ...TAP];

    expect(await countTextEvents(events)).toBe(1);
  });

  it('counts a tap after a fling has ended', async () => {
    const events = ['onMomentumScrollBegin', 'onMomentumScrollEnd', ...TAP];

    expect(await countTextEvents(events)).toBe(1);
  });
});
