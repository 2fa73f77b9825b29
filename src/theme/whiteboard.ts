import { brandColors } from './colors';

/** A page is white in both themes, so that a stroke has one colour on every device. */
export const pageColors = {
  background: brandColors.white,
  selection: '#4338CA',
  eraserTrail: '#A9AAB8',
  placeholder: '#A9AAB8',
};

export const penColors = [
  { name: 'black', value: brandColors.navy },
  { name: 'blue', value: '#4338CA' },
  { name: 'red', value: brandColors.live },
  { name: 'green', value: '#15703F' },
] as const;

export const highlighterColors = [
  { name: 'yellow', value: brandColors.gold },
  { name: 'blue', value: '#5CC8FF' },
  { name: 'pink', value: '#FF8FB8' },
  { name: 'green', value: '#5FE08B' },
] as const;

export const HIGHLIGHTER_OPACITY = 0.45;

/** Poppins has both Latin and Devanagari, so a text wraps alike in every reader's language. */
export const pageFont = { family: 'Poppins-Medium', lineHeightScale: 1.4 };

export const whiteboardSizes = {
  swatch: 26,
  thumbnailWidth: 128,
  pollWidth: 280,
  /** From this window width, the header's buttons have labels. */
  labelledMinWidth: 1080,
};
