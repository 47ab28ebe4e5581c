import path from 'node:path';

import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { languageSchema } from '@nabura/domain/users';
import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import sharp from 'sharp';

import { listMatches, listMissingFiles, MOBILE_ROOT, readMobileFile } from './mobileProject';

const ASSETS_DIRECTORY = 'ios/Nabura/Images.xcassets';

const projectText = readMobileFile('ios/Nabura.xcodeproj/project.pbxproj');
const { objects } = parseXcodeProject(projectText);
const readPlist = fileName => plist.parse(readMobileFile(`ios/Nabura/${fileName}`));
const info = readPlist('Info.plist');
const usageKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));

function listObjects(isa) {
  return Object.values(objects).filter(object => object.isa === isa);
}

function listBuildPhaseFiles(isa) {
  const [phase] = listObjects(isa);
  return phase.files.map(buildFileId => objects[objects[buildFileId].fileRef].name);
}

function listImages(setName) {
  const { images } = JSON.parse(readMobileFile(`${ASSETS_DIRECTORY}/${setName}/Contents.json`));
  return images.map(image => ({
    ...image,
    filePath: path.join(MOBILE_ROOT, ASSETS_DIRECTORY, setName, image.filename),
  }));
}

describe('Xcode project', () => {
  test('defines every object that it references', () => {
    const ids = listMatches(projectText, /\b([0-9A-F]{24})\b/g);

    expect(new Set(ids)).toEqual(new Set(Object.keys(objects)));
  });

  test('references existing files, apart from those that CocoaPods writes', () => {
    const paths = listObjects('PBXFileReference')
      .filter(reference => reference.sourceTree === '<group>')
      .map(reference => reference.path);

    expect(listMissingFiles('ios', paths)).toEqual([
      'Target Support Files/Pods-Nabura/Pods-Nabura.debug.xcconfig',
      'Target Support Files/Pods-Nabura/Pods-Nabura.release.xcconfig',
    ]);
  });

  test('names existing files in its build settings and scripts', () => {
    const paths = listMatches(
      projectText,
      /(?:INFOPLIST_FILE = |CODE_SIGN_ENTITLEMENTS = |\$SRCROOT\/)([\w./-]+)/g,
    );

    expect(paths).toHaveLength(4);
    expect(listMissingFiles('ios', paths)).toEqual([]);
  });

  test('has every target that the scheme names', () => {
    const scheme = readMobileFile('ios/Nabura.xcodeproj/xcshareddata/xcschemes/Nabura.xcscheme');

    const targetNames = listMatches(scheme, /BlueprintIdentifier = "(\w+)"/g).map(
      id => objects[id]?.name,
    );

    expect(new Set(targetNames)).toEqual(new Set(['Nabura']));
  });

  test('uses the bundle id app.nabura in both configurations', () => {
    expect(listMatches(projectText, /PRODUCT_BUNDLE_IDENTIFIER = (.+);/g)).toEqual([
      'app.nabura',
      'app.nabura',
    ]);
  });

  test('does not override the version from package.json', () => {
    expect(projectText).not.toMatch(/MARKETING_VERSION|CURRENT_PROJECT_VERSION/);
  });

  test('compiles the scene delegate that Info.plist names', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const className = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');

    expect(listBuildPhaseFiles('PBXSourcesBuildPhase')).toEqual([
      'AppDelegate.swift',
      `${className}.swift`,
    ]);
  });

  test.each([
    'Comfortaa-Bold.ttf',
    'Images.xcassets',
    'InfoPlist.strings',
    'LaunchScreen.storyboard',
    'PrivacyInfo.xcprivacy',
  ])('copies %s into the app', fileName => {
    expect(listBuildPhaseFiles('PBXResourcesBuildPhase')).toContain(fileName);
  });
});

describe('property lists', () => {
  test('declare no background mode', () => {
    expect(info).not.toHaveProperty('UIBackgroundModes');
  });

  test('register both fonts', () => {
    expect(info.UIAppFonts).toEqual(['Comfortaa-Bold.ttf', 'Ionicons.ttf']);
  });

  test('register the nabura scheme', () => {
    expect(info.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes)).toEqual(['nabura']);
  });

  test('associate the link host', () => {
    expect(readPlist('Nabura.entitlements')).toEqual({
      'com.apple.developer.associated-domains': ['applinks:$(UNIVERSAL_LINK_HOST)'],
    });
  });

  test('describe only camera, location and photo access', () => {
    expect(usageKeys).toEqual([
      'NSCameraUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('declare collected data, and none of it for tracking', () => {
    const manifest = readPlist('PrivacyInfo.xcprivacy');
    const trackingFlags = manifest.NSPrivacyCollectedDataTypes.map(
      type => type.NSPrivacyCollectedDataTypeTracking,
    );

    expect(manifest.NSPrivacyTracking).toBe(false);
    expect(new Set(trackingFlags)).toEqual(new Set([false]));
  });
});

describe.each(languageSchema.options)('language %s', language => {
  test('is known to Xcode and to iOS', () => {
    expect(listObjects('PBXProject')[0].knownRegions).toContain(language);
    expect(info.CFBundleLocalizations).toContain(language);
  });

  test('has every permission text', () => {
    const strings = readMobileFile(`ios/Nabura/${language}.lproj/InfoPlist.strings`);

    expect(listMatches(strings, /^"(\w+)" = "[^"]+";$/gm).sort()).toEqual(usageKeys);
  });
});

describe('images', () => {
  test.each(listImages('AppIcon.appiconset'))(
    'the icon $size at $scale is opaque and has that size',
    async icon => {
      const pixelSize = parseInt(icon.size, 10) * parseInt(icon.scale, 10);

      expect(await sharp(icon.filePath).metadata()).toMatchObject({
        width: pixelSize,
        height: pixelSize,
        hasAlpha: false,
      });
    },
  );

  test('the launch screen is well-formed and has its assets', () => {
    const storyboard = readMobileFile(`ios/Nabura/${info.UILaunchStoryboardName}.storyboard`);
    const [imageName] = listMatches(storyboard, /<image name="(\w+)"/g);
    const [colorName] = listMatches(storyboard, /<namedColor name="(\w+)"/g);
    const imagePaths = listImages(`${imageName}.imageset`).map(image => image.filePath);

    expect(XMLValidator.validate(storyboard)).toBe(true);
    expect(listMissingFiles(ASSETS_DIRECTORY, [...imagePaths, `${colorName}.colorset`])).toEqual(
      [],
    );
  });
});
