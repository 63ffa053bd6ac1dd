import {render, screen} from '@testing-library/react-native';
import {create} from 'fontkit';
import {readFileSync} from 'node:fs';
import React from 'react';
import {StyleSheet} from 'react-native';
import {ThemeProvider} from '../../contexts/ThemeContext';
import RingNumber from './RingNumber';

const RING_SIZE = 200;
// The beads take the rest of the diameter.
const INNER_DIAMETER = RING_SIZE * 0.8;

describe.each([
  ['en', 'GB'],
  ['tr', 'TR'],
  ['ar', 'SA'],
  ['ar', 'MA'],
])('in %s-%s', (language, region) => {
  it.each([0, 400, 8000, 4_000_000, 9_888_888])(
    '%i fits inside the ring',
    value => {
      render(
        <ThemeProvider appearance="light" language={language} region={region}>
          <RingNumber value={value} ringSize={RING_SIZE} />
        </ThemeProvider>,
      );

      const {style, children} = screen.getByText(/./).props;
      const {fontFamily, fontSize} = StyleSheet.flatten(style);
      const font = create(
        readFileSync(`${__dirname}/../../assets/fonts/${fontFamily}.ttf`),
      );
      const textWidth =
        (font.layout(children).advanceWidth / font.unitsPerEm) * fontSize;
      expect(textWidth).toBeLessThan(INNER_DIAMETER);
    },
  );
});
