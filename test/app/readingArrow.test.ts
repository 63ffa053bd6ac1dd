import {fireEvent} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {actAndFlush, createTouchEvent, launchApp} from '../launchApp';

const VIEWPORT_HEIGHT = 300;

async function launchWithText(contentHeight: number, scrollOffset = 0) {
  const app = await launchApp();
  await app.openLink('dhakir://counter/last-two-verses-of-al-baqara');
  const scrollView = app.getByTestId('dhikr-reading');
  const layout = {height: VIEWPORT_HEIGHT};
  fireEvent(scrollView, 'layout', {nativeEvent: {layout}});
  fireEvent(scrollView, 'contentSizeChange', 390, contentHeight);
  fireEvent.scroll(scrollView, {
    nativeEvent: {contentOffset: {y: scrollOffset}},
  });
  return app;
}

it.each([
  ['Scroll the text down', 100, 310],
  ['Back to the start of the text', 600, 0],
])('"%s" scrolls from offset %i to %i', async (name, scrollOffset, y) => {
  const app = await launchWithText(900, scrollOffset);

  await app.press(name);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({y});
});

it('counts nothing when its touch bubbles to the tap area', async () => {
  const app = await launchWithText(900);
  const arrow = app.getByRole('button', {name: 'Scroll the text down'});
  const tapArea = app.getByTestId('tap-area');
  const startEvent = createTouchEvent();

  await actAndFlush(() => {
    arrow.props.onTouchStart(startEvent);
    tapArea.props.onTouchStart(startEvent);
    tapArea.props.onTouchEnd(createTouchEvent());
  });

  expect(app.device.database.selectRows('SELECT * FROM tallies')).toEqual([]);
});

it('is absent when the text fits', async () => {
  const app = await launchWithText(VIEWPORT_HEIGHT);

  expect(app.queryByRole('button', {name: /the text/})).toBeNull();
});
