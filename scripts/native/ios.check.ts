import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import sharp from 'sharp';

import { LANGUAGES } from '../../src/locales/registry';
import { APPLICATION_ID, FONT_FILES, LINK_SCHEME, packageJson } from './project';

const info = plist.parse(readFileSync('ios/Laneside/Info.plist', 'utf8'));
const privacyManifest = plist.parse(readFileSync('ios/Laneside/PrivacyInfo.xcprivacy', 'utf8'));
const appDelegate = readFileSync('ios/Laneside/AppDelegate.swift', 'utf8');
const project = IOSConfig.XcodeUtils.getPbxproj(process.cwd());

function getReleaseSetting(name: string): string {
  return IOSConfig.XcodeUtils.unquote(project.getBuildProperty(name, 'Release'));
}

test('iOS project refers only to files that exist', () => {
  const references = Object.values<{ path: string; sourceTree?: string }>(project.pbxFileReferenceSection());
  const missingPaths = references
    .filter(reference => reference.sourceTree === '"<group>"')
    .map(reference => IOSConfig.XcodeUtils.unquote(reference.path))
    // CocoaPods adds its own files when it installs.
    .filter(file => !file.includes('Pods-Laneside') && !existsSync(`ios/${file}`));

  assert.deepEqual(missingPaths, []);
});

test("iOS has the app's identifier and version", () => {
  assert.equal(getReleaseSetting('PRODUCT_BUNDLE_IDENTIFIER'), APPLICATION_ID);
  assert.equal(getReleaseSetting('MARKETING_VERSION'), packageJson.version);
});

test('iOS adopts the scene life cycle', () => {
  const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;

  assert.equal(scene.UISceneDelegateClassName, '$(PRODUCT_MODULE_NAME).SceneDelegate');
});

test('iOS compiles both delegates', () => {
  const { files } = project.pbxSourcesBuildPhaseObj(project.getFirstTarget().uuid);

  assert.deepEqual(
    files.map((file: { comment: string }) => file.comment),
    ['AppDelegate.swift in Sources', 'SceneDelegate.swift in Sources'],
  );
});

test("iOS uses Expo's scene delegate", () => {
  assert.match(
    readFileSync('ios/Laneside/SceneDelegate.swift', 'utf8'),
    /SceneDelegate: ExpoAppSceneDelegate/,
  );
});

test("the installed Expo's scene delegate passes the link of a cold start to React Native", () => {
  assert.match(
    readFileSync('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift', 'utf8'),
    /startReactNative\([^]*?launchOptions\(\s*url: connectionOptions\.urlContexts/,
  );
});

test('iOS app delegate provides the factory that the scene delegate requires', () => {
  assert.match(appDelegate, /AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
});

test('iOS app delegate leaves the window and the start of React Native to the scene', () => {
  assert.doesNotMatch(appDelegate, /UIWindow\(|startReactNative/);
});

test('iOS registers every font', () => {
  assert.deepEqual([...info.UIAppFonts].sort(), [...FONT_FILES, 'MaterialDesignIcons.ttf'].sort());
});

test('iOS bundles every font', () => {
  assert.deepEqual(
    FONT_FILES.filter(file => !project.hasFile(`../assets/fonts/${file}`)),
    [],
  );
});

test('iOS opens the link scheme', () => {
  assert.deepEqual(IOSConfig.Scheme.getSchemesFromPlist(info), [LINK_SCHEME]);
});

test('iOS runs background fetch, and nothing else, in the background', () => {
  assert.deepEqual(info.UIBackgroundModes, ['fetch']);
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, ['com.transistorsoft.fetch']);
});

test('iOS allows landscape for the stream', () => {
  assert.ok(info.UISupportedInterfaceOrientations.includes('UIInterfaceOrientationLandscapeLeft'));
});

test("iOS lists the app's languages", () => {
  assert.deepEqual(info.CFBundleLocalizations, LANGUAGES);
});

test("iOS project knows a region for each of the app's languages", () => {
  const { knownRegions } = project.getFirstProject().firstProject;

  assert.deepEqual([...knownRegions].sort(), [...LANGUAGES, 'Base'].sort());
});

test('iOS refuses cleartext traffic to the internet', () => {
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('iOS declares no protected resource', () => {
  assert.deepEqual(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    [],
  );
});

test('iOS privacy manifest declares the email address and no tracking', () => {
  assert.equal(privacyManifest.NSPrivacyTracking, false);
  assert.match(JSON.stringify(privacyManifest.NSPrivacyCollectedDataTypes), /EmailAddress/);
});

test('iOS icon is 1024 pixels square and opaque', async () => {
  const iconPath = 'ios/Laneside/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png';
  const { width, height, hasAlpha } = await sharp(iconPath).metadata();

  assert.deepEqual({ width, height, hasAlpha }, { width: 1024, height: 1024, hasAlpha: false });
});
