// Runs the app's own file inspection, PDF reading and readiness check on the Hermes VM,
// and compares the results with Node's. It takes the files given, or makes some.
import fs from 'node:fs';
import path from 'node:path';
import {isDeepStrictEqual} from 'node:util';
import {withJob} from './hermes/runner.mjs';
import {blankJpeg, makeSamples} from './hermes/samples.mjs';

const given = process.argv.slice(2).map(file => ({
  name: file,
  bytes: fs.readFileSync(path.resolve(process.env.INIT_CWD ?? '', file)),
}));
const samples = given.length ? given : await makeSamples();

const faultOf = ({expected = []}, onHermes, onNode) => {
  const lost = expected.filter(
    words => !JSON.stringify(onHermes).includes(words),
  );
  if (lost.length) {
    return `not found: ${lost.join(', ')}`;
  }
  return isDeepStrictEqual(onHermes, onNode) ? null : 'differs from Node';
};

const describe = ({reading, bare, check, rerun, longestHold}) => {
  const share = ms => `${((100 * ms) / reading).toFixed(1)}%`;
  return [
    `read in ${reading} ms`,
    `${(reading / bare).toFixed(2)}x bare PDF.js`,
    `check ${share(check)}`,
    `re-run ${share(rerun)}`,
    `longest hold ${longestHold} ms`,
  ].join(', ');
};

const [onHermes, onNode] = await withJob(
  'scripts/hermes/readingJob.js',
  run => {
    const files = Object.fromEntries(
      samples.map(({name, bytes}) => [`/data/${name}`, bytes]),
    );
    const names = samples.map(({name}) => name);
    return ['hermes', 'node'].map(engine =>
      run(engine, {names}, {...files, 'blank.jpg': blankJpeg()}),
    );
  },
);

const total = {};
samples.forEach((sample, at) => {
  const {found, times} = onHermes[at];
  const fault = faultOf(sample, found, onNode[at].found);
  if (fault) {
    console.error(`FAILED  ${sample.name}: ${fault}`);
    process.exitCode = 1;
  } else {
    console.log(
      `ok      ${sample.name}: ${
        times ? describe(times) : found.refused ?? 'accepted'
      }`,
    );
  }
  for (const [key, ms] of Object.entries(times || {})) {
    const before = total[key] ?? 0;
    total[key] = key === 'longestHold' ? Math.max(before, ms) : before + ms;
  }
});
if (total.reading) {
  console.log(`All PDFs on Hermes: ${describe(total)}`);
}
