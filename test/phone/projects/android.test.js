import fs from 'node:fs';
import path from 'node:path';
import {name as appName} from '../../../app.json';
import {dependencies} from '../../../package.json';
import {APP_ID} from '../../../src/device/identity';
import {locate, readText, readXml} from './read';

const MAIN = 'android/app/src/main';
const manifestOf = folder =>
  readXml(`${folder}/AndroidManifest.xml`).manifest[0];
const namesOf = (elements = []) => elements.map(({name}) => name);

const main = manifestOf(MAIN);
const release = manifestOf('android/app/src/release');
const [application] = main.application;
const [activity] = application.activity;
const libraries = Object.keys(dependencies)
  .map(name => `node_modules/${name}/android/src/main`)
  .filter(folder => fs.existsSync(locate(folder, 'AndroidManifest.xml')))
  .map(manifestOf);

test("with the libraries' manifests merged in, a release cannot use the network", () => {
  const asked = [main, release, ...libraries].flatMap(
    manifest => manifest['uses-permission'] ?? [],
  );
  const removed = namesOf(asked.filter(({node}) => node === 'remove'));
  const kept = namesOf(asked).filter(name => !removed.includes(name));

  expect([...new Set(kept)].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
  ]);
  expect(release.application[0].service).toMatchObject([
    {name: expect.stringMatching(/TransportBackendDiscovery$/), node: 'remove'},
  ]);
});

test('no library adds anything that another app can call', () => {
  const parts = libraries
    .flatMap(manifest => manifest.application ?? [])
    .flatMap(added =>
      ['activity', 'provider', 'receiver', 'service'].flatMap(
        kind => added[kind] ?? [],
      ),
    );

  expect(new Set(parts.map(part => part.exported))).toEqual(new Set(['false']));
  // src/device/incomingFile.js knows our providers by this beginning.
  for (const {authorities} of parts) {
    expect(authorities).toMatch(/^\$\{applicationId\}\./);
  }
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s leaves our data out',
  way => {
    expect(application.allowBackup).toBe('false');
    const file = `${MAIN}/res/${application.dataExtractionRules.slice(1)}.xml`;
    const [rules] = readXml(file)['data-extraction-rules'][0][way];

    expect(rules).toEqual({
      exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
        domain => ({domain, path: '.'}),
      ),
    });
  },
);

test.each(['SEND', 'SEND_MULTIPLE', 'VIEW'])(
  '%s takes PDFs and images',
  verb => {
    const filter = activity['intent-filter'].find(({action}) =>
      namesOf(action).includes(`android.intent.action.${verb}`),
    );

    expect(namesOf(filter.category)).toEqual([
      'android.intent.category.DEFAULT',
    ]);
    expect(filter.data.flatMap(({mimeType}) => mimeType ?? [])).toEqual([
      'application/pdf',
      'image/*',
    ]);
    expect(activity.launchMode).toBe('singleTask');
  },
);

test('any device can install it, and turn it any way', () => {
  expect(main['uses-feature']).toEqual([
    {name: 'android.hardware.camera', required: 'false'},
    {name: 'android.hardware.camera.autofocus', required: 'false'},
  ]);
  expect(activity.screenOrientation).toBeUndefined();
});

test('the build has FTS5, edge-to-edge and our names', () => {
  const properties = readText('android/gradle.properties').split('\n');
  expect(properties).toContain('nitroSqliteFlags=-DSQLITE_ENABLE_FTS5=1');
  expect(properties).toContain('edgeToEdgeEnabled=true');
  expect(readText('android/app/build.gradle')).toContain(
    `applicationId = "${APP_ID}"`,
  );
  expect(readText(`${MAIN}/java/app/readyleaf/MainActivity.kt`)).toContain(
    `"${appName}"`,
  );
});

test('no signing password is written in the project', () => {
  expect(readText('android/app/build.gradle')).not.toMatch(/Password[ =]+['"]/);
  expect(readText('android/gradle.properties')).not.toMatch(/password/i);
});

test('every resource parses, and every one that is named exists', () => {
  const files = fs
    .readdirSync(locate(MAIN, 'res'), {recursive: true})
    .filter(file => path.extname(file));
  const xml = files
    .filter(file => file.endsWith('.xml'))
    .map(file => `${MAIN}/res/${file}`);

  const defined = [
    ...files.map(file => `@${file.match(/^[a-z]+/)}/${path.parse(file).name}`),
    ...xml
      .flatMap(file => Object.entries(readXml(file).resources?.[0] ?? {}))
      .flatMap(([kind, all]) => namesOf(all).map(name => `@${kind}/${name}`)),
  ];
  // Names that begin with abc_ are AppCompat's.
  const named = [...xml, `${MAIN}/AndroidManifest.xml`].flatMap(
    file => readText(file).match(/@[a-z]+\/(?!abc_)\w+/g) ?? [],
  );

  expect(named).toContain('@mipmap/ic_launcher');
  expect(named.filter(name => !defined.includes(name))).toEqual([]);
});
