// Checks the Android and iOS builds as far as that can be done without a mobile SDK.
import { SIGN_IN_CLIENTS } from '@fob/protocol';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { APP_DIR, expo } from './expo.mjs';

const require = createRequire(import.meta.url);
const { AndroidConfig } = require('expo/config-plugins');
const plist = require('@expo/plist').default;
const { dependencies, 'op-sqlite': sqliteOptions } = require('../package.json');

const PLATFORMS = ['android', 'ios'];
const REDIRECT_SCHEME = SIGN_IN_CLIENTS.phone.redirect.split(':')[0];

// Inside the app, where the config plugins can be resolved, in a folder that git ignores.
fs.mkdirSync(join(APP_DIR, '.expo'), { recursive: true });
const scratch = fs.mkdtempSync(join(APP_DIR, '.expo', 'check-'));
after(() => fs.rmSync(scratch, { recursive: true, force: true }));

const read = (path) => fs.readFileSync(join(scratch, path), 'utf8');
const nameOf = (element) => element.$['android:name'];
const folderOf = (name) =>
  require.resolve
    .paths(name)
    .map((dir) => join(dir, name))
    .find(fs.existsSync);

describe('the generated projects', () => {
  let manifest;
  let info;

  before(async () => {
    for (const path of ['app.config.ts', 'package.json', 'assets', 'plugins', 'locales/native']) {
      fs.cpSync(join(APP_DIR, path), join(scratch, path), { recursive: true });
    }
    expo(['prebuild', '--no-install'], { cwd: scratch });
    const path = join(scratch, 'android/app/src/main/AndroidManifest.xml');
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path));
    info = plist.parse(read('ios/FieldOrders/Info.plist'));
  });

  it('ask Android only for the permissions that the app uses', () => {
    // Gradle merges each library's own manifest into the app's, less those marked for removal.
    const fromLibraries = Object.keys(dependencies)
      .map((name) => join(folderOf(name), 'android/src/main/AndroidManifest.xml'))
      .filter(fs.existsSync)
      .flatMap((path) => [
        ...fs.readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*?:name="(.+?)"/g),
      ]);
    const own = manifest['uses-permission'];
    const removed = own.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
    const asked = [...own.map(nameOf), ...fromLibraries.map((match) => match[1])]
      .filter((name) => !removed.includes(name))
      .map((name) => name.replace('android.permission.', ''));
    assert.deepEqual([...new Set(asked)].sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'INTERNET',
      'READ_CONTACTS',
      'VIBRATE',
    ]);
  });

  it('explain to iOS those permissions and no others, in every language', () => {
    const explained = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(explained.sort(), [
      'NSBluetoothAlwaysUsageDescription',
      'NSCameraUsageDescription',
      'NSContactsUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
    for (const language of ['ur', 'ar']) {
      const strings = read(`ios/FieldOrders/Supporting/${language}.lproj/InfoPlist.strings`);
      for (const key of explained)
        assert.match(strings, new RegExp(`${key}"? = "[\\u0600-\\u06FF]`));
    }
  });

  it("take the server's sign-in redirect, in one place", () => {
    assert.ok(
      read('android/app/build.gradle').includes(`appAuthRedirectScheme: '${REDIRECT_SCHEME}'`),
    );
    assert.ok(!JSON.stringify(manifest.application).includes(`"${REDIRECT_SCHEME}"`));
    assert.ok(
      info.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes(REDIRECT_SCHEME)),
    );
    const delegate = read('ios/FieldOrders/AppDelegate.swift');
    assert.match(delegate, /class AppDelegate: .*RNAppAuthAuthorizationFlowManager/);
    assert.match(delegate, /resumeExternalUserAgentFlow/);
  });

  it('may ask whether WhatsApp is installed', () => {
    const packages = manifest.queries.flatMap((query) => query.package ?? []).map(nameOf);
    assert.deepEqual(packages, ['com.whatsapp', 'com.whatsapp.w4b']);
    assert.ok(info.LSApplicationQueriesSchemes.includes('whatsapp'));
  });

  it('allow no cleartext to the internet in a release', () => {
    const { $ } = manifest.application[0];
    assert.notEqual($['android:usesCleartextTraffic'], 'true');
    assert.equal($['android:networkSecurityConfig'], undefined);
    assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
    assert.equal(info.NSAppTransportSecurity.NSExceptionDomains, undefined);
  });

  it('encrypt the database and keep it out of backups', () => {
    assert.deepEqual(sqliteOptions, { sqlcipher: true, fts5: true });
    const { $ } = manifest.application[0];
    assert.equal($['android:allowBackup'], 'false');
    // From Android 12 a phone-to-phone copy ignores allowBackup. These rules copy preferences only.
    assert.equal($['android:dataExtractionRules'], '@xml/secure_store_data_extraction_rules');
    assert.match(read('ios/FieldOrders/AppDelegate.swift'), /isExcludedFromBackup = true/);
  });

  it('let iOS run the background sync, and Android mirror its layout', () => {
    assert.ok(info.UIBackgroundModes.includes('processing'));
    assert.equal(info.BGTaskSchedulerPermittedIdentifiers.length, 1);
    assert.equal(manifest.application[0].$['android:supportsRtl'], 'true');
  });
});

function autolinking(...args) {
  const script = require.resolve('expo/bin/autolinking');
  const options = { cwd: APP_DIR, encoding: 'utf8' };
  return JSON.parse(execFileSync(process.execPath, [script, ...args, '--json'], options));
}

for (const platform of PLATFORMS) {
  it(`every native module autolinks on ${platform}`, () => {
    const { modules } = autolinking(
      'resolve',
      '--platform',
      platform === 'ios' ? 'apple' : platform,
    );
    const others = autolinking('react-native-config', '--platform', platform).dependencies;
    const linked = [...modules.map(({ packageName }) => packageName), ...Object.keys(others)];
    const native = Object.keys(dependencies).filter((name) =>
      fs.existsSync(join(folderOf(name), platform)),
    );
    assert.ok(native.includes('@op-engineering/op-sqlite'));
    assert.deepEqual(
      native.filter((name) => !linked.includes(name)),
      [],
    );
  });
}

it('the app bundles for Android and iOS', () => {
  const out = join(scratch, 'bundles');
  // Hermes' compiler is not published for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  expo([
    'export',
    ...PLATFORMS.flatMap((name) => ['--platform', name]),
    '--output-dir',
    out,
    ...bytecode,
  ]);
  const { fileMetadata } = JSON.parse(read('bundles/metadata.json'));
  for (const platform of PLATFORMS) {
    const { bundle, assets } = fileMetadata[platform];
    assert.ok(fs.statSync(join(out, bundle)).size > 0);
    assert.ok(!assets.some(({ ext }) => ext === 'wasm'), "a phone's bundle holds the web's files");
  }
});
