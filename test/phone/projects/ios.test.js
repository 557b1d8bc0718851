import fs from 'node:fs';
import path from 'node:path';
import {parse} from '@bacons/xcode/json';
import plist from '@expo/plist';
import fontkit from '@pdf-lib/fontkit';
import {PNG} from 'pngjs';
import {name as appName} from '../../../app.json';
import {APP_GROUP, APP_ID} from '../../../src/device/identity';
import {locate, readText, readXml} from './read';

const readPlist = file => plist.parse(readText(`ios/${file}`));
const info = readPlist('Readyleaf/Info.plist');

const projectText = readText('ios/Readyleaf.xcodeproj/project.pbxproj');
const {objects, rootObject} = parse(projectText);
const project = objects[rootObject];
const [app, extension] = project.targets.map(id => objects[id]);

/** [id, path] for each file of ours under a group. CocoaPods makes the others. */
const filesUnder = (id, parent) => {
  const {children, sourceTree, path: name = ''} = objects[id];
  const file = path.posix.join(parent, name);
  if (sourceTree !== '<group>' || file === 'Pods') {
    return [];
  }
  return children?.flatMap(child => filesUnder(child, file)) ?? [[id, file]];
};
const paths = Object.fromEntries(filesUnder(project.mainGroup, ''));

const settingsOf = ({buildConfigurationList}) =>
  objects[buildConfigurationList].buildConfigurations.map(
    id => objects[id].buildSettings,
  );
const phaseOf = (target, kind) =>
  target.buildPhases
    .map(id => objects[id])
    .find(({isa}) => isa === `PBX${kind}BuildPhase`);
const builtBy = (target, kind) =>
  phaseOf(target, kind).files.map(id => paths[objects[id].fileRef]);

test('every object and file that the project names exists', () => {
  const ids = projectText.match(/\b[\dA-F]{24}\b/g);
  expect(ids.filter(id => !objects[id])).toEqual([]);
  expect(
    Object.values(paths).filter(file => !fs.existsSync(locate('ios', file))),
  ).toEqual([]);
});

describe.each([
  ['Readyleaf', app, APP_ID],
  ['ShareExtension', extension, `${APP_ID}.share`],
])('the target %s', (folder, target, id) => {
  test('compiles all of its Swift files', () => {
    const swift = fs
      .readdirSync(locate('ios', folder))
      .filter(name => name.endsWith('.swift'));
    expect(builtBy(target, 'Sources').sort()).toEqual(
      swift.map(name => `${folder}/${name}`),
    );
  });

  test.each(settingsOf(target))(
    'has its id and the app group (%#)',
    settings => {
      expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe(id);
      expect(settings.TARGETED_DEVICE_FAMILY).toBe('1,2');
      expect(readPlist(settings.INFOPLIST_FILE).CFBundleDisplayName).toBe(
        appName,
      );
      expect(readPlist(settings.CODE_SIGN_ENTITLEMENTS)).toEqual({
        'com.apple.security.application-groups': [APP_GROUP],
      });
    },
  );
});

test('the app builds the share extension and carries it as a plug-in', () => {
  const embed = phaseOf(app, 'CopyFiles');
  expect(embed.dstSubfolderSpec).toBe(13);
  expect(objects[embed.files[0]].fileRef).toBe(extension.productReference);
  expect(objects[objects[app.dependencies[0]].target]).toBe(extension);
});

test('the extension writes where the app looks', () => {
  const writer = readText('ios/ShareExtension/ShareFolder.swift');
  for (const name of [APP_GROUP, 'Shares', 'names.json']) {
    expect(writer).toContain(`"${name}"`);
  }
});

test.each(['com.adobe.pdf', 'public.image'])(
  '%s can be shared and opened',
  type => {
    const {NSExtension} = readPlist('ShareExtension/Info.plist');
    expect(
      NSExtension.NSExtensionAttributes.NSExtensionActivationRule,
    ).toContain(`UTI-CONFORMS-TO "${type}"`);
    expect(info.CFBundleDocumentTypes[0].LSItemContentTypes).toContain(type);
    // Only then does the system copy an opened file to Documents/Inbox.
    expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
  },
);

test('one light scene starts the app, in any orientation', () => {
  expect(info.UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
      ],
    },
  });
  expect(readText('ios/Readyleaf/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
  expect(info.UIUserInterfaceStyle).toBe('Light');
  expect(info.UISupportedInterfaceOrientations).toHaveLength(4);
});

test('it explains the camera and photos, and asks for nothing else', () => {
  const reason = expect.stringMatching(/^Readyleaf .{30,}\.$/);
  expect(
    Object.entries(info).filter(([key]) => key.endsWith('UsageDescription')),
  ).toEqual([
    ['NSCameraUsageDescription', reason],
    ['NSPhotoLibraryAddUsageDescription', reason],
    ['NSPhotoLibraryUsageDescription', reason],
  ]);
});

test('the privacy manifest ships, and declares no collection', () => {
  const file = 'Readyleaf/PrivacyInfo.xcprivacy';
  expect(builtBy(app, 'Resources')).toContain(file);
  expect(readPlist(file)).toEqual({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: expect.arrayContaining([
      {
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['E174.1']),
      },
    ]),
  });
});

test('the pods have FTS5, the camera permission and our iOS version', () => {
  const podfile = readText('ios/Podfile');
  expect(podfile).toMatch(/'RNNitroSQLite'[^]*'SQLITE_ENABLE_FTS5=1'/);
  expect(podfile).toContain("setup_permissions(['Camera'])");
  for (const settings of settingsOf(project)) {
    expect(podfile).toContain(`:ios, '${settings.IPHONEOS_DEPLOYMENT_TARGET}'`);
  }
});

test.each(
  fs.readdirSync(locate('src/assets/fonts')).filter(name => /ttf$/.test(name)),
)('%s is bundled, and iOS knows it by its file name', name => {
  expect(builtBy(app, 'Resources')).toContain(`../src/assets/fonts/${name}`);
  expect(info.UIAppFonts).toContain(name);
  const bytes = fs.readFileSync(locate('src/assets/fonts', name));
  expect(`${fontkit.create(bytes).postscriptName}.ttf`).toBe(name);
});

test('the icon is opaque, as the App Store demands, and the launch mark exists', () => {
  const imagesOf = set => {
    const folder = `ios/Readyleaf/Images.xcassets/${set}`;
    return JSON.parse(readText(`${folder}/Contents.json`)).images.map(image =>
      PNG.sync.read(fs.readFileSync(locate(folder, image.filename))),
    );
  };
  const [{width, alpha}] = imagesOf('AppIcon.appiconset');
  expect({width, alpha}).toEqual({width: 1024, alpha: false});

  const [launch] = readXml('ios/Readyleaf/LaunchScreen.storyboard').document;
  const [mark] = launch.resources[0].image;
  expect(imagesOf(`${mark.name}.imageset`)).toHaveLength(2);
});
