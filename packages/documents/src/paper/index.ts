export const A4_WIDTH_MM = 210;
export const A4_HEIGHT_MM = 297;

/** The CSS width of an A4 page on screen, with its surround and a scroll bar. */
export const PREVIEW_WIDTH_PX = 840;

/** Documents are always light. */
export const PAPER_COLORS = {
  paper: '#FFFFFF',
  tint: '#F6F3EC',
  shade: '#ECE7DC',
  rule: '#D9D3C5',
  ink: '#22282D',
  muted: '#565E65',
  accent: '#AE4017',
  accentSoft: '#F9E6DB',
};
