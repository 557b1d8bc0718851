import {boundsOf} from './geometry';
import {startsListItem} from './lines';

const LANES = 64;
// In text sizes.
const LINE_GAP = 0.75;
const LOOSE_LINE_GAP = 1.3;
const SHORTEST_WRAPPED = 10;

const ENDS_FIELD = /[:_]$/;
const GOES_ON = /^[a-zà-ÿ(]/;

const wrapsInto = (upper, lower) => {
  const size = Math.min(upper.size, lower.size);
  const gap = (lower.top - upper.bottom) / size;
  const goesOn = GOES_ON.test(lower.text);
  if (
    gap < -0.6 ||
    Math.max(upper.size, lower.size) > (goesOn ? 2 : 1.4) * size ||
    ENDS_FIELD.test(upper.text.slice(-1)) ||
    startsListItem(lower.text)
  ) {
    return false;
  }
  return goesOn
    ? gap < LOOSE_LINE_GAP
    : gap < LINE_GAP &&
        upper.right - upper.left >
          Math.max(SHORTEST_WRAPPED * size, 0.6 * (lower.right - lower.left));
};

/** For each line from the top, the lines that stand close above it. */
const neighboursAbove = lines => {
  const {left, right} = boundsOf(lines);
  const laneOf = x => Math.floor(((x - left) / (right - left || 1)) * LANES);
  const lowest = new Array(LANES + 1).fill(null);
  return lines.map(line => {
    const above = [];
    for (
      let at = laneOf(line.left), end = laneOf(line.right);
      at <= end;
      at++
    ) {
      const other = lowest[at];
      lowest[at] = line;
      if (
        other &&
        other !== above[above.length - 1] &&
        other.left < line.right &&
        other.right > line.left
      ) {
        above.push(other);
      }
    }
    const nearest = Math.max(...above.map(other => other.bottom));
    return above.filter(other => other.bottom > nearest - line.size / 2);
  });
};

/**
 * Gathers wrapped lines into paragraphs, so that no reading order can put a
 * neighbouring cell into the middle of a sentence.
 */
export const buildParagraphs = lines => {
  lines.sort((one, other) => one.top - other.top || one.left - other.left);
  const endingIn = new Map();
  const paragraphs = [];
  neighboursAbove(lines).forEach((above, at) => {
    const line = lines[at];
    let paragraph =
      above.length === 1 && wrapsInto(above[0], line) && endingIn.get(above[0]);
    if (paragraph) {
      endingIn.delete(above[0]);
    } else {
      paragraph = [];
      paragraphs.push(paragraph);
    }
    paragraph.push(line);
    endingIn.set(line, paragraph);
  });
  return paragraphs.map(own =>
    Object.assign(boundsOf(own), {size: own[0].size, lines: own}),
  );
};
