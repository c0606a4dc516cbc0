import {existsSync, readdirSync, readFileSync} from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import {name} from '../../app.json';
import {dependencies, version} from '../../package.json';

const text = (path: string) => readFileSync(`ios/${path}`, 'utf8');
const info = plist.parse(text('Masma/Info.plist'));
const {objects} = xcode
  .project('ios/Masma.xcodeproj/project.pbxproj')
  .parseSync().hash.project;
const all = (type: string): any[] =>
  Object.values(objects[type]).filter((entry: any) => entry.isa);

it('bundles the model, the fonts, the privacy manifest and both languages', () => {
  const paths = all('PBXResourcesBuildPhase')[0]
    .files.map(({value}) => objects.PBXBuildFile[value].fileRef)
    .flatMap(
      id => objects.PBXVariantGroup[id]?.children.map(({value}) => value) ?? id,
    )
    .map(id => objects.PBXFileReference[id].path);
  expect(paths.sort()).toEqual([
    '../speech/weights/listener.onnx',
    '../src/assets/generated/fonts',
    'Masma/Images.xcassets',
    'Masma/PrivacyInfo.xcprivacy',
    'Masma/ar.lproj/InfoPlist.strings',
    'Masma/en.lproj/InfoPlist.strings',
  ]);
  expect(paths.filter(path => !existsSync(`ios/${path}`))).toEqual([]);
});

it('registers every generated font and the icon font', () => {
  const fonts = [
    ...readdirSync(
      'node_modules/@react-native-vector-icons/material-design-icons/fonts',
    ),
    ...readdirSync('src/assets/generated/fonts').map(file => `fonts/${file}`),
  ];
  expect([...info.UIAppFonts].sort()).toEqual(fonts.sort());
});

it('has its name and each purpose in both languages', () => {
  const keys = Object.keys(info).filter(key =>
    /DisplayName|UsageDescription/.test(key),
  );
  expect(keys).toContain('NSMicrophoneUsageDescription');
  for (const key of keys) {
    expect(text('Masma/en.lproj/InfoPlist.strings')).toContain(
      `"${key}" = "${info[key]}";`,
    );
    expect(text('Masma/ar.lproj/InfoPlist.strings')).toMatch(
      RegExp(`"${key}" = "[ء-ي].*";`),
    );
  }
});

it('turns every way, never listens in the background, and refuses plain HTTP', () => {
  expect(info.UISupportedInterfaceOrientations).toHaveLength(4);
  expect(info.UIBackgroundModes).toEqual(['fetch', 'processing']);
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

it('has the one scene without which iOS 27 refuses to launch it', () => {
  const manifest = info.UIApplicationSceneManifest;
  const [scene] =
    manifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const [, delegate] = scene.UISceneDelegateClassName.split('.');
  expect(manifest.UIApplicationSupportsMultipleScenes).toBe(false);
  expect(text('Masma/AppDelegate.swift')).toContain(
    `class ${delegate}: UIResponder, UIWindowSceneDelegate`,
  );
});

it('declares shared audio and no tracking', () => {
  const privacy = plist.parse(text('Masma/PrivacyInfo.xcprivacy'));
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(privacy.NSPrivacyCollectedDataTypes[0]).toMatchObject({
    NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeAudioData',
    NSPrivacyCollectedDataTypeTracking: false,
  });
});

it('agrees with package.json and app.json', () => {
  const versions = all('XCBuildConfiguration').flatMap(
    ({buildSettings}) => buildSettings.MARKETING_VERSION ?? [],
  );
  expect(versions).toEqual([version, version]);
  expect(text('Podfile')).toContain(
    `pod 'onnxruntime-c', '${dependencies['onnxruntime-react-native']}'`,
  );
  expect(text('Masma/AppDelegate.swift')).toContain(
    `withModuleName: "${name}"`,
  );
});

it('has its pictures, with no alpha channel in the icon, which the store refuses', () => {
  const CATALOGUE = 'Masma/Images.xcassets';
  for (const set of [
    'AppIcon.appiconset',
    `${info.UILaunchScreen.UIImageName}.imageset`,
  ]) {
    const {images} = JSON.parse(text(`${CATALOGUE}/${set}/Contents.json`));
    expect(readdirSync(`ios/${CATALOGUE}/${set}`)).toEqual(
      expect.arrayContaining(images.map(({filename}) => filename)),
    );
  }
  const png = readFileSync(`ios/${CATALOGUE}/AppIcon.appiconset/icon.png`);
  const RGB = 2;
  expect({width: png.readUInt32BE(16), colour: png[25]}).toEqual({
    width: 1024,
    colour: RGB,
  });
});
