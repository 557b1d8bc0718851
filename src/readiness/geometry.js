export const right = box => box.x + box.w;
export const bottom = box => box.y + box.h;

/** The shared length of two boxes along one axis; negative for a gap. */
export const overlapX = (a, b) =>
  Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x);
export const overlapY = (a, b) =>
  Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y);

export const onSameRow = (a, b) => overlapY(a, b) > Math.min(a.h, b.h) / 2;

export const between = (box, left, end) => ({
  x: left,
  y: box.y,
  w: end - left,
  h: box.h,
});

export const around = (a, b) => {
  const x = Math.min(a.x, b.x);
  const y = Math.min(a.y, b.y);
  return {
    x,
    y,
    w: Math.max(right(a), right(b)) - x,
    h: Math.max(bottom(a), bottom(b)) - y,
  };
};

const round = value => Math.round(value * 1e4) / 1e4;

/** Findings are stored as JSON, where full precision would double their size. */
export const compact = ({x, y, w, h}) => ({
  x: round(x),
  y: round(y),
  w: round(w),
  h: round(h),
});

/** The index of the first item that passes a test which later items pass too. */
export const firstWhere = (items, test) => {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (test(items[middle])) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
};

const xAt = ({text, box, stops = []}, offset) => {
  const next = firstWhere(stops, stop => stop[0] > offset);
  const from = stops[next - 1] ?? [0, box.x];
  const to = stops[next] ?? [text.length, right(box)];
  const share = (offset - from[0]) / (to[0] - from[0] || 1);
  return from[1] + (to[1] - from[1]) * share;
};

/** The box of a stretch of characters within a line. */
export const boxWithin = (line, start, end) => {
  const left = xAt(line, start);
  return between(line.box, left, Math.max(left, xAt(line, end)));
};
