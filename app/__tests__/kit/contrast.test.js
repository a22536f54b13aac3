import { DARK, LIGHT } from '../../constants';

// Relative luminance and contrast ratio as WCAG 2.2 defines them.
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairsOf = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));
const below = (ratio, pairs) => pairs.filter((pair) => contrast(...pair) < ratio);

test('the measure agrees with known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('the %s theme', (name, { colors, tones }) => {
  const surfaces = [colors.page, colors.card, colors.field];
  const tints = Object.values(tones).map((tone) => tone.tint);
  const toneInks = Object.values(tones).map((tone) => tone.text);

  test('keeps every text colour at 4.5:1 on every surface and tint', () => {
    const inks = [colors.text, colors.secondary, colors.accent, ...toneInks];
    expect(below(4.5, pairsOf(inks, [...surfaces, colors.accentTint, ...tints]))).toEqual([]);
  });

  test('keeps text on filled controls at 4.5:1', () => {
    const filled = pairsOf([colors.onButton], [colors.button, ...toneInks]);
    const others = [
      [colors.onAccent, colors.accent],
      [colors.text, tones.neutral.border],
    ];
    expect(below(4.5, [...filled, ...others])).toEqual([]);
  });

  test('keeps checkboxes and switches at 3:1', () => {
    expect(below(3, pairsOf([colors.control], surfaces))).toEqual([]);
  });
});
