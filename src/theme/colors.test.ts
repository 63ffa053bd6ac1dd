import {DARK_COLORS, LIGHT_COLORS} from './colors';

// The formulas of WCAG 2.2.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const [lower, higher] = hexColors.map(getLuminance).sort((a, b) => a - b);
  return (higher + 0.05) / (lower + 0.05);
}

function pairWithSurfaces(colorNames) {
  return colorNames.flatMap(name =>
    ['background', 'surface', 'surfaceTinted'].map(surface => [name, surface]),
  );
}

const TEXT_PAIRS = [
  ...pairWithSurfaces(['text', 'textSecondary', 'primary', 'danger']),
  ['onPrimary', 'primary'],
  ['text', 'dangerSurface'],
  ['danger', 'dangerSurface'],
  ['onHeader', 'headerTop'],
  ['onHeader', 'headerBottom'],
  ['text', 'heatmapLow'],
  ['text', 'heatmapHigh'],
  ['onEyesClosed', 'eyesClosedBackground'],
];
const GRAPHIC_PAIRS = [
  ...pairWithSurfaces(['highlight']),
  ['primary', 'track'],
  ['switchTrack', 'surface'],
  ['switchThumb', 'switchTrack'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s palette', (_, colors) => {
  it.each(TEXT_PAIRS)(
    'gives %s text on %s a contrast of 4.5',
    (foreground, background) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(GRAPHIC_PAIRS)(
    'gives %s shapes on %s a contrast of 3',
    (foreground, background) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
