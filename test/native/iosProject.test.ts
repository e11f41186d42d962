import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import xcode from 'xcode';
import { expo as appConfig } from '../../app.json';
import { version } from '../../package.json';
import { readPlist, readText, readXml, resolveProjectPath } from './projectFiles';

const PROJECT_PATH = 'ios/Linkloupe.xcodeproj/project.pbxproj';
const SCHEME_PATH = 'ios/Linkloupe.xcodeproj/xcshareddata/xcschemes/Linkloupe.xcscheme';
const ASSET_CATALOG = 'ios/Linkloupe/Images.xcassets';
const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const PLUGINS_SUBFOLDER_SPEC = 13;
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const { objects, rootObject } = xcode.project(resolveProjectPath(PROJECT_PATH)).parseSync()
  .hash.project;
const objectsById = new Map(Object.values(objects).flatMap(Object.entries));
const project = getObject(rootObject);

/** The parser gives a reference in a list as `{ value, comment }`, and any other as the id. */
function getObject(reference) {
  return objectsById.get(reference.value ?? reference);
}

function removeQuotes(value) {
  return String(value).replace(/^"|"$/g, '');
}

function findTarget(targetName) {
  return project.targets.map(getObject).find(({ name }) => name === targetName);
}

function findBuildPhase(targetName, phaseType) {
  return findTarget(targetName)
    .buildPhases.map(getObject)
    .find(({ isa }) => isa === phaseType);
}

function listFileNames(buildPhase) {
  return buildPhase.files
    .map(getObject)
    .map(({ fileRef }) => path.basename(removeQuotes(getObject(fileRef).path)));
}

function readConfiguration(targetName, configurationName) {
  const { buildSettings } = getObject(findTarget(targetName).buildConfigurationList)
    .buildConfigurations.map(getObject)
    .find(({ name }) => name === configurationName);
  const settings = Object.fromEntries(
    Object.entries(buildSettings).map(([name, value]) => [name, removeQuotes(value)]),
  );
  return {
    settings,
    info: readPlist(`ios/${settings.INFOPLIST_FILE}`),
    entitlements: readPlist(`ios/${settings.CODE_SIGN_ENTITLEMENTS}`),
  };
}

/** Lists the files under a group, except for build products and SDK frameworks. */
function listSourcePaths(node, parentPath) {
  if (removeQuotes(node.sourceTree) !== '<group>') {
    return [];
  }
  const nodePath = path.join(parentPath, removeQuotes(node.path ?? ''));
  return (
    node.children?.flatMap((child) => listSourcePaths(getObject(child), nodePath)) ?? [nodePath]
  );
}

describe.each(['Debug', 'Release'])('the %s configuration', (configurationName) => {
  const app = readConfiguration('Linkloupe', configurationName);
  const extension = readConfiguration('LinkloupeShare', configurationName);

  it('has the bundle id app.linkloupe', () => {
    expect(app.settings.PRODUCT_BUNDLE_IDENTIFIER).toBe('app.linkloupe');
  });

  it("prefixes the extension's bundle id with the app's", () => {
    expect(extension.settings.PRODUCT_BUNDLE_IDENTIFIER).toBe(
      `${app.settings.PRODUCT_BUNDLE_IDENTIFIER}.share`,
    );
  });

  it.each([
    ['app', app],
    ['extension', extension],
  ])('gives the %s the version in package.json', (_description, configuration) => {
    expect(configuration).toMatchObject({
      settings: { MARKETING_VERSION: version },
      info: { CFBundleShortVersionString: '$(MARKETING_VERSION)' },
    });
  });

  it.each(['CURRENT_PROJECT_VERSION', 'IPHONEOS_DEPLOYMENT_TARGET', 'TARGETED_DEVICE_FAMILY'])(
    'gives both targets the same %s',
    (settingName) => {
      expect(extension.settings).toHaveProperty(settingName, app.settings[settingName]);
    },
  );

  it('names one app group in both entitlements and both Info.plist files', () => {
    expect([
      ...app.entitlements[APP_GROUPS_KEY],
      ...extension.entitlements[APP_GROUPS_KEY],
      app.info.ExpoShareIntoAppGroupId,
      extension.info.AppGroupId,
    ]).toEqual(Array(4).fill('group.app.linkloupe'));
  });
});

