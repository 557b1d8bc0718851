// A view is {x, y, scale}: where the content's corner lies in the viewport, and
// how large it is drawn. A stage is {content, viewport}, each {width, height}.
import {clamp} from 'utils/boxes';

const MARGIN = 12;
// Content can always be moved clear of the buttons that float over its foot.
const FOOT = 68;
const COMFORTABLE_WIDTH = 860;
const LARGEST_EDGE = 4200;
const BREATHING_ROOM = 20;
const WORTH_ZOOMING = 1.35;

const rangeAlong = (length, room, end) => {
  'worklet';
  const spare = room - MARGIN - end - length;
  return spare > 0
    ? [MARGIN + spare / 2, MARGIN + spare / 2]
    : [MARGIN + spare, MARGIN];
};

/** How far the content's corner may go at this scale, as [low, high] on each axis. */
export const rangesAt = ({content, viewport}, scale) => {
  'worklet';
  return {
    x: rangeAlong(content.width * scale, viewport.width, MARGIN),
    y: rangeAlong(content.height * scale, viewport.height, FOOT),
  };
};

const limitScale = ({content, viewport}, scale) => {
  'worklet';
  const whole = Math.min(
    (viewport.width - 2 * MARGIN) / content.width,
    Math.max(FOOT, viewport.height - MARGIN - FOOT) / content.height,
  );
  const largest = LARGEST_EDGE / Math.max(content.width, content.height);
  return clamp(scale, whole, largest);
};

export const withinLimits = (stage, view) => {
  'worklet';
  const scale = limitScale(stage, view.scale);
  const {x, y} = rangesAt(stage, scale);
  return {x: clamp(view.x, x[0], x[1]), y: clamp(view.y, y[0], y[1]), scale};
};

/** Zooms by `factor`, keeping what is under `point` there. */
export const zoomedAt = (stage, view, factor, point) => {
  'worklet';
  const scale = limitScale(stage, view.scale * factor);
  return withinLimits(stage, {
    x: point.x - ((point.x - view.x) * scale) / view.scale,
    y: point.y - ((point.y - view.y) * scale) / view.scale,
    scale,
  });
};

/** The top of the content, as wide as reads well. */
export const openingView = stage => {
  'worklet';
  const width = Math.min(stage.viewport.width - 2 * MARGIN, COMFORTABLE_WIDTH);
  const scale = width / stage.content.width;
  return withinLimits(stage, {x: MARGIN, y: MARGIN, scale});
};

/** The least move that shows a stretch, or its start if it is too long. */
const shiftToShow = (offset, start, length, room) => {
  'worklet';
  return Math.max(
    Math.min(offset, room - BREATHING_ROOM - start - length),
    BREATHING_ROOM - start,
  );
};

/**
 * Brings `boxes` (in 0-1 of the content) into view; where they do not all fit,
 * later ones win. With a `scale` it zooms in that far, and a box that has to
 * move comes to the middle. `uncut` zooms only while each box fits the width.
 */
export const showing = (stage, from, {boxes, scale: wanted, uncut}) => {
  'worklet';
  const {content, viewport} = stage;
  const room = viewport.height - FOOT;
  const widest = boxes.reduce((most, box) => Math.max(most, box.w), 0);
  const limit = uncut
    ? (viewport.width - 2 * BREATHING_ROOM) / (widest * content.width)
    : Infinity;
  const gain = Math.min(wanted ?? 0, limit) / from.scale;
  const factor = gain < WORTH_ZOOMING ? 1 : gain;
  const view = zoomedAt(stage, from, factor, {
    x: from.x + boxes[0].x * content.width * from.scale,
    y: 0,
  });
  const width = content.width * view.scale;
  const height = content.height * view.scale;
  let {x, y} = view;
  for (const box of boxes) {
    x = shiftToShow(x, box.x * width, box.w * width, viewport.width);
    const show = top => shiftToShow(top, box.y * height, box.h * height, room);
    const centres = wanted && (factor > 1 || show(y) !== y);
    y = show(centres ? room / 2 - (box.y + box.h / 2) * height : y);
  }
  return withinLimits(stage, {x, y, scale: view.scale});
};

/** A point of the viewport, in 0-1 of the content. */
export const contentPoint = ({content}, view, {x, y}) => {
  'worklet';
  return {
    x: (x - view.x) / (content.width * view.scale),
    y: (y - view.y) / (content.height * view.scale),
  };
};
