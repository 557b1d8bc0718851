// A run is text as it lies on the page: {text, x, y, length, size, angle}, with
// its middle at x, y. Both a PDF's text layer and the recognizer give runs.
import {groupBy} from 'utils/lists';
import {reverseTurn, round} from 'utils/boxes';
import {
  boxWithin,
  lengthOf,
  nearestTurn,
  quantile,
  radiansOf,
  turnStoredBox,
} from './geometry';
import {buildLines} from './lines';
import {inReadingOrder} from './readingOrder';

// A page is turned only when this share of its text runs the same other way.
const CLEAR_MAJORITY = 0.7;

/** Runs by the way that they are written, the most used way first. */
const byDirection = runs =>
  groupBy(runs, run => nearestTurn(run.angle)).sort(
    (one, other) => lengthOf(other) - lengthOf(one),
  );

/** The clockwise turn that makes these runs upright. */
export const uprightTurnOf = runs => {
  // Japanese set in columns runs down an upright page.
  const [main] = byDirection(runs.filter(run => !run.vertical));
  return main && lengthOf(main) >= CLEAR_MAJORITY * lengthOf(runs)
    ? reverseTurn(nearestTurn(main[0].angle))
    : 0;
};

const slantOf = runs => {
  const direction = nearestTurn(runs[0].angle);
  const skews = runs.map(({angle}) => ((angle - direction + 900) % 360) - 180);
  return radiansOf(direction + quantile(skews, 0.5));
};

// Lines are built with the text rotated level, and their boxes rotated back.
const layOutDirection = (runs, page, turn) => {
  const slant = slantOf(runs);
  const cos = Math.cos(slant);
  const sin = Math.sin(slant);

  const pieces = runs.map((run, at) => {
    const {text, x, y, length, size, order, font, isWord} = run;
    const along = x * cos + y * sin;
    const down = y * cos - x * sin;
    return {
      text,
      left: along - length / 2,
      right: along + length / 2,
      top: down - size / 2,
      bottom: down + size / 2,
      size,
      order: order ?? at,
      font,
      isWord,
    };
  });

  return inReadingOrder(buildLines(pieces)).map(line => {
    const {text, left, right, top, bottom} = line;
    const length = right - left;
    const x = ((left + right) * cos - (top + bottom) * sin) / 2;
    const y = ((left + right) * sin + (top + bottom) * cos) / 2;
    const dx = (Math.abs(length * cos) + Math.abs((bottom - top) * sin)) / 2;
    const dy = (Math.abs(length * sin) + Math.abs((bottom - top) * cos)) / 2;
    const onPage = boxWithin(page, x - dx, y - dy, x + dx, y + dy);
    const box = turn ? turnStoredBox(onPage, turn) : onPage;
    if (line.stops.length < 2 || nearestTurn(runs[0].angle + turn)) {
      return {text, box};
    }
    const stops = line.stops.map(stop => [
      stop[0],
      round(box.x + (box.w * (stop[1] - left)) / (length || 1)),
    ]);
    return {text, box, stops};
  });
};

/**
 * The lines of a page of {width, height} in reading order, with boxes as they lie
 * after `turn`. Text that runs another way, such as a margin note, comes last.
 */
export const layOut = (runs, page, turn) =>
  byDirection(runs).flatMap(own => layOutDirection(own, page, turn));
