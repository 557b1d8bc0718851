import {readShades} from 'services/pictures/shades';
import {fullEdgeOf} from 'services/pictures/sizes';
import AppError from 'utils/AppError';
import {MAX_PAGES} from 'utils/limits';

const SHORTEST_STRIP = 1600;
// A cut is looked for in this last part of a strip, on a copy of this size.
const SEARCH_SHARE = 0.15;
const SEARCH_EDGE = 480;
// A smaller step between neighbouring shades is grain or JPEG noise.
const EDGE_STEP = 16;

const stripHeightOf = width => Math.max(2 * width, SHORTEST_STRIP);

// Phones can crop only these types, and only when there is no EXIF turn.
export const isVeryTall = ({type, width, height, orientation = 1}) =>
  ['png', 'jpg', 'webp'].includes(type) &&
  orientation === 1 &&
  height > 1.5 * stripHeightOf(width);

const edgesByRow = ({width, height, shades}) =>
  Array.from({length: height}, (_, row) => {
    let edges = 0;
    for (let at = row * width + 1; at < (row + 1) * width; at++) {
      edges += Math.abs(shades[at] - shades[at - 1]) > EDGE_STEP ? 1 : 0;
    }
    return edges;
  });

/** The middle of the tallest band of emptiest rows, in 0-1 of the height. */
const quietestPlace = grey => {
  const edges = edgesByRow(grey);
  const fewest = Math.min(...edges);
  let best = {rows: 0};
  let rows = 0;
  edges.forEach((count, row) => {
    rows = count <= fewest + 1 ? rows + 1 : 0;
    if (rows >= best.rows) {
      best = {rows, end: row + 1};
    }
  });
  return (best.end - best.rows / 2) / grey.height;
};

/** Cuts a scrolling screenshot into pictures, between its lines of text. */
export const cutIntoStrips = async (tools, path, {width, height}) => {
  const {images, storage} = tools;
  const stripHeight = stripHeightOf(width);
  const searched = Math.round(stripHeight * SEARCH_SHARE);
  if (height / stripHeight > MAX_PAGES) {
    throw new AppError('tooManyPages');
  }

  const withRows = async (y, rows, work) => {
    const part = await images.crop(path, {x: 0, y, width, height: rows});
    return work(part).finally(() => storage.discard(part.path));
  };

  const cutBelow = async top => {
    const left = height - top;
    if (left <= stripHeight + searched) {
      return height;
    }
    // Equal shares, so that the last page is never a sliver with no text.
    const share = left / Math.ceil(left / stripHeight);
    const from = Math.round(top + share - searched / 2);
    const grey = await withRows(from, searched, part =>
      readShades(tools, part.path, SEARCH_EDGE),
    );
    return from + Math.round(quietestPlace(grey) * searched);
  };

  const strips = [];
  try {
    for (let top = 0; top < height; ) {
      const bottom = await cutBelow(top);
      strips.push(
        await withRows(top, bottom - top, part =>
          images.normalize(part.path, {longEdge: fullEdgeOf(part)}),
        ),
      );
      top = bottom;
    }
    return strips;
  } catch (error) {
    await Promise.all(strips.map(strip => storage.discard(strip.path)));
    throw error;
  }
};
