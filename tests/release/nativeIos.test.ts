import path from 'node:path';

import { XcodeProject } from '@bacons/xcode';
import { LANGUAGES } from '@farline/common/locales/languages';

import { nativeFiles, readJson, readPlist, readText } from '../support/nativeProjects';

const project = XcodeProject.open('ios/Farline.xcodeproj/project.pbxproj').rootObject;
const info = readPlist('ios/Farline/Info.plist');

const targetNamed = (name) => project.props.targets.find((target) => target.props.name === name);
const entitlementsOf = (name) =>
  readPlist(`ios/${targetNamed(name).getDefaultBuildSetting('CODE_SIGN_ENTITLEMENTS')}`);

function filesIn(targetName, phaseType) {
  const phase = targetNamed(targetName).props.buildPhases.find(({ isa }) => isa === phaseType);

  return phase.props.files.map((file) => file.props.fileRef);
}

const pathsOf = (files) => files.map((file) => path.relative('.', file.getRealPath())).sort();

describe('the Xcode project', () => {
  test.each([
    ['Farline', /^ios\/Farline\/.*\.(swift|mm)$/],
    ['Broadcast', /^ios\/Broadcast\/.*\.swift$/],
  ])('compiles exactly the sources of %s', (target, sources) => {
    expect(pathsOf(filesIn(target, 'PBXSourcesBuildPhase'))).toEqual(nativeFiles(sources).sort());
  });

  test('bundles exactly the sounds, texts, images and privacy manifest', () => {
    const resources = nativeFiles(/res\/raw\/|^ios\/Farline\/.*\.(xcstrings|xcprivacy)$/);

    expect(pathsOf(filesIn('Farline', 'PBXResourcesBuildPhase'))).toEqual(
      [...resources, 'ios/Farline/Images.xcassets'].sort()
    );
  });

  test('checks the settings before a release build', () => {
    const [firstPhase] = targetNamed('Broadcast').props.buildPhases;

    expect(firstPhase.props.shellScript).toContain('scripts/checkReleaseSettings.ts ios');
  });
});

describe('the app', () => {
  test('loads the dev entry in a debug build only', () => {
    expect(readText('ios/Farline/AppDelegate.swift')).toMatch(
      /#if DEBUG\n.*"dev\/index".*\n\s*#else\n.*"main"/
    );
  });

  test('adopts the scene life cycle', () => {
    const scenes = info.UIApplicationSceneManifest.UISceneConfigurations;

    expect(scenes.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });

  test('rings and keeps calling in the background', () => {
    expect(info.UIBackgroundModes).toEqual(['audio', 'voip']);
  });

  test('makes no exception for cleartext', () => {
    expect(info).not.toHaveProperty('NSAppTransportSecurity');
  });

  test('turns every way on a tablet', () => {
    expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  test("opens its own scheme and Google's redirect", () => {
    const schemes = info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

    expect(schemes).toEqual(['farline', '$(FARLINE_REDIRECT_SCHEME)']);
  });

  test('opens web links to its host', () => {
    expect(entitlementsOf('Farline')['com.apple.developer.associated-domains']).toEqual([
      'applinks:$(FARLINE_LINK_HOST)',
    ]);
  });

  test.each(['Camera', 'Microphone'])('can ask for the %s permission', (permission) => {
    expect(readText('ios/Podfile')).toMatch(new RegExp(`^setup_permissions.*'${permission}'`, 'm'));
  });

  test('has each purpose string in its catalogue of translations', () => {
    const purposes = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
    const { strings } = readJson('ios/Farline/InfoPlist.xcstrings');

    const inEnglish = Object.keys(strings).map((key) => [
      key,
      strings[key].localizations.en.stringUnit.value,
    ]);

    expect(inEnglish).toEqual(purposes);
  });

  test.each(nativeFiles(/\.xcstrings$/))('has every language in %s', (file) => {
    const { strings } = readJson(file);

    const incomplete = Object.keys(strings).filter((key) =>
      LANGUAGES.some((language) => !strings[key].localizations[language])
    );

    expect(incomplete).toEqual([]);
  });
});

describe('the broadcast extension', () => {
  test('is embedded in the app', () => {
    const embedded = filesIn('Farline', 'PBXCopyFilesBuildPhase');

    expect(embedded.map((file) => file.props.path)).toEqual(['Broadcast.appex']);
  });

  test("is the one that the app's picker offers", () => {
    const { buildSettings } = targetNamed('Broadcast').getDefaultConfiguration().props;

    expect(info.RTCScreenSharingExtension).toBe(buildSettings.PRODUCT_BUNDLE_IDENTIFIER);
  });

  test.each(['Farline', 'Broadcast'])('has its socket in a folder that %s may open', (target) => {
    expect(entitlementsOf(target)['com.apple.security.application-groups']).toEqual([
      info.RTCAppGroupIdentifier,
    ]);
  });

  test('writes the frame headers that react-native-webrtc reads', () => {
    const headersIn = (file) =>
      readText(file)
        .match(/(?<=")(Content|Buffer)-\w+/g)
        .sort();

    expect(headersIn('ios/Broadcast/FrameEncoder.swift')).toEqual(
      headersIn('node_modules/react-native-webrtc/ios/RCTWebRTC/ScreenCapturer.m')
    );
  });
});
