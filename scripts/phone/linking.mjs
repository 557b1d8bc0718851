import fs from 'node:fs';
import path from 'node:path';
import {ROOT, expectNone, filesIn, reactNative, readJson} from './tools.mjs';

const LEFT_OUT = {android: [], ios: ['react-native-receive-sharing-intent']};

const FAULTS = {
  android: {
    fault: 'Gradle 9 has no jcenter(), which these use',
    pattern: /^\s*jcenter\(\)/m,
    buildFiles: ({sourceDir}) =>
      ['build.gradle', 'build.gradle.kts'].map(name =>
        path.join(sourceDir, name),
      ),
  },
  ios: {
    fault: "these link Google's libraries, which report usage",
    pattern: /^[^#\n]*dependency.*(Google|MLKit|Firebase)/m,
    buildFiles: ({podspecPath}) => [podspecPath],
  },
};

const dependencies = Object.keys(
  readJson(path.join(ROOT, 'package.json')).dependencies,
);
const inPackage = (name, file) => path.join(ROOT, 'node_modules', name, file);

/** Every library with native code is linked, and has none of the known faults. */
export const checkAutolinking = platform => {
  const config = JSON.parse(reactNative('cli.js', 'config'));
  const linkOf = name => config.dependencies[name]?.platforms[platform];
  const wanted = dependencies.filter(
    name =>
      fs.existsSync(inPackage(name, 'android')) &&
      !LEFT_OUT[platform].includes(name),
  );
  expectNone(
    wanted.filter(name => !linkOf(name)),
    'not linked',
  );
  expectNone(LEFT_OUT[platform].filter(linkOf), 'linked, but should not be');

  const {fault, pattern, buildFiles} = FAULTS[platform];
  const hasFault = file =>
    fs.existsSync(file) && pattern.test(fs.readFileSync(file, 'utf8'));
  expectNone(
    wanted.filter(name => buildFiles(linkOf(name)).some(hasFault)),
    fault,
  );
  return `${wanted.length} libraries`;
};

/** Every library that describes its native side gets its generated code. */
export const checkCodegen = (platform, folder) => {
  reactNative(
    'scripts/generate-codegen-artifacts.js',
    `--path=${ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${folder}`,
  );

  const generated = filesIn(folder);
  const specs = dependencies.flatMap(
    name => readJson(inPackage(name, 'package.json')).codegenConfig?.name ?? [],
  );
  expectNone(
    specs.filter(spec => !generated.some(file => file.includes(spec))),
    'nothing was generated for',
  );
  return `${specs.length} libraries`;
};
