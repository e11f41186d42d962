import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { expo as appConfig } from '../../app.json';
import { version } from '../../package.json';
import { runNodeScript } from '../../scripts/runCommand';
import { readText, readXml, resolveProjectPath } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;

const buildScript = readText('android/app/build.gradle');
let manifest;
let application;

beforeAll(async () => {
  manifest = await readXml(MANIFEST_PATH);
  [application] = manifest.application;
});

function getName(element) {
  return element.attributes['android:name'];
}

async function readString(name) {
  const { string: strings } = await readXml(`${RESOURCE_DIRECTORY}/values/strings.xml`);
  return strings.find(({ attributes }) => attributes.name === name)._;
}

function findIntentFilters(action) {
  return application.activity.flatMap((activity) =>
    activity['intent-filter']
      .filter((filter) => filter.action.map(getName).includes(`android.intent.action.${action}`))
      .map((filter) => ({
        label: activity.attributes['android:label'],
        categories: filter.category.map(getName),
        data: filter.data.map(({ attributes }) => attributes),
      })),
  );
}

async function readLibraryManifests() {
  const output = await runNodeScript('expo/bin/autolinking', ['verify', '--json']);
  const manifestPaths = JSON.parse(output)
    .dependencies.map((library) => path.join(library.path, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  return Promise.all(manifestPaths.map(readXml));
}

function listResourcePaths() {
  return readdirSync(resolveProjectPath(RESOURCE_DIRECTORY), { recursive: true })
    .filter((filePath) => path.extname(filePath) !== '')
    .map((filePath) => path.join(RESOURCE_DIRECTORY, filePath));
}

/** Lists the references, such as "@color/app_primary", that a resource file defines. */
async function listDefinedReferences(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`@${type}/${path.parse(filePath).name}`];
  }
  return Object.entries(await readXml(filePath)).flatMap(([tagName, elements]) =>
    elements.map(({ attributes }) => `@${tagName}/${attributes.name}`),
  );
}

describe('identity', () => {
  it('has the name in app.json', async () => {
    expect(await readString('app_name')).toBe(appConfig.name);
  });

  it('has the application id app.linkloupe', () => {
    expect(buildScript).toContain('applicationId "app.linkloupe"');
  });

  it('has the version in package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  it('does not sign a release with the debug key', () => {
    expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
  });
});

describe('permissions', () => {
  it('asks only for network and camera once the library manifests are merged', async () => {
    const libraryManifests = await readLibraryManifests();
    const permissions = [manifest, ...libraryManifests].flatMap(
      (root) => root['uses-permission'] ?? [],
    );
    const removedNames = permissions
      .filter(({ attributes }) => attributes['tools:node'] === 'remove')
      .map(getName);

    const mergedNames = permissions.map(getName).filter((name) => !removedNames.includes(name));

    expect(libraryManifests).not.toHaveLength(0);
    expect([...new Set(mergedNames)].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
    ]);
  });

  it.each(['android.hardware.camera', 'android.hardware.camera.autofocus'])(
    'does not require %s',
    (featureName) => {
      const feature = manifest['uses-feature'].find((element) => getName(element) === featureName);

      expect(feature.attributes['android:required']).toBe('false');
    },
  );
});

describe('network and storage', () => {
  it('allows http links in a release build', () => {
    expect(application.attributes['android:usesCleartextTraffic']).toBe('true');
  });

  it('removes the service through which ML Kit uploads usage metrics', () => {
    expect(application.service).toContainEqual({
      attributes: expect.objectContaining({
        'android:name':
          'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
        'tools:node': 'remove',
      }),
    });
  });

  it('disables cloud backups', () => {
    expect(application.attributes['android:allowBackup']).toBe('false');
  });

  it("excludes AsyncStorage's directory from device transfer", async () => {
    const rulesName = application.attributes['android:dataExtractionRules'].replace('@', '');
    const rules = await readXml(`${RESOURCE_DIRECTORY}/${rulesName}.xml`);

    expect(rules['device-transfer'][0].exclude).toContainEqual({
      attributes: { domain: 'file', path: '.' },
    });
  });
});

describe('layout direction', () => {
  it('stays left to right in a right-to-left locale, whatever a library declares', () => {
    expect(application.attributes).toMatchObject({
      'android:supportsRtl': 'false',
      'tools:replace': 'android:supportsRtl',
    });
  });
});

describe('configuration changes', () => {
  it.each(['fontScale', 'layoutDirection', 'locale', 'navigation', 'orientation', 'uiMode'])(
    'does not recreate the main activity when %s changes',
    (changeName) => {
      const activity = application.activity.find((element) => getName(element) === '.MainActivity');

      expect(activity.attributes['android:configChanges'].split('|')).toContain(changeName);
    },
  );
});

describe('intent filters', () => {
  it('opens deep links of the scheme in app.json', () => {
    expect(findIntentFilters('VIEW')).toMatchObject([
      {
        categories: ['android.intent.category.DEFAULT', 'android.intent.category.BROWSABLE'],
        data: [{ 'android:scheme': appConfig.scheme }],
      },
    ]);
  });

  it.each(['SEND', 'PROCESS_TEXT'])('offers the share target for %s of plain text', (action) => {
    expect(findIntentFilters(action)).toEqual([
      {
        label: '@string/share_label',
        categories: ['android.intent.category.DEFAULT'],
        data: [{ 'android:mimeType': 'text/plain' }],
      },
    ]);
  });

  it('labels the share target "Check with Linkloupe"', async () => {
    expect(await readString('share_label')).toBe('Check with Linkloupe');
  });

  it('announces shares on the scheme in app.json', async () => {
    expect(await readString('share_into_scheme')).toBe(appConfig.scheme);
  });
});

describe('references', () => {
  it('has a source file for each class in the manifest', () => {
    const sourcePaths = [application, ...application.activity].map((element) =>
      resolveProjectPath(MAIN_DIRECTORY, 'java/app/linkloupe', `${getName(element).slice(1)}.kt`),
    );

    expect(sourcePaths.filter((sourcePath) => !existsSync(sourcePath))).toEqual([]);
  });

  it.each([MANIFEST_PATH, ...listResourcePaths().filter((filePath) => filePath.endsWith('.xml'))])(
    'defines each resource that %s references',
    async (xmlPath) => {
      const definitions = (
        await Promise.all(listResourcePaths().map(listDefinedReferences))
      ).flat();
      // AppCompat defines the resources whose names start with "abc_".
      const references = JSON.stringify(await readXml(xmlPath)).match(/@\w+\/(?!abc_)[\w.]+/g);

      expect(definitions).toEqual(expect.arrayContaining(references ?? []));
    },
  );
});
