// What can be checked of the phone builds without a native SDK: that both bundles compile to
// Hermes bytecode, and what the generated native projects declare.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  globSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';

const app = join(import.meta.dirname, '..');
const scratch = mkdtempSync(join(tmpdir(), 'insurance-phone-'));
after(() => rmSync(scratch, { recursive: true }));

const expo = (...args: string[]) =>
  execFileSync(process.execPath, [join(app, 'tools/expo.mts'), ...args], { encoding: 'utf8' });

function only(pattern: string) {
  const [path, ...others] = globSync(join(scratch, pattern));
  assert.ok(path && others.length === 0, `expected one ${pattern}`);
  return path;
}
const read = (pattern: string) => readFileSync(only(pattern), 'utf8');

void describe('the bundles', () => {
  before(() => {
    expo('export', '-p', 'ios', '-p', 'android', '--output-dir', join(scratch, 'export'));
  });

  for (const platform of ['ios', 'android']) {
    const bundle = `export/_expo/static/js/${platform}/*.hbc`;

    // A guard against growth. The goal, in docs/performance.md, is lower.
    void test(`${platform} compiles to at most 10 MB of bytecode`, (context) => {
      const { size } = statSync(only(bundle));
      context.diagnostic(`${(size / 1e6).toFixed(2)} MB`);
      assert.ok(size <= 10_000_000);
    });

    void test(`${platform} leaves out Expo's fetch, which key pinning would not cover`, () => {
      assert.ok(read(bundle).includes('The API cannot be reached'), 'strings must be readable');
      assert.ok(!read(bundle).includes('expo/fetch expected'));
    });
  }
});

void describe('the native projects', () => {
  // Prebuild rewrites package.json, so it works on a copy.
  before(() => {
    const project = join(scratch, 'project');
    for (const entry of ['package.json', 'app.config.ts', 'assets']) {
      cpSync(join(app, entry), join(project, entry), { recursive: true });
    }
    symlinkSync(join(app, '../../node_modules'), join(project, 'node_modules'));
    expo('prebuild', project, '--no-install');
  });

  const manifest = () => read('project/android/app/src/main/AndroidManifest.xml');
  const infoPlist = () => read('project/ios/*/Info.plist');

  void test('Android asks only for the listed permissions', () => {
    const asked = [...manifest().matchAll(/<uses-permission [^>]*>/g)]
      .filter(([element]) => !element.includes('tools:node="remove"'))
      .map(([element]) => /permission\.(\w+)/.exec(element)?.[1]);
    assert.deepEqual(asked.sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  void test('Android keeps the app out of backups and allows no plain HTTP', () => {
    assert.match(manifest(), /android:allowBackup="false"/);
    assert.doesNotMatch(manifest(), /usesCleartextTraffic="true"/);
  });

  void test('iOS explains only the listed permissions, and allows no plain HTTP', () => {
    const explained = [...infoPlist().matchAll(/<key>NS(\w+)UsageDescription/g)];
    // The development client's; a build phase strips it from release builds.
    assert.deepEqual(explained.map(([, name]) => name).sort(), [
      'Camera',
      'FaceID',
      'LocalNetwork',
      'LocationWhenInUse',
      'PhotoLibrary',
    ]);
    assert.match(infoPlist(), /NSAllowsArbitraryLoads<\/key>\s*<false/);
  });

  void test('both follow dark mode, speak both languages and have the icon and splash', () => {
    assert.match(infoPlist(), /UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
    assert.match(
      infoPlist(),
      /CFBundleLocalizations<\/key>\s*<array>\s*<string>de<\/string>\s*<string>en/,
    );
    assert.match(read('project/android/app/src/main/res/xml/locales_config.xml'), /"de"[^]*"en"/);
    assert.match(read('project/android/app/src/main/res/values-night/colors.xml'), /#101514/);
    only('project/ios/*/Images.xcassets/AppIcon.appiconset/*.png');
    only('project/android/app/src/main/res/drawable-night-xxhdpi/splashscreen_logo.png');
  });

  void test('iOS may receive pushes', () => {
    assert.match(read('project/ios/*/*.entitlements'), /aps-environment/);
  });
});