describe('the app', () => {
  const { info } = readConfiguration('Linkloupe', 'Release');

  it('has the name in app.json', () => {
    expect(info.CFBundleDisplayName).toBe(appConfig.name);
  });

  it('opens deep links of the scheme in app.json', () => {
    expect(info.CFBundleURLTypes).toEqual([{ CFBundleURLSchemes: [appConfig.scheme] }]);
  });

  it('allows http links, with no key that overrides NSAllowsArbitraryLoads', () => {
    expect(info.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  it('explains its use of the camera, local network and photos, and nothing else', () => {
    const usageTexts = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(usageTexts)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('QR code'),
      NSLocalNetworkUsageDescription: expect.stringContaining('link'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('QR code'),
    });
  });

  it('registers the icon font', () => {
    expect(info.UIAppFonts).toEqual(['MaterialDesignIcons.ttf']);
  });

  it("starts through Expo's scene delegate", () => {
    const { UISceneConfigurations } = info.UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;

    expect(readText('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift')).toContain(
      `@objc(${scene.UISceneDelegateClassName})`,
    );
  });

  it('draws the launch screen from the asset catalog', async () => {
    const storyboard = await readXml(`ios/Linkloupe/${info.UILaunchStoryboardName}.storyboard`);
    const [{ image, namedColor }] = storyboard.resources;
    const assetPaths = [
      resolveProjectPath(ASSET_CATALOG, `${image[0].attributes.name}.imageset`),
      resolveProjectPath(ASSET_CATALOG, `${namedColor[0].attributes.name}.colorset`),
    ];

    expect(assetPaths.filter(existsSync)).toEqual(assetPaths);
  });
});

describe('the share extension', () => {
  const { info } = readConfiguration('LinkloupeShare', 'Release');

  it('is labelled "Check with Linkloupe"', () => {
    expect(info.CFBundleDisplayName).toBe('Check with Linkloupe');
  });

  it('accepts only text and web URLs', () => {
    expect(info.NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toEqual({
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    });
  });

  it('announces shares on the scheme in app.json', () => {
    expect(info.MainTargetUrlScheme).toBe(appConfig.scheme);
  });

  it('compiles its principal class', () => {
    const className = info.NSExtension.NSExtensionPrincipalClass.split('.').at(-1);
    const sourcesPhase = findBuildPhase('LinkloupeShare', 'PBXSourcesBuildPhase');

    expect(listFileNames(sourcesPhase)).toContain(`${className}.swift`);
  });

  describe.each([
    ['ShareProtocol.swift', 'struct SharePayload'],
    ['Constants.swift', 'let SHARE_INTO_DEFAULTS_KEY'],
  ])("expo-sharing's %s", (fileName, declaration) => {
    it('is compiled', () => {
      const sourcesPhase = findBuildPhase('LinkloupeShare', 'PBXSourcesBuildPhase');

      expect(listFileNames(sourcesPhase)).toContain(fileName);
    });

    it(`declares ${declaration}`, () => {
      expect(readText(`node_modules/expo-sharing/ios/shared/${fileName}`)).toContain(declaration);
    });
  });

  it('has each Info.plist key that its source reads', () => {
    const source = readText('ios/LinkloupeShare/ShareIntoViewController.swift');
    const keys = source.match(/(?<=getInfoString\(forKey: ")\w+/g);

    expect(Object.keys(info)).toEqual(expect.arrayContaining(keys));
  });

  it('is a dependency of the app', () => {
    const dependencies = findTarget('Linkloupe').dependencies.map(getObject);

    expect(dependencies.map(({ target }) => getObject(target).name)).toEqual(['LinkloupeShare']);
  });

  it("is embedded in the app's PlugIns directory", () => {
    const copyPhase = findBuildPhase('Linkloupe', 'PBXCopyFilesBuildPhase');

    expect(listFileNames(copyPhase)).toEqual(['LinkloupeShare.appex']);
    expect(copyPhase.dstSubfolderSpec).toBe(PLUGINS_SUBFOLDER_SPEC);
  });
});

describe('references', () => {
  it.each([PROJECT_PATH, SCHEME_PATH])('defines each object id in %s', (filePath) => {
    const objectIds = readText(filePath).match(/\b[\dA-F]{24}\b/g);

    expect(objectIds.filter((objectId) => !objectsById.has(objectId))).toEqual([]);
  });

  it('has each file that the Xcode project references', () => {
    const podsDirectory = resolveProjectPath('ios/Pods');
    const sourcePaths = listSourcePaths(getObject(project.mainGroup), resolveProjectPath('ios'))
      // `pod install` adds references to files that it generates and that are not committed.
      .filter((sourcePath) => !sourcePath.startsWith(podsDirectory));

    expect(sourcePaths).toContain(resolveProjectPath('ios/Linkloupe/AppDelegate.swift'));
    expect(sourcePaths.filter(existsSync)).toEqual(sourcePaths);
  });

  it.each(['Linkloupe', 'LinkloupeShare'])('bundles the privacy manifest with %s', (targetName) => {
    const resourcesPhase = findBuildPhase(targetName, 'PBXResourcesBuildPhase');

    expect(listFileNames(resourcesPhase)).toContain('PrivacyInfo.xcprivacy');
  });

  it.each(['AppIcon.appiconset', 'SplashScreenLogo.imageset'])(
    'has each image of %s',
    (assetName) => {
      const { images } = JSON.parse(readText(`${ASSET_CATALOG}/${assetName}/Contents.json`));
      const imagePaths = images.map(({ filename }) =>
        resolveProjectPath(ASSET_CATALOG, assetName, filename),
      );

      expect(imagePaths.filter(existsSync)).toEqual(imagePaths);
    },
  );

  it('has an icon with no alpha channel', () => {
    const icon = readFileSync(resolveProjectPath(ASSET_CATALOG, 'AppIcon.appiconset/icon.png'));

    expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});
