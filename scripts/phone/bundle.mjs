import fs from 'node:fs';
import path from 'node:path';
import {ROOT, expectNone, hermesc, reactNative, readJson} from './tools.mjs';

const developmentFolders = () => {
  const {packages} = readJson(path.join(ROOT, 'package-lock.json'));
  const tools = Object.keys(packages).filter(folder => packages[folder].dev);
  return ['dev', 'scripts', 'test', ...tools].map(folder =>
    path.join(ROOT, folder, path.sep),
  );
};

/** Bundles and compiles the app as a release build does. */
export const checkBundle = (platform, folder) => {
  const [bundle, map, bytecode] = ['js', 'map', 'hbc'].map(extension =>
    path.join(folder, `index.${extension}`),
  );
  reactNative(
    'cli.js',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${map}`,
    `--assets-dest=${folder}`,
  );

  const {sources} = readJson(map);
  const unwanted = developmentFolders();
  expectNone(
    ['src/app.js', 'src/device/index.js'].filter(
      file => !sources.includes(path.join(ROOT, file)),
    ),
    'missing from the bundle',
  );
  expectNone(
    sources.filter(file => unwanted.some(start => file.startsWith(start))),
    'development code in the bundle',
  );

  hermesc('-O', '-w', '-emit-binary', '-out', bytecode, bundle);
  const megabytes = (fs.statSync(bytecode).size / 1e6).toFixed(1);
  return `${sources.length} modules, ${megabytes} MB of bytecode`;
};
