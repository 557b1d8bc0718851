import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {ROOT, reactNative} from '../phone/tools.mjs';

const FOLDERS = {darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin'};
const VM = path.join(
  ROOT,
  'node_modules/hermes-engine-cli',
  FOLDERS[process.platform],
  'hermes',
);

const ENGINES = {
  hermes: [VM, '-O', '-w', '-Xmicrotask-queue'],
  node: [process.execPath],
};

// The VM can read no file, so everything that a job needs goes before its code.
const preambleOf = (input, files) => {
  const contents = Object.fromEntries(
    Object.entries(files).map(([name, bytes]) => [
      name,
      Buffer.from(bytes).toString('latin1'),
    ]),
  );
  return `globalThis.JOB = ${JSON.stringify({input, contents})};\n`;
};

/**
 * Bundles a job (see job.js) with Metro, as for a release, and calls `work(run)`.
 * `run('hermes' or 'node', input, {path: bytes})` gives the job's result from a
 * fresh process.
 */
export const withJob = async (entry, work) => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'readyleaf-'));
  const script = path.join(folder, 'job.js');
  try {
    reactNative(
      'cli.js',
      'bundle',
      `--entry-file=${entry}`,
      '--platform=android',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${script}`,
    );
    const bundle = fs.readFileSync(script, 'utf8');

    return await work((engine, input, files = {}) => {
      fs.writeFileSync(script, preambleOf(input, files) + bundle);
      const [program, ...flags] = ENGINES[engine];
      const output = execFileSync(program, [...flags, script], {
        encoding: 'utf8',
        maxBuffer: Infinity,
      });
      const [printed, outcome] = output.split('\nOUTCOME ');
      const {result, error} = outcome
        ? JSON.parse(outcome)
        : {error: 'The job never finished'};
      if (error) {
        throw new Error(`On ${engine}: ${error}\n${printed}`);
      }
      return result;
    });
  } finally {
    fs.rmSync(folder, {recursive: true});
  }
};
