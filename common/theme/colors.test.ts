import { avatarFills, callColors, darkPalette, lightPalette } from './colors';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));

  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);

  return (lighter + 0.05) / (darker + 0.05);
}

const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

const GROUNDS = ['page', 'panel', 'tint'];

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('in %s mode', (_mode, palette) => {
  test.each([
    ...pairs(['text', 'supportingText', 'accent', 'green', 'orange', 'red'], GROUNDS),
    ...pairs(['onFill'], ['accent', 'green', 'red']),
    ['onHeader', 'header'],
  ])('%s on %s has a contrast of 7', (ink, ground) => {
    expect(contrast(palette[ink], palette[ground])).toBeGreaterThanOrEqual(7);
  });

  test.each(GROUNDS)('an outline on %s has a contrast of 3', (ground) => {
    expect(contrast(palette.outline, palette[ground])).toBeGreaterThanOrEqual(3);
  });
});

describe('in a call', () => {
  test.each([
    ...pairs(['text', 'supportingText', 'warning'], ['page', 'tile']),
    ...pairs(['text'], ['control', 'answer', 'hangUp']),
    ['supportingText', 'control'],
    ['onControlOn', 'controlOn'],
  ])('%s on %s has a contrast of 7', (ink, ground) => {
    expect(contrast(callColors[ink], callColors[ground])).toBeGreaterThanOrEqual(7);
  });

  test('text on the scrim has a contrast of 7 over a white picture', () => {
    const opacity = parseFloat(callColors.scrim.split(',')[3]);
    const grey = Math.round(255 * (1 - opacity)).toString(16);

    expect(contrast(callColors.text, grey.repeat(3))).toBeGreaterThanOrEqual(7);
  });
});

test.each(avatarFills)('initials on %s have a contrast of 7', (fill) => {
  expect(contrast(callColors.text, fill)).toBeGreaterThanOrEqual(7);
});
