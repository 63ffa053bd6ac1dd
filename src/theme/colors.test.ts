import {DARK_COLORS, LIGHT_COLORS} from './colors';
import {GLOW_OPACITY, SKY_COLORS} from './sky';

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
  ['calligraphy', 'surface'],
  ['text', 'divider'],
  ['onPrimary', 'primary'],
  ['text', 'dangerSurface'],
  ['danger', 'dangerSurface'],
  ['text', 'heatmapLow'],
  ['text', 'heatmapHigh'],
  ['onEyesClosed', 'eyesClosedBackground'],
];
const GRAPHIC_PAIRS = [
  ...pairWithSurfaces(['highlight']),
  ['primary', 'track'],
  ['onCompletedBead', 'completedBead'],
  ['onDueBead', 'dueBead'],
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

function blendColors(baseColor, overlayColor, opacity) {
  const overlay = overlayColor.match(/\w\w/g);
  return baseColor
    .match(/\w\w/g)
    .map((hex, index) =>
      Math.round(
        parseInt(hex, 16) * (1 - opacity) +
          parseInt(overlay[index], 16) * opacity,
      )
        .toString(16)
        .padStart(2, '0'),
    )
    .join('');
}

describe.each(Object.entries(SKY_COLORS))('the %s sky', (_, skies) => {
  it.each(Object.entries(skies))(
    'gives text a contrast of 4.5 in the %s',
    (_phase, {top, bottom, light}) => {
      const glow = blendColors(
        blendColors(top, bottom, 0.25),
        light,
        GLOW_OPACITY,
      );

      const ratios = [top, bottom, glow].map(background =>
        getContrastRatio(LIGHT_COLORS.onHeader, background),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
