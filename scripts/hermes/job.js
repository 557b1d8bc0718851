// The half of the runner that is bundled. A job imports this before anything else.
import './reactNativeGlobals';

const {input, contents} = globalThis.JOB;
const hostTimeout = setTimeout;
let taskStart = Date.now();
let longestHold = 0;

// Promises run on without a break, so the thread is free only between timers.
const endHold = () => {
  longestHold = Math.max(longestHold, Date.now() - taskStart);
  taskStart = Date.now();
};
globalThis.setTimeout = (task, delay = 0, ...args) =>
  hostTimeout(() => {
    endHold();
    task(...args);
  }, delay);

const nextTask = () => new Promise(resolve => setTimeout(resolve));

/** Gives the `result` of some work, its `ms`, and the `longestHold` of the thread in it. */
export const measure = async work => {
  await nextTask();
  const began = taskStart;
  longestHold = 0;
  const result = await work();
  endHold();
  return {result, ms: Date.now() - began, longestHold};
};

const bytesOf = text => {
  const bytes = new Uint8Array(text.length);
  for (let at = 0; at < text.length; at++) {
    bytes[at] = text.charCodeAt(at);
  }
  return bytes;
};

const stored = new Map(
  Object.entries(contents).map(([path, text]) => [path, bytesOf(text)]),
);

// Like a native module, each call answers in a later task.
const native =
  call =>
  (...args) =>
    nextTask().then(() => call(...args));

/** The device's files, in memory. A font is the file `fonts/<name>`. */
export const files = {
  dataDir: '/data',
  cacheDir: '/cache',
  size: native(path => stored.get(path).length),
  exists: native(path => stored.has(path)),
  read: native((path, {position = 0, length = Infinity} = {}) =>
    stored.get(path).slice(position, position + length),
  ),
  write: native((path, bytes) => stored.set(path, bytes)),
  remove: native(path => stored.delete(path)),
  makeDir: native(() => {}),
  freeSpace: native(() => Infinity),
  readFont: native(name => stored.get(`fonts/${name}`)),
};

/** Runs `work(input)` and hands its result, as JSON, to the runner. */
export const runJob = work =>
  nextTask()
    .then(() => work(input))
    .then(
      result => ({result}),
      error => ({error: [error, error?.cause].filter(Boolean).join(': ')}),
    )
    .then(outcome => console.log(`\nOUTCOME ${JSON.stringify(outcome)}`));
