import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import lock from '../../package-lock.json';
import { version } from '../../package.json';
import withOfflineRelease from '../../plugins/withOfflineRelease';

const config = JSON.parse(execSync('npm run -s expo -- config --type introspect --json'));
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const removed = manifest['uses-permission']
  .filter(({ $ }) => $['tools:node'] === 'remove')
  .map(({ $ }) => $['android:name']);

test('Android asks for no permission but INTERNET, which the release manifest removes', async () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'])).toEqual(['android.permission.INTERNET']);

  // Introspection skips plugins that write files, so this one is run by itself.
  expect(config.plugins).toContain('./plugins/withOfflineRelease');
  const platformProjectRoot = mkdtempSync(join(tmpdir(), 'android-'));
  await withOfflineRelease({}).mods.android.dangerous({ modRequest: { platformProjectRoot } });
  const release = readFileSync(join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'));
  rmSync(platformProjectRoot, { recursive: true });
  expect(String(release)).toContain('"android.permission.INTERNET" tools:node="remove"');
});

test("the permissions that secure store's own dependency adds are removed", () => {
  expect(removed).toEqual(
    expect.arrayContaining([
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ]),
  );
});

test('iOS asks for no permission', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('every permission that the file system merges in is removed, INTERNET in releases only', () => {
  const own = readFileSync('node_modules/expo-file-system/android/src/main/AndroidManifest.xml');
  const merged = String(own).match(/android\.permission\.\w+/g) ?? [];
  const kept = merged.filter((name) => !removed.includes(name));
  expect(kept).toEqual(['android.permission.INTERNET']);
});

test("iOS does not show the app's files in Files or Finder", () => {
  expect(ios.infoPlist).not.toHaveProperty('UIFileSharingEnabled');
  expect(ios.infoPlist).not.toHaveProperty('LSSupportsOpeningDocumentsInPlace');
});

test('iOS uses the scene life cycle, without which iOS 27 stops the app at launch', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toEqual([
    expect.objectContaining({ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }),
  ]);
});

test('iOS declares no non-exempt encryption', () => {
  expect(ios.infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
});

test("nothing is backed up to a cloud, and Android 12's phone-to-phone transfer is not blocked", () => {
  const application = manifest.application[0].$;
  expect(application['android:allowBackup']).toBe('false');
  expect(application).not.toHaveProperty('android:dataExtractionRules');
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('iPhones are portrait, and tablets are free to rotate', () => {
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
  ]);
  expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  expect(config.ios.supportsTablet).toBe(true);
  expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
});

test("Android's database may grow to 64 MB", () => {
  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '64' }),
  );
});

test('the app, the package and the lock have the same version', () => {
  expect([config.version, lock.version, lock.packages[''].version]).toEqual(Array(3).fill(version));
});

test('both platforms have the same build number, above that of the first release', () => {
  expect(config.android.versionCode).toBeGreaterThan(1);
  expect(ios.infoPlist.CFBundleVersion).toBe(String(config.android.versionCode));
});
