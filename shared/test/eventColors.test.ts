import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BRAND_COLORS } from '../brand';
import { getEventColors } from '../calendar/eventColors';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };
const colorsArbitrary = fc
  .nat(0xffffff)
  .map((rgb) => getEventColors(`#${rgb.toString(16).padStart(6, '0')}`));

/** WCAG 2 relative luminance, written out so that the test does not depend on colord. */
function getLuminance(color: string): number {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(lighter: string, darker: string): number {
  return (getLuminance(lighter) + 0.05) / (getLuminance(darker) + 0.05);
}

test('text has a contrast of 7 on the fill of any colour', () => {
  fc.assert(
    fc.property(colorsArbitrary, ({ text, fill }) => getContrast(text, fill) >= 7),
    PROPERTY_OPTIONS,
  );
});

test('the edge of any colour has a contrast of 3 on the page', () => {
  fc.assert(
    fc.property(colorsArbitrary, ({ edge }) => getContrast(edge, BRAND_COLORS.page) >= 3),
    PROPERTY_OPTIONS,
  );
});

test('a colour that is already visible is the edge unchanged', () => {
  assert.equal(getEventColors('#4a90f0').edge, '#4a90f0');
});
