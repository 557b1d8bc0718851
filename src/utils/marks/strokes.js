// A stroke is a list of [x, y] points. Stored strokes are in 0-1 of their own box.
import {clamp, round} from '../boxes';

const between = ([x1, y1], [x2, y2], share) => [
  x1 + (x2 - x1) * share,
  y1 + (y2 - y1) * share,
];

export const scaleStrokes = (strokes, {width, height}) =>
  strokes.map(points => points.map(([x, y]) => [x * width, y * height]));

/** The box around strokes, `margin` wider on each side, and the strokes within it. */
export const boxStrokes = (strokes, margin) => {
  const [[x, w], [y, h]] = [0, 1].map(axis => {
    const values = strokes.flat().map(point => point[axis]);
    const low = values.reduce((a, b) => Math.min(a, b)) - margin;
    return [low, values.reduce((a, b) => Math.max(a, b)) + margin - low];
  });
  return {
    box: {x, y, w, h},
    strokes: strokes.map(points =>
      points.map(point => [
        round((point[0] - x) / w),
        round((point[1] - y) / h),
      ]),
    ),
  };
};

/**
 * The cubic curves that follow a stroke from its first point, each as six numbers.
 * They round off every point that is not repeated. One point gives a dot.
 */
export const curvesOf = points =>
  points.map((point, at) => {
    const from = between(points[at - 1] ?? point, point, 1 / 2);
    const to = between(point, points[at + 1] ?? point, 1 / 2);
    return [
      ...between(from, point, 2 / 3),
      ...between(to, point, 2 / 3),
      // Some renderers draw nothing for a line of no length.
      to[0] + (points.length === 1 ? 0.01 : 0),
      to[1],
    ].map(round);
  });

export const svgPathOf = strokes =>
  strokes
    .map(points => `M${points[0].map(round)}C${curvesOf(points).join(' ')}`)
    .join('');

const distanceToSegment = ({x, y}, from, to) => {
  const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
  const along = ((x - from[0]) * dx + (y - from[1]) * dy) / (dx * dx + dy * dy);
  const nearest = between(from, to, clamp(along || 0, 0, 1));
  return Math.hypot(x - nearest[0], y - nearest[1]);
};

export const passesNear = (strokes, point, reach) =>
  strokes.some(points =>
    points.some(
      (from, at) =>
        distanceToSegment(point, from, points[at + 1] ?? from) <= reach,
    ),
  );
