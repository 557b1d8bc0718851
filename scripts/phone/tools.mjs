import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const installed = file => path.join(ROOT, 'node_modules', file);

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Gives a program's output, or throws it when the program fails. */
const run = (program, args) => {
  const {error, status, stdout, stderr} = spawnSync(program, args, {
    cwd: ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw error ?? new Error(`\n${stdout}${stderr}`);
  }
  return stdout;
};

export const reactNative = (script, ...args) =>
  run(process.execPath, [installed(`react-native/${script}`), ...args]);

export const hermesc = (...args) =>
  run(installed(`hermes-compiler/hermesc/${HERMESC[process.platform]}`), args);

export const readJson = file => JSON.parse(fs.readFileSync(file, 'utf8'));

export const filesIn = folder =>
  fs
    .readdirSync(folder, {recursive: true})
    .map(file => path.join(folder, file));

export const expectNone = (found, fault) => {
  if (found.length) {
    throw new Error(`${fault}: ${found.join(', ')}`);
  }
};
