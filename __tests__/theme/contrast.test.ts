import {
  darkHeroTheme,
  darkTheme,
  lightHeroTheme,
  lightTheme,
  textStyles,
} from '../../src/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function parseChannels(color: string) {
  return color.match(/[0-9A-F]{2}/g)!.map(hex => parseInt(hex, 16) / 255);
}

/** Composites `layers` (#RRGGBB or #RRGGBBAA), from the bottom one up. */
function compositeLayers(layers: string[]) {
  return layers.map(parseChannels).reduce((below, above) => {
    const alpha = above[3] ?? 1;
    return below.map(
      (channel, index) => channel * (1 - alpha) + above[index] * alpha,
    );
  });
}

function calculateLuminance(channels: number[]) {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground: string, ...background: string[]) {
  const luminances = [[...background, foreground], background].map(
    layers => calculateLuminance(compositeLayers(layers)) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances);
}

test('the contrast calculation gives 21 for black on white', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test('no text style is smaller than 11 pt', () => {
  const fontSizes = Object.values(textStyles).map(style => style.fontSize);

  expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(11);
});

describe.each([
  ['light', lightTheme, lightHeroTheme],
  ['dark', darkTheme, darkHeroTheme],
])('%s theme', (_, { colors, tones, heroGradients }, heroTheme) => {
  describe.each(['background', 'card', 'inset'] as const)('on %s', name => {
    const surface = colors[name];

    test.each(['text', 'secondaryText', 'placeholder'] as const)(
      '%s is legible',
      role => {
        expect(calculateContrast(colors[role], surface)).toBeGreaterThanOrEqual(
          MIN_TEXT_CONTRAST,
        );
      },
    );

    test.each(Object.entries(tones))(
      '%s text is legible on its tint',
      (_toneName, { text, tint }) => {
        expect(calculateContrast(text, surface, tint)).toBeGreaterThanOrEqual(
          MIN_TEXT_CONTRAST,
        );
      },
    );

    test('the input outline is visible', () => {
      expect(
        calculateContrast(colors.inputOutline, surface),
      ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    });
  });

  test.each([
    ['onAccent', 'accent'],
    ['onDanger', 'danger'],
  ] as const)('%s text is legible on the %s fill', (text, fill) => {
    expect(
      calculateContrast(colors[text], colors[fill]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  describe.each(Object.entries(heroGradients))(
    'on the %s hero',
    (_variant, [startColor, endColor]) => {
      const { secondaryText, card: tile } = heroTheme.colors;

      test('secondary text is legible at the lighter end', () => {
        expect(
          calculateContrast(secondaryText, startColor),
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      });

      test.each(Object.entries(heroTheme.tones))(
        '%s text is legible',
        (_toneName, { text }) => {
          expect(calculateContrast(text, startColor)).toBeGreaterThanOrEqual(
            MIN_TEXT_CONTRAST,
          );
        },
      );

      test('secondary text is legible on a tile in the middle', () => {
        const middleLayers = [startColor, `${endColor}80`];

        expect(
          calculateContrast(secondaryText, ...middleLayers, tile),
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      });
    },
  );
});
