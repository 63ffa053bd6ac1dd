import {fireEvent, render, screen} from '@testing-library/react-native';
import React from 'react';
import {ThemeProvider} from '../../contexts/ThemeContext';
import ReadingScrollView from './ReadingScrollView';

const VIEWPORT_HEIGHT = 300;

function hasIndicator(contentHeight, scrollOffset) {
  render(
    <ThemeProvider appearance="light" language="en">
      <ReadingScrollView />
    </ThemeProvider>,
  );
  const scrollView = screen.getByTestId('dhikr-reading');
  const layout = {height: VIEWPORT_HEIGHT};
  fireEvent(scrollView, 'layout', {nativeEvent: {layout}});
  fireEvent(scrollView, 'contentSizeChange', 390, contentHeight);
  fireEvent.scroll(scrollView, {
    nativeEvent: {contentOffset: {y: scrollOffset}},
  });
  const options = {includeHiddenElements: true};
  return screen.queryByTestId('content-below-indicator', options) !== null;
}

it('shows an arrow while content remains below', () => {
  expect(hasIndicator(500, 100)).toBe(true);
});

it('shows no arrow at the end of the content', () => {
  expect(hasIndicator(500, 200)).toBe(false);
});

it('shows no arrow when the content fits', () => {
  expect(hasIndicator(VIEWPORT_HEIGHT, 0)).toBe(false);
});
