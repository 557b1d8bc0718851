import {clamp} from 'utils/boxes';

export const THUMBNAIL_EDGE = 480;

// About 200 dpi on A4, which gives small print the 16 pixels that OCR needs.
const PAGE_EDGE = 2400;
// The largest bitmap that every phone can show.
const LONGEST_EDGE = 4096;

/** The long edge of a full picture. A long, narrow page gets as many pixels as A4. */
export const fullEdgeOf = ({width, height}) => {
  const aspect = Math.max(width / height, height / width) || 1;
  const edge = Math.round(PAGE_EDGE * Math.sqrt(aspect / 1.5));
  return clamp(edge, PAGE_EDGE, LONGEST_EDGE);
};
