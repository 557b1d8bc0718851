// Letters reach from 0.2 of their size below the baseline to 0.8 above it.
const MIDDLE_ABOVE_BASELINE = 0.3;

/**
 * Turns PDF.js text items into runs: {text, x, y, length, size, angle, font}.
 * `x` and `y` are the middle of the run on the visible page, and `angle` is the
 * direction of the writing in degrees clockwise.
 */
export const runsOf = ({items, styles}, viewport) => {
  const [a, b, c, d, e, f] = viewport.transform;
  const unit = Math.hypot(a, b);

  return items
    .filter(({str, height}) => height > 0 && str.trim())
    .map(({str, transform: m, width, height, fontName}) => {
      const {vertical} = styles[fontName];
      const along = Math.atan2(b * m[0] + d * m[1], a * m[0] + c * m[1]);
      const radians = vertical ? along + Math.PI / 2 : along;
      const length = (vertical ? height : width) * unit;
      const size = (vertical ? width : height) * unit;
      const rise = vertical ? 0 : size * MIDDLE_ABOVE_BASELINE;
      const cos = Math.cos(radians);
      const sin = Math.sin(radians);
      return {
        text: str,
        x: a * m[4] + c * m[5] + e + (cos * length) / 2 + sin * rise,
        y: b * m[4] + d * m[5] + f + (sin * length) / 2 - cos * rise,
        length,
        size,
        angle: (radians * 180) / Math.PI,
        font: fontName,
        vertical,
      };
    });
};
