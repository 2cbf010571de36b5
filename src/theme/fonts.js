export const FONT_FAMILY = 'Manrope';

const DIGIT_WIDTH = 0.64;
const MARK_WIDTH = 0.34;

/** The width of a figure in ems, rounded up from Manrope ExtraBold's tabular glyphs. */
export function emsOf(figure) {
  const marks = figure.replace(/[^.,: ]/g, '').length;
  return marks * MARK_WIDTH + (figure.length - marks) * DIGIT_WIDTH;
}
