import {expect, test} from './support/fixtures';

const COUNTER_QUERY = {link: 'dhakir://general-counter'};

test('counts two overlapping fingers as two', async ({openApp}) => {
  const page = await openApp({query: COUNTER_QUERY});
  await page.getByTestId('tap-area').hover();
  const session = await page.context().newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [
      {id: 0, x: 100, y: 400},
      {id: 1, x: 300, y: 400},
    ],
  });
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await expect(page.getByTestId('count-value')).toHaveText('2');
});

test('counts a mouse click but not a mouse drag', async ({openApp}) => {
  const page = await openApp({query: COUNTER_QUERY});
  await page.getByTestId('tap-area').hover();

  await page.mouse.down();
  await page.mouse.move(20, 600);
  await page.mouse.up();
  await page.getByTestId('tap-area').click();

  await expect(page.getByTestId('count-value')).toHaveText('1');
});

test('scales text by the fontScale parameter', async ({openApp}) => {
  const page = await openApp({query: {fontScale: '2'}});

  await expect(page.getByText('Choose your daily goal')).toHaveCSS(
    'font-size',
    '30px',
  );
});

test('stacks the shortcuts with large text', async ({openApp}) => {
  const page = await openApp({query: {fontScale: '2'}});

  const firstBox = await page
    .getByTestId('shortcut-general-counter')
    .boundingBox();
  const secondBox = await page
    .getByTestId('shortcut-after-prayer')
    .boundingBox();

  expect(secondBox!.x).toBe(firstBox!.x);
});
