import { wrapWords } from '@alcove/shared/text/wrapWords';
import { spacing, typography } from '../../theme';
import { EDGE_WIDTH } from './gridGeometry';

/** The block widths from which each part is shown. */
const MIN_WIDTHS = { text: 17, temperature: 36, details: 72, badgesBesideTime: 140 };
/** Inter's average character width and its line height, as multiples of the font size. */
const CHARACTER_WIDTH_EM = 0.54;
const LINE_HEIGHT_EM = 1.2;

interface BlockSubject {
  title: string;
  hasForecast?: boolean;
  hasMembers?: boolean;
  hasLocation?: boolean;
}

/** Chooses what fits in a block. Rows are allotted in order of importance, the title first. */
export function planBlockContent(
  { width, height }: { width: number; height: number },
  subject: BlockSubject,
) {
  const isWide = width >= MIN_WIDTHS.details;
  const titleVariant = isWide ? 'blockTitle' : 'blockTitleCompact';
  const { fontSize } = typography[titleVariant];
  const paddingLeft = isWide ? spacing.xs : spacing.xxs;
  const contentWidth = width - EDGE_WIDTH - paddingLeft;
  const lineLength = contentWidth / (fontSize * CHARACTER_WIDTH_EM);
  const lines = wrapWords(subject.title, lineLength);
  const rowCount = width < MIN_WIDTHS.text ? 0 : Math.floor(height / (fontSize * LINE_HEIGHT_EM));

  let freeRowCount = rowCount;
  const allotRow = () => freeRowCount-- > 0;
  const firstLines = lines.slice(0, 1).filter(allotRow);
  const hasForecast = subject.hasForecast && allotRow();
  const secondLines = lines.slice(1, 2).filter(allotRow);
  const hasMembers = subject.hasMembers && ((isWide && hasForecast) || allotRow());
  const hasBadgesBesideTime = width >= MIN_WIDTHS.badgesBesideTime && (hasForecast || hasMembers);
  const hasTime = isWide && (hasBadgesBesideTime || allotRow());
  const titleLines = [...firstLines, ...secondLines, ...lines.slice(2).filter(allotRow)];
  const hasLocation = isWide && subject.hasLocation && allotRow();

  return {
    title: titleLines.join('\n'),
    titleVariant,
    width: contentWidth,
    padding: { paddingLeft, paddingTop: freeRowCount > 0 ? paddingLeft : 1 },
    hasTime,
    hasForecast,
    hasTemperature: width >= MIN_WIDTHS.temperature,
    hasMembers,
    hasLocation,
  } as const;
}
