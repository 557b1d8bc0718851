// Phones append their own data to an image, so its end is looked for this far back.
const TAIL_BYTES = 32 * 1024;

const MARK = 0xff;
const SCAN_START = 0xda;
const PNG_END = [0x49, 0x45, 0x4e, 0x44];

// In a JPEG's pixel data, a mark is followed only by zero or a restart number.
const isPixelData = next => !next || (next >= 0xd0 && next <= 0xd7);

const ENDS_EARLY = {
  jpg: tail => {
    let marks = 0;
    for (let at = tail.length - 1; at >= 0; at--) {
      if (tail[at] === MARK) {
        if (!isPixelData(tail[at + 1])) {
          return tail[at + 1] === SCAN_START && !tail[at + 2];
        }
        marks++;
      }
    }
    return marks > 0;
  },
  png: tail =>
    !tail.some(
      (byte, at) =>
        byte === PNG_END[0] &&
        PNG_END.every((expected, step) => tail[at + step] === expected),
    ),
};

/**
 * Whether a download stopped part-way. Phones decode such a file without a word
 * and leave the rest blank, and that may be where the form lists its proofs.
 */
export const isCutShort = async (files, path, type) => {
  if (!ENDS_EARLY[type]) {
    return false;
  }
  const position = Math.max((await files.size(path)) - TAIL_BYTES, 0);
  return ENDS_EARLY[type](
    await files.read(path, {position, length: TAIL_BYTES}),
  );
};
