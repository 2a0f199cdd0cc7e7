import path from 'node:path';
import {XMLValidator} from 'fast-xml-parser';
import {name as appName} from '../../app.json';
import {dependencies, version} from '../../package.json';
import {
  bytesOf,
  exists,
  filesUnder,
  permissionsIn,
  textOf,
  xmlOf,
} from './support/phoneFiles';

const plist = require('plist');
const {findStrayModules} = require('../../scripts/strayModules');

const IDENTIFIER = 'app.kanbai.register';
const KOTLIN = 'android/app/src/main/java/app/kanbai/register';
const RESOURCES = 'android/app/src/main/res';
const ASSETS = 'ios/Kanbai/Images.xcassets';
const FONT_PACKAGE = 'node_modules/@expo-google-fonts/noto-sans-jp';
const FONTS = [
  [
    'NotoSansJP-Regular',
    `${FONT_PACKAGE}/400Regular/NotoSansJP_400Regular.ttf`,
  ],
  ['NotoSansJP-Bold', `${FONT_PACKAGE}/700Bold/NotoSansJP_700Bold.ttf`],
];

const manifestOf = (variant: string) =>
  `android/app/src/${variant}/AndroidManifest.xml`;
const gradle = textOf('android/app/build.gradle');
const xcode = textOf('ios/Kanbai.xcodeproj/project.pbxproj');
const info = plist.parse(textOf('ios/Kanbai/Info.plist'));
const projectFiles = ['android', 'ios'].flatMap(filesUnder);

function xcodeSetting(name: string) {
  return [...xcode.matchAll(new RegExp(`\t${name} = (.*);`, 'g'))].map(
    match => match[1],
  );
}

describe('both projects', () => {
  test('carry the name, identifier and version of the app', () => {
    expect(textOf(`${RESOURCES}/values/strings.xml`)).toContain('>Kanbai<');
    expect(gradle).toContain(`applicationId "${IDENTIFIER}"`);
    expect(gradle).toMatch(
      /appVersion = .*package\.json.*\.version\n[^]*versionName appVersion\n/,
    );
    expect(info.CFBundleDisplayName).toBe('Kanbai');
    expect(xcodeSetting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
      IDENTIFIER,
      IDENTIFIER,
    ]);
    expect(xcodeSetting('MARKETING_VERSION')).toEqual([version, version]);
  });

  test('start the component that index.js registers', () => {
    expect(textOf(`${KOTLIN}/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${appName}"`,
    );
    expect(textOf('ios/Kanbai/SceneDelegate.swift')).toContain(
      `withModuleName: "${appName}"`,
    );
  });

  test.each(FONTS)('link %s from its package', (family, file) => {
    const fileName = path.basename(file);
    const postScriptName = Buffer.from(family, 'utf16le').swap16();
    expect(bytesOf(file).includes(postScriptName)).toBe(true);
    expect(filesUnder('src/theme').map(textOf).join()).toContain(`'${family}'`);

    expect(gradle).toContain(`from "../../${file}"`);
    expect(textOf(`${KOTLIN}/MainApplication.kt`)).toContain(
      `addFont("${family}", "${fileName}")`,
    );
    expect(xcode).toContain(`path = "../${file}"`);
    expect(xcode).toContain(`${fileName} in Resources */,`);
    expect(info.UIAppFonts).toContain(fileName);
  });

  test('hold no font, key or trace of the template', () => {
    const traces = /hello ?world|Hello App|org\.reactjs/i;
    expect(
      projectFiles.filter(file => /\.(ttf|keystore|jks)$/.test(file)),
    ).toEqual([]);
    expect(
      projectFiles.filter(file => traces.test(file + textOf(file))),
    ).toEqual([]);
  });

  test('hold only well-formed XML', () => {
    const files = projectFiles.filter(file =>
      /\.(xml|plist|storyboard|xcprivacy|xcscheme)$/.test(file),
    );
    expect(files).toContain(manifestOf('main'));
    expect(
      files.filter(file => XMLValidator.validate(textOf(file)) !== true),
    ).toEqual([]);
  });

  test('may bundle nothing from dev/, test/ or bench/', () => {
    const sources = [
      '/app/index.js',
      '/app/src/services/device/disk.ts',
      '/app/node_modules/a/dev/b.js',
      '/app/dev/main.tsx',
      '/app/test/a.ts',
      'bench/main.ts',
    ];
    expect(findStrayModules(sources, '/app')).toEqual(
      ['dev/main.tsx', 'test/a.ts', 'bench/main.ts'].map(path.normalize),
    );
  });
});

