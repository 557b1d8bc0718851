const CAPTION =
  /^\W*(?!date)(?:\S+ ){0,3}signature\b(?! date)(?: of .{1,50})?\W*$/i;
const NARROWEST = 0.25;

/**
 * Where a page that has no signature field to review is probably signed: in the
 * PDF's own signature boxes, or else above a caption such as "Signature of parent".
 */
export const placesToSign = ({widgets, lines}) => {
  const boxes = widgets.filter(({type}) => type === 'signature');
  return boxes.length
    ? boxes.map(({box}) => box)
    : lines
        .filter(({text}) => CAPTION.test(text) && !/[.:_]\s*$/.test(text))
        .map(({box: {x, y, w, h}}) => ({
          x,
          y: y - h,
          w: Math.max(w, NARROWEST),
          h,
        }));
};
