import { PALETTES, TINT_OPACITY } from '@lib/brand/colors';
import { BANDS } from '@lib/quake/magnitude';

const parseColor = (hex) =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16) / 255);

/** WCAG 2 relative luminance. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background, tint = background) {
  const tinted = parseColor(background).map(
    (value, index) => value + (parseColor(tint)[index] - value) * TINT_OPACITY,
  );
  const luminances = [parseColor(foreground), tinted].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('black on white has the maximum contrast', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(PALETTES))('%s palette', (_, colors) => {
  const getLowestContrast = (color, tint?) =>
    Math.min(
      ...[colors.background, colors.surface, colors.raised].map((background) =>
        getContrast(color, background, tint),
      ),
    );

  test.each(['text', 'muted', 'danger'])('%s text has 4.5:1 on every surface', (token) => {
    expect(getLowestContrast(colors[token])).toBeGreaterThanOrEqual(4.5);
  });

  test.each([...Object.values(colors.band), colors.brand, colors.location, colors.controlBorder])(
    'shapes in %s have 3:1 on every surface',
    (color) => {
      expect(getLowestContrast(color)).toBeGreaterThanOrEqual(3);
    },
  );

  test.each(BANDS)('text has 4.5:1 on a %s marker and tile', (band) => {
    expect(getContrast(colors.onBand[band], colors.band[band])).toBeGreaterThanOrEqual(4.5);
    expect(getLowestContrast(colors.text, colors.band[band])).toBeGreaterThanOrEqual(4.5);
  });

  test('text has 4.5:1 on a filled button and a selected row', () => {
    expect(getContrast(colors.onBrand, colors.brand)).toBeGreaterThanOrEqual(4.5);
    expect(getLowestContrast(colors.muted, colors.location)).toBeGreaterThanOrEqual(4.5);
  });
});