describe('Android', () => {
  const {manifest} = xmlOf(manifestOf('main'));

  test('a release asks for the camera and vibration alone, whatever its libraries ask for', () => {
    const libraries = Object.keys(dependencies)
      .map(name => `node_modules/${name}/android`)
      .filter(exists)
      .flatMap(filesUnder)
      .filter(file => file.endsWith('/AndroidManifest.xml'));
    expect(permissionsIn(libraries)).toContain('WRITE_EXTERNAL_STORAGE');
    // The debug manifest stands in for a library that asks for the network.
    const others = [...libraries, manifestOf('debug')];
    expect(
      permissionsIn([...others, manifestOf('main'), manifestOf('release')]),
    ).toEqual(['CAMERA', 'VIBRATE']);
  });

  test('a debug build can reach Metro', () => {
    expect(permissionsIn([manifestOf('main'), manifestOf('debug')])).toContain(
      'INTERNET',
    );
  });

  test('a release is signed from the environment or not at all', () => {
    const secrets = gradle.match(
      /(releaseKeystore =|storePassword|keyAlias|keyPassword) .*/g,
    );
    expect(secrets).toEqual(
      Array(4).fill(expect.stringMatching(/ System\.getenv\("KANBAI_\w+"\)$/)),
    );
    expect(gradle.match(/signingConfigs\.\w+/g)).toEqual([
      'signingConfigs.release',
    ]);
  });

  test('installs without a camera, turns freely and keeps its data off the cloud', () => {
    expect(manifest['uses-feature']).toContainEqual({
      name: 'android.hardware.camera',
      required: 'false',
    });
    expect(manifest.application.activity.screenOrientation).toBeUndefined();
    expect(manifest.application.activity.configChanges).toMatch(
      /orientation.*screenSize/,
    );
    expect(manifest.application.allowBackup).toBe('false');
  });

  test('offers both languages', () => {
    expect(manifest.application.localeConfig).toBe('@xml/locale_config');
    expect(
      xmlOf(`${RESOURCES}/xml/locale_config.xml`)['locale-config'].locale,
    ).toEqual([{name: 'ja'}, {name: 'en'}]);
  });

  test('has an adaptive icon with a monochrome layer', () => {
    const icon = xmlOf(`${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`);
    expect(Object.keys(icon['adaptive-icon'])).toEqual([
      'background',
      'foreground',
      'monochrome',
    ]);
  });

  test('defines every resource that it refers to', () => {
    const files = filesUnder('android/app/src');
    const xml = files
      .filter(file => file.endsWith('.xml'))
      .map(textOf)
      .join();
    // AppCompat brings those that start with abc_.
    const missing = [...xml.matchAll(/@(\w+)\/(?!abc_)(\w+)/g)].filter(
      ([, kind, name]) =>
        !xml.includes(`<${kind} name="${name}"`) &&
        !files.some(file => new RegExp(`/${kind}[^/]*/${name}\\.`).test(file)),
    );
    expect(missing.map(([reference]) => reference)).toEqual([]);
  });

  test('sets the fragment factory of react-native-screens before restoring', () => {
    expect(textOf(`${KOTLIN}/MainActivity.kt`)).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
  });
});

describe('iOS', () => {
  function usageTexts(language: string) {
    const strings = textOf(`ios/Kanbai/${language}.lproj/InfoPlist.strings`);
    return Object.fromEntries(
      [...strings.matchAll(/^"(\w+)" = "(.+)";$/gm)].map(match =>
        match.slice(1),
      ),
    );
  }

  test('asks for the camera and photos alone, in both languages', () => {
    const keys = Object.keys(info).filter(key =>
      key.endsWith('UsageDescription'),
    );
    expect(keys).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of keys) {
      expect(usageTexts('en')[key]).toBe(info[key]);
      expect(usageTexts('ja')[key]).toMatch(/\p{Script=Hiragana}/u);
    }
    expect(info.CFBundleLocalizations).toEqual(['ja', 'en']);
    expect(xcode).toContain('InfoPlist.strings in Resources */,');
    expect(xcode).toContain('path = Kanbai/ja.lproj/InfoPlist.strings');
  });

  test('declares no collection, and why it asks about disk space', () => {
    const privacy = plist.parse(textOf('ios/Kanbai/PrivacyInfo.xcprivacy'));
    expect(privacy).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
    expect(privacy.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      NSPrivacyAccessedAPITypeReasons: ['E174.1'],
    });
    expect(xcode).toContain('PrivacyInfo.xcprivacy in Resources */,');
  });

  test('runs on phones and tablets, every way up', () => {
    expect(xcodeSetting('TARGETED_DEVICE_FAMILY')).toEqual(['"1,2"', '"1,2"']);
    expect(new Set(info.UISupportedInterfaceOrientations).size).toBe(4);
  });

  test('starts from a scene', () => {
    const scenes = info.UIApplicationSceneManifest.UISceneConfigurations;
    expect(scenes.UIWindowSceneSessionRoleApplication).toMatchObject([
      {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
    ]);
    expect(xcode).toContain('SceneDelegate.swift in Sources */,');
  });

  test('lists the icon font, which its pod copies', () => {
    const [font] = filesUnder(
      'node_modules/@react-native-vector-icons/material-design-icons/fonts',
    );
    expect(info.UIAppFonts).toContain(path.basename(font!));
  });

  test('refers only to files that exist', () => {
    const files = [...xcode.matchAll(/path = (Kanbai\/.+?);/g)].map(
      match => `ios/${match[1]}`,
    );
    expect(files).toContain('ios/Kanbai/LaunchScreen.storyboard');
    expect(files.filter(file => !exists(file))).toEqual([]);
  });

  test('has an icon of every size, without an alpha channel', () => {
    const folder = `${ASSETS}/AppIcon.appiconset`;
    const {images} = JSON.parse(textOf(`${folder}/Contents.json`));
    expect(images).toHaveLength(18);
    for (const {filename, size, scale} of images) {
      const png = bytesOf(`${folder}/${filename}`);
      const edge = parseFloat(size) * parseFloat(scale);
      const header = {
        width: png.readUInt32BE(16),
        height: png.readUInt32BE(20),
        opaque: png[25] === 2,
      };
      expect(header).toEqual({width: edge, height: edge, opaque: true});
    }
  });
});
