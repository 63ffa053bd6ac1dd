import {createTouchEvent, launchApp, settle} from '../launchApp';

/** Sends `[handlerName, identifier, pageX]` events and returns the count. */
async function countTouches(events) {
  const app = await launchApp();
  await app.pressTestId('shortcut-general-counter');
  for (const [handlerName, identifier, pageX] of events) {
    await settle(() =>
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

it('counts a tap while another finger rests on the glass', async () => {
  const count = await countTouches([
    ['onTouchStart', 0, 100],
    ['onTouchStart', 1, 300],
    ['onTouchEnd', 1, 305],
  ]);

  expect(count).toBe(1);
});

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
