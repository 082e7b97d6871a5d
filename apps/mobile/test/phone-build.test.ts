// What can be checked of the phone build without a native toolchain.

import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { satisfies } from 'semver';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const APP_DIRECTORY = path.join(import.meta.dirname, '..');
const MODULES_DIRECTORY = path.join(APP_DIRECTORY, '../../node_modules');

const readModuleJson = (filePath) =>
  JSON.parse(readFileSync(path.join(MODULES_DIRECTORY, filePath), 'utf8'));

function runTool(name, args, cwd) {
  const options = {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', CI: '1' },
  };
  return execFileSync(path.join(MODULES_DIRECTORY, '.bin', name), args, options);
}

describe('the prebuild output', () => {
  let projectDirectory;
  const listOutputFiles = (pattern) => globSync(path.join(projectDirectory, pattern));
  const readOutputFile = (pattern) => readFileSync(listOutputFiles(pattern)[0], 'utf8');

  beforeAll(() => {
    // Prebuild rewrites package.json, so it runs on a copy.
    projectDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
    for (const name of ['package.json', 'app.config.ts', 'assets']) {
      cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), {
        recursive: true,
      });
    }
    symlinkSync(MODULES_DIRECTORY, path.join(projectDirectory, 'node_modules'));
    runTool('expo', ['prebuild', '--no-install'], projectDirectory);
  });
  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  test('Android asks for the camera and the network only', () => {
    const tags = readOutputFile('android/app/src/main/AndroidManifest.xml').match(
      /<uses-permission .*?>/g,
    );
    const permissions = tags
      .filter((tag) => !tag.includes('tools:node="remove"'))
      .map((tag) => /permission\.(\w+)/.exec(tag)[1]);

    expect(permissions.sort()).toEqual(['CAMERA', 'INTERNET']);
  });

  test('iOS asks for the camera in Chinese, and not for the microphone', () => {
    const infoPlist = readOutputFile('ios/*/Info.plist');

    expect(infoPlist).toMatch(/NSCameraUsageDescription<\/key>\s*<string>用相机扫描/);
    expect(infoPlist).not.toContain('NSMicrophoneUsageDescription');
  });

  test.each(['android/app/src/main/res/values/strings.xml', 'ios/*/Info.plist'])(
    '%s has the Chinese name',
    (pattern) => {
      expect(readOutputFile(pattern)).toContain('>农资账本<');
    },
  );

  test.each([
    'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.*',
    'ios/*/Images.xcassets/AppIcon.appiconset/*.png',
  ])('the icon %s exists', (pattern) => {
    expect(listOutputFiles(pattern)).toHaveLength(1);
  });
});

describe.each([
  ['android', 'android'],
  ['ios', 'apple'],
])('autolinking for %s', (platform, expoPlatform) => {
  let linkedPackages;

  beforeAll(() => {
    const runAutolinking = (command, name) =>
      JSON.parse(
        runTool('expo-modules-autolinking', [command, '--platform', name, '--json'], APP_DIRECTORY),
      );
    linkedPackages = [
      ...runAutolinking('resolve', expoPlatform).modules.map((module) => module.packageName),
      ...Object.keys(runAutolinking('react-native-config', platform).dependencies),
    ];
  });

  test('links the modules that the app calls', () => {
    const expected = [
      'expo-sqlite',
      'expo-camera',
      'expo-print',
      'expo-secure-store',
      'expo-sharing',
      'react-native-svg',
    ];

    expect(linkedPackages).toEqual(expect.arrayContaining(expected));
  });

  test("leaves out WatermelonDB's native code", () => {
    expect(linkedPackages.filter((name) => name.startsWith('@nozbe/'))).toEqual([]);
  });

  test('links each module at the version that the Expo SDK names', () => {
    const sdkRanges = readModuleJson('expo/bundledNativeModules.json');
    const mismatches = linkedPackages
      .map((name) => ({
        name,
        expected: sdkRanges[name],
        actual: readModuleJson(`${name}/package.json`).version,
      }))
      .filter(({ expected, actual }) => expected && !satisfies(actual, expected));

    expect(mismatches).toEqual([]);
  });
});

// Only one copy's native code is linked, while the bundle would hold the JavaScript of both.
test('no native module is installed twice', () => {
  const installPaths = Object.keys(readModuleJson('../package-lock.json').packages);
  const isDuplicated = (name) =>
    installPaths.filter((installPath) => installPath.endsWith(`node_modules/${name}`)).length > 1;

  expect(
    Object.keys(readModuleJson('expo/bundledNativeModules.json')).filter(isDuplicated),
  ).toEqual([]);
});
