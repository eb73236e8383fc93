import { darkColors, lightColors } from './theme';

const channels = (hex) => hex.match(/[0-9a-f]{2}/g).map((pair) => Number.parseInt(pair, 16) / 255);

function over(shade, ground) {
  const [alpha, base] = [channels(shade)[3], channels(ground)];

  return base.map((value, index) => value * (1 - alpha) + channels(shade)[index] * alpha);
}

function luminance(color) {
  const [red, green, blue] = (typeof color === 'string' ? channels(color) : color).map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );

  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const values = [luminance(first), luminance(second)];

  return (Math.max(...values) + 0.05) / (Math.min(...values) + 0.05);
}

const pairsBelow = (minimum, inks, grounds) =>
  inks.flatMap((ink) =>
    grounds.filter((ground) => contrast(ink, ground) < minimum).map((ground) => `${ink} on ${ground}`),
  );

test('the contrast formula gives WCAG’s own figures', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  const tones = ['muted', 'accent', 'good', 'warning', 'bad'];
  const rowGrounds = [
    colors.surface,
    colors.background,
    colors.accentSoft,
    over(colors.hover, colors.surface),
  ];

  test('text of every tone meets AA on every ground and tint', () => {
    const inks = [colors.text, ...tones.map((tone) => colors[tone])];
    const tints = tones.map((tone) => colors[`${tone}Soft`]);

    expect(pairsBelow(4.5, inks, [...rowGrounds, ...tints])).toEqual([]);
  });

  test('text on the accent and on avatars meets AA', () => {
    expect(pairsBelow(4.5, [colors.onAccent], [colors.accent])).toEqual([]);
    expect(pairsBelow(4.5, [colors.text], colors.avatars)).toEqual([]);
  });

  test('check circles, goal markers and progress bars reach 3 to 1', () => {
    expect(pairsBelow(3, [colors.outline, ...colors.goals], rowGrounds)).toEqual([]);
    expect(pairsBelow(3, colors.goals, [colors.line])).toEqual([]);
  });
});
