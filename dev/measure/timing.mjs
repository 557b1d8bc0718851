const median = values =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];

export const timed = async work => {
  const began = performance.now();
  await work();
  return performance.now() - began;
};

/**
 * Repeats `round()`, which gives named figures, and gives the median of each.
 * A first round warms up and is not counted.
 */
export const medians = async (rounds, round) => {
  const all = [];
  for (let count = 0; count <= rounds; count++) {
    all.push(await round());
  }
  return Object.fromEntries(
    Object.keys(all.shift()).map(name => [
      name,
      median(all.map(figures => figures[name])),
    ]),
  );
};
