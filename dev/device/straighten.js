// The phones' recognizers follow slanted lines. Tesseract silently drops them.
import {newCanvas} from './canvas';

const STEP = Math.PI / 720;
const MOST_STEPS = 60;
const SAMPLE_EVERY = 3;

// The places where ink ends going down, which crowd along the baselines.
const lowerEdgesOf = ({data, width, height}) => {
  const points = [];
  for (let y = 0; y < height - 1; y++) {
    for (let x = 0; x < width; x += SAMPLE_EVERY) {
      const at = 4 * (y * width + x);
      if (data[at] < 128 && data[at + 4 * width] >= 128) {
        points.push(x, y);
      }
    }
  }
  return points;
};

const slantOf = image => {
  const points = lowerEdgesOf(image);
  let best = {slant: 0, crowding: 0};
  for (let step = -MOST_STEPS; step <= MOST_STEPS; step++) {
    const slope = Math.tan(step * STEP);
    const rows = new Float64Array(image.width + image.height);
    for (let at = 0; at < points.length; at += 2) {
      const y = points[at + 1] - slope * points[at];
      rows[Math.floor((y + image.width) / SAMPLE_EVERY)]++;
    }
    const crowding = rows.reduce((sum, count) => sum + count * count, 0);
    // A page with no clear lines stays as it is.
    const weighted = step ? crowding : 1.1 * crowding;
    if (weighted > best.crowding) {
      best = {slant: step * STEP, crowding: weighted};
    }
  }
  return best.slant;
};

/** Gives a `canvas` with level lines, and the matrix that leads `back` from it. */
export const straighten = source => {
  const {width, height} = source.canvas;
  const slant = slantOf(source.getImageData(0, 0, width, height));
  const lean = Math.abs(Math.sin(slant));
  const context = newCanvas(width + lean * height, height + lean * width);
  const {canvas} = context;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate(-slant);
  context.translate(-width / 2, -height / 2);
  context.drawImage(source.canvas, 0, 0);
  return {canvas, back: context.getTransform().inverse()};
};
