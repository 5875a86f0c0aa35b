import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readText } from '../support/nativeProjects';

const node = (...args) => execFileSync(process.execPath, args, { encoding: 'utf8' });
const reactNative = (...args) => node('node_modules/react-native/cli.js', ...args);

const findAll = (file, pattern) =>
  Array.from(readText(file).matchAll(pattern), ([, found]) => found);

describe('autolinking', () => {
  let libraries;

  beforeAll(() => {
    libraries = JSON.parse(reactNative('config')).dependencies;
  });

  test.each([
    ['android', 'react-native-callkeep'],
    ['ios', '@notifee/react-native'],
  ])('%s links every native library but %s', (platform, leftOut) => {
    const unlinked = Object.keys(libraries).filter((name) => !libraries[name].platforms[platform]);

    expect(unlinked).toEqual([leftOut]);
  });

  test('Expo finds its wiring in the projects', () => {
    expect(libraries).toHaveProperty('expo');
  });

  test.each([
    ['android', ['expo', 'expo-keep-awake', 'expo-modules-core']],
    ['apple', ['expo', 'expo-keep-awake', 'expo-modules-core', 'expo-modules-jsi']],
  ])('on %s, Expo links keep-awake and no other feature', (platform, packages) => {
    const output = node(
      'node_modules/expo/bin/autolinking',
      'resolve',
      '--json',
      '--platform',
      platform
    );

    expect(JSON.parse(output).modules.map(({ packageName }) => packageName)).toEqual(packages);
  });
});

describe('codegen', () => {
  let output;

  beforeAll(() => {
    output = mkdtempSync(path.join(tmpdir(), 'farline-codegen-'));
    reactNative('codegen', '--platform', 'all', '--outputPath', output);
  });

  afterAll(() => rmSync(output, { recursive: true }));

  test('the Kotlin module has every method of its spec', () => {
    const specs = `${output}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;
    const module = 'android/app/src/main/java/app/farline/RingerModule.kt';

    const required = findAll(`${specs}/NativeRingerAndroidSpec.java`, /abstract void (\w+)/g);

    expect(findAll(module, /override fun (\w+)/g)).toEqual([...required, 'invalidate']);
  });

  test('the iOS modules have every method of their specs', () => {
    const specs = `${output}/build/generated/ios/ReactCodegen/FarlineSpecs/FarlineSpecs-generated.mm`;
    const modules = ['ios/Farline/FLBackgroundTask.mm', 'ios/Farline/FLLaunchLink.mm'];

    const required = findAll(specs, /@selector\((\w+)/g);

    const written = modules.flatMap((file) => findAll(file, /^- \(void\)(\w+)/gm));
    expect(written.sort()).toEqual([...required, 'finishTask'].sort());
  });

  test.each([
    ['BackgroundTaskIOS', 'FLBackgroundTask'],
    ['LaunchLinkIOS', 'FLLaunchLink'],
  ])('iOS finds %s in the class %s', (module, className) => {
    const providers = readText(`${output}/build/generated/ios/ReactCodegen/RCTModuleProviders.mm`);

    expect(providers).toContain(`@"${module}": @"${className}"`);
  });
});
