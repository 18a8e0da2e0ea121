import { palettes } from '@/theme/palettes';
import { colour, tones } from '@/theme/tokens';
import { CHILD_COLOURS } from '@/types/family';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));

function blend(rgba, hex) {
  const [red, green, blue, alpha] = rgba.match(/[\d.]+/g).map(Number);
  return channels(hex).map((under, n) => [red, green, blue][n] * alpha + under * (1 - alpha));
}

/** WCAG 2 contrast of two colours, each a hex string or three channels. */
function contrast(...colours) {
  const [dark, light] = colours
    .map((one) => (Array.isArray(one) ? one : channels(one)))
    .map((rgb) =>
      rgb
        .map((value) => value / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
        .reduce((sum, value, n) => sum + value * [0.2126, 0.7152, 0.0722][n], 0),
    )
    .sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

test.each(CHILD_COLOURS)('text on the %s theme has a contrast of 4.5', (name) => {
  const { solid, onSolid, badge, tint, deep } = palettes[name];
  const pairs = [
    [onSolid, solid],
    [onSolid, blend(badge, solid)],
    [deep, tint],
    [deep, colour.card],
  ];
  for (const pair of pairs) expect(contrast(...pair)).toBeGreaterThanOrEqual(4.5);
});

test.each(CHILD_COLOURS)('a white emoji stands out on the %s theme', (name) => {
  expect(contrast(colour.white, palettes[name].picture)).toBeGreaterThanOrEqual(3);
});

test.each(Object.entries(tones))('%s text has a contrast of 4.5', (_name, { text, ground }) => {
  for (const under of [ground, colour.canvas, colour.card]) {
    expect(contrast(text, under)).toBeGreaterThanOrEqual(4.5);
  }
});
