import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import plist from '@expo/plist';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const ROOT = resolve(import.meta.dirname, '../..');
const LEFT_BEHIND =
  /^(node_modules|android|ios|dist|\.expo|\.env.*|google-services.*|GoogleService.*)$/;
const APP_ID = 'com.example.till';
const FIREBASE_PACKAGES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
const PLACEHOLDERS = {
  'google-services.json': JSON.stringify({ project_info: { project_id: 'placeholder' } }),
  'GoogleService-Info.plist': plist.build({ PROJECT_ID: 'placeholder' }),
};

describe.each([
  ['without', {}, 'http://gift.example.com'],
  ['with', PLACEHOLDERS, 'https://gift.example.com'],
])('expo prebuild %s Firebase files', (given, files, address) => {
  const firebase = given === 'with';
  const copy = fs.mkdtempSync(join(tmpdir(), 'giftcards-prebuild-'));
  const app = join(copy, 'mobile');
  const read = (path: string) => fs.readFileSync(join(app, path), 'utf8');
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');
  const info = () => plist.parse(read('ios/GiftCards/Info.plist'));

  async function expoTool(tool: string, ...args: string[]) {
    const env = {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      CI: '1',
      GIFTCARDS_APP_ID: APP_ID,
      EXPO_PUBLIC_API_URL: address,
    };
    const program = join(ROOT, 'node_modules/expo/bin', tool);
    return promisify(execFile)(process.execPath, [program, ...args], { cwd: app, env });
  }

  let warnings = '';
  beforeAll(async () => {
    const filter = (path: string) => !LEFT_BEHIND.test(basename(path));
    fs.cpSync(join(ROOT, 'mobile'), app, { recursive: true, filter });
    fs.symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
    for (const [name, content] of Object.entries(files)) fs.writeFileSync(join(app, name), content);
    warnings = (await expoTool('cli', 'prebuild', '--no-install')).stderr;
  });
  afterAll(() => fs.rmSync(copy, { recursive: true, force: true }));

  test('is a tablet app in both orientations, with its own id, icon and splash', () => {
    const xcode = read('ios/GiftCards.xcodeproj/project.pbxproj');
    expect(xcode).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(xcode).toContain(APP_ID);
    expect(info()['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
    expect(read('ios/GiftCards/Images.xcassets/AppIcon.appiconset/Contents.json')).toContain(
      '.png',
    );
    expect(read('ios/GiftCards/SplashScreen.storyboard')).toContain('SplashScreenLogo');

    expect(manifest()).toContain('android:screenOrientation="unspecified"');
    expect(read('android/app/build.gradle')).toContain(`applicationId '${APP_ID}'`);
    expect(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
      'monochrome',
    );
    expect(read('android/app/src/main/res/values/styles.xml')).toContain('splashscreen_logo');
  });

  test('asks the user for the camera and the local network only, and does nothing in the background', () => {
    const asked = Object.keys(info()).filter((key) => key.endsWith('UsageDescription'));
    expect(asked.sort()).toEqual(['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
    expect(info()).not.toHaveProperty('UIBackgroundModes');

    const kept = manifest().matchAll(/<uses-permission(?![^>]*"remove")[^>]*permission\.(\w+)/g);
    expect([...kept].map((match) => match[1]).sort()).toEqual([
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
    expect(manifest()).not.toContain('<service');
    expect(manifest()).toContain('android:allowBackup="false"');
  });

  test('starts in a scene, as iOS 27 demands', () => {
    expect(JSON.stringify(info().UIApplicationSceneManifest)).toContain('EXExpoAppSceneDelegate');
    const delegate = read('ios/GiftCards/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('startReactNative');
  });

  test('is not restarted by pairing a reader', () => {
    expect(/android:configChanges="(.*?)"/.exec(manifest())![1]!.split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
  });

  test('warns of an address only if a release build cannot use it', () => {
    const warned = [...warnings.matchAll(/(android|ios).*EXPO_PUBLIC_API_URL/g)];
    expect(warned.map((match) => match[1]).sort()).toEqual(
      address.startsWith('https:') ? [] : ['android', 'ios'],
    );
  });

  test(`${firebase ? 'sets up' : 'leaves out'} Crashlytics`, async () => {
    expect({
      gradle: read('android/app/build.gradle').includes('com.google.firebase.crashlytics'),
      androidFile: fs.existsSync(join(app, 'android/app/google-services.json')),
      start: read('ios/GiftCards/AppDelegate.swift').includes('FirebaseApp.configure()'),
      pods: read('ios/Podfile').includes('$RNFirebaseDisableSPM = true'),
      frameworks: read('ios/Podfile.properties.json').includes('"ios.useFrameworks": "static"'),
      iosFile: fs.existsSync(join(app, 'ios/GiftCards/GoogleService-Info.plist')),
    }).toEqual({
      gradle: firebase,
      androidFile: firebase,
      start: firebase,
      pods: firebase,
      frameworks: firebase,
      iosFile: firebase,
    });

    for (const platform of ['android', 'ios']) {
      const found = await expoTool(
        'autolinking',
        'react-native-config',
        '--json',
        '--platform',
        platform,
      );
      const linked = Object.keys(JSON.parse(found.stdout).dependencies);
      expect(linked).toContain('react-native-svg');
      expect(linked.filter((name) => name.includes('firebase')).sort()).toEqual(
        firebase ? FIREBASE_PACKAGES : [],
      );
    }
  });
});
