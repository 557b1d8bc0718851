// The phones' recognizers cope with shadows, light-on-dark and small print by
// themselves. Tesseract wants large black letters on even white.
import {newCanvas} from './canvas';

const SMALLEST_EDGE = 2000;
const MOST_ENLARGED = 3;
// Wider than a letter, so that most of any tile is ground.
const TILE = 48;
// Lighter than this share of the ground is grain, or print on the other side.
const PAPER = 0.88;

const medianShade = ({data, width, height}, left, top) => {
  const shades = [];
  for (let y = top; y < Math.min(top + TILE, height); y += 3) {
    for (let x = left; x < Math.min(left + TILE, width); x += 3) {
      shades.push(data[4 * (y * width + x)]);
    }
  }
  return Uint8Array.from(shades).sort()[Math.floor(shades.length / 2)];
};

/** One pixel for each tile of a grey image, in the shade of its ground. */
const groundOf = image => {
  const columns = Math.ceil(image.width / TILE);
  const ground = new ImageData(columns, Math.ceil(image.height / TILE));
  ground.data.fill(255);
  for (let at = 0; at < columns * ground.height; at++) {
    const left = (at % columns) * TILE;
    const top = Math.floor(at / columns) * TILE;
    ground.data.fill(medianShade(image, left, top), 4 * at, 4 * at + 3);
  }
  return ground;
};

const isDark = ({data}) => {
  const shades = data.filter((_, at) => at % 4 === 0).sort();
  return shades[Math.floor(shades.length * 0.8)] < 100;
};

/** A drawing context with the image as dark text on an evenly white ground. */
export const evenLight = async bitmap => {
  const longest = Math.max(bitmap.width, bitmap.height);
  const scale = Math.min(Math.max(SMALLEST_EDGE / longest, 1), MOST_ENLARGED);
  const context = newCanvas(bitmap.width * scale, bitmap.height * scale);
  const {width, height} = context.canvas;
  context.imageSmoothingQuality = 'high';
  context.filter = 'grayscale(1)';
  context.drawImage(bitmap, 0, 0, width, height);
  const image = context.getImageData(0, 0, width, height);

  const tiles = groundOf(image);
  context.filter = 'none';
  context.imageSmoothingQuality = 'low';
  const spread = [0, 0, tiles.width * TILE, tiles.height * TILE];
  context.drawImage(await createImageBitmap(tiles), ...spread);
  const ground = context.getImageData(0, 0, width, height).data;

  const dark = isDark(tiles);
  const {data} = image;
  for (let at = 0; at < data.length; at += 4) {
    const shade = dark ? 255 - data[at] : data[at];
    const paper = dark ? 255 - ground[at] : ground[at];
    // A ground this far from white is a printed bar, whose light text must stay.
    const even = (255 * shade) / (PAPER * Math.max(paper, 110));
    data[at] = data[at + 1] = data[at + 2] = even;
  }
  context.putImageData(image, 0, 0);
  return context;
};
