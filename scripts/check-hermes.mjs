// Runs the app's own file inspection, PDF reading, readiness check and PDF export on the
// Hermes VM, and compares the results with Node's. It takes the files given, or makes some.
import fs from 'node:fs';
import path from 'node:path';
import {isDeepStrictEqual} from 'node:util';
import {withJob} from './hermes/runner.mjs';
import {deviceFiles, makeSamples} from './hermes/samples.mjs';

const TYPED = 'Łukasz Nguyễn Иван';

const given = process.argv.slice(2).map(file => ({
  name: file,
  bytes: fs.readFileSync(path.resolve(process.env.INIT_CWD ?? '', file)),
}));
const samples = given.length ? given : await makeSamples();

const onBoth = (job, some, input) =>
  withJob(`scripts/hermes/${job}.js`, run =>
    ['hermes', 'node'].map(engine =>
      run(
        engine,
        {...input, names: some.map(({name}) => name)},
        deviceFiles(some),
      ),
    ),
  );

const compare = (what, onHermes, onNode, expected = []) => {
  const lost = expected.filter(
    words => !JSON.stringify(onHermes).includes(words),
  );
  const fault = lost.length
    ? `not found: ${lost.join(', ')}`
    : !isDeepStrictEqual(onHermes, onNode) && 'differs from Node';
  console.log(fault ? `FAILED  ${what}: ${fault}` : `ok      ${what}`);
  process.exitCode ||= fault ? 1 : 0;
};

const [read, readOnNode] = await onBoth('readingJob', samples);
samples.forEach(({name, expected}, at) =>
  compare(`reading ${name}`, read[at].found, readOnNode[at].found, expected),
);

const pdfs = samples.filter((_, at) => read[at].times);
const [written, writtenOnNode] = await onBoth('writingJob', pdfs, {
  typed: TYPED,
});
pdfs.forEach(({name}, at) =>
  compare(`exporting ${name}`, written.copies[at], writtenOnNode.copies[at], [
    TYPED,
  ]),
);
compare('typed text, dates and sizes', written.words, writtenOnNode.words, [
  'lukasz',
  '3 Feb 2001',
  '1.23 MB',
]);
