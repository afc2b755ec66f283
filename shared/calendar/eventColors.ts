import { colord, extend, type Colord } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';
import { BRAND_COLORS } from '../brand';
import { memoize } from './memoize';

extend([a11yPlugin, mixPlugin]);

const WASH_RATIO = 0.18;
const LIGHTNESS_STEP = 0.02;
/** WCAG level AAA, because blocks have small text and the wall is read from afar. */
const MIN_TEXT_CONTRAST = 7;
const MIN_EDGE_CONTRAST = 3;

export interface EventColors {
  fill: string;
  edge: string;
  text: string;
}

function raiseLightness(color: Colord, background: string, minContrast: number): string {
  let lightened = color;
  while (colord(lightened.toHex()).contrast(background) < minContrast) {
    lightened = lightened.lighten(LIGHTNESS_STEP);
  }
  return lightened.toHex();
}

/** Derives readable block colours from any category colour. */
export const getEventColors = memoize((categoryColor: string): EventColors => {
  const color = colord(categoryColor);
  const fill = colord(BRAND_COLORS.card).mix(color, WASH_RATIO).toHex();
  return {
    fill,
    edge: raiseLightness(color, BRAND_COLORS.page, MIN_EDGE_CONTRAST),
    text: raiseLightness(color, fill, MIN_TEXT_CONTRAST),
  };
});
